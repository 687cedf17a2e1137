import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createTracker,
  listTrackedName,
  publishProof,
  putListing,
  transferIn,
  verifyNames,
} from '../../../../../test/support/external-domains';
import { createOwner, readDomain, takeSubjects } from '../../../../../test/support/lifecycle';
import { orderNames } from '../../../../../test/support/orders';
import { startTestServer } from '../../../../../test/support/test-server';

const REGISTRATION = {
  registrar: 'Dynadot Inc',
  nameservers: ['ns1.dyna-ns.net'],
  statuses: ['client transfer prohibited'],
  expiresAt: '2099-03-01T00:30:00.000Z',
};
let server;
let rdapClient;
let dnsResolver;
let registry;

beforeAll(async () => {
  server = await startTestServer();
  ({ rdapClient, dnsResolver, registry } = server.fakes);
});
afterAll(() => server.stop());

const readTracking = async (account, name) =>
  (await account.get(`/v1/domains/${name}/tracking`)).body;

async function advanceAndTakeSubjects(account, duration) {
  await server.advanceClock(duration);
  await server.advanceClock({ minutes: 1 });
  return takeSubjects(server, account).filter((subject) => subject.includes('.com'));
}

describe('RDAP refresh', () => {
  test('replaces imported values silently, then alerts once for each change', async () => {
    const name = 'refreshed.com';
    const account = await createTracker(server, [name]);
    await rdapClient.setReply(name, REGISTRATION);
    expect(await advanceAndTakeSubjects(account, { minutes: 1 })).toEqual([]);
    const { registrar, nameservers, expiresAt } = REGISTRATION;
    expect(await readDomain(account, name)).toMatchObject({
      registrar,
      nameservers,
      expiresAt,
      locked: true,
    });

    await rdapClient.setReply(name, { registrar: 'Other', nameservers: [], statuses: ['active'] });
    expect(await advanceAndTakeSubjects(account, { days: 1 })).toEqual(
      ['lock', 'nameservers', 'registrar'].map((fact) => `The ${fact} of ${name} changed`),
    );
    expect(await readDomain(account, name)).toMatchObject({ expiresAt, locked: false });
    expect(await advanceAndTakeSubjects(account, { days: 1 })).toEqual([]);
  });

  test('alerts on a change that follows a reply without that fact', async () => {
    const name = 'partial.com';
    const account = await createTracker(server, [name]);
    for (const registrar of ['Dynadot Inc', null, 'Other']) {
      await rdapClient.setReply(name, { ...REGISTRATION, registrar });
      await account.post(`/v1/domains/${name}/tracking/refresh`);
    }
    expect(await advanceAndTakeSubjects(account, { minutes: 1 })).toEqual([
      `The registrar of ${name} changed`,
    ]);
  });

  test('one failed look-up in five blocks no other, and is retried', async () => {
    const names = [1, 2, 3, 4, 5].map((index) => `batch-${index}.com`);
    const account = await createTracker(server, names);
    for (const name of names) await rdapClient.setReply(name, REGISTRATION);
    await rdapClient.setReply(names[2], { outcome: 'failed' });
    await server.advanceClock({ minutes: 1 });
    const states = await Promise.all(names.map((name) => readTracking(account, name)));
    expect(states.map(({ lookupOutcome }) => lookupOutcome).join()).toBe(
      'found,found,failed,found,found',
    );

    await rdapClient.setReply(names[2], { statuses: ['redemption period'] });
    await server.advanceClock({ hours: 1 });
    expect((await readDomain(account, names[2])).status).toBe('redemption');
  });

  test('a rate-limited look-up waits for retryAfterSeconds', async () => {
    const account = await createTracker(server, ['limited.com']);
    await rdapClient.setReply('limited.com', { outcome: 'rate_limited' });
    await server.advanceClock({ minutes: 1 });
    await rdapClient.setReply('limited.com', REGISTRATION);
    for (const lookupOutcome of ['rate_limited', 'found']) {
      await server.advanceClock({ minutes: 6 });
      expect(await readTracking(account, 'limited.com')).toMatchObject({ lookupOutcome });
    }
  });

  test('a reply without an expiry leaves it unknown and the name active', async () => {
    const account = await createTracker(server, ['undated.be']);
    await server.queryRows(`UPDATE domains SET expires_at = NULL WHERE name = 'undated.be'`);
    await rdapClient.setReply('undated.be', { registrar: 'Combell' });
    await account.post('/v1/domains/undated.be/tracking/refresh');
    expect(await readDomain(account, 'undated.be')).toMatchObject({
      registrar: 'Combell',
      expiresAt: null,
      status: 'active',
    });
  });
});

describe('tracking reserves nothing and proves nothing', () => {
  const acquisitions = {
    async register(owner, name) {
      await registry.updateDomain(name, null);
      await orderNames(server, owner, [name]);
    },
    transfer: (owner, name) => transferIn(server, owner, name),
  };

  test.each(Object.keys(acquisitions))('the owner can %s and list a tracked name', async (kind) => {
    const name = `contested-${kind}.com`;
    const tracker = await createTracker(server, [name]);
    const owner = await server.createAccount();
    await acquisitions[kind](owner, name);
    expect((await putListing(owner, name)).status).toBe(200);
    const expected = await readDomain(owner, name);
    expect(expected).toMatchObject({ status: 'active', registrar: null, forSale: true });

    await publishProof(server, tracker, name);
    expect(await verifyNames(tracker, [name])).toEqual({ [name]: 'registered_here' });
    const path = `/v1/domains/${name}`;
    const responses = [
      await putListing(tracker, name),
      await tracker.patch(path, { locked: false }),
      await tracker.post(`${path}/auth-code/reveal`, { password: tracker.password }),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual([
      'ownership_not_verified',
      'other_registrar',
      'other_registrar',
    ]);
    await tracker.post('/v1/external-domains/untrack', { selection: { names: [name] } });
    expect(await readDomain(owner, name)).toEqual(expected);
  });

  test('untracking removes tracked names and their listings, and keeps registered names', async () => {
    const account = await createOwner(server, {
      'kept.com': {},
      'dropped.com': { registrar: 'Porkbun' },
    });
    await publishProof(server, account, 'dropped.com');
    await verifyNames(account, ['dropped.com']);
    expect((await putListing(account, 'dropped.com')).status).toBe(200);
    const { body } = await account.post('/v1/external-domains/untrack', {
      selection: { filter: {} },
    });
    expect(body).toEqual({ removedCount: 1, reservedCount: 0 });
    expect((await account.get('/v1/domains')).body.items).toMatchObject([{ name: 'kept.com' }]);
    expect((await account.get('/v1/listings')).body.items).toEqual([]);
  });
});

describe('ownership proof', () => {
  test("needs the account's own value, and reports each name", async () => {
    const names = ['proven.com', 'foreign.com', 'servfail.com'];
    const account = await createTracker(server, names);
    await publishProof(server, account, 'proven.com');
    await publishProof(server, await server.createAccount(), 'foreign.com');
    await dnsResolver.setAnswers('servfail.com', { fails: true });
    expect(await verifyNames(account, [...names, 'untracked.com'])).toEqual({
      'proven.com': 'verified',
      'foreign.com': 'missing',
      'servfail.com': 'lookup_failed',
    });
  });

  test('the daily check delists at once without the record, and after 3 days of DNS failure', async () => {
    const removed = await listTrackedName(server, 'removed.com');
    const failing = await listTrackedName(server, 'outage.com');
    await dnsResolver.setAnswers(removed.name, {});
    await dnsResolver.setAnswers(failing.name, { fails: true });
    expect(await advanceAndTakeSubjects(removed.seller, { days: 1 })).toEqual([
      'removed.com is no longer for sale',
    ]);
    expect((await readDomain(removed.seller, removed.name)).forSale).toBe(false);
    expect((await readDomain(failing.seller, failing.name)).forSale).toBe(true);
    await server.advanceClock({ days: 3 });
    expect((await readDomain(failing.seller, failing.name)).forSale).toBe(false);
  });

  test.each(['proof', 'transfer', 'registration'])(
    "a new owner's %s ends the former owner's listing",
    async (kind) => {
      const { seller, name } = await listTrackedName(server, `resold-${kind}.com`);
      const owner = await createTracker(server, [name]);
      if (kind === 'transfer') {
        await transferIn(server, owner, name);
      } else if (kind === 'registration') {
        await registry.updateDomain(name, null);
        await orderNames(server, owner, [name]);
      } else {
        await publishProof(server, owner, name);
        await verifyNames(owner, [name]);
      }
      expect((await putListing(owner, name)).status).toBe(200);
      expect((await readDomain(seller, name)).forSale).toBe(false);
    },
  );

  test('a transfer in ends the listing and keeps its terms for relisting', async () => {
    const { seller, name } = await listTrackedName(server, 'priced.com');
    await transferIn(server, seller, name);
    expect((await seller.get(`/v1/domains/${name}/sale`)).body.listing).toMatchObject({
      active: false,
      method: 'buy_now',
      priceMinor: 480000,
      minOfferMinor: 10000,
    });
    expect((await putListing(seller, name)).status).toBe(200);
  });
});

describe('watch list', () => {
  test('only the registry check establishes availability, and it notifies once', async () => {
    const account = await server.createAccount();
    await createTracker(server, ['lapsing.com']);
    await rdapClient.setReply('q.com', { outcome: 'not_found' });
    for (const name of ['https://Lapsing.com/', 'q.com', 'unknown-heron.com'])
      await account.post('/v1/watched-names', { name });
    expect(await advanceAndTakeSubjects(account, { hours: 1 })).toEqual([]);
    expect((await account.get('/v1/watched-names')).body.items).toMatchObject([
      { name: 'lapsing.com', available: false },
      { name: 'q.com', available: false },
      { name: 'unknown-heron.com', available: null },
    ]);

    await registry.updateDomain('lapsing.com', null);
    expect(await advanceAndTakeSubjects(account, { hours: 1 })).toEqual([
      'lapsing.com is available',
    ]);
    expect(await advanceAndTakeSubjects(account, { hours: 1 })).toEqual([]);
    expect((await account.delete('/v1/watched-names/q.com')).status).toBe(204);
  });

  test.each(['-bad-.com', 'heron.notatld', 'shop.heron.com'])('refuses %s', async (name) => {
    const { status, body } = await (
      await server.createAccount()
    ).post('/v1/watched-names', { name });
    expect({ status, body }).toMatchObject({ status: 400, body: { errors: [{ path: 'name' }] } });
  });
});
