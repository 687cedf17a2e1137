import { useUnreadInquiryCount } from '@/features/inquiries/use-unread-inquiry-count';
import { useUnreadNotificationCount } from '@/features/notifications/use-unread-notification-count';
import { useTransferActionCount } from '@/features/transfers/use-transfer-summary';

/** Unread counts by the `href` of their destination. */
export function useUnreadCounts(): Partial<Record<string, number>> {
  const notificationCount = useUnreadNotificationCount();
  return {
    '/inquiries': useUnreadInquiryCount(),
    '/transfers': useTransferActionCount(),
    '/notifications': notificationCount,
    '/account': notificationCount,
  };
}
