import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { DomainName } from '@/ui/domain-name';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles, useTheme } from '@/ui/theme';
import type { BulkAction } from '../bulk-action';
import type { PlanItem } from './plan-queries';

/** A longer value would wrap in half of a phone's row, so both values get the full width. */
const MAX_INLINE_VALUE_LENGTH = 20;

interface ValueChangeProps {
  before: string;
  after: string;
  action: BulkAction;
}

function ValueChange({ before, after, action }: ValueChangeProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { isMonospace, summarizeValue = String } = action;
  const summaryShowsChange = summarizeValue(before) !== summarizeValue(after);
  const beforeText = summaryShowsChange ? summarizeValue(before) : before;
  const afterText = summaryShowsChange ? summarizeValue(after) : after;
  const variant = isMonospace ? 'mono' : 'base';
  const isInline =
    !hasLargeText && Math.max(beforeText.length, afterText.length) <= MAX_INLINE_VALUE_LENGTH;
  const Container = isInline ? Row : Column;
  return (
    <Container
      accessible
      role="group"
      aria-label={`From ${before} to ${after}`}
      gap={isInline ? 8 : 2}
    >
      <Text variant={variant} color="secondary" style={styles.value}>
        {beforeText}
      </Text>
      <Row style={styles.value}>
        <Icon icon={ArrowRight} color="secondary" size={14} />
        <Text variant={variant} style={styles.value}>
          {afterText}
        </Text>
      </Row>
    </Container>
  );
}

export function PlanItemRow({ item, action }: { item: PlanItem; action: BulkAction }): ReactNode {
  const styles = useStyles();
  const { name, before, after, reason, warning } = item;
  return (
    <Column gap={2} style={styles.row}>
      <DomainName name={name} />
      {before !== undefined && after !== undefined && (
        <ValueChange before={before} after={after} action={action} />
      )}
      {reason !== undefined && (
        <Text variant="base" color="secondary">
          {reason}
        </Text>
      )}
      {warning !== undefined && (
        <Text variant="base" color="warning">
          {warning}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: 12, paddingVertical: 8 },
  value: { flexShrink: 1 },
}));
