import { signUpSchema } from '@domain-manager/core/accounts/credential-schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getClientOptions, saveSessionTokens } from '@/api/session';
import { publicApi } from '@/api/transport';
import { EmailField, PasswordField } from '@/features/proof/credential-fields';
import { Button } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { AuthFrame } from './auth-frame';

export function SignUpScreen(): ReactNode {
  const params = useLocalSearchParams<{ next?: string }>();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) =>
      publicApi
        .post('/v1/auth/sign-up', { body: { ...credentials, ...getClientOptions() } })
        .then(saveSessionTokens),
  });
  return (
    <AuthFrame title="Create your account" description="One place for three names or 100,000.">
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" isNew returnKeyType="go" />
      <FormError form={form} />
      <SubmitButton form={form} label="Create account" requiresNetwork={false} />
      <Button
        variant="link"
        label="I already have an account"
        onPress={() => router.replace({ pathname: '/sign-in', params })}
      />
    </AuthFrame>
  );
}
