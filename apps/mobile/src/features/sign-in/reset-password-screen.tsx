import { passwordResetSchema } from '@domain-manager/core/accounts/credential-schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { signOut } from '@/api/session';
import { publicApi } from '@/api/transport';
import { useRecoveryHoldText } from '@/features/proof/account-policy';
import { PasswordField } from '@/features/proof/credential-fields';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { AuthFrame } from './auth-frame';
import { useLinkToken } from './use-link-token';

export function ResetPasswordScreen(): ReactNode {
  const token = useLinkToken();
  const { toasts } = usePlatform();
  const recoveryHoldText = useRecoveryHoldText();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await publicApi.post('/v1/auth/reset-password', { body: { token, password } });
      await signOut();
      toasts.showSuccess('Password changed. Sign in with the new one.');
      router.replace('/sign-in');
    },
  });
  return (
    <AuthFrame
      title="Choose a new password"
      description={`This signs out every device and revokes your API tokens and calendar link. Names can't leave your account for ${recoveryHoldText} afterwards.`}
    >
      <PasswordField form={form} name="password" label="New password" isNew autoFocus />
      <FormError form={form} />
      <SubmitButton form={form} label="Save password" requiresNetwork={false} />
      <Button
        variant="link"
        label="Get a new link"
        onPress={() => router.replace('/forgot-password')}
      />
    </AuthFrame>
  );
}
