import { describeRecord, formatTtl } from '@domain-manager/core/dns/describe-records';
import type { RecordManager, ZoneRecord } from '@domain-manager/core/dns/dns-record';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';

const MANAGER_LABELS: Record<RecordManager, string> = {
  forwarding: 'Forwarding',
  listing: 'Listing',
};

interface RecordRowProps {
  record: ZoneRecord;
  bordered?: boolean;
  onPress?: () => void;
}

export function RecordRow({ record, bordered, onPress }: RecordRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      bordered={bordered}
      onPress={onPress}
      accessibilityLabel={onPress && describeRecord(record)}
      leading={
        <View style={styles.type}>
          <Text variant="badge">{record.type}</Text>
        </View>
      }
      title={
        <Row gap={8} align="baseline">
          <Text weight="medium" numberOfLines={1} style={styles.host}>
            {record.host}
          </Text>
          {record.priority != null && (
            <Text variant="caption" color="secondary">
              Priority {record.priority}
            </Text>
          )}
        </Row>
      }
      subtitle={
        <Text variant="mono" color="secondary" numberOfLines={onPress ? 1 : 3}>
          {record.value}
        </Text>
      }
      trailing={
        record.managedBy ? (
          <Badge tone="accent" label={MANAGER_LABELS[record.managedBy]} />
        ) : (
          <Text variant="caption" color="secondary">
            TTL {formatTtl(record.ttl)}
          </Text>
        )
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  type: {
    minWidth: 54,
    paddingHorizontal: 4,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.muted,
  },
  host: { flexShrink: 1 },
}));
