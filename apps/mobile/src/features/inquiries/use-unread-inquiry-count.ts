import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export function useUnreadInquiryCount(): number {
  const { data } = useQuery({
    queryKey: ['inquiries', 'unread-count'],
    queryFn: ({ signal }) => api.get('/v1/inquiries/unread-count', { signal }),
    meta: { persist: true },
  });
  return data?.unreadCount ?? 0;
}
