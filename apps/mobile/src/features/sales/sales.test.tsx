import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LeaseScreen } from '@/features/leases/lease-screen';
import { LeasesScreen } from '@/features/leases/leases-screen';
import { MarketListingScreen } from '@/features/marketplace/market-listing-screen';
import { MarketplaceScreen } from '@/features/marketplace/marketplace-screen';
import { ClaimScreen } from './claim-screen';
import { SaleScreen } from './sale-screen';
import { SalesScreen } from './sales-screen';

const createdAt = '2027-01-05T14:12:00Z';
const sale = {
  id: '1',
  name: 'orvu.io',
  status: 'completed',
  priceMinor: 90000,
  feeMinor: 4500,
  currency: 'USD',
  leaseMonthCount: null,
  createdAt,
  payouts: [],
  transferPriceMinor: null,
};
const installments = [1, 2, 3].map((number) => ({
  number,
  amountMinor: 30000,
  dueAt: createdAt,
  paidAt: number === 1 ? createdAt : null,
}));
const lease = {
  ...sale,
  status: 'leasing',
  role: 'buyer',
  installments,
  nextInstallment: installments[1],
  paidMinor: 30000,
  defaultsAt: null,
};
const listing = {
  ...sale,
  method: 'lease_to_own',
  leaseMonthCount: 3,
  minOfferMinor: null,
  renewPriceMinor: 4200,
  purchaseRestriction: null,
  canAddToCart: true,
};
const createPage = (item) => ({ items: [item], totalCount: 1, nextCursor: null });

test('the balance lists each currency without adding them', async () => {
  const balances = [
    { currency: 'USD', upcomingMinor: 85500, frozenMinor: 0, paidMinor: 0 },
    { currency: 'EUR', upcomingMinor: 1000, frozenMinor: 0, paidMinor: 0 },
  ];
  await renderScreen(<SalesScreen />, {
    api: {
      'GET /v1/balance': { balances, payoutAccountStatus: 'none' },
      'GET /v1/sales': createPage(sale),
    },
  });
  expect(await screen.findByText('$855.00')).toBeVisible();
  expect(screen.getByText('and €10.00')).toBeVisible();
  expect(screen.getByLabelText('Set up payouts')).toBeEnabled();
});

test('a sale offers the refund that its buyer requested', async () => {
  await renderScreen(<SaleScreen />, {
    route: 'sales/[id]',
    url: '/sales/1',
    api: { 'GET /v1/sales/1': { ...sale, refundRequestedAt: createdAt } },
  });
  fireEvent.press(await screen.findByText('Refund'));
  expect(await screen.findByText('Refund this sale?')).toBeOnTheScreen();
});

test.each([
  ['GET /v1/leases', LeasesScreen, lease, 'Buying · 1 of 3 paid'],
  ['GET /v1/market', MarketplaceScreen, listing, 'Lease for $300/month'],
])('lists %s', async (route, ListScreen, item, expectedText) => {
  await renderScreen(<ListScreen />, { api: { [route]: createPage(item) } });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a buyer pays off a lease on the hosted page', async () => {
  const route = 'POST /v1/leases/1/payments';
  const { api, platform } = await renderScreen(<LeaseScreen />, {
    route: 'leases/[id]',
    url: '/leases/1',
    api: { 'GET /v1/leases/1': lease, [route]: { url: 'https://pay.example/1' } },
  });
  fireEvent.press(await screen.findByText('Pay off $600.00'));
  await waitFor(() =>
    expect(platform.browser.openHostedPage).toHaveBeenCalledWith(
      'https://pay.example/1',
      expect.any(String),
    ),
  );
  expect(api.getRequests(route)).toMatchObject([{ body: { scope: 'payoff' } }]);
});

test('a listing goes into the cart', async () => {
  const route = 'POST /v1/cart/items';
  const { api, getPathname } = await renderScreen(<MarketListingScreen />, {
    route: 'marketplace/[name]',
    url: '/marketplace/orvu.io',
    api: { 'GET /v1/market/orvu.io': listing, [route]: { rejectedItems: [] } },
  });
  fireEvent.press(await screen.findByText('Add to cart'));
  await waitFor(() => expect(getPathname()).toBe('/cart'));
  expect(api.getRequests(route)[0].body.items).toEqual([{ name: 'orvu.io', kind: 'market_buy' }]);
});

test('an expired claim link is sent again without a session', async () => {
  await renderScreen(<ClaimScreen />, {
    signedIn: false,
    route: 'claim/[token]',
    url: '/claim/secret',
    api: {
      'POST /v1/claims/preview': { name: 'orvu.io', status: 'expired' },
      'POST /v1/claims/resend': {},
    },
  });
  fireEvent.press(await screen.findByText('E-mail me a new link'));
  expect(await screen.findByText(/We sent a new link/)).toBeVisible();
});
