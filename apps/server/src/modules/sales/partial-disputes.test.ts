import { range } from 'es-toolkit';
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

async function readOrderPayment({ id }) {
  const [payment] = await server.queryRows('SELECT * FROM payments WHERE reference_id = $1', [id]);
  return payment;
}

/** Buys a name for 500.00 in one cart with the registrations of `registrationNames`. */
async function buyInCart(registrationNames) {
  const { name } = await market.listName({ priceMinor: 50000 });
  const buyer = await server.createAccount();
  await addToCart(buyer, [name], { kind: 'market_buy' });
  const order = await orderNames(server, buyer, registrationNames);
  const payment = await readOrderPayment(order);
  return { name, buyer, order, payment, registrationMinor: order.totalMinor - 50000 };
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
    const payment = await readOrderPayment(order);
    await loseDispute(payment, registrationMinor + excessMinor);

    const statuses = await Promise.all(names.map((name) => market.getDomainStatus(buyer, name)));
    expect(statuses.sort()).toEqual(expectedStatuses);
    for (const name of names) expect((await market.getHolderRow(name)).frozen).toBe(false);
    expect(await readRefunds(payment)).toEqual(expectedRefunds);
    expect((await readOrder(server, buyer, order)).owedMinor).toBe(registrationMinor);
    expect((await market.getLedgerBalances(names[0])).dispute_losses).toBe(registrationMinor);
  },
);

test('a refused refund stays owed if the payer has repaid the lost dispute', async () => {
  const { name, buyer, order, payment, registrationMinor } = await buyInCart(
    range(45).map((index) => `repaid-cart-${index}.com`),
  );
  expect(registrationMinor).toBeGreaterThan(50000);
  await loseDispute(payment, registrationMinor);
  const { body } = await buyer.post(`/v1/orders/${order.id}/repayments`, { returnUrl: server.url });
  await market.payHostedPage(body.url);
  await server.waitForTasks();

  gateway.injectFault({ method: 'refund', kind: 'rejection' });
  await refundSaleByName(server.context, name);
  expect(await readRefunds(payment)).toEqual([[50000, 'failed']]);
  expect((await market.getLedgerBalances(name)).refunds_payable).toBe(-50000);
  expect((await readOrder(server, buyer, order)).disputeStatus).toBe('repaid');
});

test("an appeal after an operator's refund goes to the buyer", async () => {
  const sale = await market.sellName();
  await market.enablePayouts(sale.seller);
  await market.releaseName(sale.name);
  const disputeRef = await loseDispute(sale.payment, 20000);
  await refundSaleByName(server.context, sale.name);
  await gateway.closeDispute(disputeRef, 'won');
  expect(await readRefunds(sale.payment)).toEqual([
    [20000, 'succeeded'],
    [30000, 'succeeded'],
  ]);
  await server.advanceClock({ days: 8 });
  expect(await market.getLedgerBalances(sale.name)).toEqual({});
});

test("an appeal after an operator's refund of a cart purchase refunds only the disputed part", async () => {
  const { name, payment, registrationMinor } = await buyInCart(['appealed-cart.com']);
  await market.releaseName(name);
  const disputeRef = await loseDispute(payment, registrationMinor + 30000);
  await refundSaleByName(server.context, name);
  await gateway.closeDispute(disputeRef, 'won');
  expect(await readRefunds(payment)).toEqual([
    [20000, 'succeeded'],
    [30000, 'succeeded'],
  ]);
  expect(await market.getLedgerBalances(name)).toEqual({
    gateway_cash: registrationMinor,
    domain_revenue: -registrationMinor,
  });
});

test.each([
  [500, 717, 'lost'],
  [1217, 0, 'won'],
])(
  "a refused refund of a purchase's undisputed %i leaves %i of a registration owed",
  async (restMinor, owedMinor, disputeStatus) => {
    const registrationName = `offset-cart-${restMinor}.com`;
    const { name, buyer, order, payment } = await buyInCart([registrationName]);
    gateway.injectFault({ method: 'refund', kind: 'rejection' });
    await loseDispute(payment, order.totalMinor - restMinor);
    expect((await market.getLedgerBalances(name)).dispute_losses ?? 0).toBe(owedMinor);
    expect(await readOrder(server, buyer, order)).toMatchObject({ owedMinor, disputeStatus });
    expect((await market.getHolderRow(registrationName)).frozen).toBe(owedMinor > 0);
  },
);

test('a charged-back order of only a purchase stays lost, with nothing owed', async () => {
  const { name } = await market.listName({ priceMinor: 50000 });
  const buyer = await server.createAccount();
  const order = await orderNames(server, buyer, [name], { kind: 'market_buy' });
  await loseDispute(await readOrderPayment(order), 50000);
  expect(await readOrder(server, buyer, order)).toMatchObject({
    owedMinor: 0,
    disputeStatus: 'lost',
  });
});

test('a reduced payout waits for the reversal of the payout that it replaces', async () => {
  const sale = await completeSale();
  await market.releaseName(sale.name);
  const readPayoutRows = () =>
    server.queryRows(
      'SELECT amount_minor, status FROM payouts WHERE payment_id = $1 ORDER BY amount_minor',
      [sale.payment.id],
    );
  gateway.injectFault({ method: 'reversePayout', kind: 'rejection', count: 1000 });
  await loseDispute(sale.payment, 20000);
  await server.advanceClock({ hours: 1 });
  expect(await readPayoutRows()).toEqual([{ amountMinor: 47500, status: 'paid' }]);

  gateway.clearFaults();
  await server.advanceClock({ hours: 1 });
  await server.advanceClock({ hours: 1 });
  expect(await readPayoutRows()).toEqual([
    { amountMinor: 28500, status: 'paid' },
    { amountMinor: 47500, status: 'reversed' },
  ]);
});
