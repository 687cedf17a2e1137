import { chunk } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { seedPaymentProfile } from '../../../../../dev/seed/seed-payment-profile';
import {
  advanceTo,
  createOwner,
  listRegistryCalls,
  readDomain,
  takeMail,
  takeSubjects,
  watchPayments,
} from '../../../../../test/support/lifecycle';
import { addToCart, orderNames, readOrder } from '../../../../../test/support/orders';
import { startTestServer } from '../../../../../test/support/test-server';
import { renewalSettings } from './settings';

const reportedErrors = [];
const expiresAt = '2027-06-30T12:00:00.000Z';
const renewedExpiresAt = '2028-06-30T12:00:00.000Z';
let server;
let takePayments;
let priceMinor;
let restoreFeeMinor;

beforeAll(async () => {
  server = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    errorReporter: { captureError: (error) => reportedErrors.push(error), flushEvents: vi.fn() },
  });
  server.fakes.registry.configure({ latencyMs: 0 });
  [{ priceMinor, restoreFeeMinor }] = await server.queryRows(
    "SELECT renew_price_minor AS price_minor, restore_fee_minor FROM tlds WHERE code = 'com'",
  );
});
afterAll(() => server.stop());

beforeEach(async () => {
  await server.fakes.clock.setTime(new Date('2027-01-10T00:00:00Z'));
  takePayments = await watchPayments(server);
});
afterEach(async () => {
  await server.waitForTasks();
  await server.queryRows('DELETE FROM domains');
  server.fakes.registry.clearFaults();
  server.fakes.registry.configure({ capabilities: {} });
  vi.unstubAllEnvs();
  expect(reportedErrors.splice(0)).toEqual([]);
});

/** Each step is [time, status, new charges, new mail subjects]. */
async function expectTimeline(owner, name, steps) {
  for (const [time, status, charges, subjects] of steps) {
    await advanceTo(server, `${time}Z`);
    expect({
      time,
      status: (await readDomain(owner, name)).status,
      ...(await takePayments()),
      subjects: takeSubjects(server, owner),
    }).toEqual({ time, status, charges, refunds: [], subjects });
  }
}

async function addDefaultCard(owner, behavior, limitMinor) {
  const { card } = await seedPaymentProfile(server.context, server.fakes, owner.userId, {
    isDefault: true,
  });
  await server.fakes.paymentGateway.setCardBehavior(card.paymentMethodRef, behavior, limitMinor);
  return card;
}

describe('across several years', () => {
  test('a name renews over a leap day and downtime, then lapses when its card fails', async () => {
    const owner = await createOwner(server, { 'leap.com': { expiresAt: '2028-02-29T12:00:00Z' } });
    await expectTimeline(owner, 'leap.com', [
      ['2028-01-30T11:50', 'active', [], []],
      ['2028-01-30T12:01', 'active', [priceMinor], ['leap.com was renewed']],
      ['2028-03-01T00:00', 'active', [], []],
    ]);
    expect((await readDomain(owner, 'leap.com')).expiresAt).toBe('2029-02-28T12:00:00.000Z');

    // Nothing runs from 28 to 31 January, which includes the due date.
    await expectTimeline(owner, 'leap.com', [
      ['2029-01-28T12:00', 'active', [], []],
      ['2029-01-31T12:00', 'active', [priceMinor], ['leap.com was renewed']],
    ]);

    await addDefaultCard(owner, 'decline');
    const failure = ["We couldn't renew leap.com"];
    await expectTimeline(owner, 'leap.com', [
      ['2030-01-29T12:01', 'active', [], failure],
      ['2030-02-21T11:50', 'active', [], []],
      ['2030-02-21T12:01', 'active', [], failure],
      ['2030-02-27T12:01', 'active', [], failure],
      ['2030-02-28T12:01', 'expired', [], ['leap.com has expired']],
      ['2030-03-30T11:50', 'expired', [], []],
      ['2030-03-30T12:01', 'redemption', [], ['Last chance to keep leap.com']],
      ['2030-04-29T11:50', 'redemption', [], []],
      ['2030-04-29T12:01', 'released', [], ['leap.com was released']],
    ]);
    const { body: orders } = await owner.get('/v1/orders');
    expect(orders.items.map(({ status }) => status)).toEqual([
      'failed',
      'failed',
      'failed',
      'paid',
      'paid',
    ]);
    expect((await owner.get('/v1/domains')).body.totalCount).toBe(0);
  });

  test('a name without auto-renew gets reminders, and can be restored from redemption', async () => {
    const owner = await createOwner(server, { 'manual.com': { expiresAt, autoRenew: false } });
    const reminder = ['manual.com expires on 30 Jun 2027'];
    await expectTimeline(owner, 'manual.com', [
      ['2027-05-31T12:01', 'active', [], reminder],
      ['2027-06-22T12:01', 'active', [], []],
      ['2027-06-23T12:01', 'active', [], reminder],
      ['2027-07-01T00:00', 'expired', [], ['manual.com has expired']],
      ['2027-08-01T00:00', 'redemption', [], ['Last chance to keep manual.com']],
    ]);

    expect((await addToCart(owner, ['manual.com'], { kind: 'renew' })).body.detail).toContain(
      'Restore',
    );
    const { body } = await owner.post('/v1/renewal-items', { selection: { filter: {} } });
    expect(body.items).toEqual([{ name: 'manual.com', kind: 'restore' }]);
    await orderNames(server, owner, ['manual.com'], { kind: 'restore' });
    expect(await takePayments()).toEqual({ charges: [priceMinor + restoreFeeMinor], refunds: [] });
    expect(await readDomain(owner, 'manual.com')).toMatchObject({
      status: 'active',
      expiresAt: renewedExpiresAt,
    });
  });

  test('downtime past the expiry renews the name without expiring it', async () => {
    const owner = await createOwner(server, { 'downtime.com': { expiresAt } });
    await expectTimeline(owner, 'downtime.com', [
      ['2027-07-02T00:00', 'active', [priceMinor], ['downtime.com was renewed']],
    ]);
  });

  test('a name at another registrar only gets reminders', async () => {
    const owner = await createOwner(server, { 'tracked.com': { expiresAt, registrar: 'Porkbun' } });
    await expectTimeline(owner, 'tracked.com', [
      ['2027-06-25T00:00', 'active', [], ['tracked.com expires on 30 Jun 2027']],
      ['2027-07-01T00:00', 'active', [], ['tracked.com was due to expire on 30 Jun 2027']],
      ['2027-10-01T00:00', 'active', [], []],
    ]);
  });
});

describe('auto-renewal', () => {
  function createSameDayOwner(prefix, domainCount) {
    const entries = Array.from({ length: domainCount }, (_, index) => [
      `${prefix}-${index}.com`,
      { expiresAt: `2027-06-30T12:0${index}:00Z` },
    ]);
    return createOwner(server, Object.fromEntries(entries));
  }

  async function listRenewedNames(owner) {
    const { body } = await owner.get('/v1/domains?expiresAfter=2028-01-01&sort=name');
    return body.items.map(({ name }) => name);
  }

  test("charges a day's names once, a premium name at its own price, and mails one digest", async () => {
    const owner = await createOwner(server, {
      'morning.com': { expiresAt: '2027-06-30T01:00:00Z' },
      'premium-evening.com': { expiresAt: '2027-06-30T23:00:00Z', renewalPriceMinor: 7000 },
      'next-day.com': { expiresAt: '2027-07-01T01:00:00Z' },
    });
    await advanceTo(server, '2027-05-31T01:05:00Z');
    expect((await takePayments()).charges).toEqual([priceMinor + 7000]);
    const [mail, ...otherMail] = takeMail(server, owner);
    expect(otherMail).toEqual([]);
    expect(mail.subject).toBe('2 names were renewed');
    expect(mail.text).toMatch(/morning\.com.*premium-evening\.com/s);
  });

  test('splits a declined charge, earliest expiry first', async () => {
    const owner = await createSameDayOwner('split', 5);
    await addDefaultCard(owner, 'approve', priceMinor * 2);
    await advanceTo(server, '2027-05-31T12:00:30Z');
    expect((await takePayments()).charges).toEqual([priceMinor * 2, priceMinor * 2, priceMinor]);
    const renewals = server.fakes.registry.calls.filter(({ method }) => method === 'renewDomain');
    expect(renewals.at(-1).name).toBe('split-4.com');
    expect(takeSubjects(server, owner)).toEqual(['5 names were renewed']);
  });

  test("splits a total above the gateway's maximum", async () => {
    const renewalPriceMinor = Math.floor(server.fakes.paymentGateway.limits.maxChargeMinor / 2);
    const fields = { expiresAt, renewalPriceMinor };
    const owner = await createOwner(server, {
      'max-a.com': fields,
      'max-b.com': fields,
      'max-c.com': fields,
    });
    await advanceTo(server, '2027-06-01T00:00:00Z');
    expect((await takePayments()).charges).toEqual([renewalPriceMinor * 2, renewalPriceMinor]);
    expect(await listRenewedNames(owner)).toHaveLength(3);
  });

  test('bounds the attempts on a declining card, and retries when the default changes', async () => {
    const owner = await createSameDayOwner('declined', 9);
    await addDefaultCard(owner, 'decline');
    await advanceTo(server, '2027-06-01T00:00:00Z');
    const { body: orders } = await owner.get('/v1/orders');
    expect(orders.items.map(({ itemCount }) => itemCount)).toEqual([1, 2, 4, 9]);
    expect(takeSubjects(server, owner)).toEqual(["We couldn't renew 9 names"]);
    expect((await owner.get('/v1/domains/declined-0.com/renewal')).body).toMatchObject({
      failureReason: 'Your card was declined.',
      nextAttemptAt: '2027-06-23T12:00:00.000Z',
    });

    await addDefaultCard(owner, 'approve');
    await server.advanceClock({ minutes: 1 });
    expect((await takePayments()).charges).toEqual([priceMinor * 9]);
  });

  test.each(['America/Los_Angeles', 'Europe/Tallinn'])(
    'has the same schedule in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const owner = await createOwner(server, {
        'zone.com': { expiresAt: '2027-03-01T00:30:00Z' },
      });
      await expectTimeline(owner, 'zone.com', [
        ['2027-01-30T00:20', 'active', [], []],
        ['2027-01-30T00:31', 'active', [priceMinor], ['zone.com was renewed']],
      ]);
      expect((await readDomain(owner, 'zone.com')).expiresAt).toBe('2028-03-01T00:30:00.000Z');
    },
  );

  test('sends the reminders that precede the first attempt', async ({ onTestFinished }) => {
    const settings = server.context.getSettings(renewalSettings);
    const { AUTO_RENEW_DAYS } = settings;
    onTestFinished(() => Object.assign(settings, { AUTO_RENEW_DAYS }));
    settings.AUTO_RENEW_DAYS = [14];
    const owner = await createOwner(server, { 'later.com': { expiresAt } });
    await expectTimeline(owner, 'later.com', [
      ['2027-05-31T12:01', 'active', [], ['later.com expires on 30 Jun 2027']],
      ['2027-06-16T12:01', 'active', [priceMinor], ['later.com was renewed']],
    ]);
  });

  test("counts from the provider's renewal deadline", async () => {
    server.fakes.registry.configure({ capabilities: { renewalLeadDays: 20 } });
    const owner = await createOwner(server, { 'deadline.com': { expiresAt } });
    await expectTimeline(owner, 'deadline.com', [
      ['2027-05-11T11:50', 'active', [], []],
      ['2027-05-11T12:01', 'active', [priceMinor], ['deadline.com was renewed']],
    ]);
  });

  test('refunds and reports a refusal by the registry, then succeeds at the next attempt', async () => {
    const owner = await createOwner(server, { 'refused.com': { expiresAt } });
    server.fakes.registry.injectFault({ method: 'renewDomain', kind: 'refusal', count: 1 });
    await advanceTo(server, '2027-06-01T00:00:00Z');
    expect(await takePayments()).toEqual({ charges: [priceMinor], refunds: [priceMinor] });
    expect(takeSubjects(server, owner)).toContain("We couldn't renew refused.com");
    const [call] = listRegistryCalls(server, 'renewDomain', 'refused.com');
    expect(call.options.currentExpiresAt).toEqual(new Date(expiresAt));

    await expectTimeline(owner, 'refused.com', [
      ['2027-06-23T12:01', 'active', [priceMinor], ['refused.com was renewed']],
    ]);
  });

  test.each(['timeout_before', 'timeout_after'])('renews once after a %s', async (kind) => {
    await createOwner(server, { 'slow.com': { expiresAt } });
    server.fakes.registry.injectFault({ method: 'renewDomain', kind, count: 1 });
    await advanceTo(server, '2027-06-01T00:00:00Z');
    await advanceTo(server, '2027-06-24T00:00:00Z');
    expect(await takePayments()).toEqual({ charges: [priceMinor], refunds: [] });
    expect((await server.fakes.registry.readDomain('slow.com')).expiresAt).toBe(
      Date.parse(renewedExpiresAt),
    );
  });

  test('skips a name whose renewal in the cart awaits its payment confirmation', async () => {
    const owner = await createOwner(server, { 'once.com': { expiresAt } });
    await addDefaultCard(owner, 'delay');
    const order = await orderNames(server, owner, ['once.com'], { kind: 'renew' });
    expect(order.status).toBe('pending');
    await advanceTo(server, '2027-06-01T00:00:00Z');
    expect((await readOrder(server, owner, order)).status).toBe('paid');
    expect(await takePayments()).toEqual({ charges: [priceMinor], refunds: [] });
    expect(listRegistryCalls(server, 'renewDomain', 'once.com')).toHaveLength(1);
    expect((await readDomain(owner, 'once.com')).expiresAt).toBe(renewedExpiresAt);
  });
});

describe('renewal through the cart', () => {
  test.each([
    ['2027-05-31', 'active'],
    ['2027-07-03', 'expired'],
  ])('on %s, when the name is %s, extends from its expiry', async (date, status) => {
    const owner = await createOwner(server, { 'cart.com': { expiresAt, autoRenew: false } });
    await advanceTo(server, date);
    expect((await readDomain(owner, 'cart.com')).status).toBe(status);
    await orderNames(server, owner, ['cart.com'], { kind: 'renew' });
    expect(await readDomain(owner, 'cart.com')).toMatchObject({
      status: 'active',
      expiresAt: renewedExpiresAt,
    });
  });

  test("offers only the years up to the limit, and no other user's name", async () => {
    const owner = await createOwner(server, { 'term.com': { expiresAt: '2031-01-09T00:00:00Z' } });
    expect(
      (await addToCart(owner, ['term.com'], { kind: 'renew', years: 10 })).body.detail,
    ).toContain('1 to 6 years');
    const stranger = await server.createAccount();
    expect((await addToCart(stranger, ['term.com'], { kind: 'renew' })).status).toBe(404);
  });

  test('drops a cart item that auto-renewal has paid for', async () => {
    const owner = await createOwner(server, { 'stale.com': { expiresAt } });
    await addToCart(owner, ['stale.com'], { kind: 'renew' });
    await advanceTo(server, '2027-06-01T00:00:00Z');
    expect((await owner.get('/v1/cart')).body.items).toEqual([]);
    expect((await takePayments()).charges).toEqual([priceMinor]);
  });

  test("adopts the registry's automatic renewal when paid, and deletes it in time otherwise", async () => {
    server.fakes.registry.configure({ capabilities: { autoRenewRefundDays: 20 } });
    const fields = { expiresAt, autoRenew: false };
    const owner = await createOwner(server, { 'adopted.com': fields, 'dropped.com': fields });
    await advanceTo(server, '2027-07-03T00:00:00Z');
    await advanceTo(server, '2027-07-05T00:00:00Z');
    expect(await readDomain(owner, 'adopted.com')).toMatchObject({ status: 'expired', expiresAt });

    await orderNames(server, owner, ['adopted.com'], { kind: 'renew' });
    await advanceTo(server, '2027-07-17T00:00:00Z');
    expect(await readDomain(owner, 'adopted.com')).toMatchObject({
      status: 'active',
      expiresAt: renewedExpiresAt,
    });
    expect(listRegistryCalls(server, 'renewDomain', 'adopted.com')).toEqual([]);
    expect(listRegistryCalls(server, 'deleteDomain', 'dropped.com')).toHaveLength(1);
    expect((await readDomain(owner, 'dropped.com')).status).toBe('redemption');
  });
});

describe('reconciliation', () => {
  test('corrects and reports differences once a day', async () => {
    const owner = await createOwner(server, {
      'drift.com': { expiresAt },
      'same.com': { expiresAt },
    });
    const facts = { locked: false, nameservers: ['a.example.org', 'b.example.org'] };
    await server.fakes.registry.updateDomain('drift.com', {
      ...facts,
      expiresAt: new Date(renewedExpiresAt),
    });
    await advanceTo(server, '2027-01-11T01:00:00Z');

    expect(await readDomain(owner, 'drift.com')).toMatchObject({
      ...facts,
      expiresAt: renewedExpiresAt,
    });
    expect(listRegistryCalls(server, 'getDomainInfo', 'same.com')).toHaveLength(1);
    const [mail, ...otherMail] = takeMail(server, owner);
    expect(otherMail).toEqual([]);
    expect(mail.subject).toContain('drift.com');
    expect(mail.text).toMatch(/30 Jun 2028, not 30 Jun 2027.*a\.example\.org.*unlocked/);
  });

  test('removes a name that left at the registry, with its auto-renewal and listing', async () => {
    const owner = await createOwner(server, { 'gone.com': { expiresAt } });
    await owner.put('/v1/domains/gone.com/listing', {
      method: 'buy_now',
      priceMinor: 50_000,
      currency: 'USD',
    });
    expect((await readDomain(owner, 'gone.com')).forSale).toBe(true);
    await server.fakes.registry.updateDomain('gone.com', { sponsored: false });
    await expectTimeline(owner, 'gone.com', [
      [
        '2027-01-11T01:00',
        'transferred_out',
        [],
        expect.arrayContaining(['gone.com moved to another registrar']),
      ],
      ['2027-06-01T00:00', 'transferred_out', [], []],
    ]);
    expect(await readDomain(owner, 'gone.com')).toMatchObject({ autoRenew: false, forSale: false });
    expect((await owner.get('/v1/domains')).body.totalCount).toBe(0);
  });

  test.each([1, 3])(
    'removes nothing when 6 locked names of %i accounts are missing',
    async (accountCount) => {
      const names = Array.from({ length: 6 }, (_, index) => `missing-${index}.com`);
      for (const accountNames of chunk(names, names.length / accountCount))
        await server.createAccount({ names: accountNames });
      for (const name of names) await server.fakes.registry.updateDomain(name, null);
      await server.advanceClock({ days: 2 });
      expect(await server.queryRows("SELECT FROM domains WHERE status = 'active'")).toHaveLength(6);
      expect(reportedErrors.splice(0)).toMatchObject(
        Array(accountCount).fill({ message: expect.stringContaining('credentials') }),
      );
    },
  );
});
