import type { RenewalSuggestion } from '@domain-manager/core/reports/suggest-renewal';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { describeQueueFilter, QueueFilters, QueueSummary } from './queue-controls';
import { QueueHeader, QueueRow } from './queue-row';
import {
  setQueueChoices,
  useRenewalQueue,
  type QueueFilter,
  type QueueItem,
} from './use-renewal-queue';

export function RenewalQueueScreen(): ReactNode {
  const filter = useLocalSearchParams<QueueFilter>();
  const queue = useRenewalQueue(filter);
  const { items = [], totalCount = 0 } = queue.query.data ?? {};
  const countPrefix = items.length < totalCount ? `First ${formatCount(items.length)} of ` : '';

  function markAllItems(getDecision: (item: QueueItem) => RenewalSuggestion): void {
    const entries = items.flatMap((item) => {
      const decision = getDecision(item);
      return decision === 'review' ? [] : [[item.name, decision] as const];
    });
    setQueueChoices(new Map(entries));
  }

  return (
    <Screen
      title="Renew or drop"
      subtitle={queue.query.data && `${countPrefix}${formatCount(totalCount, 'name')}`}
      backHref="/insights"
      width="wide"
      scroll={false}
      actions={
        <Menu
          label="Mark all"
          renderTrigger={(openMenu) => (
            <Button
              variant="link"
              label="Mark all"
              disabled={totalCount === 0}
              onPress={openMenu}
            />
          )}
          items={[
            { label: 'As suggested', onPress: () => markAllItems((item) => item.suggestion) },
            { label: 'Renew all', onPress: () => markAllItems(() => 'renew') },
            { label: 'Drop all', onPress: () => markAllItems(() => 'drop') },
            { label: 'Clear marks', onPress: () => setQueueChoices(new Map()) },
          ]}
        />
      }
      toolbar={
        <Row wrap padding={16} justify="space-between">
          <Text variant="base" color="secondary">
            {describeQueueFilter(filter)}
          </Text>
          <QueueFilters filter={filter} onChange={(params) => router.setParams(params)} />
        </Row>
      }
      footer={totalCount > 0 && <QueueSummary queue={queue} variant="primary" />}
    >
      <QueryBoundary inset query={queue.query}>
        {() =>
          totalCount === 0 ? (
            <EmptyState
              icon={CircleCheck}
              title="Every name is decided"
              message="Choose a longer period to plan further ahead."
            />
          ) : (
            <>
              <QueueHeader />
              <VirtualList
                data={items}
                extraData={queue.choices}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => (
                  <QueueRow
                    item={item}
                    choice={queue.choices.get(item.name)}
                    onToggle={queue.toggleChoice}
                  />
                )}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
