import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/test-server';
import { createFakeRegistry } from './create-fake-registry';

const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];
const registerOptions = { nameservers: NAMESERVERS, privacy: true };

let server;
let registry;

beforeAll(async () => {
  server = await startTestServer();
  registry = server.fakes.registry;
});
afterEach(() => {
  registry.clearFaults();
  registry.configure({ latencyMs: 0, connectionCount: 10, capabilities: {} });
});
afterAll(() => server.stop());

function createSecondInstance(clock = server.context.clock) {
  return createFakeRegistry({ pool: server.context.database.pool, clock });
}

test('fixture names determine availability and price', async () => {
  const names = ['harbor-tea.net', 'taken-a.com', 'premium-a.com', 'unknown-a.com', 'q.com'];
  expect(await registry.checkDomains(names)).toMatchObject([
    { name: 'harbor-tea.net', available: true, premium: false, price: 1299, currency: 'USD' },
    { available: false },
    { available: true, premium: true, price: 90_000, renewPrice: 7000 },
    { available: null },
    { available: false },
  ]);
});

test('a fail- name is refused and a timeout- name is registered without a reply', async () => {
  expect((await registry.register('fail-a.com', 1, registerOptions)).error.code).toBe('rejected');
  expect((await registry.register('timeout-a.com', 1, registerOptions)).error.code).toBe('timeout');
  expect((await registry.getDomainInfo('fail-a.com')).error.code).toBe('not_found');
  expect((await registry.getDomainInfo('timeout-a.com')).ok).toBe(true);
});

test.each([
  ['timeout_before', false],
  ['timeout_after', true],
])('the fault %s leaves the name registered: %s', async (kind, isRegistered) => {
  const name = `${kind.replace('_', '')}.com`;
  registry.injectFault({ name, kind, count: 1 });
  expect((await registry.register(name, 1, registerOptions)).error.code).toBe('timeout');
  expect((await registry.getDomainInfo(name)).ok).toBe(isRegistered);
});

test('two instances share state, and only one registers a contested name', async () => {
  const instances = [registry, await createSecondInstance()];
  const names = Array.from({ length: 50 }, (_, index) => `contested${index}.com`);
  const results = await Promise.all(
    instances.flatMap((instance) =>
      names.map((name) => instance.register(name, 1, registerOptions)),
    ),
  );
  expect(results.filter((result) => result.ok)).toHaveLength(names.length);
});

test('an interactive command runs before queued background commands', async () => {
  await server.anonymous.put('/dev/registry', { latencyMs: 5, connectionCount: 1 });
  const completionOrder = [];
  await Promise.all(
    ['background', 'background', 'search', 'interactive'].map(async (priority) => {
      await registry.check('priority.com', { priority });
      completionOrder.push(priority);
    }),
  );
  expect(completionOrder).toEqual(['background', 'interactive', 'search', 'background']);
});

test('a dev route completes a transfer in and refuses a transfer out of a locked name', async () => {
  await registry.transfer('moving.com', 'secret');
  await server.anonymous.post('/dev/registry/complete-transfer-in', { name: 'moving.com' });
  expect((await registry.getTransfer('moving.com')).transfer.status).toBe('completed');

  await server.createAccount({ names: ['staying.com'] });
  const { body } = await server.anonymous.post('/dev/registry/start-transfer-out', {
    name: 'staying.com',
  });
  expect(body.code).toBe('status_prohibited');
});

test('a leap-day expiry renews to 28 February, then passes through redemption', async () => {
  let now = new Date('2028-02-01T00:00:00Z');
  const instance = await createSecondInstance({ now: () => now });
  const name = 'leap-day.com';
  const expiresAt = new Date('2028-02-29T12:00:00Z');
  await instance.seedDomains([{ name, registeredAt: now, expiresAt, nameservers: [] }]);
  const renewal = await instance.renewDomain(name, 1, { currentExpiresAt: expiresAt });
  expect(renewal.expiresAt).toEqual(new Date('2029-02-28T12:00:00Z'));

  now = new Date('2029-04-15T00:00:00Z');
  expect((await instance.getDomainInfo(name)).domain.phase).toBe('redemption');
  now = new Date('2029-05-15T00:00:00Z');
  expect((await instance.check(name)).available).toBe(true);
});
