import { randomUUID } from 'node:crypto';
import { API_SCOPES } from '@domain-manager/core/accounts/api-scopes';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTokenClient, getMailedLink, signIn } from '../support/accounts';
import { createOwner } from '../support/lifecycle';
import { startTestServer } from '../support/test-server';

const PUBLIC_OPERATIONS = [
  'GET /health',
  'GET /health/live',
  'GET /market/{name}',
  'GET /v1/auth/policy',
  'GET /v1/openapi.json',
  'GET /v1/payment-return',
  'POST /v1/auth/forgot-password',
  'POST /v1/auth/sign-in',
  'POST /v1/auth/sign-up',
  'POST /v1/market/{name}/offers',
  // Each of these verifies a token or signature of its own.
  'GET /v1/exports/expiries.ics',
  'GET /v1/orders/{id}/receipt',
  'POST /v1/auth/refresh',
  'POST /v1/auth/reset-password',
  'POST /v1/auth/second-factor',
  'POST /v1/auth/second-factor/options',
  'POST /v1/auth/sign-out',
  'POST /v1/auth/verify-email',
  'POST /v1/claims/preview',
  'POST /v1/claims/resend',
  'POST /v1/payment-events',
];

let server;
let operations;

beforeAll(async () => {
  server = await startTestServer();
  const { paths } = (await server.anonymous.get('/v1/openapi.json')).body;
  operations = Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method,
      url: path.replace('{name}', 'example.com').replace(/{\w+}/g, randomUUID()),
      isPublic: operation.security.length === 0,
      apiScopes: operation['x-api-scopes'],
      statuses: Object.keys(operation.responses),
    })),
  );
});
afterAll(() => server.stop());

/** Returns the names of the operations that do not refuse `client` with `code`. */
async function findAcceptedRoutes(client, candidates, code) {
  expect(candidates.length).toBeGreaterThan(0);
  const names = [];
  for (const { method, url, body, name = `${method} ${url}` } of candidates) {
    if ((await client[method](url, body)).body.code !== code) names.push(name);
  }
  return names.sort();
}

test('every operation documents a success or a redirect', () => {
  const undocumented = operations.filter(
    ({ statuses }) => !statuses.some((status) => /^[23]/.test(status)),
  );
  expect(undocumented.map(({ name }) => name)).toEqual([]);
});

test('every operation outside the public list requires a token', async () => {
  const expectedNames = PUBLIC_OPERATIONS.toSorted();
  expect(await findAcceptedRoutes(server.anonymous, operations, 'invalid_credentials')).toEqual(
    expectedNames,
  );
  expect(operations.flatMap(({ isPublic, name }) => (isPublic ? name : [])).sort()).toEqual(
    expectedNames,
  );
});

test('an API token is refused wherever no scope is declared, which includes all of security', async () => {
  const owner = await server.createAccount();
  const { body } = await owner.post('/v1/api-tokens', {
    name: 'All',
    scopes: API_SCOPES,
    expiresInDays: 1,
  });
  const sessionOperations = operations.filter(
    ({ isPublic, apiScopes, url }) =>
      !isPublic &&
      (apiScopes.length === 0 || /^\/v1\/(auth|security|account|api-tokens)|auth-code/.test(url)),
  );
  expect(
    await findAcceptedRoutes(
      createTokenClient(server, body.token),
      sessionOperations,
      'insufficient_scope',
    ),
  ).toEqual([]);
});

test('an unsigned access token, or one under another key, is refused', async () => {
  const claims = decodeJwt((await server.createAccount()).accessToken);
  const tokens = [
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256', typ: 'at+jwt' })
      .sign(new Uint8Array(32)),
  ];
  for (const token of tokens)
    expect((await createTokenClient(server, token).get('/v1/domains')).status).toBe(401);
});

test('protected actions need authentication within the last 15 minutes', async () => {
  const owner = await server.createAccount({ names: ['protected.com', 'listed.com'] });
  const listing = { method: 'lease_to_own', priceMinor: 90_000, currency: 'USD' };
  await owner.put('/v1/domains/listed.com/listing', listing);
  const session = await signIn(server, owner);
  await server.advanceClock({ minutes: 15 });

  const id = randomUUID();
  const actions = [
    ['patch', '/v1/domains/protected.com', { locked: false }],
    ['patch', '/v1/domains/protected.com', { nameservers: ['ns1.example.net', 'ns2.example.net'] }],
    ['put', '/v1/domains/protected.com/listing', listing],
    ['put', '/v1/domains/listed.com/listing', { ...listing, priceMinor: 80_000 }],
    ['put', '/v1/domains/listed.com/listing', { ...listing, leaseMonthCount: 60 }],
    [
      'post',
      '/v1/domain-pushes',
      { recipientEmail: 'other@example.com', selection: { filter: {} } },
    ],
    ['post', `/v1/inquiries/${id}/counters`, { amountMinor: 50_000 }],
    ['post', `/v1/inquiries/${id}/checkout-links`, { amountMinor: 50_000 }],
    ['post', `/v1/transfers/${id}/approve`, {}],
    ['post', '/v1/api-tokens', { name: 'Script', scopes: [], expiresInDays: 1 }],
    ['delete', `/v1/api-tokens/${id}`],
    ['post', '/v1/security/totp', {}],
    ['put', '/v1/security/mode', { mode: 'none' }],
    ['put', '/v1/security/biometrics', { kind: 'keychain', secret: '0'.repeat(64) }],
    ['post', '/v1/security/recovery-codes'],
    ['delete', `/v1/security/devices/${id}`],
    ['post', '/v1/security/devices/revoke-others'],
    ['post', '/v1/account/email', { email: 'other@example.com' }],
    ['put', '/v1/account/password', { currentPassword: owner.password, password: owner.password }],
    ['get', '/v1/account/export'],
    ['post', '/v1/calendar-feed'],
  ].map(([method, url, body]) => ({ method, url, body }));
  expect(await findAcceptedRoutes(session, actions, 'reauthentication_required')).toEqual([]);
  expect((await session.patch('/v1/domains/protected.com', { autoRenew: false })).status).toBe(200);
});

async function resetPassword({ email }) {
  await server.anonymous.post('/v1/auth/forgot-password', { email });
  const { token } = await getMailedLink(server, email);
  const password = 'quartz lantern 58 orbit';
  await server.anonymous.post('/v1/auth/reset-password', { token, password });
  await server.waitForTasks();
  return signIn(server, { email, password });
}

test('a password reset rejects a pending transfer out before the registry approves it', async () => {
  const name = 'departing.com';
  const owner = await createOwner(server, { [name]: { locked: false } });
  await server.fakes.registry.updateDomain(name, { locked: false, registeredAt: new Date(0) });
  await server.fakes.registry.startTransferOut(name);
  await server.advanceClock({ minutes: 1 });
  expect((await owner.get('/v1/transfers')).body.items).toMatchObject([
    { status: 'pending_approval' },
  ]);

  const session = await resetPassword(owner);
  expect((await session.get('/v1/transfers')).body.items).toMatchObject([
    { status: 'rejected', reason: expect.stringContaining('account recovery') },
  ]);
});

test('a password reset revokes the calendar link', async () => {
  const owner = await server.createAccount();
  const { pathname, search } = new URL((await owner.post('/v1/calendar-feed')).body.url);
  expect((await server.anonymous.get(pathname + search)).status).toBe(200);
  await resetPassword(owner);
  expect((await server.anonymous.get(pathname + search)).status).toBe(404);
});

test('responses carry security headers, also when refused', async () => {
  const { headers } = await server.anonymous.get('/v1/domains');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
    'referrer-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
  });
});
