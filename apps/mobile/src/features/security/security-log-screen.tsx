import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { PagedList } from '@/query/paged-list';
import { usePagedQuery } from '@/query/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { formatDateTime } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SECURITY_KEY } from './security-queries';

export function SecurityLogScreen(): ReactNode {
  const query = usePagedQuery({
    queryKey: [...SECURITY_KEY, 'events'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/security/events', { params: { query: { cursor } }, signal }),
  });
  return (
    <Screen title="Security log" backHref="/security" scroll={false}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing yet"
            message="Sign-ins, unlocks and changed settings will appear here."
          />
        }
        renderItem={({ title, detail, createdAt, deviceName, address }) => (
          <ListRow
            bordered
            title={<Text weight="medium">{detail ? `${title}: ${detail}` : title}</Text>}
            subtitle={[formatDateTime(createdAt), deviceName, address].filter(Boolean).join(' · ')}
          />
        )}
      />
    </Screen>
  );
}
