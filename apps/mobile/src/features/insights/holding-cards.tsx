import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { Tone } from '@/ui/tokens';
import { BarChart, ChartLegend } from './bar-chart';
import { toRollingFilter, useOpenDomainList } from './figure-links';
import { formatMonth, formatTotal } from './format-figures';
import type { Insights } from './insight-queries';
import { ReportCard } from './report-card';

const RISK_DETAILS: Record<
  Insights['risks'][number]['kind'],
  { title: string; hint: string; tone: Tone }
> = {
  redemption: {
    title: 'About to be released',
    hint: 'Only a restore can save them',
    tone: 'danger',
  },
  expired: { title: 'Expired', hint: 'Renew them soon to keep them', tone: 'danger' },
  renewalOverdue: {
    title: 'Auto-renew has not gone through',
    hint: 'Check your payment card',
    tone: 'danger',
  },
  expiring: { title: 'Expiring within 30 days', hint: 'Auto-renew is off', tone: 'warning' },
  unlocked: { title: 'Unlocked', hint: 'They can be transferred away', tone: 'warning' },
};

export function RenewalChartCard({ insights }: { insights: Insights }): ReactNode {
  const openDomainList = useOpenDomainList();
  const { months, upcomingRenewals, unpricedCount } = insights;
  const autoRenewMinor = months.reduce((total, month) => total + month.autoRenewMinor, 0);
  const groups = months.map((figure) => ({
    label: formatMonth(figure.month).slice(0, 3),
    bars: [
      {
        accessibilityLabel: `${formatMonth(figure.month)}: ${formatCount(figure.domainCount, 'name')}, ${formatTotal(figure.renewalMinor)}, of which ${formatTotal(figure.autoRenewMinor)} on auto-renew`,
        segments: [
          { amountMinor: figure.renewalMinor - figure.autoRenewMinor, color: 'control' as const },
          { amountMinor: figure.autoRenewMinor, color: 'accent' as const },
        ],
        onPress: () => openDomainList(figure),
      },
    ],
  }));
  return (
    <ReportCard
      wide
      title="Renewal cost by month"
      description={`Next 12 months, by expiry date${unpricedCount > 0 ? `. No price is known for ${formatCount(unpricedCount, 'name')}.` : ''}`}
      accessory={
        <ChartLegend
          entries={[
            { label: `Auto-renew on, ${formatTotal(autoRenewMinor)}`, color: 'accent' },
            {
              label: `Off, ${formatTotal(upcomingRenewals.renewalMinor - autoRenewMinor)}`,
              color: 'control',
            },
          ]}
        />
      }
    >
      <BarChart groups={groups} currency={DEFAULT_CURRENCY} />
    </ReportCard>
  );
}

export function RiskCard({ risks, asOf }: Pick<Insights, 'risks' | 'asOf'>): ReactNode {
  const openDomainList = useOpenDomainList();
  return (
    <ReportCard
      title="Names at risk"
      description={
        risks.length > 0
          ? 'Names that you could lose'
          : 'None. No name is expired, unlocked or about to lapse.'
      }
    >
      {risks.map((risk) => {
        const { title, hint, tone } = RISK_DETAILS[risk.kind];
        return (
          <Column key={risk.kind}>
            <Divider />
            <ListRow
              title={title}
              subtitle={hint}
              trailing={<Badge tone={tone} label={formatCount(risk.domainCount, 'name')} />}
              onPress={() => openDomainList({ filter: toRollingFilter(risk.filter, asOf) })}
            />
          </Column>
        );
      })}
    </ReportCard>
  );
}
