import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  listTrackedName,
  putListing,
  transferIn,
} from '../../../../../../test/support/external-domains';
import { readDomain, watchPayments } from '../../../../../../test/support/lifecycle';
import { createMarketDriver } from '../../../../../../test/support/market';
import { startTestServer } from '../../../../../../test/support/test-server';
import { settleExternalSale } from './settle-external-sale';

const HELD_BALANCES = { gateway_cash: 50000, customer_prepayments: -50000 };
let server;
let market;

beforeAll(async () => {
  server = await startTestServer();
  market = createMarketDriver(server);
});
afterAll(() => server.stop());

const readSale = async (seller) => (await seller.get('/v1/sales')).body.items[0];
const readPage = async (url) => (await fetch(url)).text();

async function sellTrackedName(name) {
  const listing = await listTrackedName(server, name);
  const inquiry = await market.sendCheckout(listing);
  return { ...listing, inquiry, payment: await market.payLink(inquiry.link) };
}

test('holds the payment until the name has transferred in, then delivers it', async () => {
  const { seller, name, inquiry } = await sellTrackedName('delivered.com');
  expect(await readSale(seller)).toMatchObject({
    status: 'paid',
    deliveryDueAt: expect.any(String),
  });
  expect(await market.getLedgerBalances(name)).toEqual(HELD_BALANCES);
  expect((await seller.get(inquiry.path)).body.listing.isExternal).toBe(true);
  expect(await readPage(inquiry.link.url)).toContain('We are holding your payment');
  expect(await market.listMail(inquiry.email, /^Claim /)).toEqual([]);
  expect((await readDomain(seller, name)).forSale).toBe(false);
  const untracking = await seller.post('/v1/external-domains/untrack', {
    selection: { names: [name] },
  });
  expect(untracking.body).toEqual({ removedCount: 0, reservedCount: 1 });

  await transferIn(server, seller, name);
  const { id } = await readSale(seller);
  expect((await seller.get(`/v1/sales/${id}`)).body).toMatchObject({
    status: 'completed',
    transferPriceMinor: 1217,
  });
  const balances = await market.getLedgerBalances(name);
  expect(balances).toMatchObject({ seller_payable: -47500, marketplace_fees: -2500 });
  expect(balances).not.toHaveProperty('customer_prepayments');
  expect((await readDomain(seller, name)).status).toBe('sold');
  expect(await readDomain(await market.claimName(inquiry.email), name)).toMatchObject({
    status: 'active',
    registrar: null,
    locked: true,
  });
});

test('refunds after 14 days, and a name that arrives later belongs to the seller', async () => {
  const { seller, name, inquiry } = await sellTrackedName('late.com');
  const takePayments = await watchPayments(server);
  await server.advanceClock({ days: 13 });
  expect((await takePayments()).refunds).toEqual([]);
  await server.advanceClock({ days: 1 });
  expect((await takePayments()).refunds).toEqual([50000]);
  expect(await market.getLedgerBalances(name)).toEqual({});
  expect(await readPage(inquiry.link.url)).toContain('your payment was returned in full');

  await transferIn(server, seller, name);
  expect(await readDomain(seller, name)).toMatchObject({ status: 'active', registrar: null });
  expect((await readSale(seller)).status).toBe('refunded');
});

test('a refunded name can be sold again', async () => {
  const { seller, name } = await sellTrackedName('twice.com');
  await server.advanceClock({ days: 14 });
  expect((await putListing(seller, name)).status).toBe(200);
  await market.payLink((await market.sendCheckout({ seller, name })).link);
  expect(await market.getLedgerBalances(name)).toEqual(HELD_BALANCES);
});

test.each([
  ['complete', 'completed'],
  ['reject', 'refunded'],
])('a pending transfer postpones the refund: %s gives status %s', async (action, status) => {
  const { seller, name } = await sellTrackedName(`pending-${action}.com`);
  await server.advanceClock({ days: 13 });
  await transferIn(server, seller, name, 'Zq7#fake01');
  await server.advanceClock({ days: 2 });
  expect((await readSale(seller)).status).toBe('paid');
  await server.anonymous.post(`/dev/registry/${action}-transfer-in`, { name });
  await server.advanceClock({ minutes: 1 });
  await server.advanceClock({ minutes: 10 });
  expect((await readSale(seller)).status).toBe(status);
});

test('a payment that is charged back before delivery is not also refunded', async () => {
  const { seller, name, payment } = await sellTrackedName('disputed.com');
  const disputeRef = await server.fakes.paymentGateway.openDispute(payment.paymentRef);
  await server.waitForTasks();
  await server.advanceClock({ days: 15 });
  expect(await market.getLedgerBalances(name)).toEqual(HELD_BALANCES);
  await server.fakes.paymentGateway.closeDispute(disputeRef, 'lost');
  await server.waitForTasks();
  await server.advanceClock({ minutes: 10 });
  expect((await readSale(seller)).status).toBe('charged_back');
  expect(await market.getLedgerBalances(name)).toEqual({});
});

test.each([
  [20000, [30000]],
  [50000, []],
])(
  'a loss of %i before delivery refunds the rest, and an appeal refunds the loss',
  async (lostMinor, expectedRefunds) => {
    const { name, payment } = await sellTrackedName(`appeal-${lostMinor}.com`);
    const gateway = server.fakes.paymentGateway;
    const disputeRef = await gateway.openDispute(payment.paymentRef, lostMinor);
    async function closeDispute(status) {
      const takePayments = await watchPayments(server);
      await gateway.closeDispute(disputeRef, status);
      await server.advanceClock({ minutes: 10 });
      return (await takePayments()).refunds;
    }
    expect(await closeDispute('lost')).toEqual(expectedRefunds);
    expect(await market.getLedgerBalances(name)).toEqual({});
    expect(await closeDispute('won')).toEqual([lostMinor]);
    expect(await market.getLedgerBalances(name)).toEqual({});
  },
);

test('refunds an appeal that is won while the chargeback is being applied', async () => {
  const { seller, name, payment } = await sellTrackedName('concurrent-appeal.com');
  const gateway = server.fakes.paymentGateway;
  const disputeRef = await gateway.openDispute(payment.paymentRef);
  await gateway.closeDispute(disputeRef, 'lost');
  await server.waitForTasks();
  const { id: saleId, status } = await readSale(seller);
  expect(status).toBe('paid');
  const waitForBlockedQueries = (queryCount) =>
    vi.waitFor(async () => {
      const rows = await server.queryRows(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      expect(rows).toHaveLength(queryCount);
    }, 20_000);

  const { settlement } = await server.context.database.runAsSystem(async (transaction) => {
    // Blocks `settleExternalSale` between its read of the payment and its commit.
    await sql`SELECT FROM users WHERE id = ${seller.userId} FOR UPDATE`.execute(transaction);
    const settlement = settleExternalSale(server.context, { saleId });
    await waitForBlockedQueries(1);
    await gateway.closeDispute(disputeRef, 'won');
    await waitForBlockedQueries(2);
    return { settlement };
  });
  await settlement;
  expect(await market.getLedgerBalances(name)).toEqual({});
  expect(
    await server.queryRows('SELECT amount_minor, status FROM refunds WHERE payment_id = $1', [
      payment.id,
    ]),
  ).toEqual([{ amountMinor: 50000, status: 'succeeded' }]);
});

test.each([
  ['no-record', ({ dnsResolver }, name) => dnsResolver.setAnswers(name, {})],
  ['dns-failure', ({ dnsResolver }, name) => dnsResolver.setAnswers(name, { fails: true })],
  [
    'new-transfer',
    ({ rdapClient, clock }, name) => rdapClient.setReply(name, { transferredAt: clock.now() }),
  ],
  [
    'registry-lock',
    ({ rdapClient }, name) =>
      rdapClient.setReply(name, { statuses: ['server transfer prohibited'] }),
  ],
])('checkout rechecks the name and refuses on %s', async (label, injectFault) => {
  const listing = await listTrackedName(server, `${label}.com`);
  const { link } = await market.sendCheckout(listing);
  expect(await readPage(link.url)).toContain('This name is at another registrar');
  expect((await market.submitForm(link.url)).status).toBe(303);
  await injectFault(server.fakes, listing.name);
  expect((await market.submitForm(link.url)).status).toBe(409);
});

test('the name cannot be bought through the cart', async () => {
  const { name } = await listTrackedName(server, 'cartless.com');
  const buyer = await server.createAccount();
  expect((await buyer.get(`/v1/market/${name}`)).body).toMatchObject({
    canAddToCart: false,
    purchaseRestriction: null,
  });
});
