import type { ReactNode } from 'react';
import { AuthCodeRow } from '@/features/auth-codes/auth-code-row';
import { SettingSwitchRow } from '@/features/domain-detail/setting-switch-row';
import type { Domain } from '@/features/domains/domain-queries';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';

/** The owner's steps of a transfer out. The request itself comes from the gaining registrar. */
export function TransferOutSheet({
  domain,
  onClose,
}: {
  domain: Domain;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Move to another registrar" onClose={onClose}>
      <Section title="1. Turn the lock off" gap={0}>
        <SettingSwitchRow row={domain} domain={domain} field="locked" />
      </Section>
      <Section title="2. Get the auth code" gap={0}>
        <AuthCodeRow domain={domain} />
      </Section>
      <Section
        title="3. Start the transfer at the new company"
        description="Give them the name and the code. We notify you when their request arrives. Approve it in Transfers, or it completes by itself in about five days."
      />
      <Notice message="Website and e-mail settings don't move with the name. If you use them, set them up at the new company too." />
    </Sheet>
  );
}
