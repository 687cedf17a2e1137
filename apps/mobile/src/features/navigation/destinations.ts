import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Contact from 'lucide-react-native/icons/contact';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Receipt from 'lucide-react-native/icons/receipt';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import type { IconComponent } from '@/ui/icon';

export interface Destination {
  href: string;
  label: string;
  icon: IconComponent;
}

const domains = { href: '/domains', label: 'Domains', icon: Globe };
const search = { href: '/search', label: 'Search', icon: Search };
const sell = { href: '/sell', label: 'Sell', icon: Tag };
const inquiries = { href: '/inquiries', label: 'Inquiries', icon: Inbox };
const account = { href: '/account', label: 'Account', icon: CircleUser };
const notifications = { href: '/notifications', label: 'Notifications', icon: Bell };
const groups = { href: '/groups', label: 'Groups & Portfolios', icon: Folder };
const insights = { href: '/insights', label: 'Insights', icon: ChartColumn };
const transfers = { href: '/transfers', label: 'Transfers', icon: ArrowDownToLine };
const bulkJobs = { href: '/bulk-jobs', label: 'Bulk jobs', icon: ListChecks };
const importNames = { href: '/import', label: 'Import names', icon: FileUp };
const marketplace = { href: '/marketplace', label: 'Marketplace', icon: Store };
const watchList = { href: '/watch-list', label: 'Watch list', icon: Eye };
const cart = { href: '/cart', label: 'Cart', icon: ShoppingCart };
const orders = { href: '/orders', label: 'Orders', icon: Receipt };
const sales = { href: '/sales', label: 'Sales and payouts', icon: Banknote };
const leases = { href: '/leases', label: 'Leases', icon: CalendarClock };

export const TAB_DESTINATIONS: Destination[] = [domains, search, sell, inquiries, account];

export const SIDEBAR_DESTINATIONS: Destination[] = [
  domains,
  search,
  marketplace,
  sell,
  inquiries,
  insights,
  transfers,
  bulkJobs,
  notifications,
];

/** The Account screen. On a desktop, the account menu lists those that the sidebar lacks. */
export const ACCOUNT_SECTIONS: { title: string; destinations: Destination[] }[] = [
  {
    title: 'Your account',
    destinations: [
      notifications,
      orders,
      { href: '/payment-profiles', label: 'Payment profiles', icon: CreditCard },
      { href: '/contacts', label: 'Contacts', icon: Contact },
      { href: '/security', label: 'Security', icon: ShieldCheck },
    ],
  },
  {
    title: 'Your domains',
    destinations: [
      transfers,
      importNames,
      { href: '/calendar-feed', label: 'Calendar feed', icon: CalendarDays },
      insights,
    ],
  },
  {
    title: 'Buying and selling',
    destinations: [
      cart,
      marketplace,
      watchList,
      sales,
      leases,
      { href: '/sale-defaults', label: 'Sale defaults', icon: Settings2 },
    ],
  },
  {
    title: 'For many names',
    destinations: [groups, bulkJobs, { href: '/api-tokens', label: 'API tokens', icon: KeyRound }],
  },
];
