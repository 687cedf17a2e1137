import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatNetProceeds } from '@domain-manager/core/sales/format-net-proceeds';
import { calculateSaleProceeds } from '@domain-manager/core/sales/sale-fee';
import type { ReactNode } from 'react';
import { useTransferPrice } from '@/features/transfers/transfer-quote-queries';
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
      <Text variant="base" color={color} style={{ flexShrink: 0 }}>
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
  const { name, listing, currency, feePolicy, costMinor } = thread;
  const { feeMinor, netMinor } = calculateSaleProceeds(priceMinor, feePolicy);
  const transferPriceMinor = useTransferPrice(name, listing.isExternal);
  const isTransferPriceUnknown = listing.isExternal && transferPriceMinor === null;
  const hasMixedCurrencies = listing.isExternal && currency !== DEFAULT_CURRENCY;
  const profitMinor =
    costMinor === null || isTransferPriceUnknown || hasMixedCurrencies
      ? null
      : netMinor - (transferPriceMinor ?? 0) - costMinor;
  return (
    <Column gap={6}>
      <AmountLine label={label} amount={formatMoney(priceMinor, currency)} />
      <AmountLine
        label={feeMinor > feePolicy.minFeeMinor ? `Fee, ${feePolicy.feePercent}%` : 'Minimum fee'}
        amount={`−${formatMoney(feeMinor, currency)}`}
      />
      {listing.isExternal && (
        <AmountLine
          label="Transfer in, paid by you"
          amount={
            transferPriceMinor === null
              ? 'Not known yet'
              : `−${formatMoney(transferPriceMinor, DEFAULT_CURRENCY)}`
          }
        />
      )}
      <Divider />
      <KeyValueRow
        emphasized
        label={isTransferPriceUnknown ? 'Net before the transfer' : 'Net proceeds'}
        value={formatNetProceeds(netMinor, currency, transferPriceMinor)}
      />
      {costMinor !== null && profitMinor !== null && (
        <AmountLine
          label={`${profitMinor < 0 ? 'Loss' : 'Profit'} after ${formatMoney(costMinor, currency)} lifetime cost`}
          amount={formatMoney(Math.abs(profitMinor), currency)}
          color={profitMinor < 0 ? 'danger' : 'success'}
        />
      )}
    </Column>
  );
}
