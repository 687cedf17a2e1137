import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatCompactAmount, formatCompactNumber } from './format-figures';

interface Bar {
  accessibilityLabel: string;
  /** From top to bottom. */
  segments: { amountMinor: number; color: ColorName }[];
  onPress: () => void;
}

interface BarGroup {
  label: string;
  bars: Bar[];
}

const STEP_COUNT = 4;
const LABEL_HEIGHT = 22;
const AXIS_WIDTH = 44;
/** The labels share the fixed geometry of the plot. Each bar's accessible name has its amount. */
const LABEL_PROPS = {
  variant: 'compact',
  weight: 'regular',
  numberOfLines: 1,
} as const;

function sumSegments({ segments }: Bar): number {
  return segments.reduce((total, { amountMinor }) => total + amountMinor, 0);
}

/** Returns the smallest round step for which the axis reaches `maxMinor`. */
function calculateAxisStep(maxMinor: number): number {
  const minStep = Math.max(maxMinor / STEP_COUNT, 100);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

/** Each bar is a button. A phone shows two rows with one scale, so that the bars fit a thumb. */
export function BarChart({
  groups,
  currency,
}: {
  groups: BarGroup[];
  currency: string;
}): ReactNode {
  const { colors, isDesktop } = useTheme();
  const stepMinor = calculateAxisStep(
    Math.max(...groups.flatMap(({ bars }) => bars.map(sumSegments))),
  );
  const plotHeight = isDesktop ? 176 : 80;
  const toHeight = (amountMinor: number): number =>
    (amountMinor / stepMinor / STEP_COUNT) * plotHeight;
  const rows = isDesktop
    ? [groups]
    : [groups.slice(0, groups.length / 2), groups.slice(groups.length / 2)];
  const ticks = (isDesktop ? [0, 1, 2, 3, 4] : [0, 2, 4]).map((index) => index * stepMinor);

  const renderBar = (bar: Bar): ReactNode => (
    <Touchable
      key={bar.accessibilityLabel}
      aria-label={bar.accessibilityLabel}
      feedback="opacity"
      onPress={bar.onPress}
      style={styles.bar}
    >
      {sumSegments(bar) !== 0 && (
        <View style={styles.valueBox}>
          <Text
            {...LABEL_PROPS}
            style={{ backgroundColor: colors.surface, fontVariant: ['proportional-nums'] }}
          >
            {formatCompactNumber(sumSegments(bar))}
          </Text>
        </View>
      )}
      {bar.segments.map(
        ({ amountMinor, color }) =>
          amountMinor > 0 && (
            <View
              key={color}
              style={[
                styles.segment,
                { height: Math.max(1, toHeight(amountMinor)), backgroundColor: colors[color] },
              ]}
            />
          ),
      )}
    </Touchable>
  );

  return (
    <Column gap={12} style={styles.chart}>
      {rows.map((row) => (
        <View key={row[0]?.label} style={{ height: plotHeight + 2 * LABEL_HEIGHT }}>
          {ticks.map((tickMinor) => (
            <Row
              key={tickMinor}
              aria-hidden
              gap={6}
              style={[styles.tick, { bottom: LABEL_HEIGHT / 2 + toHeight(tickMinor) }]}
            >
              <Text {...LABEL_PROPS} color="secondary" align="right" style={styles.tickLabel}>
                {formatCompactAmount(tickMinor, currency)}
              </Text>
              <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
            </Row>
          ))}
          <Row fill gap={isDesktop ? 12 : 2} align="stretch" style={styles.plot}>
            {row.map(({ label, bars }) => (
              <Column key={label} fill>
                <Row fill gap={2} align="stretch" justify="center">
                  {bars.map(renderBar)}
                </Row>
                <Text
                  {...LABEL_PROPS}
                  aria-hidden
                  color="secondary"
                  align="center"
                  style={styles.groupLabel}
                >
                  {label}
                </Text>
              </Column>
            ))}
          </Row>
        </View>
      ))}
    </Column>
  );
}

export function ChartLegend({
  entries,
}: {
  entries: { label: string; color: ColorName }[];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row wrap gap={12} style={styles.legend}>
      {entries.map(({ label, color }) => (
        <Row key={color} gap={6}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: 10, paddingRight: 16, paddingBottom: 12, marginTop: 'auto' },
  tick: { position: 'absolute', left: 0, right: 0, height: LABEL_HEIGHT },
  tickLabel: { minWidth: AXIS_WIDTH - 6 },
  gridLine: { flex: 1, height: 1 },
  plot: { marginLeft: AXIS_WIDTH },
  bar: { flex: 1, maxWidth: 48, alignItems: 'center', justifyContent: 'flex-end', gap: 1 },
  valueBox: { width: 56, alignItems: 'center', marginBottom: 2 },
  segment: { width: '90%', maxWidth: 32, borderRadius: 2 },
  groupLabel: { height: LABEL_HEIGHT, paddingTop: 6 },
  legend: { flexShrink: 1 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
