import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { PagedList } from '@/query/paged-list';
import { usePagedQuery } from '@/query/use-paged-query';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function DigestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: digest } = useQuery({
    queryKey: ['notifications', id],
    queryFn: ({ signal }) =>
      api.get('/v1/notifications/{id}', { params: { path: { id } }, signal }),
  });
  const eventsQuery = usePagedQuery({
    queryKey: ['notifications', id, 'events'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/notifications/{id}/events', {
        params: { path: { id }, query: { cursor } },
        signal,
      }),
  });

  return (
    <Screen
      title="Notification"
      backHref="/notifications"
      scroll={false}
      toolbar={
        digest && (
          <ListRow
            bordered
            title={<Text variant="heading">{digest.title}</Text>}
            trailing="View"
            onPress={() => router.push(digest.link)}
          />
        )
      }
    >
      <PagedList
        query={eventsQuery}
        renderItem={({ title, body, link }) => (
          <ListRow bordered title={title} subtitle={body} onPress={() => router.push(link)} />
        )}
      />
    </Screen>
  );
}
