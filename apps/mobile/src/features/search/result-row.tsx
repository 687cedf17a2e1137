import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { DomainName } from '@/ui/domain-name';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { ResultAction } from './result-action';
import type { SearchResult } from './search-queries';
import type { SearchRow } from './select-rows';

/** A renewal price above this multiple of the first price is highlighted. */
const RENEWAL_WARNING_RATIO = 1.25;

interface ResultRowProps extends SearchRow {
  cartItemId: string | undefined;
  isSearching: boolean;
  onRetry: () => void;
}

function StatusBadge({
  result,
  isSearching,
}: Pick<ResultRowProps, 'result' | 'isSearching'>): ReactNode {
  if (result?.available == null) return <Badge label={isSearching ? 'Checking…' : 'Unknown'} />;
  if (result.owned) return <Badge label="Yours" tone="accent" />;
  if (result.source === 'market') return <Badge label="Marketplace" tone="accent" />;
  if (!result.available) return <Badge label="Taken" />;
  if (result.premium) return <Badge label="Premium" tone="warning" />;
  return <Badge label="Available" tone="success" />;
}

function PriceCells({ result }: { result: SearchResult }): ReactNode {
  const styles = useStyles();
  const { priceMinor, renewPriceMinor } = result;
  if (result.owned) return null;
  if (priceMinor === null && result.source === 'registry') {
    return (
      <Text variant="base" color="secondary">
        {result.available === null ? "Couldn't check" : 'Not for sale'}
      </Text>
    );
  }
  const renewsHigher = renewPriceMinor > (priceMinor ?? Infinity) * RENEWAL_WARNING_RATIO;
  const renewPrice = formatMoney(renewPriceMinor, DEFAULT_CURRENCY);
  return (
    <>
      <Text weight="semibold" align="right">
        {priceMinor === null ? 'Make offer' : formatMoney(priceMinor, result.currency)}
      </Text>
      <Text variant="base" color={renewsHigher ? 'warning' : 'secondary'} style={styles.renewal}>
        {renewsHigher ? `↑ ${renewPrice}` : renewPrice}
      </Text>
    </>
  );
}

export function ResultRow({
  name,
  result,
  isSearching,
  ...actionProps
}: ResultRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={6} style={[styles.line, styles.row]} testID={`search-result-${name}`}>
      <Column style={[styles.firstCell, styles.name]}>
        <DomainName
          name={name}
          showPunycode
          color={result?.available || result?.source === 'market' ? 'text' : 'secondary'}
        />
        <Row gap={6} wrap>
          <StatusBadge result={result} isSearching={isSearching} />
          {result?.available && result.minYears > 1 && (
            <Text variant="caption" color="secondary">{`${result.minYears}-year minimum`}</Text>
          )}
        </Row>
      </Column>
      {result && <PriceCells result={result} />}
      <Column align="center" style={styles.action}>
        {result && <ResultAction key={name} result={result} {...actionProps} />}
      </Column>
    </Row>
  );
}

export function ResultHeader({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={6} style={[styles.line, styles.header]}>
      <Column style={styles.firstCell}>
        <Text variant="caption" color="secondary">
          {title}
        </Text>
      </Column>
      <Text variant="caption" color="secondary">
        First price
      </Text>
      <Text variant="caption" color="secondary" style={styles.renewal}>
        Renews/yr
      </Text>
      <Column style={styles.action} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop, hasLargeText }) => ({
  line: {
    ...(hasLargeText && { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 16 }),
    paddingLeft: 16,
    paddingRight: isDesktop ? 16 : 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { minHeight: 32 },
  row: { minHeight: isDesktop ? 41 : 60, paddingVertical: isDesktop ? 4 : 6 },
  firstCell: hasLargeText ? { width: '100%' } : { flex: 1 },
  name: isDesktop ? { flexDirection: 'row', alignItems: 'center', gap: 8 } : { gap: 2 },
  renewal: { minWidth: isDesktop ? 112 : 72, textAlign: 'right' },
  action: { width: sizes.control, marginLeft: isDesktop ? 16 : 0 },
}));
