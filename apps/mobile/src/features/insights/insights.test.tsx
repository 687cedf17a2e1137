import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CostsSection } from '@/features/costs/costs-section';
import { toRollingFilter } from './figure-links';
import { InsightsScreen } from './insights-screen';
import { ExpensesScreen, SaleProfitsScreen } from './period-screens';
import { RenewalQueueScreen } from './queue/renewal-queue-screen';

const asOf = '2027-01-07T12:00:00Z';
const figure = { domainCount: 30, renewalMinor: 36_000, filter: {} };
const cashFlow = {
  purchaseMinor: 10_000,
  renewalMinor: 2000,
  expenseCount: 2,
  salesMinor: 50_000,
  saleCount: 1,
};
const report = {
  ...cashFlow,
  currency: 'USD',
  quarters: Array(4).fill(cashFlow),
  soldCount: 1,
  heldCount: 40,
};
const mixedCost = [
  { amountMinor: 1200, currency: 'USD' },
  { amountMinor: 9000, currency: 'EUR' },
];
const queueItem = {
  registrar: null,
  expiresAt: asOf,
  viewCount: 3,
  offerCount: 0,
  bestOffer: null,
  lifetimeCost: [],
  renewalPriceMinor: 1200,
};
const queue = {
  totalCount: 3,
  items: ['renew', 'drop', 'review'].map((suggestion) => ({
    ...queueItem,
    name: `${suggestion}.com`,
    suggestion,
  })),
};
const createPage = (item) => ({
  items: [{ id: '1', name: 'orvu.io', currency: 'USD', ...item }],
  totalCount: 1,
  nextCursor: null,
});

test('in January, Insights shows the previous year and labels each bar', async () => {
  await renderScreen(<InsightsScreen />, {
    api: {
      'GET /v1/portfolios': { items: [] },
      'GET /v1/groups': { items: [] },
      'GET /v1/renewal-queue': queue,
      'GET /v1/insights': {
        asOf,
        total: figure,
        upcomingRenewals: figure,
        unpricedCount: 0,
        months: ['2027-01', '2027-02'].map((month) => ({
          ...figure,
          month,
          autoRenewMinor: 30_000,
        })),
        extensions: [{ ...figure, label: '.com' }],
        registrars: [],
        risks: [{ kind: 'expired', domainCount: 2, filter: {} }],
        years: [2027, 2026].map((year) => ({ ...report, year })),
      },
    },
  });
  expect(await screen.findByLabelText('+$380.00 Net in 2026')).toBeVisible();
  expect(
    screen.getByLabelText('Feb 2027: 30 names, $360.00, of which $300.00 on auto-renew'),
  ).toBeVisible();
  expect(screen.getByText('2.5%')).toBeVisible();
  expect(await screen.findByText('Review 2 suggestions')).toBeVisible();
});

test.each(['2027-01-07T00:00:00Z', '2027-01-07T23:59:59Z'])(
  'a risk as of %s links to an expiry window',
  (time) => {
    expect(toRollingFilter({ autoRenew: 'false', expiresBefore: '2027-02-06' }, time)).toEqual({
      autoRenew: 'false',
      expiresWithinDays: '30',
    });
    expect(toRollingFilter({ status: 'expired' }, time)).toEqual({ status: 'expired' });
  },
);

test('a marked name replaces the suggestions in the plan', async () => {
  const route = 'POST /v1/bulk-plans';
  const { api } = await renderScreen(<RenewalQueueScreen />, {
    api: { 'GET /v1/groups': { items: [] }, 'GET /v1/renewal-queue': queue, [route]: { id: '1' } },
  });
  fireEvent.press(await screen.findByLabelText('Renew drop.com'));
  fireEvent.press(await screen.findByText('Review 1 decision'));
  await waitFor(() =>
    expect(api.getRequests(route)).toMatchObject([
      { body: { params: { renewNames: ['drop.com'], dropNames: [] } } },
    ]),
  );
});

test('a sale with costs in two currencies shows both and no profit', async () => {
  const sale = {
    soldAt: asOf,
    isLease: false,
    receivedMinor: 50_000,
    lifetimeCost: mixedCost,
    profitMinor: null,
  };
  await renderScreen(<SaleProfitsScreen />, {
    api: { 'GET /v1/insights/sales': createPage(sale) },
  });
  expect(await screen.findByText(/Cost \$12\.00 \+ €90\.00/)).toBeVisible();
  expect(screen.queryByText(/profit/)).toBeNull();
});

test('an expense shows its kind and UTC date', async () => {
  const expense = { kind: 'renew', paidAt: '2027-01-01T00:00:00Z', amountMinor: 1200 };
  await renderScreen(<ExpensesScreen />, {
    api: { 'GET /v1/insights/expenses': createPage(expense) },
  });
  expect(await screen.findByText('Renewal · 1 Jan 2027')).toBeVisible();
});

test('the renewal price of an external name is editable', async () => {
  const costs = {
    acquisitionPriceMinor: null,
    acquisitionCurrency: null,
    acquiredOn: null,
    externalRenewalsMinor: null,
    orderedRenewalsMinor: 0,
    renewalPriceMinor: null,
    lifetimeCost: [],
  };
  const route = 'PATCH /v1/domains/orvu.io/costs';
  const { api } = await renderScreen(
    <CostsSection row={{ name: 'orvu.io', registrar: 'Porkbun' }} />,
    {
      api: { 'GET /v1/domains/orvu.io/costs': costs, [route]: costs },
    },
  );
  await screen.findByText('Not entered');
  fireEvent.press(screen.getByText('Edit costs'));
  fireEvent.changeText(await screen.findByLabelText('Renewal price per year'), '28.12');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() =>
    expect(api.getRequests(route)).toMatchObject([{ body: { renewalPriceMinor: 2812 } }]),
  );
});
