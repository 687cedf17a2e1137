import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useSecurityQuery } from './security-queries';
import { useSendVerificationLink } from './use-send-verification-link';

/** Renders nothing unless the account's address is unconfirmed. */
export function VerifyEmailNotice(): ReactNode {
  const sendLink = useSendVerificationLink();
  const security = useSecurityQuery().data;
  if (!security || security.isEmailVerified) return null;
  const email = security.pendingEmail ?? security.email;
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
