import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import {
  NAMESERVERS,
  OTHER_NAMESERVERS,
  SET_NAMESERVERS,
  runJob,
  sendCommand,
  runCommand,
  countDomains,
  listFailures,
  startBlockedJob,
} from '../../../../../test/support/bulk-jobs';
import { waitForJob } from '../../../../../test/support/run-bulk-job';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
const { fakes } = server;
afterEach(async () => {
  vi.restoreAllMocks();
  await fakes.registry.clearFaults();
});
afterAll(() => server.stop());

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
    const { job, resumeRegistry } = await startBlockedJob(server, account);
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
