import { APEX_HOST, DEFAULT_TTL } from '@domain-manager/core/dns/dns-record';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { DOMAIN_QUERY_KEYS } from './dns-queries';

const schema = z.object({ value: z.string().trim().min(1, 'Paste the code from your provider.') });

/** Adds the TXT record at the apex with which a provider verifies control of a domain. */
export function VerificationCodeSheet({
  name,
  onClose,
}: {
  name: string;
  onClose: () => void;
}): ReactNode {
  const addRecord = useApiMutation({
    mutationFn: (value: string) =>
      api.post('/v1/domains/{name}/dns-records', {
        params: { path: { name } },
        body: { type: 'TXT', host: APEX_HOST, value, ttl: DEFAULT_TTL },
      }),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'Code added. Ask your provider to check it.',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema,
    defaultValues: { value: '' },
    onSubmit: ({ value }) => addRecord.mutateAsync(value),
  });
  return (
    <FormSheet form={form} title="Add a verification code" submitLabel="Add code" onClose={onClose}>
      <FormTextField
        form={form}
        name="value"
        label="Verification code"
        placeholder="google-site-verification=…"
        hint="It shows a provider such as Google or Microsoft that this name is yours. They may call it a TXT record."
        autoFocus
        {...VERBATIM_INPUT_PROPS}
      />
    </FormSheet>
  );
}
