import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useSendVerificationLink } from './use-send-verification-link';

export function VerifyEmailNotice({ email }: { email: string }): ReactNode {
  const sendLink = useSendVerificationLink();
  return (
    <Notice
      tone="warning"
      title="Confirm your e-mail"
      message={`Open the link we sent to ${email} before you list names or get paid.`}
      action={
        <Button
          label="Resend"
          requiresNetwork
          loading={sendLink.isPending}
          onPress={() => sendLink.mutate({ email })}
        />
      }
    />
  );
}
