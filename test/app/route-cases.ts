import { openDecisionReview } from '@/features/insights/queue/decision-review-screen';
import { openPush } from '@/features/transfers/pushes/open-push';
import { PATH_VALUES } from './api-responses.generated';

const DOMAIN_URL = `/domains/${PATH_VALUES.domains}`;

/*
 * At least one case for each route file. `text` must be visible, and comes from the API wherever
 * the screen reads it. `url` defaults to `route` with its parameter from PATH_VALUES. `openRoute`
 * navigates from `url` to a screen whose input is not in its URL.
 */
export const ROUTE_CASES = [
  { route: '/', text: /^expired\w+\.com/ },
  { route: '/+not-found', url: '/unknown', text: 'Page not found' },
  { route: '/account', text: 'owner@example.com' },
  { route: '/api-tokens', text: 'Nightly export' },
  { route: '/bulk-jobs', text: 'Set nameservers' },
  { route: '/bulk-jobs/[id]', text: /^refused\w+\.net/ },
  { route: '/bulk-update', text: 'Domain names' },
  { route: '/calendar-feed', text: 'Create link' },
  { route: '/cart', text: 'wickertea.co' },
  { route: '/claim/[token]', url: '/claim/token', signedIn: false, text: /sold\w+\.com/ },
  { route: '/contacts', text: /410 Alder Street/ },
  { route: '/domains', text: /^expired\w+\.com/ },
  { route: '/domains/[name]', text: /\$125,000/ },
  {
    route: '/domains/[name]',
    url: `${DOMAIN_URL}?tab=nameservers`,
    text: 'ns1.domain-manager.example',
  },
  { route: '/domains/[name]', url: `${DOMAIN_URL}?tab=dns`, text: /v=spf1 -all/ },
  { route: '/domains/[name]', url: `${DOMAIN_URL}?tab=forwarding`, text: 'Forward to' },
  { route: '/domains/[name]', url: `${DOMAIN_URL}?tab=sale`, text: /\$125,000/ },
  { route: '/forgot-password', signedIn: false, text: 'E-mail' },
  { route: '/groups', text: 'Brandables' },
  { route: '/import', text: 'Or paste a list' },
  { route: '/inquiries', text: /amara@example\.org/ },
  { route: '/inquiries/[id]', text: /new garden studio/ },
  { route: '/insights', text: /^expiring\w+\.co\.uk/ },
  {
    route: '/insights/decisions',
    url: '/account',
    openRoute: () => openDecisionReview([], ['slatewren.com']),
    text: 'slatewren.com',
  },
  { route: '/insights/expenses', text: /^\$\d+\.\d\d$/ },
  { route: '/insights/renewals', text: /^expiring\w+\.co\.uk/ },
  { route: '/insights/sales', text: /^sold\w+\.com/ },
  { route: '/leases', text: /^leased\w+\.com/ },
  { route: '/leases/[id]', text: /\$125,000/ },
  { route: '/marketplace', text: 'kilnstack.io' },
  { route: '/marketplace/[name]', url: `/marketplace/${PATH_VALUES.market}`, text: /\$125,000/ },
  {
    route: '/move-to-account',
    url: '/account',
    openRoute: () => openPush({ names: ['slatewren.com'] }, 1),
    text: /slatewren\.com/,
  },
  { route: '/notifications', text: /1 of 2 succeeded/ },
  { route: '/notifications/[id]', text: /^Offer of \$75,000/ },
  { route: '/notifications/settings', text: 'Renewals' },
  { route: '/orders', text: 'café-lumière.com' },
  { route: '/orders/[id]', text: 'fail-orchard.com' },
  { route: '/payment-profiles', text: /4242/ },
  { route: '/reset-password', url: '/reset-password#token', signedIn: false, text: 'New password' },
  { route: '/sale-defaults', text: 'Save defaults' },
  { route: '/sales', text: /^sold\w+\.com/ },
  { route: '/sales/[id]', text: /\$48,000/ },
  { route: '/search', url: '/search?query=oak.com', text: /\$900/ },
  { route: '/security', text: 'morgan.ellery@example.com' },
  { route: '/security/devices', text: /Development script/ },
  { route: '/security/log', text: /Nightly export/ },
  { route: '/sell', text: 'bücherwinkel.com' },
  { route: '/sign-in', signedIn: false, text: 'Password' },
  { route: '/sign-up', signedIn: false, text: 'Create account' },
  { route: '/transfer-in', text: 'Auth code' },
  { route: '/transfers', text: /^arriving\w+\.com/ },
  { route: '/verify-email', url: '/verify-email#token', signedIn: false, text: 'Confirm address' },
  { route: '/watch-list', text: 'quillharbor.com' },
];
