import { nameserverSetSchema } from '@domain-manager/core/domains/domain-schemas';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { NameserverFields, trimNameservers } from './nameserver-fields';

export function NameserverSetSheet({
  nameservers,
  onClose,
}: {
  nameservers: string[];
  onClose: () => void;
}): ReactNode {
  const createSet = useApiMutation({
    mutationFn: (body: z.output<typeof nameserverSetSchema>) =>
      api.post('/v1/nameserver-sets', { body }),
    invalidates: [['nameserver-sets']],
    successMessage: 'Set saved',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: nameserverSetSchema,
    defaultValues: { name: '', nameservers },
    toInput: (values) => ({ ...values, nameservers: trimNameservers(values.nameservers) }),
    onSubmit: (body) => createSet.mutateAsync(body),
  });
  return (
    <FormSheet form={form} title="New nameserver set" onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label="Set name"
        autoCapitalize="sentences"
        autoFocus
      />
      <NameserverFields form={form} name="nameservers" />
    </FormSheet>
  );
}
