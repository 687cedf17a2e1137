import { partition } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import {
  NAMESERVERS,
  SET_NAMESERVERS,
  DISABLE_AUTO_RENEW,
  createPlan,
  countDomains,
} from '../../../../../test/support/bulk-jobs';
import { waitForJob } from '../../../../../test/support/run-bulk-job';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
const { context, fakes } = server;
afterEach(async () => {
  vi.restoreAllMocks();
  await fakes.registry.clearFaults();
});
afterAll(() => server.stop());

describe('plans', () => {
  test('list a selection of several parts in name order, each name once', async () => {
    const names = Array.from({ length: 1700 }, (_, index) => `part-${1000 + index}.com`);
    const [ownNames, otherNames] = partition(names, (name) => !name.endsWith('7.com'));
    const account = await server.createAccount({ names: ownNames });

    const plan = await createPlan(account, DISABLE_AUTO_RENEW, { names: names.toReversed() });
    const listNames = async (category) =>
      (
        await account.get(`/v1/bulk-plans/${plan.id}/items?category=${category}&limit=1000`)
      ).body.items.map(({ name }) => name);

    expect(plan).toMatchObject({ changeCount: 1530, refusedCount: 170 });
    expect(await listNames('change')).toEqual(ownNames.slice(0, 1000));
    expect(await listNames('refused')).toEqual(otherNames);
  });

  test('normalize the selection and list what cannot change', async () => {
    const account = await server.createAccount({ names: ['möwenkrug.com', 'already-off.com'] });
    await server.createAccount({ names: ['not-mine.com'] });
    await account.patch('/v1/domains/already-off.com', { autoRenew: false });
    const names = [
      'xn--mwenkrug-n4a.com',
      'https://www.MÖWENKRUG.com/',
      'already-off.com',
      'not-mine.com',
      '-bad-.com',
    ];

    const plan = await createPlan(account, DISABLE_AUTO_RENEW, { names });
    const listItems = async (category) =>
      (await account.get(`/v1/bulk-plans/${plan.id}/items?category=${category}`)).body.items;

    expect(plan).toMatchObject({ changeCount: 1, unchangedCount: 1, excludedCount: 2 });
    expect(await listItems('change')).toEqual([
      { name: 'xn--mwenkrug-n4a.com', before: 'On', after: 'Off' },
    ]);
    expect(await listItems('refused')).toMatchObject([
      { name: '-bad-.com' },
      { name: 'not-mine.com' },
    ]);
    expect(await countDomains(account, 'autoRenew=true')).toBe(1);
  });

  test('apply the limit after deduplication', async () => {
    const account = await server.createAccount();
    const names = Array.from({ length: 10_000 }, (_, index) => `name-${index}.com`);

    expect(
      (await createPlan(account, DISABLE_AUTO_RENEW, { names: [...names, 'NAME-0.com'] }))
        .excludedCount,
    ).toBe(10_000);
    expect(
      await createPlan(account, DISABLE_AUTO_RENEW, { names: [...names, 'extra.com'] }),
    ).toMatchObject({ status: 400, code: 'limit_exceeded' });
  });

  test('reject a misspelled filter, an unknown action and invalid params', async () => {
    const account = await server.createAccount();
    expect(
      (await createPlan(account, DISABLE_AUTO_RENEW, { filter: { tlds: 'net' } })).status,
    ).toBe(400);
    expect((await createPlan(account, DISABLE_AUTO_RENEW, {})).status).toBe(400);
    expect((await createPlan(account, { action: 'toString' })).status).toBe(400);
    expect(
      (await createPlan(account, { action: 'set_lock', params: { locked: 'no' } })).status,
    ).toBe(400);
  });

  test('leave out domains in use unless they are included', async () => {
    const account = await server.createAccount({
      names: ['mail-one.com', 'mail-two.com', 'idle.com'],
    });
    for (const name of ['mail-one.com', 'mail-two.com']) {
      await account.post(`/v1/domains/${name}/dns-records`, {
        type: 'MX',
        host: '@',
        value: 'mx.example.com',
        ttl: 3600,
        priority: 10,
      });
    }
    const plan = await createPlan(account, SET_NAMESERVERS);
    const includeDomains = async (includeInUse) =>
      (await account.patch(`/v1/bulk-plans/${plan.id}`, { includeInUse })).body;

    expect(plan).toMatchObject({ changeCount: 1, excludedCount: 2, inUseCount: 2 });
    expect((await includeDomains('all')).changeCount).toBe(3);
    expect((await includeDomains(['mail-two.com'])).changeCount).toBe(2);
    await waitForJob(account, (await account.post('/v1/bulk-jobs', { planId: plan.id })).body);
    expect(
      (await account.get(`/v1/domains?nameserver=${NAMESERVERS[0]}`)).body.items,
    ).toMatchObject([{ name: 'idle.com' }, { name: 'mail-two.com' }]);
  });

  test("report the time that a provider's rate limit imposes", async () => {
    const account = await server.createAccount({ domainCount: 25 });
    const rateLimits = [{ commandCount: 10, intervalSeconds: 3600 }];
    const capabilities = { ...context.registry.getCapabilities('com'), rateLimits };
    vi.spyOn(context.registry, 'getCapabilities').mockReturnValue(capabilities);

    expect((await createPlan(account, SET_NAMESERVERS)).minimumDurationSeconds).toBe(7200);
    expect((await createPlan(account, DISABLE_AUTO_RENEW)).minimumDurationSeconds).toBe(0);
  });
});
