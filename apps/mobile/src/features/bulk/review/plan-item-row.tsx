import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { DomainName } from '@/ui/domain-name';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import type { BulkAction } from '../bulk-action';
import type { PlanItem } from './plan-queries';

export function PlanItemRow({ item, action }: { item: PlanItem; action: BulkAction }): ReactNode {
  const styles = useStyles();
  const { name, before, after, reason, warning } = item;
  const { isMonospace, summarizeValue = String } = action;
  const valueProps = {
    variant: isMonospace ? 'mono' : 'base',
    numberOfLines: 3,
    style: styles.value,
  } as const;
  return (
    <Column gap={2} style={styles.row}>
      <DomainName name={name} />
      {before !== undefined && after !== undefined && (
        <Row accessible role="group" aria-label={`From ${before} to ${after}`}>
          <Text {...valueProps} color="secondary">
            {summarizeValue(before)}
          </Text>
          <Icon icon={ArrowRight} color="secondary" size={14} />
          <Text {...valueProps} align="right">
            {summarizeValue(after)}
          </Text>
        </Row>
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
  value: { flex: 1 },
}));
