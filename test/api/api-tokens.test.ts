import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { API_SCOPES } from '@domain-manager/core/accounts/api-scopes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTokenClient } from '../support/accounts';
import { planBulkJob, runBulkJob } from '../support/run-bulk-job';
import { startTestServer } from '../support/test-server';

const nameservers = ['ns1.example.net', 'ns2.example.net'];
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createApiToken(owner, scopes) {
  const { body } = await owner.post('/v1/api-tokens', { name: 'Script', scopes, expiresInDays: 7 });
  return { ...body, ...createTokenClient(server, body.token) };
}

test('each scope allows its own change and no other', async () => {
  const owner = await server.createAccount({ names: ['scoped.com'] });
  const path = '/v1/domains/scoped.com';
  const changes = [
    ['dns', 'post', `${path}/dns-records`, { type: 'TXT', host: '@', value: 'text', ttl: 300 }],
    ['domains', 'patch', path, { autoRenew: false }],
    ['nameservers', 'patch', path, { nameservers }],
    [
      'listings',
      'put',
      `${path}/listing`,
      { method: 'buy_now', priceMinor: 90_000, currency: 'USD' },
    ],
    [
      'orders',
      'post',
      '/v1/cart/items',
      { items: [{ name: 'scoped.net', kind: 'register', years: 1 }] },
    ],
  ];
  for (const scope of API_SCOPES) {
    const script = await createApiToken(owner, [scope]);
    expect((await script.get(path)).status).toBe(200);
    for (const [requiredScope, method, url, body] of changes) {
      const response = await script[method](url, body);
      expect(response.body.code, `${scope} token, ${requiredScope} change`).toBe(
        scope === requiredScope ? undefined : 'insufficient_scope',
      );
    }
  }
});

test("no scope unlocks a name: directly, by the owner's plan, or by undoing a lock", async () => {
  const names = ['stays-locked.com'];
  const path = `/v1/domains/${names[0]}`;
  const owner = await server.createAccount({ names });
  const script = await createApiToken(owner, API_SCOPES);
  await owner.patch(path, { locked: false });
  const lockJob = await runBulkJob(script, names, 'set_lock', { locked: true });
  const unlockPlan = await planBulkJob(owner, names, 'set_lock', { locked: false });

  const responses = [
    await script.patch(path, { locked: false }),
    await script.patch(path, { locked: false, nameservers }),
    await script.post('/v1/bulk-jobs', { planId: unlockPlan.id }),
    await script.post(`/v1/bulk-jobs/${lockJob.id}/revert`, {}),
    await script.post(`${path}/auth-code/reveal`, { password: owner.password }),
  ];
  expect(responses.map(({ body }) => body.code)).toEqual(Array(5).fill('insufficient_scope'));
  expect((await owner.get(path)).body.locked).toBe(true);
});

test('a token records its last use and ends by revocation or expiry', async () => {
  const owner = await server.createAccount();
  const [revoked, expiring] = [await createApiToken(owner, []), await createApiToken(owner, [])];
  await owner.delete(`/v1/api-tokens/${revoked.id}`);
  expect((await revoked.get('/v1/domains')).status).toBe(401);
  expect((await expiring.get('/v1/domains')).status).toBe(200);

  await server.advanceClock({ days: 7 });
  expect((await expiring.get('/v1/domains')).status).toBe(401);
  expect((await owner.get('/v1/api-tokens')).body.items).toMatchObject([
    { scopes: ['read'], isExpired: true, lastUsedAt: expect.any(String) },
  ]);
});

test('the curl examples of docs/api.md work', async () => {
  const owner = await server.createAccount({ names: ['slatewren.com', 'kilnstack.io'] });
  const { token } = await createApiToken(owner, ['domains', 'dns', 'nameservers']);
  const guide = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const responses = [];
  for (const [, command] of guide.matchAll(/```sh\n(curl [^`]+)```/g)) {
    const previousId = responses.at(-1)?.id;
    const env = {
      PATH: process.env.PATH,
      API_URL: server.url,
      API_TOKEN: token,
      PLAN_ID: previousId,
      JOB_ID: previousId,
    };
    const { stdout } = await promisify(execFile)('sh', ['-c', command], { env });
    responses.push(JSON.parse(stdout));
    await server.waitForTasks();
  }
  expect(responses).toMatchObject([
    { items: [{ name: 'slatewren.com' }], nextCursor: null },
    { items: [{ name: 'copper-kettle.com', available: true }, { name: 'copper-kettle.net' }] },
    { autoRenew: false },
    { type: 'TXT', value: 'v=spf1 -all' },
    { changeCount: 1, excludedCount: 0 },
    { totalCount: 1 },
    { status: 'finished', succeededCount: 1 },
  ]);
});
