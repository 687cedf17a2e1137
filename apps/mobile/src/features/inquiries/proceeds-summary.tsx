import { formatMoney } from '@domain-manager/core/money/format-money';
import { calculateSaleProceeds } from '@domain-manager/core/sales/sale-fee';
import type { ReactNode } from 'react';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';
import type { InquiryThread } from './inquiry-queries';

function AmountLine({
  label,
  amount,
  color,
}: {
  label: string;
  amount: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="base" color="secondary">
        {label}
      </Text>
      <Text variant="base" color={color}>
        {amount}
      </Text>
    </Row>
  );
}

interface ProceedsSummaryProps {
  thread: InquiryThread;
  label: string;
  priceMinor: number;
}

export function ProceedsSummary({ thread, label, priceMinor }: ProceedsSummaryProps): ReactNode {
  const { currency, feePolicy, costMinor } = thread;
  const { feeMinor, netMinor } = calculateSaleProceeds(priceMinor, feePolicy);
  return (
    <Column gap={6}>
      <AmountLine label={label} amount={formatMoney(priceMinor, currency)} />
      <AmountLine
        label={feeMinor > feePolicy.minFeeMinor ? `Fee, ${feePolicy.feePercent}%` : 'Minimum fee'}
        amount={`−${formatMoney(feeMinor, currency)}`}
      />
      <Divider />
      <KeyValueRow emphasized label="Net proceeds" value={formatMoney(netMinor, currency)} />
      {costMinor !== null && (
        <AmountLine
          label={`${netMinor < costMinor ? 'Loss' : 'Profit'} after ${formatMoney(costMinor, currency)} lifetime cost`}
          amount={formatMoney(Math.abs(netMinor - costMinor), currency)}
          color={netMinor < costMinor ? 'danger' : 'success'}
        />
      )}
    </Column>
  );
}
