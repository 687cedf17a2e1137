import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { PagedList } from '@/query/paged-list';
import { useApiMutation } from '@/query/use-api-mutation';
import { usePagedQuery } from '@/query/use-paged-query';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatDateTime } from '@/ui/format-date';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CATEGORY_DETAILS } from './category-details';
import { PushPermissionPrompt } from './push-permission-prompt';
import { useUnreadNotificationCount } from './use-unread-notification-count';

export function NotificationsScreen(): ReactNode {
  const unreadCount = useUnreadNotificationCount() ?? 0;
  const query = usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/notifications', { params: { query: { cursor } }, signal }),
  });
  const markRead = useApiMutation({
    mutationFn: (body: { ids?: string[] }) => api.post('/v1/notifications/read', { body }),
    invalidates: [['notifications']],
  });

  return (
    <Screen
      title="Notifications"
      backHref="/account"
      scroll={false}
      toolbar={<PushPermissionPrompt />}
      actions={
        <>
          {unreadCount > 0 && (
            <Button
              variant="link"
              label="Mark all read"
              requiresNetwork
              onPress={() => markRead.mutate({})}
            />
          )}
          <IconButton
            icon={Settings}
            label="Notification settings"
            onPress={() => router.push('/notifications/settings')}
          />
        </>
      }
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications"
            message="Renewals, transfers, offers and security alerts will appear here."
          />
        }
        renderItem={({ id, category, title, body, link, unread, eventCount, createdAt }) => (
          <ListRow
            bordered
            icon={CATEGORY_DETAILS[category].icon}
            title={<Text weight={unread ? 'semibold' : 'regular'}>{title}</Text>}
            subtitle={
              <>
                <Text variant="base" color="secondary" numberOfLines={5}>
                  {body}
                </Text>
                <Row gap={6}>
                  {unread && <Badge tone="accent" label="New" />}
                  <Text variant="caption" color="secondary">
                    {formatDateTime(createdAt)}
                  </Text>
                </Row>
              </>
            }
            onPress={() => {
              if (unread) markRead.mutate({ ids: [id] });
              router.push(eventCount > 1 ? `/notifications/${id}` : link);
            }}
          />
        )}
      />
    </Screen>
  );
}
