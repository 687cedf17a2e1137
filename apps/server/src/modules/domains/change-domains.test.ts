import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { seedDomains } from '../../../../../dev/seed/seed-domains';
import { startTestServer } from '../../../../../test/support/test-server';
import { discardDomains } from './discard-domains';
import { findDepartureRestrictions } from './find-departure-restrictions';
import { insertDomains } from './insert-domains';
import { moveDomains } from './move-domains';
import { findDomains } from './read-domains';
import { renewDomains } from './renew-domains';
import { reserveDomains } from './reservations';
import { restoreDomains } from './restore-domains';
import { updateDomains } from './update-domains';

const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];

const server = await startTestServer();
const { context, fakes } = server;
const { runAsSystem } = context.database;
const owner = await server.createAccount();
const otherUser = await server.createAccount();
afterEach(() => fakes.registry.clearFaults());
afterAll(() => server.stop());

async function createDomain(name, fields = {}) {
  await seedDomains(context, fakes, owner.userId, { names: [name], getFields: () => fields });
  const path = `/v1/domains/${name}`;
  return { ...(await owner.get(path)).body, path };
}

const getRegistryDomain = async (name) => (await fakes.registry.getDomainInfo(name)).domain;
const countCalls = (method, name) =>
  fakes.registry.calls.filter((call) => call.method === method && call.name === name).length;

describe('single edits', () => {
  test('reach the registry and the history', async () => {
    const { name, path } = await createDomain('edited.com');
    const changes = { nameservers: NAMESERVERS, locked: false, autoRenew: false, notes: 'Keep' };

    expect((await owner.patch(path, changes)).body).toMatchObject({
      ...changes,
      pendingOperation: null,
    });
    await owner.patch(path, changes);

    expect(await getRegistryDomain(name)).toMatchObject({
      nameservers: NAMESERVERS,
      locked: false,
    });
    expect((await owner.get(`${path}/history`)).body.items).toMatchObject([
      { title: 'Notes', before: 'None', after: 'Keep', actor: 'user' },
      { title: 'Auto-renew', before: 'On', after: 'Off' },
      { title: 'Registrar lock', before: 'Locked', after: 'Unlocked' },
      { title: 'Nameservers', after: NAMESERVERS.join(', ') },
    ]);
  });

  test('change nothing if one field is refused', async () => {
    const { path } = await createDomain('refused.com');
    const { body: group } = await otherUser.post('/v1/groups', { name: 'Foreign' });

    expect((await owner.patch(path, { autoRenew: false, groupId: group.id })).status).toBe(404);
    expect(
      (await owner.patch(path, { autoRenew: false, nameservers: ['a.example.com', '-'] })).body
        .errors,
    ).toMatchObject([{ path: 'nameservers.1' }]);
    expect((await otherUser.patch(path, { autoRenew: false })).status).toBe(404);
    expect((await owner.get(path)).body.autoRenew).toBe(true);
  });

  test("keep the stored value after the registry's refusal", async () => {
    const { name, path, nameservers } = await createDomain('rejected.com');
    await fakes.registry.injectFault({ name, kind: 'refusal' });

    expect((await owner.patch(path, { nameservers: NAMESERVERS })).status).toBe(409);
    expect((await owner.get(path)).body).toMatchObject({ nameservers, pendingOperation: null });
  });

  test.each([
    ['timeout_before', 2],
    ['timeout_after', 1],
  ])('stay pending after %s until polling settles them', async (kind, expectedCallCount) => {
    const { name, path, nameservers } = await createDomain(`polled-${expectedCallCount}.com`);
    await fakes.registry.injectFault({ name, method: 'updateNameservers', kind, count: 1 });

    expect((await owner.patch(path, { nameservers: NAMESERVERS })).body).toMatchObject({
      nameservers,
      pendingOperation: 'change',
    });
    await expect
      .poll(async () => (await owner.get(path)).body)
      .toMatchObject({ nameservers: NAMESERVERS, pendingOperation: null });
    expect(countCalls('updateNameservers', name)).toBe(expectedCallCount);
  });

  test('run one after another on the same domain', async () => {
    const { name, path } = await createDomain('contended.com');
    const responses = await Promise.all(
      [1, 2, 3, 4].map((index) =>
        owner.patch(path, { nameservers: [`a${index}.example.com`, 'b.example.com'] }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect((await owner.get(path)).body.nameservers).toEqual(
      (await getRegistryDomain(name)).nameservers,
    );
    const { items } = (await owner.get(`${path}/history`)).body;
    expect(items.slice(0, 3).map(({ before }) => before)).toEqual(
      items.slice(1).map(({ after }) => after),
    );
  });

  test.each([
    ['other_registrar', { registrar: 'Dynadot' }],
    ['status_prohibited', { status: 'redemption' }],
    ['domain_suspended', { suspended: true }],
    ['domain_frozen', { frozen: true }],
    ['domain_leased', { status: 'leased', underLease: true }],
  ])('refuse an unlock with %s, and still take notes', async (code, fields) => {
    const { path, restrictions } = await createDomain(`${code.replace('_', '-')}.com`, fields);

    expect((await owner.patch(path, { locked: false })).body).toMatchObject({
      status: 409,
      code,
      detail: restrictions.locked,
    });
    expect((await owner.patch(path, { notes: 'Ask support' })).status).toBe(200);
  });

  test('are refused while a sale has reserved the domain', async () => {
    const { id: domainId, path } = await createDomain('reserved.com');
    const reserveDomain = (ownerKey) =>
      runAsSystem((transaction) =>
        reserveDomains(transaction, [{ domainId, kind: 'sale', ownerKey }]),
      );

    const results = await Promise.all(['first', 'second'].map(reserveDomain));
    expect(results.map(({ size }) => size).sort()).toEqual([0, 1]);
    expect((await owner.patch(path, { locked: false })).body.code).toBe('domain_reserved');
  });
});

describe('ownership', () => {
  const insertDomain = (domain) =>
    runAsSystem((transaction) => insertDomains(context, transaction, [domain]));
  const moveDomain = (id, move) =>
    runAsSystem((transaction) => moveDomains(context, transaction, { domainIds: [id], ...move }));

  test('a name has one holder, whom tracking and incoming transfers do not block', async () => {
    const name = 'one-holder.com';
    const tracked = {
      name,
      userId: otherUser.userId,
      status: 'active',
      registrar: 'Dynadot',
      notes: 'Mine',
    };
    await insertDomain(tracked);
    const [transfer] = await insertDomain({
      name,
      userId: otherUser.userId,
      status: 'transfer_in',
    });
    expect((await otherUser.get(`/v1/domains/${name}`)).body.notes).toBe('Mine');
    expect(await insertDomain({ name, userId: owner.userId, status: 'active' })).toHaveLength(1);

    await runAsSystem((transaction) => discardDomains(context, transaction, [transfer.id]));
    expect(await insertDomain({ name, userId: otherUser.userId, status: 'active' })).toEqual([]);
    expect((await otherUser.get(`/v1/domains/${name}`)).body).toMatchObject({
      status: 'active',
      registrar: 'Dynadot',
    });
  });

  test("a sale leaves the seller a record and gives the buyer none of the seller's data", async () => {
    const { id, name, path, nameservers, expiresAt } = await createDomain('changing-hands.com');
    await owner.patch(path, { nameservers: NAMESERVERS, locked: false, notes: 'Floor 500' });

    const [successor] = await moveDomain(id, {
      toUserId: otherUser.userId,
      previousRecord: 'sold',
    });
    await server.waitForTasks();

    expect((await owner.get(`/v1/domains?nameContains=${name}`)).body.totalCount).toBe(0);
    expect((await owner.get('/v1/domains?status=sold')).body.items).toMatchObject([
      { name, autoRenew: false },
    ]);
    expect((await owner.patch(path, { nameservers })).status).toBe(409);
    expect((await otherUser.get(path)).body).toMatchObject({
      status: 'active',
      notes: '',
      locked: true,
      nameservers,
      expiresAt,
    });
    expect((await otherUser.get(`${path}/history`)).body.items).toMatchObject([
      { title: 'Status', after: 'Active' },
    ]);
    await expect.poll(() => getRegistryDomain(name)).toMatchObject({ locked: true, nameservers });

    await moveDomain(successor.id, { toUserId: owner.userId, previousRecord: 'remove' });
    expect((await owner.get(path)).body.status).toBe('active');
    expect((await otherUser.get(path)).status).toBe(404);
  });

  test('the lock stops only a transfer out, and a hold stops every move', async () => {
    const transferHoldUntil = new Date('2099-01-01');
    const ids = [
      (await createDomain('only-locked.com')).id,
      (await createDomain('on-hold.com', { transferHoldUntil })).id,
    ];
    const getCodes = (destination) =>
      runAsSystem(async (transaction) => {
        const refusals = await findDepartureRestrictions(
          context,
          transaction,
          await findDomains(transaction, ids),
          destination,
        );
        return ids.map((id) => refusals.get(id)?.code);
      });
    const setAccountHold = (date) =>
      server.queryRows('UPDATE users SET transfer_hold_until = $1 WHERE id = $2', [
        date,
        owner.userId,
      ]);

    expect(await getCodes('registrar')).toEqual(['domain_locked', 'transfer_hold']);
    expect(await getCodes('account')).toEqual([undefined, 'transfer_hold']);
    await setAccountHold(transferHoldUntil);
    expect(await getCodes('account')).toEqual(['transfer_hold', 'transfer_hold']);
    expect((await owner.patch('/v1/domains/only-locked.com', { locked: false })).body.code).toBe(
      'transfer_hold',
    );
    await setAccountHold(null);
  });
});

describe('renewDomains', () => {
  const expectedExpiresAt = new Date('2032-02-29T12:00:00Z');
  const renewed = { outcome: 'ok', expiresAt: new Date('2033-02-28T12:00:00Z') };

  test('buys one term however often an item is repeated, and refuses a second purchase of it', async () => {
    const { id, name } = await createDomain('leap-day.com', { expiresAt: expectedExpiresAt });
    const item = { domainId: id, ownerKey: 'first', years: 1, expectedExpiresAt };
    const items = [item, { ...item, ownerKey: 'second' }];

    expect(await renewDomains(context, items)).toEqual([renewed, { outcome: 'pending' }]);
    expect(await renewDomains(context, items)).toMatchObject([
      renewed,
      { code: 'already_renewed' },
    ]);
    expect(countCalls('renewDomain', name)).toBe(1);
  });

  test.each(['before', 'after'])(
    'adds one term after a timeout %s the registry acted',
    async (phase) => {
      const { id, name } = await createDomain(`renewed-${phase}.com`, {
        expiresAt: expectedExpiresAt,
      });
      const items = [{ domainId: id, ownerKey: phase, years: 1, expectedExpiresAt }];
      await fakes.registry.injectFault({
        name,
        method: 'renewDomain',
        kind: `timeout_${phase}`,
        count: 1,
      });

      expect(await renewDomains(context, items)).toEqual([{ outcome: 'pending' }]);
      expect(await renewDomains(context, items)).toEqual([renewed]);
    },
  );
});

test('restoreDomains returns a lapsed name to its lease, once, after a timeout', async () => {
  const expiresAt = new Date(context.clock.now().getTime() - 1000);
  const { id, name, path } = await createDomain('lapsed-lease.com', {
    status: 'leased',
    underLease: true,
    expiresAt,
  });
  await fakes.registry.deleteDomain(name);
  await runAsSystem((transaction) =>
    updateDomains(context, transaction, [{ id, status: 'redemption' }]),
  );
  await fakes.registry.injectFault({
    name,
    method: 'restoreDomain',
    kind: 'timeout_after',
    count: 1,
  });
  const items = [{ domainId: id, ownerKey: 'restore' }];

  expect(await restoreDomains(context, items)).toEqual([{ outcome: 'pending' }]);
  expect(await restoreDomains(context, items)).toMatchObject([{ outcome: 'ok' }]);
  expect(countCalls('restoreDomain', name)).toBe(1);
  expect((await owner.get(path)).body).toMatchObject({ status: 'leased', pendingOperation: null });
});
