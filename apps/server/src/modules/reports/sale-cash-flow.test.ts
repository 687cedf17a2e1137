import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { orderNames } from '../../../../../test/support/orders';
import { createSalesDriver } from '../../../../../test/support/sales';
import { startTestServer } from '../../../../../test/support/test-server';
import { refundSaleByName } from '../sales/refund-sale';

const year = new Date().getUTCFullYear() + 1;
let server, market, gateway;

beforeEach(async () => {
  server = await startTestServer();
  market = createSalesDriver(server);
  gateway = server.fakes.paymentGateway;
  await server.fakes.clock.setTime(new Date(`${year}-03-20T10:00Z`));
});
afterEach(() => server.stop());

const advanceClockTo = (day) => market.advanceClockPast(`${year}-${day}T12:00Z`);

/** Returns `field` of the year, followed by that of each quarter. */
async function readTotals(account, field) {
  const { years } = (await account.get('/v1/insights')).body;
  const report = years.find((candidate) => candidate.year === year);
  return [report, ...report.quarters].map((period) => period[field]);
}

async function readExpenses(account) {
  const { items } = (await account.get(`/v1/insights/expenses?year=${year}`)).body;
  return items.map((item) => [item.paidAt.slice(5, 10), item.kind, item.amountMinor]).reverse();
}

async function readCsvColumns(account, fileName, columns) {
  const { body } = await account.get(`/v1/exports/${fileName}`);
  const { data } = Papa.parse(body, { header: true, skipEmptyLines: true });
  return data.map((row) => columns.map((column) => row[column]));
}

async function readPurchasePrice(account, name) {
  return (await account.get(`/v1/domains/${name}/costs`)).body.acquisitionPriceMinor;
}

/** Runs the migration's backfill on the test's history, and compares the rows. */
async function expectBackfillToMatch() {
  const readRows = () =>
    server.queryRows(`
      SELECT user_id, sale_id, domain_id, name, direction, kind, amount_minor, fee_minor, paid_at::date
      FROM sale_cash_flows ORDER BY 1, 2, 6, 7, 9`);
  const recordedRows = await readRows();
  const migrationUrl = new URL('../../../migrations/0240_sale_cash_flows.sql', import.meta.url);
  const migration = await readFile(migrationUrl, 'utf8');
  await server.context.database.pool.query(
    `SET LOCAL app.scope = 'system'; DELETE FROM sale_cash_flows; ${migration.slice(migration.indexOf('INSERT'))}`,
  );
  expect(await readRows()).toEqual(recordedRows);
}

test('a lease counts each payment on its date while it runs, and after a payoff', async () => {
  const { seller, buyer, name, path } = await market.startLease();
  await advanceClockTo('04-20');
  expect(await readTotals(buyer, 'purchaseMinor')).toEqual([50001, 25001, 25000, 0, 0]);
  expect(await readTotals(seller, 'salesMinor')).toEqual([47501, 23751, 23750, 0, 0]);
  expect(await readPurchasePrice(buyer, name)).toBe(50001);
  expect(await readCsvColumns(seller, 'sales.csv', ['Price', 'Paid', 'Fee', 'Net'])).toEqual([
    ['1000.01', '500.01', '25.00', '475.01'],
  ]);

  await advanceClockTo('05-01');
  const page = await buyer.post(`${path}/payments`, { scope: 'payoff', returnUrl: server.url });
  await market.payHostedPage(page.body.url);
  expect(await readExpenses(buyer)).toEqual([
    ['03-20', 'installment', 25001],
    ['04-20', 'installment', 25000],
    ['05-01', 'installment', 50000],
  ]);
  expect(await readTotals(seller, 'salesMinor')).toEqual([95001, 23751, 71250, 0, 0]);
  expect(await readPurchasePrice(buyer, name)).toBe(100001);
  expect((await buyer.get('/v1/exports/insights.csv')).body).toContain(
    `Spend,${year} Q2,2,750,USD`,
  );
  await expectBackfillToMatch();
});

test("a defaulted lease keeps its payments, also after the seller's account is deleted", async () => {
  const lease = await market.startLease();
  const { seller, buyer } = lease;
  await market.declineLeaseCard(lease);
  await advanceClockTo('04-20');
  await advanceClockTo('05-05');
  expect(await readCsvColumns(seller, 'sales.csv', ['Paid', 'Net'])).toEqual([
    ['250.01', '237.51'],
  ]);
  expect((await seller.get(lease.path)).body.status).toBe('defaulted');
  expect(await readTotals(seller, 'salesMinor')).toEqual([23751, 23751, 0, 0, 0]);
  await expectBackfillToMatch();

  await server.queryRows('DELETE FROM users WHERE id = $1', [seller.userId]);
  expect(await readTotals(buyer, 'purchaseMinor')).toEqual([25001, 25001, 0, 0, 0]);
});

test('a terminated lease keeps its payments, and their refund counts on its own date', async () => {
  const { seller, buyer, name } = await market.startLease();
  await market.releaseName(name);
  await advanceClockTo('04-02');
  expect(await readTotals(buyer, 'purchaseMinor')).toEqual([25001, 25001, 0, 0, 0]);

  await refundSaleByName(server.context, name);
  await server.waitForTasks();
  expect(await readTotals(buyer, 'purchaseMinor')).toEqual([0, 25001, -25001, 0, 0]);
  expect(await readPurchasePrice(buyer, name)).toBe(0);
  expect(await readTotals(seller, 'salesMinor')).toEqual([0, 23751, -23751, 0, 0]);
  expect(await readTotals(seller, 'saleCount')).toEqual([0, 1, 1, 0, 0]);
  expect((await seller.get(`/v1/insights/sales?year=${year}`)).body.items).toEqual([]);
  expect((await seller.get(`/v1/insights/sales?year=${year}&quarter=2`)).body.items).toMatchObject([
    { name, receivedMinor: -23751, isReversed: true, profitMinor: null },
  ]);
  expect(
    await readCsvColumns(seller, 'sale-payments.csv', ['Date', 'Type', 'Paid', 'Net']),
  ).toEqual([
    [`${year}-04-02`, 'Refund', '-250.01', '-237.51'],
    [`${year}-03-20`, 'Lease payment', '250.01', '237.51'],
  ]);
  await expectBackfillToMatch();
});

test.each([
  ['returns', [], [0, 47500, -47500, 0, 0]],
  ['has left', [['07-01', 'appeal', 50000]], [47500, 47500, -47500, 47500, 0]],
])(
  'a dispute counts when it is lost and when it is won on appeal, if the name %s',
  async (outcome, expectedAppeals, expectedSales) => {
    const { seller, name, inquiry, payment } = await market.sellName();
    await advanceClockTo('04-01');
    const buyer = await market.claimName(inquiry.email);
    expect((await buyer.get(`/v1/domains/${name}/costs`)).body.acquiredOn).toBe(`${year}-03-20`);
    const disputeRef = await gateway.openDispute(payment.paymentRef);
    await advanceClockTo('06-01');
    expect(await readTotals(buyer, 'purchaseMinor')).toEqual([50000, 50000, 0, 0, 0]);
    expect(await readTotals(seller, 'salesMinor')).toEqual([47500, 47500, 0, 0, 0]);

    if (outcome === 'has left') await market.releaseName(name);
    await gateway.closeDispute(disputeRef, 'lost');
    await server.waitForTasks();
    await advanceClockTo('07-01');
    await gateway.closeDispute(disputeRef, 'won');
    await server.waitForTasks();
    expect(await readExpenses(buyer)).toEqual([
      ['03-20', 'purchase', 50000],
      ['06-01', 'chargeback', -50000],
      ...expectedAppeals,
    ]);
    expect(await readTotals(seller, 'salesMinor')).toEqual(expectedSales);
    await expectBackfillToMatch();
  },
);

test.each([
  ['returns', [['06-01', 'refund', -30000]], [], [0, 47500, -47500, 0, 0]],
  ['has left', [], [['07-01', 'appeal', 20000]], [47500, 47500, -19000, 19000, 0]],
])(
  'a partly lost dispute counts for its amount, if the name %s',
  async (outcome, expectedRefunds, expectedAppeals, expectedSales) => {
    const { seller, name, inquiry, payment } = await market.sellName();
    const buyer = await market.claimName(inquiry.email);
    await advanceClockTo('06-01');
    if (outcome === 'has left') await market.releaseName(name);
    const disputeRef = await gateway.openDispute(payment.paymentRef, 20000);
    await gateway.closeDispute(disputeRef, 'lost');
    await advanceClockTo('07-01');
    expect(await readCsvColumns(seller, 'sales.csv', ['Paid', 'Fee', 'Net'])).toEqual([
      outcome === 'returns' ? ['0.00', '0.00', '0.00'] : ['300.00', '15.00', '285.00'],
    ]);

    await gateway.closeDispute(disputeRef, 'won');
    await server.waitForTasks();
    expect((await readExpenses(buyer)).sort()).toEqual([
      ['03-20', 'purchase', 50000],
      ['06-01', 'chargeback', -20000],
      ...expectedRefunds,
      ...expectedAppeals,
    ]);
    expect(await readTotals(seller, 'salesMinor')).toEqual(expectedSales);
  },
);

test('a cart purchase counts once, in its portfolio, also after a resale is refunded', async () => {
  const { name, terms } = await market.listName();
  const buyer = await server.createAccount();
  await orderNames(server, buyer, [name], { kind: 'market_buy' });
  const { id: portfolioId } = (await buyer.post('/v1/portfolios', { name: 'Brands' })).body;
  const readPortfolioYears = async () =>
    (await buyer.get(`/v1/insights?portfolioId=${portfolioId}`)).body.years;
  expect(await readPortfolioYears()).toEqual([]);
  await buyer.patch(`/v1/domains/${name}`, { portfolioId });
  expect(await readPortfolioYears()).toMatchObject([{ purchaseMinor: 480000, heldCount: 1 }]);

  await advanceClockTo('06-01');
  await buyer.put(`/v1/domains/${name}/listing`, terms);
  await market.payLink((await market.sendCheckout({ seller: buyer, name })).link);
  await refundSaleByName(server.context, name);
  expect(await readExpenses(buyer)).toEqual([['03-20', 'purchase', 480000]]);
});

test('a renewal that is billed for a name in custody counts as a renewal', async () => {
  const { name, inquiry } = await market.sellName();
  await advanceClockTo('11-20');
  await market.submitForm(`${inquiry.link.url}/claim-link`);
  const buyer = await market.claimName(inquiry.email);
  const { charges } = await market.recordGatewayAmounts(() => advanceClockTo('11-21'));
  const [renewalMinor] = charges;
  expect(await readExpenses(buyer)).toEqual([
    ['03-20', 'purchase', 50000],
    ['11-21', 'renew', renewalMinor],
  ]);
  expect(await readTotals(buyer, 'renewalMinor')).toEqual([renewalMinor, 0, 0, 0, renewalMinor]);
  expect((await buyer.get(`/v1/domains/${name}/costs`)).body.lifetimeCost).toEqual([
    { currency: 'USD', amountMinor: 50000 + renewalMinor },
  ]);
  expect((await buyer.get(`/v1/domains/${name}/sale`)).body.cost.amountMinor).toBe(
    50000 + renewalMinor,
  );
  await expectBackfillToMatch();
});
