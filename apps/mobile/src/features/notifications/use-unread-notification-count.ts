import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export function useUnreadNotificationCount(): number | undefined {
  const { data } = useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: ({ signal }) => api.get('/v1/notifications/unread-count', { signal }),
    meta: { persist: true },
  });
  return data?.unreadCount;
}
