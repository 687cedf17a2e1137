import { useState, type ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { ErrorBanner, QueryBoundary } from '@/query/query-boundary';
import { usePagedQuery } from '@/query/use-paged-query';
import { Button } from '@/ui/button';
import { formatDateTime } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

const RECENT_ENTRY_COUNT = 3;

type HistoryEntry = ApiResponse<'get', '/v1/domains/{name}/history'>['items'][number];

const ACTOR_LABELS: Record<HistoryEntry['actor'], string> = {
  user: 'You',
  api_token: 'API token',
  system: 'Automatic',
};

export function HistorySection({ name }: { name: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = usePagedQuery({
    queryKey: ['domains', 'history', name],
    fetchPage: (cursor, signal) =>
      api.get('/v1/domains/{name}/history', {
        params: { path: { name }, query: { limit: 50, cursor } },
        signal,
      }),
  });
  const entries = query.data?.items ?? [];
  return (
    <Section
      title="Recent activity"
      gap={12}
      action={
        entries.length > 0 && (
          <Button variant="link" label="See all" onPress={() => setIsSheetOpen(true)} />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={2} />}
        offlineState="History loads when you are connected again."
      >
        {() =>
          entries.length === 0 ? (
            <Text color="secondary">Changes to this name will appear here.</Text>
          ) : (
            entries
              .slice(0, RECENT_ENTRY_COUNT)
              .map((entry) => <HistoryRow key={entry.id} entry={entry} lineCount={2} />)
          )
        }
      </QueryBoundary>
      <Sheet visible={isSheetOpen} title="History" onClose={() => setIsSheetOpen(false)}>
        {entries.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
        <ErrorBanner query={query} />
        {query.hasNextPage && (
          <Button
            label="Show older changes"
            requiresNetwork
            loading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </Sheet>
    </Section>
  );
}

function HistoryRow({ entry, lineCount }: { entry: HistoryEntry; lineCount?: number }): ReactNode {
  const change = [entry.before, entry.after].filter(Boolean).join(' → ');
  return (
    <Column gap={2}>
      <Row wrap justify="space-between" align="baseline" gap={2}>
        <Text>{entry.title}</Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${ACTOR_LABELS[entry.actor]} · ${formatDateTime(entry.createdAt)}`}</Text>
      </Row>
      {change !== '' && (
        <Text variant="base" color="secondary" numberOfLines={lineCount} selectable>
          {change}
        </Text>
      )}
    </Column>
  );
}
