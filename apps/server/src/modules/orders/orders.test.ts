import { addYears } from 'date-fns';
import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { seedPaymentProfile } from '../../../../../dev/seed/seed-payment-profile';
import { addToCart, orderNames, readOrder, submitOrder } from '../../../../../test/support/orders';
import { startTestServer } from '../../../../../test/support/test-server';
import { deleteAccount } from '../accounts/delete-account';
import { verifyLedger } from '../payments/verify-ledger';
import { fulfilBatch } from './fulfil-batch';
import { refundOrder } from './refund-order-items';

let server, gateway, registry, owner, initialRecord;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  ({ paymentGateway: gateway, registry } = server.fakes);
});
beforeEach(async () => {
  owner = await server.createAccount();
  initialRecord = await gateway.getRecord();
});
afterEach(async () => {
  gateway.clearFaults();
  gateway.setEventDelivery('normal');
  registry.clearFaults();
  expect(await server.context.database.runAsSystem(verifyLedger)).toEqual([]);
});
afterAll(() => server.stop());

/** Returns the amounts that the gateway has moved during the current test. */
async function getMovements() {
  const { body } = await server.anonymous.get('/dev/payments');
  const getAmounts = (type) =>
    body[type].slice(initialRecord[type].length).map(({ amountMinor }) => amountMinor);
  return { charges: getAmounts('charges'), refunds: getAmounts('refunds') };
}

function setDefaultCard(options) {
  return seedPaymentProfile(server.context, server.fakes, owner.userId, {
    ...options,
    isDefault: true,
  });
}

async function listDomainStatuses(account = owner) {
  const { body } = await account.get('/v1/domains');
  return Object.fromEntries(body.items.map(({ name, status }) => [name, status]));
}

describe('checkout', () => {
  test('registers a name for the chosen term and empties the cart', async () => {
    const order = await orderNames(server, owner, ['wickertea.net'], { years: 2 });
    const { body: domain } = await owner.get('/v1/domains/wickertea.net');

    expect(order).toMatchObject({ status: 'paid', totalMinor: 2 * order.items[0].priceMinor });
    expect(domain).toMatchObject({ status: 'active', locked: true, autoRenew: true });
    expect(new Date(domain.expiresAt).getUTCFullYear()).toBe(
      new Date(order.createdAt).getUTCFullYear() + 2,
    );
    expect(await getMovements()).toEqual({ charges: [order.totalMinor], refunds: [] });
    expect((await owner.get('/v1/cart')).body.items).toEqual([]);
    expect((await owner.get('/v1/notifications')).body.items).toMatchObject([
      { title: 'Your order for wickertea.net is complete' },
    ]);
  });

  test('charges once for concurrent requests, with the same key or different keys', async () => {
    const { body: cart } = await addToCart(owner, ['double-tap.com']);
    const submitWithKey = (idempotencyKey) =>
      submitOrder(owner, { idempotencyKey, expectedTotalMinor: cart.totalMinor });
    const repeats = await Promise.all(range(5).map(() => submitWithKey('same')));
    expect(repeats.map(({ body }) => body.id)).toEqual(Array(5).fill(repeats[0].body.id));

    await addToCart(owner, ['two-tabs.com']);
    const otherAccounts = await Promise.all(['first', 'second'].map(submitWithKey));
    expect(otherAccounts.map(({ status }) => status).sort()).toEqual([201, 409]);
    await server.waitForTasks();
    expect((await submitWithKey('same')).body).toEqual({ id: repeats[0].body.id, status: 'paid' });
    expect((await getMovements()).charges).toEqual([cart.totalMinor, cart.totalMinor]);
  });

  test('gives a name that two users order at once to one, and charges only that one', async () => {
    const accounts = [owner, await server.createAccount()];
    for (const account of accounts) await addToCart(account, ['contested.com']);
    const responses = await Promise.all(accounts.map((account) => submitOrder(account)));
    await server.waitForTasks();
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await getMovements()).charges).toHaveLength(1);
  });

  test('requires a new confirmation after a price or availability changes', async () => {
    const { body: cart } = await addToCart(owner, ['repriced.org', 'outbid.com']);
    await server.queryRows(
      `UPDATE cart_items SET price_minor = price_minor - 100 WHERE name = 'repriced.org'`,
    );
    await registry.seedDomains([
      {
        name: 'outbid.com',
        registeredAt: new Date(),
        expiresAt: addYears(new Date(), 1),
        nameservers: [],
        locked: true,
      },
    ]);

    expect((await submitOrder(owner)).body).toMatchObject({
      status: 409,
      code: 'price_changed',
      totalMinor: cart.items[0].priceMinor,
    });
    expect((await getMovements()).charges).toEqual([]);
    const order = await readOrder(server, owner, (await submitOrder(owner)).body);
    expect(order).toMatchObject({ status: 'paid', totalMinor: cart.items[0].priceMinor });
    expect((await owner.get('/v1/cart')).body.items).toMatchObject([
      { name: 'outbid.com', unavailableReason: expect.any(String) },
    ]);
  });

  test('a large cart refunds a name whose price rose after its quote, and offers the new price', async () => {
    await addToCart(owner, [
      'premium-risen.com',
      ...range(49).map((index) => `quoted-${index}.com`),
    ]);
    await server.queryRows('UPDATE cart_items SET surcharge_minor = 0 WHERE user_id = $1', [
      owner.userId,
    ]);
    const order = await readOrder(server, owner, (await submitOrder(owner)).body);

    expect(order).toMatchObject({ status: 'partial', deliveredCount: 49 });
    expect(order.items[0].error).toMatch(/^Its price rose from \$\d+\.\d\d to \$900\.00\.$/);
    expect((await getMovements()).refunds).toEqual([order.items[0].totalMinor]);
    expect(order.repricedItems).toEqual([
      { name: 'premium-risen.com', kind: 'register', years: 1, newTotalMinor: 90_000 },
    ]);
    expect(
      (await owner.post('/v1/cart/items', { items: order.repricedItems })).body.totalMinor,
    ).toBe(90_000);

    expect((await readOrder(server, owner, order)).repricedItems).toHaveLength(1);
    expect((await readOrder(server, owner, (await submitOrder(owner)).body)).status).toBe('paid');
    expect((await readOrder(server, owner, order)).repricedItems).toEqual([]);
  });

  test('orders at the quoted price when the check at checkout times out', async () => {
    const { body: cart } = await addToCart(owner, ['unchecked.com']);
    registry.injectFault({ method: 'checkDomains', kind: 'timeout_before', count: 1 });
    const order = await readOrder(server, owner, (await submitOrder(owner)).body);
    expect(order).toMatchObject({ status: 'paid', totalMinor: cart.totalMinor });
  });

  test("refuses a missing contact, another user's profile and a foreign return URL", async () => {
    const other = await server.createAccount();
    const paymentProfileId = (await other.get('/v1/payment-profiles')).body.items[0].id;
    await addToCart(owner, ['refused.com']);
    expect((await submitOrder(owner, { paymentProfileId })).status).toBe(404);
    expect((await submitOrder(owner, { returnUrl: 'https://elsewhere.example' })).status).toBe(400);
    await server.queryRows('DELETE FROM contacts WHERE user_id = $1', [owner.userId]);
    expect((await submitOrder(owner)).body.code).toBe('contact_required');
    expect((await owner.get('/v1/orders')).body.totalCount).toBe(0);
  });

  test('charges a premium surcharge once and stores the premium renewal price', async () => {
    const [item] = (await addToCart(owner, ['premium-tea.com'], { years: 2 })).body.items;
    const check = await registry.check('premium-tea.com', { years: 2 });
    expect(item).toMatchObject({
      premium: true,
      totalMinor: 2 * check.price,
      renewPriceMinor: check.renewPrice,
    });
    expect(item.surchargeMinor).toBe(item.totalMinor - 2 * item.priceMinor);

    expect((await readOrder(server, owner, (await submitOrder(owner)).body)).status).toBe('paid');
    const [renewal] = (await addToCart(owner, ['premium-tea.com'], { kind: 'renew' })).body.items;
    expect(renewal.totalMinor).toBe(check.renewPrice);
  });
});

describe('payment', () => {
  test('a decline fails the order and restores the cart', async () => {
    const { card } = await setDefaultCard({ behavior: 'decline' });
    const order = await orderNames(server, owner, ['declined.com']);
    expect(order).toMatchObject({
      status: 'failed',
      declineReason: 'Your card was declined.',
      receiptUrl: null,
    });
    expect(await listDomainStatuses()).toEqual({});

    await gateway.setCardBehavior(card.paymentMethodRef, 'approve');
    expect((await readOrder(server, owner, (await submitOrder(owner)).body)).status).toBe('paid');
    expect((await getMovements()).charges).toEqual([order.totalMinor]);
  });

  test('a delayed charge whose confirmation is lost is found by polling', async () => {
    await setDefaultCard({ behavior: 'delay' });
    gateway.setEventDelivery('drop');
    const order = await orderNames(server, owner, ['delayed.com']);
    expect(order).toMatchObject({ status: 'pending', paidAt: null });
    expect((await owner.post(`/v1/orders/${order.id}/cancel`)).status).toBe(409);
    await server.advanceClock({ minutes: 1 });
    expect((await readOrder(server, owner, order)).status).toBe('paid');
  });

  test.each(['timeout_before', 'timeout_after'])('a gateway %s charges once', async (kind) => {
    gateway.injectFault({ method: 'charge', kind });
    const order = await orderNames(server, owner, [`gateway-${kind.slice(8)}.com`]);
    await server.advanceClock({ minutes: 1 });
    expect((await readOrder(server, owner, order)).status).toBe('paid');
    expect((await getMovements()).charges).toEqual([order.totalMinor]);
  });

  test('an unauthenticated charge is voided on request or after 30 minutes', async () => {
    await setDefaultCard({ behavior: 'require_action' });
    const cancelledOrder = await orderNames(server, owner, ['unconfirmed.com']);
    expect(cancelledOrder.actionUrl).toMatch(/^http/);
    expect((await owner.post(`/v1/orders/${cancelledOrder.id}/cancel`)).status).toBe(204);

    const { body: abandonedOrder } = await submitOrder(owner);
    await server.advanceClock({ minutes: 31 });
    for (const order of [cancelledOrder, abandonedOrder])
      expect((await readOrder(server, owner, order)).status).toBe('failed');
    expect((await getMovements()).charges).toEqual([]);
  });
});

describe('fulfilment', () => {
  test('refunds the failed items of several batches in one refund', async () => {
    const names = range(450).map((index) => `${index % 200 === 0 ? 'fail' : 'bulk'}-${index}.com`);
    const order = await orderNames(server, owner, names);
    const refundedMinor = 3 * order.items[0].totalMinor;

    expect(order).toMatchObject({ status: 'partial', deliveredCount: 447, refundedMinor });
    expect(order.items[0]).toMatchObject({
      name: 'fail-0.com',
      status: 'failed',
      error: expect.any(String),
    });
    expect(await getMovements()).toEqual({ charges: [order.totalMinor], refunds: [refundedMinor] });
    expect((await owner.get('/v1/domains')).body.totalCount).toBe(447);
  });

  test.each(['timeout_before', 'timeout_after', 'unavailable'])(
    'a registry %s leaves the item pending until polled',
    async (kind) => {
      const name = `registry-${kind.replace('_', '-')}.com`;
      registry.injectFault({ method: 'register', kind });
      registry.injectFault({ method: 'getDomainInfo', kind: 'unavailable', count: Infinity });
      const order = await orderNames(server, owner, [name]);
      expect(order.status).toBe('pending');
      expect(await listDomainStatuses()).toEqual({ [name]: 'pending' });

      registry.clearFaults();
      await server.advanceClock({ minutes: 1 });
      expect((await readOrder(server, owner, order)).status).toBe('paid');
      expect(await listDomainStatuses()).toEqual({ [name]: 'active' });
      expect((await getMovements()).refunds).toEqual([]);
    },
  );

  test('a pending item does not delay the refund of a failed one, and is refunded after a day', async () => {
    registry.injectFault({
      method: 'register',
      name: 'unreachable.net',
      kind: 'timeout_before',
      count: Infinity,
    });
    const order = await orderNames(server, owner, ['fail-tea.com', 'unreachable.net']);
    expect(order).toMatchObject({ status: 'pending', refundedMinor: order.items[0].totalMinor });
    await server.advanceClock({ hours: 25 });
    expect(await readOrder(server, owner, order)).toMatchObject({
      status: 'refunded',
      refundedMinor: order.totalMinor,
    });
    expect(await listDomainStatuses()).toEqual({});
  });

  test('concurrent runs of one batch deliver it once', async () => {
    registry.injectFault({ method: 'register', kind: 'unavailable', count: 1 });
    const order = await orderNames(server, owner, ['concurrent.com']);
    await Promise.all(
      range(4).map(() =>
        fulfilBatch(server.context, { orderId: order.id, batchIndex: 0, isPoll: true }),
      ),
    );
    expect(await readOrder(server, owner, order)).toMatchObject({
      status: 'paid',
      refundedMinor: 0,
    });
  });

  test('an operator refunds a delivered item once', async () => {
    const order = await orderNames(server, owner, ['goodwill.com', 'goodwill.net']);
    const request = {
      orderNumber: order.number,
      names: ['goodwill.net'],
      reason: 'Ordered by mistake.',
    };
    expect((await refundOrder(server.context, request)).amountMinor).toBe(
      order.items[1].totalMinor,
    );
    await expect(refundOrder(server.context, request)).rejects.toMatchObject({
      code: 'not_refundable',
    });
    expect((await readOrder(server, owner, order)).status).toBe('partial');
    expect((await getMovements()).refunds).toEqual([order.items[1].totalMinor]);
  });
});

test('a receipt escapes billing details, lists refunds and expires', async () => {
  await setDefaultCard({ billingName: '<b>Alder & Co</b>' });
  const order = await orderNames(server, owner, ['bücherwurm.com', 'fail-receipt.com']);
  const otherOrder = await orderNames(server, owner, ['other-receipt.com']);
  const { body } = await server.anonymous.get(order.receiptUrl);
  for (const text of [
    '&lt;b&gt;Alder &amp; Co&lt;/b&gt;',
    'bücherwurm.com (xn--bcherwurm-q9a.com)',
    'Refund for fail-receipt.com',
  ]) {
    expect(body).toContain(text);
  }
  expect(
    (await server.anonymous.get(order.receiptUrl.replace(order.id, otherOrder.id))).status,
  ).toBe(302);
  await server.advanceClock({ hours: 1 });
  expect((await server.anonymous.get(order.receiptUrl)).status).toBe(302);
});

test('an automatic renewal removes the same renewal from the cart', async () => {
  const account = await server.createAccount({ names: ['renewed-once.com'] });
  expect(
    (await addToCart(account, ['renewed-once.com'], { kind: 'renew' })).body.items,
  ).toHaveLength(1);
  await server.advanceClock({ days: 237 });
  expect((await account.get('/v1/orders')).body.items).toMatchObject([
    { source: 'auto_renew', status: 'paid' },
  ]);
  expect((await account.get('/v1/cart')).body.items).toEqual([]);
});

test('an account can be deleted only after its refund has succeeded', async () => {
  await setDefaultCard({ behavior: 'delay_refund' });
  await orderNames(server, owner, ['fail-deletion.com']);
  await expect(deleteAccount(server.context, owner.userId)).rejects.toMatchObject({
    code: 'account_not_empty',
  });
  await server.advanceClock({ minutes: 1 });
  await deleteAccount(server.context, owner.userId);
  expect(
    await server.queryRows('SELECT id FROM orders WHERE user_id = $1', [owner.userId]),
  ).toEqual([]);
});
