import Papa from 'papaparse';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import {
  enableSecurityMode,
  generateTotpCode,
  getMailSubjects,
  signIn,
} from '../../../../../test/support/accounts';
import { runBulkJob } from '../../../../../test/support/run-bulk-job';
import { startTestServer } from '../../../../../test/support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.fakes.registry.clearFaults());
afterAll(() => server.stop());

function requestCode(account, name, operation = 'reveal', proof = { password: account.password }) {
  return account.post(`/v1/domains/${name}/auth-code/${operation}`, proof);
}

async function runExport(account, selection, operation) {
  const { body } = await account.post('/v1/auth-code-exports', {
    selection,
    operation,
    password: account.password,
  });
  await server.waitForTasks();
  const path = `/v1/auth-code-exports/${body.id}`;
  const csv = (await account.post(`${path}/download`, body)).body;
  return { path, csv, rows: Papa.parse(csv, { header: true, skipEmptyLines: true }).data };
}

test('a reveal needs a proof even just after sign-in, keeps the lock and mails the owner', async () => {
  const owner = await server.createAccount({ names: ['reveal.com'] });
  expect((await requestCode(owner, 'reveal.com', 'reveal', {})).body.code).toBe(
    'reauthentication_required',
  );
  expect((await requestCode(owner, 'reveal.com', 'reveal', { password: 'wrong' })).status).toBe(
    401,
  );
  expect((await requestCode(await server.createAccount(), 'reveal.com')).status).toBe(404);

  const { body, headers } = await requestCode(owner, 'reveal.com');
  expect(body.authCode).toBe((await server.fakes.registry.getAuthCode('reveal.com')).authCode);
  expect(headers.get('cache-control')).toBe('no-store');
  expect((await requestCode(owner, 'reveal.com', 'reveal', {})).status).toBe(403);
  expect((await owner.get('/v1/domains/reveal.com')).body.locked).toBe(true);
  expect(await getMailSubjects(server, owner.email)).toEqual(['Auth code revealed: reveal.com']);
});

test('a single unlock and a bulk unlock each make one log entry and one mail', async () => {
  const names = Array.from({ length: 250 }, (_, index) => `unlock-${index}.com`);
  const owner = await server.createAccount({ names: ['unlock.com', ...names] });
  await runBulkJob(owner, names, 'set_lock', { locked: false });
  await server.advanceClock({ minutes: 1 });
  await owner.patch('/v1/domains/unlock.com', { locked: false });

  const subjects = await getMailSubjects(server, owner.email);
  expect(subjects.filter((subject) => subject.includes('unlocked'))).toEqual([
    '250 domains unlocked',
    'Domain unlocked: unlock.com',
  ]);
  expect((await owner.get('/v1/security/events')).body.items).toMatchObject([
    { detail: 'unlock.com' },
    { detail: expect.stringContaining('and 249 more') },
  ]);
});

test('a regeneration with an unknown outcome never leaves the old code to be revealed', async () => {
  const owner = await server.createAccount({ names: ['regenerate.com'] });
  const first = (await requestCode(owner, 'regenerate.com')).body;
  const second = (await requestCode(owner, 'regenerate.com', 'regenerate')).body;
  expect(second.authCode).not.toBe(first.authCode);
  expect((await requestCode(owner, 'regenerate.com')).body).toEqual(second);

  await server.fakes.registry.injectFault({ method: 'regenerateAuthCode', kind: 'timeout_after' });
  expect((await requestCode(owner, 'regenerate.com', 'regenerate')).status).toBe(503);
  const { authCode } = await server.fakes.registry.getAuthCode('regenerate.com');
  expect(authCode).not.toBe(second.authCode);
  expect((await requestCode(owner, 'regenerate.com')).body).toEqual({ authCode });
});

test('an export covers several batches, explains failures and needs its download token', async () => {
  const names = Array.from({ length: 205 }, (_, index) => `export-${1000 + index}.com`);
  const owner = await server.createAccount({ names });
  await server.createAccount({ names: ['foreign.com'] });
  const selection = { names: [...names, 'foreign.com'] };
  expect(
    (await owner.post('/v1/auth-code-exports', { selection, operation: 'reveal' })).status,
  ).toBe(403);

  await server.fakes.registry.injectFault({ name: names[0], kind: 'refusal', count: 1 });
  const { path, rows } = await runExport(owner, selection, 'reveal');
  expect((await owner.get(path)).body).toEqual({
    totalCount: 206,
    processedCount: 206,
    failedCount: 2,
  });
  expect(rows.filter((row) => row.Error && !row['Auth code']).map((row) => row.Domain)).toEqual([
    names[0],
    'foreign.com',
  ]);
  expect(rows.filter((row) => row['Auth code'])).toHaveLength(204);
  expect((await owner.post(`${path}/download`, { downloadToken: 'unknown' })).status).toBe(404);
  expect(await getMailSubjects(server, owner.email)).toEqual([
    expect.stringMatching(/^Auth code revealed: .* and 204 more$/),
  ]);
});

test('an export of regenerated codes imports as a transfer list', async () => {
  const owner = await server.createAccount({ names: ['round-trip.com'] });
  const previous = (await requestCode(owner, 'round-trip.com')).body;
  const { csv } = await runExport(owner, { filter: {} }, 'regenerate');
  const { authCode } = await server.fakes.registry.getAuthCode('round-trip.com');
  expect(authCode).not.toBe(previous.authCode);
  const { body } = await owner.post('/v1/imports/preview?kind=transfer', Buffer.from(csv));
  expect(body.rows).toMatchObject([{ name: 'round-trip.com', authCode }]);
});

test('after a recovery code, a name can be neither revealed nor unlocked for 72 hours', async () => {
  const owner = await server.createAccount({ names: ['held.com'] });
  const { secret, recoveryCodes } = await enableSecurityMode(owner, 'totp');
  await signIn(server, owner, { recoveryCode: recoveryCodes[0] });
  const revealCode = () =>
    requestCode(owner, 'held.com', 'reveal', { totpCode: generateTotpCode(secret, 1) });

  await server.advanceClock({ hours: 71 });
  expect((await revealCode()).body.code).toBe('transfer_hold');
  expect((await owner.patch('/v1/domains/held.com', { locked: false })).body.code).toBe(
    'transfer_hold',
  );
  expect(
    (await owner.post('/v1/auth-code-exports', { selection: { filter: {} }, operation: 'reveal' }))
      .body.code,
  ).toBe('transfer_hold');
  await server.advanceClock({ hours: 1 });
  expect((await revealCode()).status).toBe(200);
});
