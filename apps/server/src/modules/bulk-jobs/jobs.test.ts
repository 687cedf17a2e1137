import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { signIn } from '../../../../../test/support/accounts';
import {
  NAMESERVERS,
  OTHER_NAMESERVERS,
  SET_NAMESERVERS,
  DISABLE_AUTO_RENEW,
  createPlan,
  startJob,
  runJob,
  sendCommand,
  runCommand,
  countDomains,
  listFailures,
  startBlockedJob,
} from '../../../../../test/support/bulk-jobs';
import { waitForJob } from '../../../../../test/support/run-bulk-job';
import { createHttpClient, startTestServer } from '../../../../../test/support/test-server';
import { updateDomains } from '../domains/update-domains';

const server = await startTestServer();
const { context, fakes } = server;
afterEach(async () => {
  vi.restoreAllMocks();
  await fakes.registry.clearFaults();
});
afterAll(() => server.stop());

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

  test('leave database connections to requests, however many wait for locks', async () => {
    const accounts = [];
    while (accounts.length < 5) accounts.push(await server.createAccount({ domainCount: 400 }));
    const jobs = await context.database.runAsSystem(async (transaction) => {
      await transaction.selectFrom('domains').select('id').forUpdate().execute();
      const startedJobs = await Promise.all(
        accounts.map((account) => startJob(account, DISABLE_AUTO_RENEW)),
      );
      const countWaitingBatches = async () =>
        (
          await server.queryRows(
            `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
          )
        ).length;
      await expect.poll(countWaitingBatches).toBe(context.configuration.databasePoolSize / 2);
      expect(await countDomains(accounts[0], 'autoRenew=true')).toBe(400);
      return startedJobs;
    });
    for (const [index, job] of jobs.entries())
      expect(await waitForJob(accounts[index], job)).toMatchObject({ succeededCount: 400 });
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
    const { job, resumeRegistry } = await startBlockedJob(server, account);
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
    const { job, resumeRegistry } = await startBlockedJob(server, account);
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
        'SELECT 1 FROM bulk_job_successes WHERE user_id = $1 UNION ALL SELECT 1 FROM domain_changes WHERE user_id = $1',
        [account.userId],
      );
    await runJob(account, DISABLE_AUTO_RENEW);
    expect(await listRows()).toHaveLength(3);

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
