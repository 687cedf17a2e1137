import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { StatTiles } from '@/ui/stat-tiles';
import { PayoutSetupNotice } from './payout-setup-notice';
import type { SellerBalance } from './sale-queries';

type AmountField = 'upcomingMinor' | 'frozenMinor' | 'paidMinor';

export function BalanceSummary({ balance }: { balance: SellerBalance }): ReactNode {
  const { balances, payoutAccountStatus } = balance;

  /** Currencies are listed, never added. */
  function formatAmounts(field: AmountField): string[] {
    return balances
      .filter((entry) => entry[field] > 0)
      .map((entry) => formatMoney(entry[field], entry.currency));
  }

  function createTile(
    label: string,
    field: AmountField,
  ): { label: string; value: string; detail?: string } {
    const [value = formatMoney(0, DEFAULT_CURRENCY), ...others] = formatAmounts(field);
    return { label, value, detail: others.length > 0 ? `and ${others.join(', ')}` : undefined };
  }

  const frozenAmounts = formatAmounts('frozenMinor');
  return (
    <Column padding={16} gap={12}>
      <StatTiles
        tiles={[
          createTile('Balance, to be paid out', 'upcomingMinor'),
          createTile('Paid out so far', 'paidMinor'),
        ]}
      />
      {frozenAmounts.length > 0 && (
        <Notice
          tone="danger"
          message={`${frozenAmounts.join(' and ')} is frozen while a payment is disputed.`}
        />
      )}
      {payoutAccountStatus !== 'enabled' && (
        <PayoutSetupNotice isStarted={payoutAccountStatus === 'incomplete'} />
      )}
    </Column>
  );
}
