import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryBoundary } from '@/query/query-boundary';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ReportCard } from '../report-card';
import { useTableStyles } from '../table-styles';
import { describeQueueFilter, QueueFilters, QueueSummary } from './queue-controls';
import { QueueHeader, QueueRow } from './queue-row';
import { useRenewalQueue, type QueueFilter } from './use-renewal-queue';

export function RenewalQueueCard({ portfolioId }: Pick<QueueFilter, 'portfolioId'>): ReactNode {
  const tableStyles = useTableStyles();
  const previewCount = useTheme().isDesktop ? 5 : 3;
  const [filter, setFilter] = useState<QueueFilter>({});
  const params = { ...filter, portfolioId };
  const queue = useRenewalQueue(params);
  return (
    <ReportCard
      wide
      title="Renew or drop"
      description={describeQueueFilter(filter)}
      accessory={<QueueFilters filter={filter} onChange={setFilter} />}
    >
      <QueryBoundary inset query={queue.query}>
        {({ items, totalCount }) =>
          totalCount === 0 ? (
            <EmptyState
              icon={CircleCheck}
              title="Nothing to decide"
              message="Choose a longer period to plan further ahead."
            />
          ) : (
            <>
              <QueueHeader />
              {items.slice(0, previewCount).map((item) => (
                <QueueRow
                  key={item.name}
                  item={item}
                  choice={queue.choices.get(item.name)}
                  onToggle={queue.toggleChoice}
                />
              ))}
              {totalCount > previewCount && (
                <Touchable
                  onPress={() => router.push({ pathname: '/insights/renewals', params })}
                  style={[tableStyles.row, tableStyles.bordered]}
                >
                  <Text color="accent" weight="medium">
                    See all {formatCount(totalCount, 'name')}
                  </Text>
                </Touchable>
              )}
              <View style={styles.summary}>
                <QueueSummary queue={queue} variant="link" />
              </View>
            </>
          )
        }
      </QueryBoundary>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 48,
    marginTop: 'auto',
    paddingHorizontal: gutter,
    paddingVertical: 8,
    justifyContent: 'center',
  },
});
