import { nameserversSchema } from '@domain-manager/core/names/nameservers-schema';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { hasErrorCode } from '@/api/api-error';
import { useUpdateDomain } from '@/features/domains/domain-queries';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Text } from '@/ui/text';
import { NameserverFields, trimNameservers } from './nameserver-fields';

const schema = z.object({ nameservers: nameserversSchema });

interface NameserversSheetProps {
  name: string;
  nameservers: string[];
  onClose: () => void;
}

export function NameserversSheet({ name, nameservers, onClose }: NameserversSheetProps): ReactNode {
  const updateDomain = useUpdateDomain(name, 'Nameservers changed');
  const [warning, setWarning] = useState<{ message: string; nameservers: string[] }>();
  const form = useSchemaForm({
    schema,
    defaultValues: { nameservers },
    toInput: (values) => ({ nameservers: trimNameservers(values.nameservers) }),
    onSubmit: (changes) =>
      updateDomain
        .mutateAsync({ ...changes, protectInUse: true })
        .then(onClose, (error: unknown) => {
          if (!hasErrorCode(error, 'domain_in_use')) throw error;
          setWarning({ ...changes, message: error.message });
        }),
  });
  return (
    <FormSheet form={form} title="Change nameservers" onClose={onClose}>
      <Text variant="base" color="secondary">
        A change can take up to two days to reach everyone.
      </Text>
      <NameserverFields form={form} name="nameservers" />
      {warning && (
        <ConfirmDialog
          destructive
          title="This name is in use"
          message={warning.message}
          confirmLabel="Change anyway"
          loading={updateDomain.isPending}
          onConfirm={() =>
            updateDomain.mutate({ nameservers: warning.nameservers }, { onSuccess: onClose })
          }
          onClose={() => setWarning(undefined)}
        />
      )}
    </FormSheet>
  );
}
