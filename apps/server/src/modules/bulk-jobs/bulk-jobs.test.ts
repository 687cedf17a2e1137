import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { signIn } from '../../../../../test/support/accounts';
import { createHttpClient, startTestServer } from '../../../../../test/support/test-server';
import { updateDomains } from '../domains/update-domains';

const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];
const OTHER_NAMESERVERS = ['ns1.example.org', 'ns2.example.org'];
const SET_NAMESERVERS = { action: 'set_nameservers', params: { nameservers: NAMESERVERS } };
const DISABLE_AUTO_RENEW = { action: 'set_auto_renew', params: { autoRenew: false } };

const server = await startTestServer();
const { context, fakes } = server;
afterEach(async () => {
  vi.restoreAllMocks();
  await fakes.registry.clearFaults();
});
afterAll(() => server.stop());

async function createPlan(account, change, selection = { filter: {} }) {
  return (await account.post('/v1/bulk-plans', { selection, ...change })).body;
}

async function startJob(account, change, selection) {
  const plan = await createPlan(account, change, selection);
  return (await account.post('/v1/bulk-jobs', { planId: plan.id })).body;
}

async function waitForJob(account, { id }) {
  const fetchJob = async () => (await account.get(`/v1/bulk-jobs/${id}`)).body;
  await expect.poll(fetchJob).toMatchObject({ finishedAt: expect.any(String) });
  return fetchJob();
}

const runJob = async (account, ...request) =>
  waitForJob(account, await startJob(account, ...request));
const sendCommand = async (account, job, command) =>
  (await account.post(`/v1/bulk-jobs/${job.id}/${command}`, {})).body;
const runCommand = async (account, ...request) =>
  waitForJob(account, await sendCommand(account, ...request));
const countDomains = async (account, query) =>
  (await account.get(`/v1/domains?${query}`)).body.totalCount;
const listFailures = async (account, job) =>
  (await account.get(`/v1/bulk-jobs/${job.id}/items?result=failed`)).body.items;

/** Starts a nameserver job whose registry calls wait until `resumeRegistry` is called. */
async function startBlockedJob(account) {
  let resumeRegistry;
  const resumption = new Promise((resolve) => (resumeRegistry = resolve));
  const { updateNameservers } = context.registry;
  const spy = vi
    .spyOn(context.registry, 'updateNameservers')
    .mockImplementation(async (...parameters) => {
      await resumption;
      return updateNameservers(...parameters);
    });
  const job = await startJob(account, SET_NAMESERVERS);
  await expect.poll(() => spy.mock.calls.length).toBeGreaterThan(0);
  return { job, resumeRegistry };
}

describe('plans', () => {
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

describe('jobs', () => {
  test('process every match of a filter once, however often the plan is confirmed', async () => {
    const account = await server.createAccount({ domainCount: 245 });
    const { id: planId } = await createPlan(account, SET_NAMESERVERS);
    const [first, second] = await Promise.all(
      [1, 2].map(() => account.post('/v1/bulk-jobs', { planId })),
    );

    expect(second.body.id).toBe(first.body.id);
    expect(await waitForJob(account, first.body)).toMatchObject({
      status: 'finished',
      totalCount: 245,
      succeededCount: 245,
      failedCount: 0,
    });
    expect(await countDomains(account, `nameserver=${NAMESERVERS[0]}`)).toBe(245);

    const otherUser = await server.createAccount();
    expect((await otherUser.post('/v1/bulk-jobs', { planId })).status).toBe(404);
    expect((await sendCommand(otherUser, first.body, 'revert')).status).toBe(404);
  });

  test('continue past a failure, poll a timeout, and export and retry the failures', async () => {
    const account = await server.createAccount({
      names: ['refusing.com', 'silent.com'],
      domainCount: 3,
    });
    await fakes.registry.injectFault({ name: 'refusing.com', kind: 'refusal', count: 1 });
    await fakes.registry.injectFault({ name: 'silent.com', kind: 'timeout_after', count: 1 });

    const job = await runJob(account, SET_NAMESERVERS);
    expect(job).toMatchObject({ succeededCount: 4, failedCount: 1 });
    expect((await account.get(`/v1/bulk-jobs/${job.id}/failures.csv`)).body).toMatch(
      /^Domain,Reason,Code\r\nrefusing\.com,.+\r\n$/,
    );
    expect(await runCommand(account, job, 'retry')).toMatchObject({
      kind: 'retry',
      totalCount: 1,
      succeededCount: 1,
    });
  });

  test('look up domains on other nameservers and skip those in use', async () => {
    const account = await server.createAccount({
      names: ['hosted-elsewhere.com', 'unused-elsewhere.com'],
    });
    await runJob(account, SET_NAMESERVERS);
    await fakes.dnsResolver.setAnswers('hosted-elsewhere.com', { addresses: ['192.0.2.1'] });

    const job = await runJob(account, {
      ...SET_NAMESERVERS,
      params: { nameservers: OTHER_NAMESERVERS },
    });
    expect(job.succeededCount).toBe(1);
    expect(await listFailures(account, job)).toMatchObject([
      { name: 'hosted-elsewhere.com', errorCode: 'domain_in_use' },
    ]);
    const retry = await account.post(`/v1/bulk-jobs/${job.id}/retry`, { includeInUse: true });
    expect((await waitForJob(account, retry.body)).succeededCount).toBe(1);
  });

  test('on the same domains lose no update, and the later value wins', async () => {
    const account = await server.createAccount({ domainCount: 250 });
    const { job, resumeRegistry } = await startBlockedJob(account);
    const jobs = [
      job,
      await startJob(account, { action: 'set_lock', params: { locked: false } }),
      await startJob(account, DISABLE_AUTO_RENEW),
      await startJob(account, { ...SET_NAMESERVERS, params: { nameservers: OTHER_NAMESERVERS } }),
    ];
    resumeRegistry();

    for (const startedJob of jobs)
      expect((await waitForJob(account, startedJob)).succeededCount).toBe(250);
    const { items } = (await account.get('/v1/domains?limit=1000&autoRenew=false')).body;
    expect(items).toHaveLength(250);
    for (const domain of items) {
      const expectedState = { locked: false, nameservers: OTHER_NAMESERVERS };
      expect([domain, (await fakes.registry.getDomainInfo(domain.name)).domain]).toMatchObject([
        expectedState,
        expectedState,
      ]);
    }
  });

  test('recheck a domain that left after the preview', async () => {
    const account = await server.createAccount({ names: ['departed.com'], domainCount: 1 });
    const plan = await createPlan(account, SET_NAMESERVERS);
    const { id, nameservers } = (await account.get('/v1/domains/departed.com')).body;
    await context.database.runAsSystem((transaction) =>
      updateDomains(context, transaction, [{ id, status: 'sold' }]),
    );

    const job = await waitForJob(
      account,
      (await account.post('/v1/bulk-jobs', { planId: plan.id })).body,
    );
    expect(job).toMatchObject({ succeededCount: 1, failedCount: 1 });
    expect((await fakes.registry.getDomainInfo('departed.com')).domain.nameservers).toEqual(
      nameservers,
    );
  });

  test('resume a batch whose worker failed between the registry call and the commit', async () => {
    const account = await server.createAccount({ names: ['interrupted.com'] });
    const { updateNameservers } = context.registry;
    vi.spyOn(context, 'reportError').mockReturnValue();
    const spy = vi
      .spyOn(context.registry, 'updateNameservers')
      .mockImplementation(async (...parameters) => {
        await updateNameservers(...parameters);
        throw new Error('Injected worker failure');
      });

    expect((await runJob(account, SET_NAMESERVERS)).succeededCount).toBe(1);
    expect(spy).toHaveBeenCalledOnce();
    expect((await account.get('/v1/domains/interrupted.com')).body).toMatchObject({
      nameservers: NAMESERVERS,
      pendingOperation: null,
    });
  });

  test('stop after the batches in flight when cancelled', async () => {
    const account = await server.createAccount({ domainCount: 600 });
    const { job, resumeRegistry } = await startBlockedJob(account);
    const queuedJob = await startJob(account, SET_NAMESERVERS);
    expect(await runCommand(account, queuedJob, 'cancel')).toMatchObject({
      status: 'cancelled',
      processedCount: 0,
    });
    await sendCommand(account, job, 'cancel');
    resumeRegistry();

    expect(await waitForJob(account, job)).toMatchObject({
      status: 'cancelled',
      succeededCount: 400,
    });
    expect(await countDomains(account, `nameserver=${NAMESERVERS[0]}`)).toBe(400);
    expect(
      await server.queryRows('SELECT 1 FROM domain_reservations WHERE user_id = $1', [
        account.userId,
      ]),
    ).toEqual([]);
  });

  test("stay within an API token's scope, and never unlock for one", async () => {
    const account = await server.createAccount({ names: ['scripted.com'] });
    const { body } = await account.post('/v1/api-tokens', {
      name: 'Script',
      scopes: ['read', 'domains'],
      expiresInDays: 30,
    });
    const script = createHttpClient(server.url, () => body.token);

    expect((await runJob(script, DISABLE_AUTO_RENEW)).succeededCount).toBe(1);
    expect((await startJob(script, SET_NAMESERVERS)).code).toBe('insufficient_scope');
    expect((await startJob(script, { action: 'set_lock', params: { locked: false } })).code).toBe(
      'insufficient_scope',
    );
    expect((await script.get('/v1/domains/scripted.com/history')).body.items).toMatchObject([
      { actor: 'api_token' },
    ]);
  });

  test('leave no item or history behind when their user is deleted', async () => {
    const account = await server.createAccount({ domainCount: 2 });
    const listRows = () =>
      server.queryRows(
        'SELECT 1 FROM bulk_job_items WHERE user_id = $1 UNION ALL SELECT 1 FROM domain_changes WHERE user_id = $1',
        [account.userId],
      );
    await runJob(account, DISABLE_AUTO_RENEW);
    expect(await listRows()).toHaveLength(4);

    await server.queryRows('DELETE FROM users WHERE id = $1', [account.userId]);
    expect(await listRows()).toEqual([]);
  });

  test('need recent authentication to unlock, by an undo too', async () => {
    const session = await signIn(server, await server.createAccount({ names: ['guarded.com'] }));
    await session.patch('/v1/domains/guarded.com', { locked: false });
    await server.advanceClock({ minutes: 16 });
    const { refreshToken } = session.body;
    const { body } = await server.anonymous.post('/v1/auth/refresh', { refreshToken });
    const account = createHttpClient(server.url, () => body.accessToken);
    const refusal = { status: 403, code: 'reauthentication_required' };

    const lockJob = await runJob(account, { action: 'set_lock', params: { locked: true } });
    expect(lockJob.succeededCount).toBe(1);
    expect(await sendCommand(account, lockJob, 'revert')).toMatchObject(refusal);
    expect(await startJob(account, SET_NAMESERVERS)).toMatchObject(refusal);
    expect((await account.patch('/v1/domains/guarded.com', { locked: false })).body).toMatchObject(
      refusal,
    );
  });
});

describe('undo', () => {
  test('restores the state from before any job', async () => {
    const account = await server.createAccount({ domainCount: 12 });
    const createId = async (path) => (await account.post(path, { name: 'Collection' })).body.id;
    const readState = async () =>
      (await account.get('/v1/domains')).body.items.map(({ updatedAt, ...fields }) => fields);
    const valuesByAction = {
      set_nameservers: [{ nameservers: NAMESERVERS }, { nameservers: OTHER_NAMESERVERS }],
      set_auto_renew: [{ autoRenew: false }, { autoRenew: true }],
      set_lock: [{ locked: false }, { locked: true }],
      assign_group: [{ groupId: await createId('/v1/groups') }, { groupId: null }],
      assign_portfolio: [{ portfolioId: await createId('/v1/portfolios') }, { portfolioId: null }],
      set_forwarding: [
        { forwardingUrl: 'https://example.com/', forwardingType: '302' },
        { forwardingUrl: null },
      ],
    };
    const changes = Object.entries(valuesByAction).flatMap(([action, values]) =>
      values.map((params) => ({ action, params })),
    );
    const selection = fc.record({
      names: fc.subarray(
        (await readState()).map(({ name }) => name),
        { minLength: 1 },
      ),
    });
    const jobRequest = fc.tuple(fc.constantFrom(...changes), selection);

    await fc.assert(
      fc.asyncProperty(jobRequest, jobRequest, async (setupRequest, request) => {
        await runJob(account, ...setupRequest);
        const originalState = await readState();
        const job = await runJob(account, ...request);
        expect(await runCommand(account, job, 'revert')).toMatchObject({
          succeededCount: job.totalCount,
          failedCount: 0,
        });
        expect(await readState()).toEqual(originalState);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test('skips and reports a domain that changed since', async () => {
    const account = await server.createAccount({ names: ['edited-since.com'], domainCount: 2 });
    const job = await runJob(account, SET_NAMESERVERS);
    await account.patch('/v1/domains/edited-since.com', { nameservers: OTHER_NAMESERVERS });

    const undoJob = await runCommand(account, job, 'revert');
    expect(undoJob).toMatchObject({ succeededCount: 2, failedCount: 1 });
    expect(await listFailures(account, undoJob)).toMatchObject([
      { name: 'edited-since.com', errorCode: 'changed_since' },
    ]);
    expect(await countDomains(account, `nameserver=${OTHER_NAMESERVERS[0]}`)).toBe(1);
  });

  test('of a running job also restores its batches in flight', async () => {
    const account = await server.createAccount({ domainCount: 500 });
    const { job, resumeRegistry } = await startBlockedJob(account);
    const undoJob = await sendCommand(account, job, 'revert');
    resumeRegistry();

    expect(await waitForJob(account, undoJob)).toMatchObject({
      status: 'finished',
      totalCount: 400,
      succeededCount: 400,
    });
    expect(await countDomains(account, `nameserver=${NAMESERVERS[0]}`)).toBe(0);
  });
});
