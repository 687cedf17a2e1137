import { DEFAULT_CURRENCY, type Currency } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { Card } from '@/ui/card';
import { DomainName } from '@/ui/domain-name';
import { formatUtcDay } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import type { PortfolioPreview } from './import-requests';

function describeRow(row: PortfolioPreview['rows'][number], defaultCurrency: Currency): string {
  const amounts = [
    { label: 'renews at', amountMinor: row.renewalPriceMinor, currency: row.renewalCurrency },
    {
      label: 'bought for',
      amountMinor: row.acquisitionPriceMinor,
      currency: row.acquisitionCurrency,
    },
    { label: 'asking', amountMinor: row.priceMinor },
  ].flatMap(({ label, amountMinor, currency }) =>
    typeof amountMinor === 'number'
      ? `${label} ${formatMoney(amountMinor, currency ?? row.currency ?? defaultCurrency)}`
      : [],
  );
  const expiry = row.expiresOn
    ? `Expires ${formatUtcDay(row.expiresOn)}`
    : 'No expiry date in the file';
  return [expiry, ...amounts].join(' · ');
}

export function SampleRowsSection({
  preview: { rows, currency },
}: {
  preview: PortfolioPreview;
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title="First rows">
      <Card divided>
        {rows.map((row) => (
          <ListRow
            key={row.name}
            title={<DomainName name={row.name} />}
            subtitle={describeRow(row, currency ?? DEFAULT_CURRENCY)}
          />
        ))}
      </Card>
    </Section>
  );
}
