import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDatabase } from '@domain-manager/server/infrastructure/database/database';
import { createDevEnvironment } from '../../dev/dev-environment';
import { SAMPLE_CONTACT } from '../../dev/seed/seed-contact';
import { PAYMENT_PROFILE_DETAILS } from '../../dev/seed/seed-payment-profile';
import { startPowerDns } from '../../dev/start-powerdns';
import { startProcess } from '../../dev/start-process';
import { findFreePort } from '../../dev/start-temporary-server';
import { startEppTestServer } from '../contract/epp/start-epp-test-server';
import { startStripeServer } from '../contract/stripe-server/start-stripe-server';
import { startSmtpTestServer } from '../support/smtp-test-server';
import { createHttpClient } from '../support/test-server';
import { installBuild } from './install-build';
import { startArchivedCluster } from './postgresql-cluster';

// The tests of this file are consecutive steps in the life of one installation.

const CREDENTIALS = { email: 'owner@example.com', password: 'violet-kettle-orbit-93' };

let releaseDirectory,
  cluster,
  epp,
  stripe,
  smtp,
  environment,
  metricsPort,
  owner,
  accessToken,
  paymentProfileId;
let serverProcesses = [];

function runScript(scriptName, scriptArguments, variables = environment) {
  const options = {
    cwd: releaseDirectory,
    env: { PATH: process.env.PATH, HOME: releaseDirectory, ...variables },
  };
  return new Promise((resolve) => {
    execFile(
      'npm',
      ['run', '--silent', '--no-update-notifier', scriptName, '--', ...scriptArguments],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

async function expectOperatorOutput(commandLine, expectedText, exitCode = 0) {
  expect(await runScript('operator', commandLine.split(' '))).toEqual({
    exitCode,
    output: expect.stringContaining(expectedText),
  });
}

async function startServerProcesses() {
  serverProcesses = await Promise.all(
    Object.entries({ api: { METRICS_PORT: metricsPort }, worker: {} }).map(([role, variables]) =>
      startProcess(process.execPath, ['apps/server/dist/main.js', role], /Process started/, {
        cwd: releaseDirectory,
        env: { ...environment, ...variables },
      }),
    ),
  );
}

function stopServerProcesses() {
  return Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
}

async function buyName(name) {
  await owner.post('/v1/cart/items', { items: [{ name, kind: 'register', years: 1 }] });
  const expectedTotalMinor = (await owner.get('/v1/cart')).body.totalMinor;
  const { body: order } = await owner.post(
    '/v1/orders',
    { paymentProfileId, expectedTotalMinor },
    { 'idempotency-key': name },
  );
  await expect
    .poll(async () => (await owner.get(`/v1/orders/${order.id}`)).body.status, { interval: 200 })
    .toBe('paid');
  return expectedTotalMinor;
}

function hashAllTables() {
  const tableNames = cluster
    .runPsql('-c', `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
    .split('\n');
  const queries = tableNames.map(
    (name) =>
      `SELECT '${name}', count(*), md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${name} t`,
  );
  return cluster.runPsql('-c', `${queries.join(' UNION ALL ')} ORDER BY 1`);
}

beforeAll(async () => {
  const port = await findFreePort();
  const publicUrl = `http://localhost:${port}`;
  metricsPort = await findFreePort();
  releaseDirectory = await installBuild();
  cluster = await startArchivedCluster();
  epp = await startEppTestServer();
  stripe = await startStripeServer({ webhookUrl: `${publicUrl}/v1/payment-events` });
  smtp = await startSmtpTestServer();
  owner = createHttpClient(publicUrl, async () => accessToken);
  environment = {
    ...createDevEnvironment(cluster.getUrl('domain_manager'), port),
    ...epp.environment,
    ...stripe.environment,
    SMTP_URL: smtp.url,
    INBOUND_SMTP_PORT: await findFreePort(),
    LOG_LEVEL: 'info',
    NODE_ENV: 'production',
  };
}, 600_000);
afterAll(async () => {
  await stopServerProcesses();
  await Promise.all([cluster?.stop(), epp?.stop(), stripe?.stop(), smtp?.close()]);
  await rm(releaseDirectory, { recursive: true });
});

test('refuses to start and lists the missing settings', async () => {
  const { exitCode, output } = await runScript('start', [], {});
  expect(exitCode).toBe(1);
  for (const name of [
    'DATABASE_URL',
    'NAMESERVERS',
    'REGISTRY_PROVIDERS',
    'SMTP_URL',
    'STRIPE_SECRET_KEY',
  ]) {
    expect(output).toContain(`${name}: missing`);
  }
});

test('migrates, checks credentials and refreshes prices', async () => {
  await expectOperatorOutput('migrate', 'up to date');
  await expectOperatorOutput('check-credentials', 'Every provider accepts');
  await expectOperatorOutput('refresh-prices', 'Extensions priced by epp: 473');
  expect(
    await runScript('operator', ['check-credentials'], {
      ...environment,
      REGISTRY_EPP_PASSWORD: 'incorrect',
    }),
  ).toMatchObject({ exitCode: 1 });
});

test('serves the web app and metrics, and no dev route', async () => {
  await startServerProcesses();
  expect((await owner.get('/domains', undefined, { accept: 'text/html' })).body).toContain(
    '<title>Domain Manager',
  );
  expect((await owner.post('/dev/accounts', CREDENTIALS)).status).toBe(404);
  expect((await owner.get(`http://127.0.0.1:${metricsPort}/metrics`)).body).toMatch(
    /restore_hold 0[^]*http_request_duration_seconds_count/,
  );
});

test('registers a name over EPP, charges through Stripe and sends mail by SMTP', async () => {
  ({ accessToken } = (await owner.post('/v1/auth/sign-up', CREDENTIALS)).body);
  expect(
    (await owner.post('/v1/contacts', { ...SAMPLE_CONTACT, label: 'Me' })).body,
  ).toHaveProperty('id');
  const { body: setup } = await owner.post('/v1/payment-profile-setups', {
    ...PAYMENT_PROFILE_DETAILS,
    returnUrl: `${environment.PUBLIC_URL}/cart`,
  });
  await fetch(setup.url, { redirect: 'manual' });
  paymentProfileId = (await owner.post(`/v1/payment-profile-setups/${setup.id}/complete`)).body.id;

  const totalMinor = await buyName('harbor-tea.net');

  expect(epp.state.domains.has('harbor-tea.net')).toBe(true);
  expect(stripe.listObjects('payment_intent')).toMatchObject([
    { amount: totalMinor, status: 'succeeded' },
  ]);
  await expect
    .poll(() => smtp.messages.flatMap(({ recipients }) => recipients))
    .toContain(CREDENTIALS.email);
});

test('answers dig through the read-only role, unless the name is suspended', async ({
  onTestFinished,
}) => {
  cluster.runPsql('--set', 'password=secret', '--file', 'deploy/powerdns/create-role.sql');
  const powerDns = await startPowerDns(cluster.getUrl('domain_manager_dns'));
  onTestFinished(powerDns.stop);
  const pollAddress = () =>
    expect.poll(() => powerDns.runDig('+short', 'harbor-tea.net'), { interval: 200 });

  await owner.post('/v1/domains/harbor-tea.net/dns-records', {
    type: 'A',
    host: '@',
    value: '192.0.2.7',
    ttl: 300,
  });
  await pollAddress().toBe('192.0.2.7');
  await expectOperatorOutput('suspend harbor-tea.net', 'Suspended');
  await pollAddress().toBe('');
  await expectOperatorOutput('reinstate harbor-tea.net', 'Reinstated');
  await pollAddress().toBe('192.0.2.7');
  expect(() => cluster.runPsql('-U', 'domain_manager_dns', '-c', 'TABLE users')).toThrow(
    'permission denied',
  );
});

test('answers a replica cursor from before a database crash with a snapshot', async () => {
  const { cursor } = (await owner.get('/v1/domain-replica')).body;
  const readIsSnapshot = async () =>
    (await owner.get(`/v1/domain-replica?cursor=${cursor}`)).body.isSnapshot;
  expect(await readIsSnapshot()).toBe(false);

  await stopServerProcesses();
  await cluster.crashAndRecover();
  await startServerProcesses();
  expect(await readIsSnapshot()).toBe(true);
});

test('restores every row from a base backup and the WAL written after it', async () => {
  cluster.createBaseBackup();
  await buyName('after-base-backup.com');
  expect(await stopServerProcesses()).toEqual([0, 0]);
  const expectedHashes = hashAllTables();
  await cluster.finishArchiving();

  await startServerProcesses();
  await buyName('not-archived.com');
  await stopServerProcesses();
  await cluster.destroyAndRestore();

  expect(expectedHashes).toContain('domains|2|');
  expect(hashAllTables()).toBe(expectedHashes);
});

test('holds writes and tasks after a restore until the operator reconciles', async () => {
  await startServerProcesses();
  const changeDomain = async () =>
    (await owner.patch('/v1/domains/harbor-tea.net', { autoRenew: false })).status;
  const [order] = (await owner.get('/v1/orders')).body.items;
  await expectOperatorOutput(`refund-order ${order.number} --reason Goodwill`, 'Refund queued');

  await expectOperatorOutput('reconcile', 'unrecorded charge', 1);
  await expectOperatorOutput(`assign ${CREDENTIALS.email} not-archived.com`, 'Assigned');
  expect(await changeDomain()).toBe(503);
  expect(stripe.listObjects('refund')).toEqual([]);

  await expectOperatorOutput('reconcile --accept-differences', 'Reconciled');
  await expect.poll(changeDomain, { interval: 200 }).toBe(200);
  await expect
    .poll(() => stripe.listObjects('refund'))
    .toMatchObject([{ amount: order.totalMinor }]);
  expect((await owner.get('/v1/domains/not-archived.com')).body.status).toBe('active');
  await expectOperatorOutput('verify-ledger', 'The ledger balances');
});

test('lists and retries a task that failed permanently', async () => {
  cluster.runPsql(
    '-c',
    `SELECT graphile_worker.permanently_fail_jobs(ARRAY[id], 'Connection refused')
    FROM graphile_worker.add_job('send-mail', json_build_object('mailId', gen_random_uuid()))`,
  );
  await expectOperatorOutput('list-stuck', 'Connection refused');
  await expectOperatorOutput('retry-stuck', 'queued again: 1');
  await expectOperatorOutput('list-stuck', 'Stuck operations: 0');
});

test('rotates the encryption key', async () => {
  await owner.post('/v1/security/totp', {});
  environment.ENCRYPTION_KEYS = `${randomBytes(32).toString('base64')},${environment.ENCRYPTION_KEYS}`;
  await expectOperatorOutput('rotate-key', 'encrypted again: 1');
  await expectOperatorOutput('rotate-key', 'encrypted again: 0');
});

test("applies row-level security to a superuser's connection", async () => {
  const databaseUrl = cluster.getUrl('postgres');
  await runScript('operator', ['migrate'], { ...environment, DATABASE_URL: databaseUrl });
  const database = createDatabase({ databaseUrl, databasePoolSize: 1 });
  const listDomains = (transaction) => transaction.selectFrom('domains').select('name').execute();
  expect(await database.runAsSystem(listDomains)).toHaveLength(3);
  expect(await database.runAsUser(crypto.randomUUID(), listDomains)).toEqual([]);
  await database.pool.end();
});
