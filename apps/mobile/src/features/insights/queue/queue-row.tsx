import { formatMoney } from '@domain-manager/core/money/format-money';
import {
  RENEWAL_SUGGESTION_LABELS,
  type RenewalDecision,
} from '@domain-manager/core/reports/suggest-renewal';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getExpiryColor } from '@/features/domains/describe-domain';
import { Badge } from '@/ui/badge';
import { DomainName } from '@/ui/domain-name';
import { formatRelativeDays } from '@/ui/format-date';
import { AdaptiveRow, Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter, radii } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatAmounts, formatTotal } from '../format-figures';
import { HEADER_TEXT_PROPS, useTableStyles } from '../table-styles';
import type { QueueItem, RenewalQueue } from './use-renewal-queue';

const MIN_TABLE_WINDOW_WIDTH = 1024;
const SUGGESTION_TONES = { renew: 'success', drop: 'neutral', review: 'warning' } as const;

const METRICS: { label: string; width: number; formatValue: (item: QueueItem) => string }[] = [
  { label: 'Views', width: 42, formatValue: (item) => formatCount(item.viewCount) },
  { label: 'Offers', width: 42, formatValue: (item) => formatCount(item.offerCount) },
  {
    label: 'Best offer',
    width: 66,
    formatValue: ({ bestOffer }) =>
      bestOffer
        ? formatMoney(bestOffer.amountMinor, bestOffer.currency, { omitZeroFraction: true })
        : '–',
  },
  {
    label: 'Lifetime cost',
    width: 100,
    formatValue: (item) => formatAmounts(item.lifetimeCost) || '–',
  },
  {
    label: 'Renewal',
    width: 62,
    formatValue: ({ renewalPriceMinor }) =>
      renewalPriceMinor === null ? '–' : formatTotal(renewalPriceMinor),
  },
];

function useIsTable(): boolean {
  return useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH;
}

export function QueueHeader(): ReactNode {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  if (!useIsTable()) return <Divider />;
  return (
    <View aria-hidden style={[tableStyles.row, tableStyles.header]}>
      <Column fill>
        <Text {...HEADER_TEXT_PROPS}>Name</Text>
      </Column>
      <Text {...HEADER_TEXT_PROPS} style={styles.expiry}>
        Expires
      </Text>
      {METRICS.map(({ label, width }) => (
        <Text key={label} {...HEADER_TEXT_PROPS} align="right" style={{ width }}>
          {label}
        </Text>
      ))}
      <Text {...HEADER_TEXT_PROPS} style={styles.suggestion}>
        Suggested
      </Text>
      <View style={styles.choices} />
    </View>
  );
}

interface QueueRowProps {
  item: QueueItem;
  choice: RenewalDecision | undefined;
  onToggle: RenewalQueue['toggleChoice'];
}

export function QueueRow({ item, choice, onToggle }: QueueRowProps): ReactNode {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const isTable = useIsTable();
  const expiryColor = getExpiryColor({ expiresAt: item.expiresAt, status: 'active' });
  const name = (
    <>
      <DomainName name={item.name} numberOfLines={1} />
      {item.registrar !== null && (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          At {item.registrar}
        </Text>
      )}
    </>
  );
  const suggestion = (
    <Badge
      tone={SUGGESTION_TONES[item.suggestion]}
      label={RENEWAL_SUGGESTION_LABELS[item.suggestion]}
    />
  );
  const metrics = METRICS.map(({ label, width, formatValue }) => (
    <View
      key={label}
      accessible
      role="group"
      aria-label={`${label}: ${formatValue(item)}`}
      style={isTable && { width }}
    >
      {!isTable && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <Text variant="base" align={isTable ? 'right' : 'left'}>
        {formatValue(item)}
      </Text>
    </View>
  ));
  const buttons = (
    <Row gap={2} justify="flex-end" style={styles.choices}>
      {(['renew', 'drop'] as const).map((decision) => (
        <Touchable
          key={decision}
          aria-label={`${RENEWAL_SUGGESTION_LABELS[decision]} ${item.name}`}
          aria-pressed={choice === decision}
          feedback={choice === decision ? 'opacity' : 'highlight'}
          onPress={() => onToggle(item.name, decision)}
          style={[styles.choice, choice === decision && styles.selectedChoice]}
        >
          <Text weight="medium" color={choice === decision ? 'onAccent' : 'accent'}>
            {RENEWAL_SUGGESTION_LABELS[decision]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );

  return isTable ? (
    <View style={[tableStyles.row, tableStyles.bordered]}>
      <Column fill>{name}</Column>
      <Text color={expiryColor} style={styles.expiry}>
        {formatRelativeDays(item.expiresAt)}
      </Text>
      {metrics}
      <Row style={styles.suggestion}>{suggestion}</Row>
      {buttons}
    </View>
  ) : (
    <View style={[tableStyles.bordered, styles.stackedRow]}>
      <AdaptiveRow>
        <Column fill gap={2}>
          {name}
          <Row wrap>
            <Text variant="base" color={expiryColor ?? 'secondary'}>
              {formatRelativeDays(item.expiresAt)}
            </Text>
            {suggestion}
          </Row>
        </Column>
        {buttons}
      </AdaptiveRow>
      <Row wrap justify="space-between">
        {metrics}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  expiry: { width: 76 },
  suggestion: { width: 64, marginLeft: 8 },
  choices: { minWidth: 108, marginRight: -8 },
  choice: {
    minHeight: sizes.control,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedChoice: { backgroundColor: colors.accent },
  stackedRow: { paddingHorizontal: gutter, paddingVertical: 12, gap: 8 },
}));
