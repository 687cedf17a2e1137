import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useOpenDomainList } from './figure-links';
import { formatPercent, formatTotal } from './format-figures';
import type { Figure } from './insight-queries';
import { ReportCard } from './report-card';
import { HEADER_TEXT_PROPS, useTableStyles } from './table-styles';

const COLLAPSED_ROW_COUNT = 7;

type LabelledFigure = Figure & { label: string };

interface BreakdownCardProps {
  dimension: 'Extension' | 'Registrar';
  figures: LabelledFigure[];
  total: Figure;
}

/** Describes the row whose share of the cost most exceeds its share of the names. */
function describeCostliest(figures: LabelledFigure[], total: Figure): string {
  const getExcess = (figure: Figure): number =>
    figure.renewalMinor - (total.renewalMinor * figure.domainCount) / total.domainCount;
  const [costliest] = [...figures].sort((left, right) => getExcess(right) - getExcess(left));
  if (!costliest || figures.length === 1) return 'What your names cost to keep';
  return `${costliest.label}: ${formatPercent(costliest.domainCount, total.domainCount)} of names, ${formatPercent(costliest.renewalMinor, total.renewalMinor)} of renewal cost`;
}

export function BreakdownCard({ dimension, figures, total }: BreakdownCardProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const tableStyles = useTableStyles();
  const openDomainList = useOpenDomainList();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFigures = isExpanded ? figures : figures.slice(0, COLLAPSED_ROW_COUNT);
  const maxCount = Math.max(...visibleFigures.map(({ domainCount }) => domainCount));

  const renderRow = (figure: LabelledFigure, isTotal: boolean): ReactNode => (
    <Touchable
      key={figure.label}
      aria-label={`${figure.label}: ${formatCount(figure.domainCount, 'name')}, ${formatTotal(figure.renewalMinor)} a year`}
      onPress={() => openDomainList(figure)}
      style={[tableStyles.row, hasLargeText && styles.stackedRow, isTotal && tableStyles.footer]}
    >
      <Text
        weight={isTotal ? 'semibold' : 'medium'}
        numberOfLines={1}
        style={hasLargeText ? styles.stackedLabel : { flex: dimension === 'Registrar' ? 5 : 0.6 }}
      >
        {figure.label}
      </Text>
      <Column fill>
        {!isTotal && (
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * figure.domainCount) / maxCount}%`,
                backgroundColor: colors.accent,
              },
            ]}
          />
        )}
      </Column>
      <Text weight={isTotal ? 'semibold' : 'regular'} style={styles.count}>
        {formatCount(figure.domainCount)}
      </Text>
      <Text
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'secondary'}
        style={styles.amount}
      >
        {formatTotal(figure.renewalMinor)}
      </Text>
    </Touchable>
  );

  return (
    <ReportCard
      testID={`names-by-${dimension.toLowerCase()}`}
      title={`Names by ${dimension.toLowerCase()}`}
      description={describeCostliest(figures, total)}
    >
      <View aria-hidden style={[tableStyles.row, tableStyles.header]}>
        <Column fill>{!hasLargeText && <Text {...HEADER_TEXT_PROPS}>{dimension}</Text>}</Column>
        <Text {...HEADER_TEXT_PROPS} style={styles.count}>
          Names
        </Text>
        <Text {...HEADER_TEXT_PROPS} style={styles.amount}>
          Per year
        </Text>
      </View>
      <View style={styles.rows}>
        {visibleFigures.map((figure) => renderRow(figure, false))}
        {visibleFigures.length < figures.length && (
          <Touchable onPress={() => setIsExpanded(true)} style={tableStyles.row}>
            <Text color="accent" weight="medium">
              Show all {formatCount(figures.length)}
            </Text>
          </Touchable>
        )}
      </View>
      {renderRow({ ...total, label: 'Total' }, true)}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: 8 },
  stackedRow: { flexWrap: 'wrap', rowGap: 0, columnGap: 16, paddingVertical: 8 },
  stackedLabel: { width: '100%' },
  bar: { height: 8, minWidth: 2, borderRadius: 2 },
  count: { minWidth: 52, flexShrink: 0, textAlign: 'right' },
  amount: { minWidth: 76, flexShrink: 0, textAlign: 'right' },
});
