import { chunk } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  advanceClockTo,
  createOwner,
  listRegistryCalls,
  readDomain,
  takeMail,
} from '../../../../../test/support/lifecycle';
import { addToCart, orderNames } from '../../../../../test/support/orders';
import {
  expiresAt,
  renewedExpiresAt,
  setUpRenewalTests,
} from '../../../../../test/support/renewals';

const {
  server,
  reportedErrors,
  priceMinor,
  restoreFeeMinor,
  takePayments,
  expectTimeline,
  addDefaultCard,
} = await setUpRenewalTests();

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
    await advanceClockTo(server, '2027-01-11T01:00:00Z');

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
