import { afterAll, beforeAll, expect, test } from 'vitest';
import { addToCart, orderNames, readOrder } from '../../../../../test/support/orders';
import { createSalesDriver } from '../../../../../test/support/sales';
import { startTestServer } from '../../../../../test/support/test-server';
import { refundSaleByName } from './refund-sale';

let server, market, gateway;

beforeAll(async () => {
  server = await startTestServer();
  market = createSalesDriver(server);
  gateway = server.fakes.paymentGateway;
});
afterAll(() => server.stop());

async function loseDispute({ paymentRef }, amountMinor) {
  const disputeRef = await gateway.openDispute(paymentRef, amountMinor);
  await server.waitForTasks();
  await gateway.closeDispute(disputeRef, 'lost');
  await server.waitForTasks();
  return disputeRef;
}

async function readRefunds({ id }) {
  await server.waitForTasks();
  const rows = await server.queryRows(
    'SELECT amount_minor, status FROM refunds WHERE payment_id = $1 ORDER BY amount_minor',
    [id],
  );
  return rows.map(({ amountMinor, status }) => [amountMinor, status]);
}

async function readPayouts({ seller, salePath }) {
  await server.advanceClock({ hours: 1 });
  const { payouts } = (await seller.get(salePath)).body;
  return payouts.map(({ amountMinor, status }) => [amountMinor, status]);
}

/** Sells a name for 500.00 and pays the seller. */
async function completeSale() {
  const sale = await market.sellName();
  await market.enablePayouts(sale.seller);
  await server.advanceClock({ days: 8 });
  return sale;
}

test('a buyer who loses the name gets the rest of the payment, and the disputed part after an appeal', async () => {
  const sale = await completeSale();
  const disputeRef = await loseDispute(sale.payment, 20000);
  expect(await market.getDomainStatus(sale.seller, sale.name)).toBe('active');
  expect(await readPayouts(sale)).toEqual([[47500, 'reversed']]);
  expect(await readRefunds(sale.payment)).toEqual([[30000, 'succeeded']]);
  expect(await market.getLedgerBalances(sale.name)).toEqual({});

  await gateway.closeDispute(disputeRef, 'won');
  expect(await readRefunds(sale.payment)).toEqual([
    [20000, 'succeeded'],
    [30000, 'succeeded'],
  ]);
  expect(await market.getLedgerBalances(sale.name)).toEqual({});
});

test('the rest stays owed to the buyer if the gateway refuses its refund', async () => {
  const { name, payment } = await market.sellName();
  gateway.injectFault({ method: 'refund', kind: 'rejection' });
  await loseDispute(payment, 40000);
  expect(await readRefunds(payment)).toEqual([[10000, 'failed']]);
  expect(await market.getLedgerBalances(name)).toEqual({
    gateway_cash: 10000,
    refunds_payable: -10000,
  });
});

test('a seller who does not get the name back keeps the rest, through two disputes and their appeals', async () => {
  const sale = await completeSale();
  await market.releaseName(sale.name);
  const firstDisputeRef = await loseDispute(sale.payment, 20000);
  expect(await readPayouts(sale)).toEqual([[28500, 'paid']]);
  const secondDisputeRef = await loseDispute(sale.payment, 10000);
  await gateway.closeDispute(await gateway.openDispute(sale.payment.paymentRef, 5000), 'won');
  expect(await readPayouts(sale)).toEqual([[19000, 'paid']]);
  expect(await market.getLedgerBalances(sale.name)).toEqual({
    gateway_cash: 1000,
    marketplace_fees: -1000,
  });

  await gateway.closeDispute(firstDisputeRef, 'won');
  await gateway.closeDispute(secondDisputeRef, 'won');
  expect(await readPayouts(sale)).toEqual([[47500, 'paid']]);
  expect(await market.getLedgerBalances(sale.name)).toEqual({
    gateway_cash: 2500,
    marketplace_fees: -2500,
  });
});

test("an operator's refund omits the part that a dispute took", async () => {
  const { name, payment } = await market.sellName();
  await market.releaseName(name);
  await loseDispute(payment, 20000);
  expect(await refundSaleByName(server.context, name)).toMatchObject({ amountMinor: 30000 });
  expect(await readRefunds(payment)).toEqual([[30000, 'succeeded']]);
  expect(await market.getLedgerBalances(name)).toEqual({});
});

test.each([
  [0, ['active', 'active'], []],
  [10000, ['absent', 'active'], [[40000, 'succeeded']]],
  [60000, ['absent', 'absent'], [[40000, 'succeeded']]],
])(
  "a loss of a cart's registration price plus %i undoes only the purchases that it reaches",
  async (excessMinor, expectedStatuses, expectedRefunds) => {
    const listings = await Promise.all([1, 2].map(() => market.listName({ priceMinor: 50000 })));
    const names = listings.map(({ name }) => name);
    const buyer = await server.createAccount();
    await addToCart(buyer, names, { kind: 'market_buy' });
    const order = await orderNames(server, buyer, [`cart-dispute-${excessMinor}.com`]);
    const registrationMinor = order.totalMinor - 100000;
    const [payment] = await server.queryRows('SELECT * FROM payments WHERE reference_id = $1', [
      order.id,
    ]);
    await loseDispute(payment, registrationMinor + excessMinor);

    const statuses = await Promise.all(names.map((name) => market.getDomainStatus(buyer, name)));
    expect(statuses.sort()).toEqual(expectedStatuses);
    for (const name of names) expect((await market.getHolderRow(name)).frozen).toBe(false);
    expect(await readRefunds(payment)).toEqual(expectedRefunds);
    expect((await readOrder(server, buyer, order)).owedMinor).toBe(registrationMinor);
    expect((await market.getLedgerBalances(names[0])).dispute_losses).toBe(registrationMinor);
  },
);
