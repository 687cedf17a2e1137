import { API_SCOPES, type ApiScope } from '@domain-manager/core/accounts/api-scopes';
import {
  apiTokenInputSchema,
  type ApiTokenInput,
} from '@domain-manager/core/accounts/api-token-schema';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { SecretValue } from '@/features/proof/secret-value';
import { SECURITY_KEY } from '@/features/security/security-queries';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Field } from '@/ui/field';
import {
  FormError,
  FormSelect,
  FormTextField,
  SubmitButton,
  useFieldBinding,
} from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SCOPE_DESCRIPTIONS } from './scope-descriptions';

export const API_TOKENS_KEY = [...SECURITY_KEY, 'api-tokens'];

const DEFAULT_VALUES: ApiTokenInput = { name: '', scopes: ['read'], expiresInDays: 90 };
const EXPIRY_OPTIONS = [7, 30, 90, 365].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function NewTokenSheet({ onClose }: { onClose: () => void }): ReactNode {
  const createToken = useApiMutation({
    mutationFn: (body: ApiTokenInput) => api.post('/v1/api-tokens', { body }),
    invalidates: [API_TOKENS_KEY],
  });
  const form = useSchemaForm({
    schema: apiTokenInputSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: (body) => createToken.mutateAsync(body),
  });
  const scopes = useFieldBinding<ApiTokenInput, ApiScope[]>(form, 'scopes');

  if (createToken.data) {
    return (
      <Sheet
        title="Copy your token"
        secretName="token"
        onClose={onClose}
        footer={<Button variant="primary" label="Done" onPress={onClose} />}
      >
        <Text color="secondary">Keep it as safe as a password. We can&apos;t show it again.</Text>
        <SecretValue name="token" value={createToken.data.token} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="New token"
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Create token" />
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="Renewal script"
        autoCapitalize="sentences"
        autoFocus
      />
      <FormSelect form={form} name="expiresInDays" label="Expires after" options={EXPIRY_OPTIONS} />
      <Field label="What it may do">
        {API_SCOPES.map((scope) => (
          <Checkbox
            key={scope}
            {...SCOPE_DESCRIPTIONS[scope]}
            disabled={scope === 'read'}
            value={scopes.value.includes(scope)}
            onChange={(isChecked) =>
              scopes.onChange(
                isChecked
                  ? [...scopes.value, scope]
                  : scopes.value.filter((other) => other !== scope),
              )
            }
          />
        ))}
      </Field>
    </Sheet>
  );
}
