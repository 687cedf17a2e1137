import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { formatDate } from '@/ui/format-date';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useRenewal, type Renewal } from './renewal-queries';

function describeRenewal({ status }: DomainRow, renewal: Renewal): string | null {
  if (renewal.orderedAt) return 'A renewal is in progress.';
  if (renewal.totalMinor === null) return renewal.unavailableReason;
  const price = formatMoney(renewal.totalMinor, renewal.currency);
  if (status === 'redemption')
    return `Auto-renew no longer applies. You can restore it for ${price} until ${formatDate(renewal.redemptionEndsAt)}.`;
  if (status === 'expired')
    return `You can renew it for ${price} until ${formatDate(renewal.graceEndsAt)}.`;
  if (!renewal.nextAttemptAt) return null;
  const date = formatDate(renewal.nextAttemptAt);
  return renewal.paymentProfileLabel
    ? `We'll charge ${price} to ${renewal.paymentProfileLabel} on ${date}.`
    : `Add a card before ${date} so that we can renew it.`;
}

function describeNextStep({ status, expiresAt }: DomainRow, renewal: Renewal): string {
  if (renewal.nextAttemptAt) return `We'll try again on ${formatDate(renewal.nextAttemptAt)}.`;
  if (status === 'expired' || expiresAt === null)
    return `Renew it by ${formatDate(renewal.graceEndsAt)} to avoid a restore fee.`;
  return `That was the last attempt. Renew it before it expires on ${formatDate(expiresAt)}.`;
}

/** Says what happens next to a name that is registered here. */
export function RenewalStatus({ row }: { row: DomainRow }): ReactNode {
  const renewal = useRenewal(row.name);
  if (!renewal) return null;

  const { failureReason, orderedAt, kind } = renewal;
  if (failureReason && row.autoRenew && kind === 'renew' && !orderedAt) {
    return (
      <Notice
        tone="danger"
        title="Auto-renew failed"
        message={`${failureReason} ${describeNextStep(row, renewal)}`}
      >
        <Row>
          <Button
            variant="link"
            label="Change your default card"
            onPress={() => router.push('/payment-profiles')}
          />
        </Row>
      </Notice>
    );
  }
  const description = describeRenewal(row, renewal);
  return description === null ? null : (
    <Text variant="caption" color="secondary">
      {description}
    </Text>
  );
}
