import { toFilterQuery } from '@domain-manager/core/domains/domain-filter';
import { DOMAIN_SORTS, sortDomainRows } from '@domain-manager/core/domains/domain-sort';
import { DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { applyReplicaUpdate } from '@domain-manager/core/domains/replica';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';
import { discardDomains } from './discard-domains';
import { insertDomains } from './insert-domains';
import { getDomain } from './read-domains';
import { updateDomains } from './update-domains';

const server = await startTestServer();
const { context } = server;
afterAll(() => server.stop());

async function fetchAllPages(account, query) {
  const items = [];
  for (let cursor, totalCount; ;) {
    const { status, body } = await account.get(
      `/v1/domains?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`,
    );
    expect(status).toBe(200);
    totalCount ??= body.totalCount;
    expect(body.totalCount).toBe(totalCount);
    items.push(...body.items);
    cursor = body.nextCursor;
    if (!cursor) return { items, totalCount };
  }
}

async function createCollectionIds(account, path) {
  for (const name of ['beta', 'Alpha']) await account.post(path, { name });
  return (await account.get(path)).body.items.map(({ id }) => id);
}

async function fetchReplica(account, cursor) {
  return (await account.get(`/v1/domain-replica?${new URLSearchParams(cursor && { cursor })}`))
    .body;
}

const getChangedNames = (update) => update.segments.flatMap(({ names }) => names).sort();

describe('list', () => {
  test('SQL and the replica agree on every filter and sort', async () => {
    const account = await server.createAccount();
    const groupIds = await createCollectionIds(account, '/v1/groups');
    const portfolioIds = await createCollectionIds(account, '/v1/portfolios');
    const tlds = ['com', 'net', 'co.uk'];
    const timestamps = [
      '2031-02-28T23:59:59.999Z',
      '2031-03-01T00:00:00.000Z',
      '2031-03-01T23:59:59.999Z',
      '2031-03-02T00:00:00.000Z',
    ];
    const domainArbitrary = fc.record({
      status: fc.constantFrom('active', 'active', 'active', ...DOMAIN_STATUSES),
      expiresAt: fc.constantFrom(null, ...timestamps),
      autoRenew: fc.boolean(),
      locked: fc.boolean(),
      forSale: fc.boolean(),
      priceMinor: fc.constantFrom(null, 900, 10_000, 5_000_000_000),
      groupId: fc.constantFrom(null, ...groupIds),
      portfolioId: fc.constantFrom(null, ...portfolioIds),
      registrar: fc.constantFrom(null, null, 'Dynadot', 'eNom'),
      nameservers: fc.subarray(['a.example.com', 'b.example.com']),
    });
    const labels = ['tea', 'tea-pot', 'teapot', 'möwe', '茶'];
    const domains = fc.sample(domainArbitrary, { seed: 1, numRuns: 150 }).map((fields, index) => ({
      ...fields,
      userId: account.userId,
      name: nameSchema.parse(
        `${labels[index % labels.length]}${index}.${tlds[index % tlds.length]}`,
      ),
    }));
    await context.database.runAsSystem((transaction) =>
      insertDomains(context, transaction, domains),
    );
    const rows = applyReplicaUpdate([], await fetchReplica(account));
    expect(rows).toHaveLength(domains.length);

    const bound = fc.constantFrom('2031-03-01', '2031-03-01T02:00:00+02:00', ...timestamps);
    const fieldArbitraries = {
      nameContains: fc.constantFrom(
        'TEA',
        ' a-p',
        'mö',
        'mo\u0308',
        'xn--',
        '茶',
        '1.co',
        '%',
        '_',
        "'",
        'https://www.tea0.com/x',
      ),
      tld: fc.subarray(tlds),
      status: fc.subarray([...DOMAIN_STATUSES]),
      groupId: fc.constantFrom('none', 'any', ...groupIds),
      portfolioId: fc.constantFrom('none', ...portfolioIds),
      expiresAfter: bound,
      expiresBefore: bound,
      autoRenew: fc.boolean(),
      forSale: fc.boolean(),
      locked: fc.boolean(),
      registrar: fc.constantFrom('none', 'any', 'eNom'),
      nameserver: fc.constant('A.example.com'),
    };
    const entryArbitraries = Object.entries(fieldArbitraries).map(([key, value]) =>
      fc.tuple(fc.constant(key), value),
    );
    const filterArbitrary = fc
      .array(fc.oneof(...entryArbitraries), { maxLength: 3 })
      .map(Object.fromEntries);

    await fc.assert(
      fc.asyncProperty(filterArbitrary, fc.constantFrom(...DOMAIN_SORTS), async (filter, sort) => {
        const expectedRows = sortDomainRows(filterDomainRows(rows, filter), sort, [
          ...groupIds,
          ...portfolioIds,
        ]);
        const { items, totalCount } = await fetchAllPages(account, {
          ...toFilterQuery(filter),
          sort,
          limit: 30,
        });
        expect(items).toMatchObject(expectedRows);
        expect(totalCount).toBe(expectedRows.length);
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  test('matches either form of a name, and treats date bounds as whole days', async () => {
    const account = await server.createAccount({ names: ['möwenkrug.com', 'dunnockvale.co.uk'] });
    const listNames = async (query) =>
      (await fetchAllPages(account, query)).items.map(({ name }) => name);
    const expiryDate = (await account.get('/v1/domains/möwenkrug.com')).body.expiresAt.slice(0, 10);

    expect(await listNames({ nameContains: 'Möwen' })).toEqual(['xn--mwenkrug-n4a.com']);
    expect(await listNames({ nameContains: 'xn--mwen' })).toEqual(['xn--mwenkrug-n4a.com']);
    expect(await listNames({ tld: '.CO.UK' })).toEqual(['dunnockvale.co.uk']);
    expect(await listNames({ tld: 'uk' })).toEqual([]);
    expect(await listNames({ expiresAfter: expiryDate, expiresBefore: expiryDate })).toHaveLength(
      2,
    );
  });

  test('rejects malformed parameters', async () => {
    const account = await server.createAccount();
    for (const query of [
      'cursor=x',
      'limit=1001',
      'sort=notes',
      'status=gone',
      'groupId=1',
      'expiresAfter=2027-02-30',
      'nameContains=%00',
    ]) {
      expect((await account.get(`/v1/domains?${query}`)).body.code, query).toBe(
        'validation_failed',
      );
    }
  });
});

describe('replica', () => {
  test('a delta contains a transaction that started before its cursor and committed after it', async () => {
    const account = await server.createAccount({
      names: ['slow-commit.com', 'fast-commit.com', 'no-commit.com'],
    });
    const snapshot = await fetchReplica(account);

    const firstDelta = await context.database.runAsSystem(async (transaction) => {
      const { id } = await getDomain(transaction, account.userId, 'slow-commit.com');
      await updateDomains(context, transaction, [{ id, autoRenew: false }]);
      await account.patch('/v1/domains/fast-commit.com', { autoRenew: false });
      return fetchReplica(account, snapshot.cursor);
    });
    const secondDelta = await fetchReplica(account, firstDelta.cursor);

    expect(getChangedNames(firstDelta)).toEqual(['fast-commit.com']);
    expect(getChangedNames(secondDelta)).toEqual(['slow-commit.com']);
    expect(await fetchReplica(account, secondDelta.cursor)).toMatchObject({
      isSnapshot: false,
      segments: [],
      removedNames: [],
    });
  });

  test('deltas report a discarded name and a deleted group', async () => {
    const account = await server.createAccount({ names: ['discarded.com', 'ungrouped.com'] });
    const [groupId] = await createCollectionIds(account, '/v1/groups');
    await account.patch('/v1/domains/ungrouped.com', { groupId });
    const { body: domain } = await account.get('/v1/domains/discarded.com');
    const snapshot = await fetchReplica(account);

    await account.delete(`/v1/groups/${groupId}`);
    await context.database.runAsSystem((transaction) =>
      discardDomains(context, transaction, [domain.id]),
    );

    const updates = [snapshot, await fetchReplica(account, snapshot.cursor)];
    expect(updates.reduce(applyReplicaUpdate, [])).toMatchObject([
      { name: 'ungrouped.com', groupId: null },
    ]);
  });

  test('a cursor that this database did not produce gets a snapshot', async () => {
    const account = await server.createAccount({ domainCount: 2 });
    const [epoch, snapshot] = (await fetchReplica(account)).cursor.split('.');
    for (const cursor of [
      'x',
      `other.${snapshot}`,
      `${epoch}.9:5:`,
      `${epoch}.5:9:8,6`,
      `${epoch}.5:99999999999:`,
    ]) {
      expect((await fetchReplica(account, cursor)).isSnapshot, cursor).toBe(true);
    }
  });
});

describe('named items', () => {
  test.each([
    ['groups', 'groupId'],
    ['portfolios', 'portfolioId'],
  ])('%s are counted, renamed and deleted without their domains', async (kind, field) => {
    const domainPath = `/v1/domains/in-${kind}.com`;
    const account = await server.createAccount({ names: [`in-${kind}.com`] });
    const {
      body: { id },
    } = await account.post(`/v1/${kind}`, { name: 'First' });
    await account.patch(domainPath, { [field]: id });

    expect((await account.post(`/v1/${kind}`, { name: ' FIRST ' })).body.code).toBe('name_taken');
    await account.patch(`/v1/${kind}/${id}`, { name: 'Second' });
    expect((await account.get(`/v1/${kind}`)).body.items).toEqual([
      { id, name: 'Second', domainCount: 1 },
    ]);
    expect((await account.delete(`/v1/${kind}/${id}`)).status).toBe(204);
    expect((await account.get(domainPath)).body[field]).toBeNull();
  });

  test.each([
    [
      '/v1/saved-filters',
      {
        name: 'Drop',
        filter: { tld: ['com'], autoRenew: false, groupId: 'none' },
        sort: '-expiresAt',
      },
    ],
    ['/v1/nameserver-sets', { name: 'Host', nameservers: ['a.example.com', 'b.example.com'] }],
  ])('%s belong to their owner', async (path, item) => {
    const [owner, otherUser] = await Promise.all([server.createAccount(), server.createAccount()]);
    const {
      body: { id },
    } = await owner.post(path, item);

    expect((await otherUser.delete(`${path}/${id}`)).status).toBe(404);
    expect((await otherUser.get(path)).body.items).toEqual([]);
    expect((await owner.get(path)).body.items).toEqual([{ id, ...item }]);
  });
});
