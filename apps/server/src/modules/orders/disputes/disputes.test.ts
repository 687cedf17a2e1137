import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { getMailSubjects } from '../../../../../../test/support/accounts';
import { readDomain } from '../../../../../../test/support/lifecycle';
import { orderNames, readOrder } from '../../../../../../test/support/orders';
import { createSalesDriver } from '../../../../../../test/support/sales';
import { startTestServer } from '../../../../../../test/support/test-server';
import { verifyLedger } from '../../payments/verify-ledger';
import { refundOrder } from '../refund-order-items';

let server, gateway, market;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  gateway = server.fakes.paymentGateway;
  market = createSalesDriver(server);
});
afterEach(async () => {
  expect(await server.context.database.runAsSystem(verifyLedger)).toEqual([]);
});
afterAll(() => server.stop());

async function disputeOrder({ id }, amountMinor) {
  const [{ paymentRef }] = await server.queryRows(
    `SELECT payment_ref FROM payments WHERE reference_id = $1 ORDER BY created_at DESC`,
    [id],
  );
  return gateway.openDispute(paymentRef, amountMinor);
}

async function isFrozen(name) {
  await server.waitForTasks();
  return (await market.getHolderRow(name)).frozen;
}

async function startRepayment(owner, { id }) {
  return (await owner.post(`/v1/orders/${id}/repayments`, { returnUrl: server.url })).body;
}

async function chargeBackOrder(names) {
  const owner = await server.createAccount();
  const order = await orderNames(server, owner, names);
  const disputeRef = await disputeOrder(order);
  await gateway.closeDispute(disputeRef, 'lost');
  return { owner, disputeRef, order: await readOrder(server, owner, order) };
}

test.each(['register', 'renew', 'transfer'])(
  'a dispute freezes the name of a %s item until it is won',
  async (kind) => {
    const name = `disputed-${kind}.com`;
    const otherName = `undisputed-${kind}.com`;
    const owner = await server.createAccount({
      names: kind === 'renew' ? [name, otherName] : [otherName],
    });
    if (kind === 'transfer')
      await owner.post('/v1/transfers', { items: [{ name, authCode: 'approve-now' }] });
    const order = await orderNames(server, owner, [name], { kind });
    const disputeRef = await disputeOrder(order);
    await server.advanceClock({ minutes: 1 });

    expect([await isFrozen(name), await isFrozen(otherName)]).toEqual([true, false]);
    expect((await owner.patch(`/v1/domains/${name}`, { locked: false })).body.code).toBe(
      'domain_frozen',
    );
    expect((await startRepayment(owner, order)).code).toBe('nothing_owed');
    await expect(
      refundOrder(server.context, { orderNumber: order.number, reason: 'Goodwill' }),
    ).rejects.toThrow('disputed');

    await gateway.closeDispute(disputeRef, 'won');
    expect(await isFrozen(name)).toBe(false);
    expect(await getMailSubjects(server, owner.email)).toEqual(
      expect.arrayContaining([
        `The payment for order ${order.number} is disputed`,
        `The dispute over order ${order.number} is closed`,
      ]),
    );
  },
);

test('a dispute rejects a pending transfer out, and freezes a name that is delivered later', async () => {
  const { registry } = server.fakes;
  const owner = await server.createAccount({ names: ['leaving.com'] });
  const renewal = await orderNames(server, owner, ['leaving.com'], { kind: 'renew' });
  await owner.patch('/v1/domains/leaving.com', { locked: false });
  await registry.startTransferOut('leaving.com');
  await server.advanceClock({ minutes: 1 });
  await disputeOrder(renewal);
  await server.waitForTasks();
  expect((await registry.getTransfer('leaving.com')).transfer.status).toBe('rejected');

  await owner.post('/v1/transfers', { items: [{ name: 'late.com', authCode: 'approve-now' }] });
  registry.injectFault({ method: 'transfer', kind: 'timeout_before' });
  await disputeOrder(await orderNames(server, owner, ['late.com'], { kind: 'transfer' }));
  await server.waitForTasks();
  registry.clearFaults();
  await server.advanceClock({ minutes: 1 });
  expect(await isFrozen('late.com')).toBe(true);
});

test('a name stays frozen until the disputes over both its sale and its renewal are won', async () => {
  const { name, inquiry, payment } = await market.sellName();
  const buyer = await market.claimName(inquiry.email);
  const orderDisputeRef = await disputeOrder(
    await orderNames(server, buyer, [name], { kind: 'renew' }),
  );
  const saleDisputeRef = await gateway.openDispute(payment.paymentRef);
  await server.waitForTasks();
  await gateway.closeDispute(saleDisputeRef, 'won');
  expect(await isFrozen(name)).toBe(true);
  await gateway.closeDispute(orderDisputeRef, 'won');
  expect(await isFrozen(name)).toBe(false);
});

test('after a lost dispute, one repayment of the delivered items unfreezes the names', async () => {
  const { owner, order, disputeRef } = await chargeBackOrder(['repaid.com', 'fail-repaid.com']);
  const owedMinor = order.totalMinor - order.refundedMinor;
  expect(order).toMatchObject({ disputeStatus: 'lost', owedMinor });
  expect(await isFrozen('repaid.com')).toBe(true);
  expect((await startRepayment(await server.createAccount(), order)).code).toBe('not_found');

  const pages = [await startRepayment(owner, order), await startRepayment(owner, order)];
  expect(
    await market.recordGatewayAmounts(() =>
      Promise.all(pages.map(({ url }) => market.payHostedPage(url))),
    ),
  ).toEqual({ charges: [owedMinor], refunds: [] });
  expect(await readOrder(server, owner, order)).toMatchObject({
    disputeStatus: 'repaid',
    owedMinor: 0,
  });
  expect(await isFrozen('repaid.com')).toBe(false);

  // An appeal returns the first payment, so the repayment is refunded.
  expect(await market.recordGatewayAmounts(() => gateway.closeDispute(disputeRef, 'won'))).toEqual({
    charges: [],
    refunds: [owedMinor],
  });
  expect(await market.getLedgerBalances(`order ${order.number}`)).toEqual({
    gateway_cash: owedMinor,
    domain_revenue: -owedMinor,
  });
});

test('a refund that the gateway refused during a dispute is sent once the dispute is won', async () => {
  const owner = await server.createAccount();
  gateway.injectFault({ method: 'refund', kind: 'rejection' });
  const order = await orderNames(server, owner, ['fail-refund.com']);
  const disputeRef = await disputeOrder(order);
  expect(await market.recordGatewayAmounts(() => gateway.closeDispute(disputeRef, 'won'))).toEqual({
    charges: [],
    refunds: [order.totalMinor],
  });
});

test.each(['before', 'after'])(
  'a refund that is refused %s a dispute is lost counts as paid, until an appeal is won',
  async (timing) => {
    const name = `refused-${timing}.com`;
    const owner = await server.createAccount();
    await owner.post('/v1/transfers', { items: [{ name, authCode: 'reject-now' }] });
    const order = await orderNames(server, owner, [name], { kind: 'transfer' });
    const disputeRef = await disputeOrder(order);
    gateway.injectFault({ method: 'refund', kind: 'rejection' });
    if (timing === 'before') await server.advanceClock({ minutes: 1 });
    await gateway.closeDispute(disputeRef, 'lost');
    await server.advanceClock({ minutes: 1 });

    expect(await readOrder(server, owner, order)).toMatchObject({
      owedMinor: 0,
      refunds: [{ status: 'succeeded' }],
    });
    expect(await market.getLedgerBalances(`order ${order.number}`)).toEqual({});
    expect(
      await market.recordGatewayAmounts(() => gateway.closeDispute(disputeRef, 'won')),
    ).toEqual({
      charges: [],
      refunds: [order.totalMinor],
    });
    expect(await market.getLedgerBalances(`order ${order.number}`)).toEqual({});
  },
);

test.each([
  [0, 'won'],
  [500, 'lost'],
])(
  'a loss of a refused refund plus %i leaves only that excess to pay',
  async (excessMinor, disputeStatus) => {
    const name = `excess-${excessMinor}.com`;
    const owner = await server.createAccount();
    gateway.injectFault({ method: 'refund', kind: 'rejection' });
    const order = await orderNames(server, owner, [name, `fail-${name}`]);
    const disputeRef = await disputeOrder(order, order.totalMinor / 2 + excessMinor);
    await gateway.closeDispute(disputeRef, 'lost');
    expect(await readOrder(server, owner, order)).toMatchObject({
      disputeStatus,
      owedMinor: excessMinor,
    });
    expect(await isFrozen(name)).toBe(excessMinor > 0);
  },
);

test('a won dispute does not undo a lost one over the same payment', async () => {
  const owner = await server.createAccount();
  const order = await orderNames(server, owner, ['disputed-twice.com']);
  for (const status of ['lost', 'won']) {
    await gateway.closeDispute(await disputeOrder(order, 500), status);
    expect(await readOrder(server, owner, order)).toMatchObject({
      disputeStatus: 'lost',
      owedMinor: 500,
    });
  }
  expect(await isFrozen('disputed-twice.com')).toBe(true);
});

test('a disputed repayment freezes the names again, and a frozen name still auto-renews', async () => {
  const { owner, order } = await chargeBackOrder(['twice.com']);
  await market.payHostedPage((await startRepayment(owner, order)).url);
  await disputeOrder(order);
  expect(await isFrozen('twice.com')).toBe(true);

  const { expiresAt } = await readDomain(owner, 'twice.com');
  await server.advanceClock({ days: 340 });
  const domain = await readDomain(owner, 'twice.com');
  expect(domain.frozen).toBe(true);
  expect(Date.parse(domain.expiresAt)).toBeGreaterThan(Date.parse(expiresAt));
});
