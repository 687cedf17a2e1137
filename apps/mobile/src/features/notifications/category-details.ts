import type { NotificationCategory } from '@domain-manager/core/notifications/notification-categories';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import Tag from 'lucide-react-native/icons/tag';
import type { IconComponent } from '@/ui/icon';

export const CATEGORY_DETAILS: Record<
  NotificationCategory,
  { label: string; description: string; icon: IconComponent }
> = {
  security: { label: 'Security', description: 'Sign-ins, unlocks, auth codes', icon: Shield },
  renewals: { label: 'Renewals', description: 'Reminders, results, expiry', icon: CalendarClock },
  transfers: {
    label: 'Transfers',
    description: 'Names arriving and leaving',
    icon: ArrowLeftRight,
  },
  orders: { label: 'Orders', description: 'Receipts and refunds', icon: Receipt },
  payments: { label: 'Payments', description: 'Expiring cards', icon: CreditCard },
  inquiries: { label: 'Inquiries', description: 'Offers and messages', icon: Inbox },
  sales: { label: 'Sales', description: 'Listings, leases, payouts', icon: Tag },
  bulk_jobs: { label: 'Bulk jobs', description: 'Finished updates', icon: ListChecks },
  watch_list: { label: 'Watch list', description: 'Names that become available', icon: Eye },
};
