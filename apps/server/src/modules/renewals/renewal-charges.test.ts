import { describe, expect, test, vi } from 'vitest';
import { delayRegistryRequest } from '../../../../../test/support/delay-registry-request';
import {
  advanceClockTo,
  createOwner,
  listRegistryCalls,
  readDomain,
  takeMail,
  takeSubjects,
} from '../../../../../test/support/lifecycle';
import { addToCart, orderNames, readOrder } from '../../../../../test/support/orders';
import {
  expiresAt,
  renewedExpiresAt,
  setUpRenewalTests,
} from '../../../../../test/support/renewals';
import { renewalSettings } from './settings';

const { server, priceMinor, takePayments, expectTimeline, addDefaultCard } =
  await setUpRenewalTests();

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
    await advanceClockTo(server, '2027-05-31T01:05:00Z');
    expect((await takePayments()).charges).toEqual([priceMinor + 7000]);
    const [mail, ...otherMail] = takeMail(server, owner);
    expect(otherMail).toEqual([]);
    expect(mail.subject).toBe('2 names were renewed');
    expect(mail.text).toMatch(/morning\.com.*premium-evening\.com/s);
  });

  test('splits a declined charge, earliest expiry first', async () => {
    const owner = await createSameDayOwner('split', 5);
    await addDefaultCard(owner, 'approve', priceMinor * 2);
    await advanceClockTo(server, '2027-05-31T12:00:30Z');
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
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
    expect((await takePayments()).charges).toEqual([renewalPriceMinor * 2, renewalPriceMinor]);
    expect(await listRenewedNames(owner)).toHaveLength(3);
  });

  test('bounds the attempts on a declining card, and retries when the default changes', async () => {
    const owner = await createSameDayOwner('declined', 9);
    await addDefaultCard(owner, 'decline');
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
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
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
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
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
    await advanceClockTo(server, '2027-06-24T00:00:00Z');
    expect(await takePayments()).toEqual({ charges: [priceMinor], refunds: [] });
    expect((await server.fakes.registry.readDomain('slow.com')).expiresAt).toBe(
      Date.parse(renewedExpiresAt),
    );
  });

  test("renews at the registry's new premium price after the old one was refused", async () => {
    const owner = await createOwner(server, {
      'premium-risen.com': { expiresAt, renewalPriceMinor: 5000 },
    });
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
    expect(await takePayments()).toEqual({ charges: [5000], refunds: [5000] });
    expect((await owner.get('/v1/domains/premium-risen.com/renewal')).body.totalMinor).toBe(7000);
    await advanceClockTo(server, '2027-06-24T00:00:00Z');
    expect(await takePayments()).toEqual({ charges: [7000], refunds: [] });
    expect((await readDomain(owner, 'premium-risen.com')).expiresAt).toBe(renewedExpiresAt);
  });

  test('skips a name whose renewal in the cart awaits its payment confirmation', async () => {
    const owner = await createOwner(server, { 'once.com': { expiresAt } });
    await addDefaultCard(owner, 'delay');
    const order = await orderNames(server, owner, ['once.com'], { kind: 'renew' });
    expect(order.status).toBe('pending');
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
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
    await advanceClockTo(server, date);
    expect((await readDomain(owner, 'cart.com')).status).toBe(status);
    await orderNames(server, owner, ['cart.com'], { kind: 'renew' });
    expect(await readDomain(owner, 'cart.com')).toMatchObject({
      status: 'active',
      expiresAt: renewedExpiresAt,
    });
  });

  test.each([
    ['renew', 'renewDomain', '2027-05-31'],
    ['restore', 'restoreDomain', '2027-08-05'],
  ])('a %s request that completes during its retry is not refunded', async (kind, method, date) => {
    const owner = await createOwner(server, { 'late.com': { expiresAt, autoRenew: false } });
    await advanceClockTo(server, date);
    delayRegistryRequest(server, method);
    const order = await orderNames(server, owner, ['late.com'], { kind });
    await server.advanceClock({ minutes: 1 });
    expect((await readOrder(server, owner, order)).status).toBe('paid');
    expect((await readDomain(owner, 'late.com')).expiresAt).toBe(renewedExpiresAt);
  });

  test("offers only the years up to the limit, and no other user's name", async () => {
    const owner = await createOwner(server, { 'term.com': { expiresAt: '2031-01-09T00:00:00Z' } });
    expect(
      (await addToCart(owner, ['term.com'], { kind: 'renew', years: 10 })).body.detail,
    ).toContain('1 to 6 years');
    const otherAccount = await server.createAccount();
    expect((await addToCart(otherAccount, ['term.com'], { kind: 'renew' })).status).toBe(404);
  });

  test('drops a cart item that auto-renewal has paid for', async () => {
    const owner = await createOwner(server, { 'stale.com': { expiresAt } });
    await addToCart(owner, ['stale.com'], { kind: 'renew' });
    await advanceClockTo(server, '2027-06-01T00:00:00Z');
    expect((await owner.get('/v1/cart')).body.items).toEqual([]);
    expect((await takePayments()).charges).toEqual([priceMinor]);
  });

  test("adopts the registry's automatic renewal when paid, and deletes it in time otherwise", async () => {
    server.fakes.registry.configure({ capabilities: { autoRenewRefundDays: 20 } });
    const fields = { expiresAt, autoRenew: false };
    const owner = await createOwner(server, { 'adopted.com': fields, 'dropped.com': fields });
    await advanceClockTo(server, '2027-07-03T00:00:00Z');
    await advanceClockTo(server, '2027-07-05T00:00:00Z');
    expect(await readDomain(owner, 'adopted.com')).toMatchObject({ status: 'expired', expiresAt });

    await orderNames(server, owner, ['adopted.com'], { kind: 'renew' });
    await advanceClockTo(server, '2027-07-17T00:00:00Z');
    expect(await readDomain(owner, 'adopted.com')).toMatchObject({
      status: 'active',
      expiresAt: renewedExpiresAt,
    });
    expect(listRegistryCalls(server, 'renewDomain', 'adopted.com')).toEqual([]);
    expect(listRegistryCalls(server, 'deleteDomain', 'dropped.com')).toHaveLength(1);
    expect((await readDomain(owner, 'dropped.com')).status).toBe('redemption');
  });
});
