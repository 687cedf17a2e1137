import { formatCount } from '@domain-manager/core/text/format-count';
import type { ComponentProps, ReactNode } from 'react';
import { StatTiles } from '@/ui/stat-tiles';
import { calculateNet, calculateSpend } from './cash-flow';
import { openPeriodList, useOpenDomainList } from './figure-links';
import { formatMonth, formatProfit, formatTotal, getProfitColor } from './format-figures';
import type { Figure, YearReport } from './insight-queries';

interface SummaryTilesProps {
  renewals: Figure;
  report: YearReport | undefined;
  hasSales: boolean;
  portfolioId: string | undefined;
}

function describeAverage(nameCount: number, totalMinor: number, currency?: string): string {
  if (nameCount <= 1) return formatCount(nameCount, 'name');
  return `${formatCount(nameCount, 'name')}, ${formatTotal(totalMinor / nameCount, currency)} on average`;
}

export function SummaryTiles({
  renewals,
  report,
  hasSales,
  portfolioId,
}: SummaryTilesProps): ReactNode {
  const openDomainList = useOpenDomainList();
  const tiles: ComponentProps<typeof StatTiles>['tiles'][number][] = [
    {
      label: `Renewals to ${formatMonth(String(renewals.filter.expiresBefore).slice(0, 7))}`,
      value: formatTotal(renewals.renewalMinor),
      detail: describeAverage(renewals.domainCount, renewals.renewalMinor),
      onPress: () => openDomainList(renewals),
    },
  ];
  if (report) {
    const { year, currency } = report;
    const openSales = (): void => openPeriodList('sales', report, { portfolioId });
    tiles.push({
      label: `Spend in ${year}`,
      value: formatTotal(calculateSpend(report), currency),
      detail: `${formatTotal(report.renewalMinor, currency)} renewals, ${formatTotal(report.purchaseMinor, currency)} purchases`,
      onPress: () => openPeriodList('expenses', report, { portfolioId }),
    });
    if (hasSales) {
      tiles.push(
        {
          label: `Sales in ${year}, after fees`,
          value: formatTotal(report.salesMinor, currency),
          detail: describeAverage(report.saleCount, report.salesMinor, currency),
          onPress: openSales,
        },
        {
          label: `Net in ${year}`,
          value: formatProfit(calculateNet(report), currency),
          color: getProfitColor(calculateNet(report)),
          detail: 'Sales less spend',
          onPress: openSales,
        },
      );
    }
  }
  return <StatTiles tiles={tiles} />;
}
