import { useUnreadNotificationCount } from '@/features/notifications/use-unread-notification-count';

/** Unread counts by the `href` of their destination. */
export function useUnreadCounts(): Partial<Record<string, number>> {
  const notificationCount = useUnreadNotificationCount();
  return { '/notifications': notificationCount, '/account': notificationCount };
}
