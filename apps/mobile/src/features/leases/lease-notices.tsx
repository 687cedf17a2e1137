import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { formatDateTime } from '@/ui/format-date';
import { Notice } from '@/ui/notice';
import { useRunningLease, type Lease } from './lease-queries';

/** Explains a lease that is overdue or has ended early. */
export function LeaseNotice({
  lease,
  children,
}: {
  lease: Lease;
  children?: ReactNode;
}): ReactNode {
  const seller = lease.role === 'buyer' ? 'the seller' : 'you';
  if (lease.defaultsAt) {
    return (
      <Notice
        tone="warning"
        title="A payment is overdue"
        message={`Unless it is paid by ${formatDateTime(lease.defaultsAt)}, the name goes back to ${seller}.`}
      >
        {children}
      </Notice>
    );
  }
  const messages: Partial<Record<Lease['status'], string>> = {
    terminated: 'The registry removed the name, so the lease ended and nothing more is owed.',
    defaulted: `A payment was missed, so the name went back to ${seller}.`,
    refunded: 'The payments were refunded, so the lease ended and nothing more is owed.',
    charged_back: 'The bank reversed a payment, so the lease ended and nothing more is owed.',
  };
  const message = messages[lease.status];
  return message && <Notice message={message} />;
}

export function LeasedDomainNotice({ name }: { name: string }): ReactNode {
  const lease = useRunningLease(name);
  const button = (
    <ButtonRow>
      <Button
        label="Open the lease"
        onPress={() => router.navigate(lease ? `/leases/${lease.id}` : '/leases')}
      />
    </ButtonRow>
  );
  if (lease?.defaultsAt) return <LeaseNotice lease={lease}>{button}</LeaseNotice>;
  return (
    <Notice
      tone="accent"
      message="You are leasing this name. It becomes yours with the last payment."
    >
      {button}
    </Notice>
  );
}

export function LeasedSaleNotice({ name }: { name: string }): ReactNode {
  const lease = useRunningLease(name);
  return lease && <LeaseNotice lease={lease} />;
}
