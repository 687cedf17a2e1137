import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { BarChart, ChartLegend } from './bar-chart';
import { calculateNet, calculateSpend } from './cash-flow';
import { openPeriodList } from './figure-links';
import { formatPercent, formatProfit, formatTotal, getProfitColor } from './format-figures';
import type { CashFlow, YearReport } from './insight-queries';
import { ReportCard } from './report-card';
import { HEADER_TEXT_PROPS, useTableStyles } from './table-styles';

const COLLAPSED_ROW_COUNT = 5;

const SERIES = [
  { label: 'Spend', list: 'expenses', color: 'control', getAmount: calculateSpend },
  {
    label: 'Sales',
    list: 'sales',
    color: 'accent',
    getAmount: (cashFlow: CashFlow) => cashFlow.salesMinor,
  },
] as const;

interface YearProps {
  report: YearReport;
  portfolioId: string | undefined;
}

export function SpendChartCard({ report, portfolioId }: YearProps): ReactNode {
  const groups = report.quarters.map((cashFlow, index) => ({
    label: `Q${index + 1}`,
    bars: SERIES.map(({ label, list, color, getAmount }) => ({
      accessibilityLabel: `${label} in Q${index + 1} ${report.year}: ${formatTotal(getAmount(cashFlow), report.currency)}`,
      segments: [{ amountMinor: getAmount(cashFlow), color }],
      onPress: () => openPeriodList(list, report, { portfolioId, quarter: index + 1 }),
    })),
  }));
  return (
    <ReportCard
      title="Spend against sales"
      description={`${report.year}, in ${report.currency}`}
      accessory={<ChartLegend entries={[...SERIES]} />}
    >
      <BarChart groups={groups} currency={report.currency} />
    </ReportCard>
  );
}

function YearRow({ report, portfolioId, hasSales }: YearProps & { hasSales: boolean }): ReactNode {
  const tableStyles = useTableStyles();
  const { year, currency } = report;
  const { hasLargeText } = useTheme();
  const netMinor = calculateNet(report);
  // Large text stacks the columns, so each amount needs its label.
  const formatCell = (label: string, amount: string): string =>
    hasLargeText ? `${label} ${amount}` : amount;
  return (
    <View
      style={[tableStyles.row, tableStyles.bordered, styles.row, hasLargeText && styles.stackedRow]}
    >
      <Text weight="medium" style={styles.year}>
        {year}
      </Text>
      {(hasSales ? SERIES : [SERIES[0]]).map(({ label, list, getAmount }) => (
        <Touchable
          key={label}
          aria-label={`${label} in ${year}: ${formatTotal(getAmount(report), currency)}`}
          feedback="opacity"
          onPress={() => openPeriodList(list, report, { portfolioId })}
          style={hasLargeText ? styles.stackedLink : styles.link}
        >
          <Text variant="base" color="accent" align={hasLargeText ? 'left' : 'right'}>
            {formatCell(label, formatTotal(getAmount(report), currency))}
          </Text>
        </Touchable>
      ))}
      {hasSales && (
        <Text
          variant="base"
          weight="medium"
          color={getProfitColor(netMinor)}
          style={!hasLargeText && styles.signedAmount}
        >
          {formatCell('Net', formatProfit(netMinor, currency))}
        </Text>
      )}
    </View>
  );
}

function SellThroughRow({
  report: { year, soldCount, heldCount },
  portfolioId,
}: YearProps): ReactNode {
  const tableStyles = useTableStyles();
  return (
    <Touchable
      onPress={() => openPeriodList('sales', { year }, { portfolioId, soldOnly: 'true' })}
      style={[tableStyles.row, tableStyles.footer]}
    >
      <Column fill>
        <Text weight="semibold">Sell-through in {year}</Text>
        <Text variant="caption" color="secondary">
          {formatCount(soldCount)} sold of {formatCount(heldCount, 'name')} held
        </Text>
      </Column>
      <Text weight="semibold">{formatPercent(soldCount, heldCount)}</Text>
    </Touchable>
  );
}

export function YearsCard({
  years,
  ...props
}: YearProps & { years: YearReport[]; hasSales: boolean }): ReactNode {
  const tableStyles = useTableStyles();
  const { hasLargeText } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleYears = isExpanded ? years : years.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ReportCard
      testID="profit-by-year"
      title={props.hasSales ? 'Profit by year' : 'Spend by year'}
      description={
        props.hasSales
          ? "Open a year's sales for the profit on each"
          : 'Purchases, and renewals paid here'
      }
    >
      {hasLargeText ? (
        <Divider />
      ) : (
        <View style={[tableStyles.row, tableStyles.header, styles.row]}>
          <Text {...HEADER_TEXT_PROPS} style={styles.year}>
            Year
          </Text>
          {(props.hasSales ? ['Spend', 'Sales', 'Net'] : ['Spend']).map((label) => (
            <Text
              key={label}
              {...HEADER_TEXT_PROPS}
              style={label === 'Net' ? styles.signedAmount : styles.amount}
            >
              {label}
            </Text>
          ))}
        </View>
      )}
      <View style={styles.rows}>
        {visibleYears.map((report) => (
          <YearRow key={report.year + report.currency} {...props} report={report} />
        ))}
        {visibleYears.length < years.length && (
          <Touchable onPress={() => setIsExpanded(true)} style={tableStyles.row}>
            <Text color="accent" weight="medium">
              Show earlier years
            </Text>
          </Touchable>
        )}
      </View>
      {props.hasSales && <SellThroughRow {...props} />}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  // The last row's border overlaps the next one.
  rows: { marginBottom: -1 },
  row: { gap: 4 },
  year: { minWidth: 40, flexShrink: 0 },
  link: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: 8 },
  stackedLink: { minHeight: 44, justifyContent: 'center' },
  amount: { flex: 1, textAlign: 'right' },
  signedAmount: { flex: 1.15, textAlign: 'right' },
});
