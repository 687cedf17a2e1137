import { emailInputSchema } from '@domain-manager/core/accounts/credential-schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { publicApi } from '@/api/transport';
import { EmailField } from '@/features/proof/credential-fields';
import { Button } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { AuthFrame } from './auth-frame';

export function ForgotPasswordScreen(): ReactNode {
  const [recipient, setRecipient] = useState<string>();
  const form = useSchemaForm({
    schema: emailInputSchema,
    defaultValues: { email: '' },
    async onSubmit(body) {
      setRecipient(undefined);
      await publicApi.post('/v1/auth/forgot-password', { body });
      setRecipient(body.email);
    },
  });
  return (
    <AuthFrame
      title="Reset your password"
      description="We'll e-mail you a link to choose a new one."
    >
      <EmailField form={form} name="email" autoFocus />
      <FormError form={form} />
      {recipient !== undefined && (
        <Notice
          tone="success"
          title="Check your inbox"
          message={`If ${recipient} has an account, a link is on its way. It works for one hour.`}
        />
      )}
      <SubmitButton
        form={form}
        label={recipient ? 'Send again' : 'Send link'}
        requiresNetwork={false}
      />
      <Button
        variant="link"
        label="Back to sign in"
        onPress={() => (router.canGoBack() ? router.back() : router.replace('/sign-in'))}
      />
    </AuthFrame>
  );
}
