import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface ReportCardProps {
  title: string;
  description: string;
  /** A legend or filters, beside the title. */
  accessory?: ReactNode;
  /** Takes two thirds of a `ReportGrid`. */
  wide?: boolean;
  testID?: string;
  children: ReactNode;
}

export function ReportCard({
  title,
  description,
  accessory,
  wide,
  testID,
  children,
}: ReportCardProps): ReactNode {
  return (
    <Card testID={testID} style={[styles.card, wide && styles.wideCard]}>
      <Row wrap justify="space-between" align="flex-start" style={styles.header}>
        <Column style={styles.titles}>
          <Text role="heading" aria-level={2} weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        </Column>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}

/** Places cards side by side, and stacks them where they do not fit. */
export function ReportGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={16} align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  wideCard: { flexGrow: 2, flexBasis: 696 },
  header: { padding: 16, paddingBottom: 12 },
  titles: { flexShrink: 1 },
});
