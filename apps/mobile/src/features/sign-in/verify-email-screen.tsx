import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { reloadSessionUser } from '@/api/session';
import { publicApi } from '@/api/transport';
import { Button } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { AuthFrame } from './auth-frame';
import { useLinkToken } from './use-link-token';

/** Waits for a press, so that a mail scanner that opens the link does not confirm the address. */
export function VerifyEmailScreen(): ReactNode {
  const token = useLinkToken();
  const [verifiedEmail, setVerifiedEmail] = useState<string>();
  const form = useSchemaForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit() {
      const { email } = await publicApi.post('/v1/auth/verify-email', { body: { token } });
      await reloadSessionUser();
      setVerifiedEmail(email);
    },
  });

  if (verifiedEmail) {
    return (
      <AuthFrame title="Address confirmed" description={`You sign in with ${verifiedEmail}.`}>
        <Button variant="primary" label="Continue" onPress={() => router.replace('/domains')} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title="Confirm your e-mail address"
      description="Renewal reminders and security alerts go to this address."
    >
      <FormError form={form} />
      <SubmitButton form={form} label="Confirm address" requiresNetwork={false} />
      <Button variant="link" label="Get a new link" onPress={() => router.replace('/security')} />
    </AuthFrame>
  );
}
