import { createLongName } from './seed-screen-data';

const findVisible = (locator) => locator.filter({ visible: true }).first();
const click = (role, name) => (page) =>
  findVisible(page.getByRole(role, { name, exact: true })).click();
const clickButton = (name) => click('button', name);
const clickMenuItem = (name) => click('menuitem', name);
const fillField = (label, text) => (page) =>
  findVisible(page.getByLabel(label, { exact: true })).fill(text);

const WEBSITE_PATH = '/domains/{websiteName}';
const DNS_PATH = `${WEBSITE_PATH}?tab=dns`;
const BULK_NAMES = [
  createLongName('website'),
  createLongName('listed'),
  'bücherwinkel.com',
  'x.org',
];
const BULK_SELECTION_STEPS = [
  fillField('Domain names', BULK_NAMES.join('\n')),
  clickButton(/^Confirm/),
];
const BULK_ACTION_STEPS = [...BULK_SELECTION_STEPS, clickButton(/^Set nameservers/)];
const SELECT_ALL_STEPS = [clickButton('Select'), clickButton(/^Select all/)];

/*
 * `path` may contain `{key}` for an entry of seedScreenData's `params`. `steps` then run in order,
 * and `route` is the route that they lead to, if that differs from `path`.
 */
export const SIGNED_IN_SCREENS = [
  { name: 'domains', path: '/domains?sort=expiresAt' },
  { name: 'domains-no-match', path: '/domains?nameContains=zzzz' },
  { name: 'domains-pane', path: '/domains?domain={listedName}' },
  { name: 'domains-filters', path: '/domains', steps: [clickButton(/^(All f|F)ilters/)] },
  { name: 'domain-overview', path: WEBSITE_PATH },
  { name: 'domain-expired', path: '/domains/{expiredName}' },
  { name: 'domain-tracked', path: '/domains/{trackedName}' },
  {
    name: 'domain-verify',
    path: '/domains/{trackedName}',
    steps: [clickButton('Verify ownership')],
  },
  { name: 'domain-auth-code', path: WEBSITE_PATH, steps: [clickButton('Reveal auth code')] },
  { name: 'domain-costs', path: WEBSITE_PATH, steps: [clickButton('Edit costs')] },
  { name: 'domain-website', path: WEBSITE_PATH, steps: [clickButton('Change the website')] },
  {
    name: 'domain-mail',
    path: WEBSITE_PATH,
    steps: [clickButton('Change the e-mail'), click('radio', /^Google/)],
  },
  {
    name: 'domain-verification-code',
    path: WEBSITE_PATH,
    steps: [clickButton(/verification code$/)],
  },
  {
    name: 'domain-transfer-out',
    path: '/domains/{internationalName}',
    steps: [clickButton('Move to another registrar')],
  },
  { name: 'domain-nameservers', path: `${WEBSITE_PATH}?tab=nameservers` },
  {
    name: 'domain-nameservers-form',
    path: '/domains/{parkedName}?tab=nameservers',
    steps: [clickButton('Change nameservers')],
  },
  { name: 'domain-dns', path: DNS_PATH },
  { name: 'domain-dns-record', path: DNS_PATH, steps: [clickButton('Add record')] },
  {
    name: 'domain-dns-template',
    path: DNS_PATH,
    steps: [clickButton('More DNS actions'), clickMenuItem('Use a template')],
  },
  {
    name: 'domain-dns-activation',
    path: '/domains/{parkedName}?tab=dns',
    steps: [clickButton('Use our nameservers')],
  },
  { name: 'domain-forwarding', path: `${WEBSITE_PATH}?tab=forwarding` },
  { name: 'domain-sale', path: '/domains/{listedName}?tab=sale' },
  { name: 'domain-unlisted', path: `${WEBSITE_PATH}?tab=sale` },
  { name: 'listing-form', path: `${WEBSITE_PATH}?tab=sale`, steps: [clickButton('List for sale')] },
  {
    name: 'move-to-account',
    path: WEBSITE_PATH,
    steps: [clickButton('Move to another account')],
    route: '/move-to-account',
  },
  { name: 'bulk-selection', path: '/bulk-update' },
  { name: 'bulk-actions', path: '/bulk-update', steps: BULK_SELECTION_STEPS },
  { name: 'bulk-form', path: '/bulk-update', steps: BULK_ACTION_STEPS },
  {
    name: 'bulk-costs',
    path: '/bulk-update',
    steps: [...BULK_SELECTION_STEPS, clickButton(/^Set costs/)],
  },
  {
    name: 'bulk-review',
    path: '/bulk-update',
    steps: [
      ...BULK_ACTION_STEPS,
      fillField('Nameserver 1', 'ns1.example.org'),
      fillField('Nameserver 2', 'ns2.example.org'),
      clickButton('Review changes'),
    ],
  },
  { name: 'bulk-jobs', path: '/bulk-jobs' },
  { name: 'bulk-job', path: '/bulk-jobs/{jobId}' },
  { name: 'search', path: '/search' },
  {
    name: 'search-results',
    path: `/search?query=${createLongName('search')}+kilnstack.io+wickertea`,
  },
  {
    name: 'search-extensions',
    path: '/search?query=wickertea',
    steps: [clickButton(/extensions/)],
  },
  { name: 'cart', path: '/cart' },
  { name: 'orders', path: '/orders' },
  { name: 'order', path: '/orders/{orderId}' },
  { name: 'marketplace', path: '/marketplace' },
  { name: 'market-listing', path: '/marketplace/{editorialName}' },
  {
    name: 'market-offer',
    path: '/marketplace/{editorialName}',
    steps: [clickButton('Make offer')],
  },
  { name: 'watch-list', path: '/watch-list' },
  { name: 'watch-names', path: '/watch-list', steps: [clickButton('Watch names')] },
  { name: 'listings', path: '/sell' },
  { name: 'listing-editor', path: '/sell', steps: [clickButton(/^\$125,000, edit listed/)] },
  { name: 'sale-defaults', path: '/sale-defaults' },
  { name: 'inquiries', path: '/inquiries' },
  { name: 'inquiries-selection', path: '/inquiries', steps: SELECT_ALL_STEPS },
  {
    name: 'inquiries-reply',
    path: '/inquiries',
    steps: [...SELECT_ALL_STEPS, clickButton('Actions'), clickMenuItem(/^Reply/)],
  },
  { name: 'inquiry', path: '/inquiries/{inquiryId}' },
  {
    name: 'inquiry-checkout',
    path: '/inquiries/{inquiryId}',
    steps: [clickButton(/^Send checkout/)],
  },
  { name: 'sales', path: '/sales' },
  { name: 'sale', path: '/sales/{saleId}' },
  { name: 'leases', path: '/leases' },
  { name: 'lease', path: '/leases/{leaseId}' },
  { name: 'lease-terminated', path: '/leases/{terminatedLeaseId}' },
  { name: 'insights', path: '/insights' },
  { name: 'insights-expenses', path: '/insights/expenses' },
  { name: 'insights-sales', path: '/insights/sales' },
  { name: 'renewal-queue', path: '/insights/renewals' },
  {
    name: 'renewal-decisions',
    path: '/insights/renewals',
    steps: [clickButton('Mark all'), clickMenuItem(/^Renew all/), clickButton(/^Review \d/)],
    route: '/insights/decisions',
  },
  { name: 'transfers', path: '/transfers' },
  { name: 'transfers-selection', path: '/transfers', steps: SELECT_ALL_STEPS },
  {
    name: 'transfers-cancellation',
    path: '/transfers',
    steps: [...SELECT_ALL_STEPS, clickButton('Actions'), clickMenuItem(/^Cancel transfers/)],
  },
  { name: 'transfer-out', path: '/transfers', steps: [clickButton(/^leaving/)] },
  { name: 'account-moves', path: '/transfers?tab=accounts' },
  { name: 'account-move', path: '/transfers?tab=accounts', steps: [clickButton(/and 1 more/)] },
  { name: 'transfer-in', path: '/transfer-in' },
  {
    name: 'transfer-in-review',
    path: '/transfer-in',
    steps: [
      fillField('Domain name', createLongName('transfer')),
      fillField('Auth code', 'Zr8pW1hd6N'),
      clickButton('Review transfer'),
    ],
  },
  { name: 'import', path: '/import' },
  {
    name: 'import-review',
    path: '/import',
    steps: [
      fillField(
        'Or paste a list',
        `Domain,Expires,Cost\n${createLongName('import')},03/04/2031,12.99\n-bad-.com,,`,
      ),
      clickButton('Preview'),
    ],
  },
  { name: 'account', path: '/account' },
  { name: 'groups', path: '/groups' },
  { name: 'group-menu', path: '/groups', steps: [clickButton(/^Actions for Client/)] },
  {
    name: 'group-deletion',
    path: '/groups',
    steps: [clickButton(/^Actions for Client/), clickMenuItem('Delete')],
  },
  { name: 'notifications', path: '/notifications' },
  { name: 'notification-digest', path: '/notifications/{digestId}' },
  { name: 'notification-settings', path: '/notifications/settings' },
  { name: 'payment-profiles', path: '/payment-profiles' },
  { name: 'contacts', path: '/contacts' },
  { name: 'contact-form', path: '/contacts', steps: [clickButton('Add contact')] },
  { name: 'security', path: '/security' },
  { name: 'devices', path: '/security/devices' },
  { name: 'security-log', path: '/security/log' },
  { name: 'calendar-feed', path: '/calendar-feed' },
  { name: 'api-tokens', path: '/api-tokens' },
  { name: 'api-token-form', path: '/api-tokens', steps: [clickButton('New token')] },
  { name: 'index', path: '/', route: '/domains' },
];

export const SIGNED_OUT_SCREENS = [
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-up', path: '/sign-up', steps: [clickButton('Create account')] },
  { name: 'forgot-password', path: '/forgot-password' },
  { name: 'reset-password', path: '/reset-password#token' },
  { name: 'verify-email', path: '/verify-email#token' },
  { name: 'claim', path: '/claim/{claimToken}' },
  { name: 'not-found', path: '/+not-found' },
];

export const SERVER_RENDERED_PAGES = [
  { name: 'landing-plain', path: '/market/{listedName}' },
  { name: 'landing-editorial', path: '/market/{editorialName}' },
  { name: 'landing-console', path: '/market/{consoleName}' },
  { name: 'not-for-sale', path: '/market/{websiteName}' },
  { name: 'buyer-offer', path: '/market/{listedName}/offer' },
  { name: 'buyer-buy', path: '/market/{listedName}/buy' },
  { name: 'buyer-lease', path: '/market/{listedName}/lease' },
  { name: 'buyer-thread', path: '/buyer/threads/{threadToken}' },
  { name: 'buyer-checkout', path: '/buyer/checkouts/{checkoutToken}' },
  { name: 'buyer-purchase', path: '/buyer/threads/{purchaseToken}/purchase' },
  { name: 'buyer-problem', path: '/buyer/threads/unknown' },
  { name: 'order-receipt', path: '/v1/orders/{orderId}/receipt?token={receiptToken}' },
];
