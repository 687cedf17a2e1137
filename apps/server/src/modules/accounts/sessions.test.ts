import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import {
  createTokenClient,
  getMail,
  getMailedLink,
  getMailSubjects,
  signIn,
} from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/test-server';
import { ESCROW_USER_ID } from '../../infrastructure/escrow-user';
import { setAccountSuspended } from './suspend-account';

const NEW_PASSWORD = 'saffron tunnel öboe 🔑 glacier';
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function postAuth(action, body, headers) {
  return server.anonymous.post(`/v1/auth/${action}`, body, headers);
}

function getCookieHeader({ headers }) {
  return {
    cookie: headers
      .getSetCookie()
      .map((cookie) => cookie.split(';')[0])
      .join('; '),
  };
}

async function getSessionStatus(client) {
  return (await client.get('/v1/security')).status;
}

describe('sign-up', () => {
  test('normalizes the address, stores argon2id and mails a single-use link', async () => {
    const response = await postAuth('sign-up', {
      email: ' New@Example.com ',
      password: NEW_PASSWORD,
    });
    const client = createTokenClient(server, response.body.accessToken);
    expect((await client.get('/v1/security')).body).toMatchObject({
      email: 'new@example.com',
      isEmailVerified: false,
      mode: 'none',
    });
    const [user] = await server.queryRows(`SELECT * FROM users WHERE email = 'new@example.com'`);
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);

    const { token } = await getMailedLink(server, 'new@example.com');
    expect((await postAuth('verify-email', { token })).status).toBe(200);
    expect((await postAuth('verify-email', { token })).body.code).toBe('link_expired');
    expect((await client.get('/v1/security')).body.isEmailVerified).toBe(true);
    expect(
      (await postAuth('sign-up', { email: 'NEW@example.com', password: NEW_PASSWORD })).body.code,
    ).toBe('email_taken');
  });

  test('an unverified address cannot list a name', async () => {
    const owner = await server.createAccount({ names: ['unverified.com'] });
    await server.queryRows('UPDATE users SET email_verified_at = NULL WHERE id = $1', [
      owner.userId,
    ]);
    const { body } = await owner.put('/v1/domains/unverified.com/listing', {
      method: 'buy_now',
      priceMinor: 90_000,
      currency: 'USD',
    });
    expect(body.code).toBe('email_not_verified');
  });

  test.each([
    ['short', 'at least 10'],
    ['password123', 'common password'],
    ['aaaaaaaaaaaaaaaa', 'repeats'],
    ['abcdefghijklmnop', 'sequence'],
    ['quillmarrowx1', 'e-mail address'],
    ['DomainManager1', 'name of this app'],
    ['x'.repeat(257), 'at most 256'],
  ])('refuses weak password %#, with a reason', async (password, reason) => {
    const { status, body } = await postAuth('sign-up', {
      email: 'quillmarrowx@example.com',
      password,
    });
    expect(status).toBe(400);
    expect(body.errors).toEqual([{ path: 'password', message: expect.stringContaining(reason) }]);
  });
});

describe('sign-in', () => {
  test('answers and limits a wrong password and a missing account alike', async () => {
    const account = await server.createAccount();
    const knownDevice = getCookieHeader(await postAuth('sign-in', account));
    for (let attemptIndex = 0; attemptIndex <= 10; attemptIndex++) {
      const [existing, missing] = await Promise.all(
        [account.email, 'missing@example.com'].map((email) =>
          postAuth('sign-in', { email, password: 'wrong' }),
        ),
      );
      expect(existing.body.code).toBe(attemptIndex < 10 ? 'invalid_credentials' : 'rate_limited');
      expect({ ...missing.body, retryAfterSeconds: 0 }).toEqual({
        ...existing.body,
        retryAfterSeconds: 0,
      });
    }

    expect((await postAuth('sign-in', account)).status).toBe(429);
    expect((await postAuth('sign-in', account, knownDevice)).status).toBe(200);
    await server.advanceClock({ minutes: 15 });
    expect((await postAuth('sign-in', account)).status).toBe(200);
  });

  test('mails the owner about a new device only', async () => {
    const account = await server.createAccount();
    const userAgent = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';
    const response = await postAuth('sign-in', account, { 'user-agent': userAgent });
    await postAuth('sign-in', account, getCookieHeader(response));
    expect(await getMail(server, account.email)).toMatchObject([
      { subject: 'Signed in on a new device', text: expect.stringContaining('Firefox on Linux') },
    ]);
  });

  test('refuses a suspended account until it is reinstated', async () => {
    const account = await server.createAccount();
    const { context } = server;
    const setSuspended = (isSuspended) =>
      context.database.runAsSystem((transaction) =>
        setAccountSuspended(context, transaction, account.userId, isSuspended),
      );

    await setSuspended(true);
    expect(await getSessionStatus(account)).toBe(401);
    expect((await signIn(server, account)).body.code).toBe('account_suspended');
    await setSuspended(false);
    expect((await signIn(server, account)).status).toBe(200);
  });
});

describe('refresh tokens', () => {
  test('a cookie session never exposes its token and refuses other origins', async () => {
    const response = await postAuth('sign-in', await server.createAccount());
    expect(response.headers.getSetCookie()).toContainEqual(
      expect.stringMatching(/^dm_refresh_token=.*HttpOnly.*SameSite=Strict/),
    );
    const headers = getCookieHeader(response);

    for (const action of ['refresh', 'sign-out', 'sign-in']) {
      const { body } = await postAuth(action, {}, { ...headers, origin: 'https://other.example' });
      expect(body.code).toBe('origin_not_allowed');
    }
    const refreshed = await postAuth(
      'refresh',
      { refreshTokenTransport: 'body' },
      { ...headers, origin: server.url },
    );
    expect(Object.keys(refreshed.body).sort()).toEqual(['accessToken', 'expiresInSeconds', 'user']);

    await postAuth('sign-out', {}, getCookieHeader(refreshed));
    expect(await getSessionStatus(createTokenClient(server, refreshed.body.accessToken))).toBe(401);
    expect((await postAuth('refresh', {}, getCookieHeader(refreshed))).status).toBe(401);
  });

  test('concurrent refreshes share a successor, and later reuse revokes only that session', async () => {
    const account = await server.createAccount();
    const { refreshToken } = (await signIn(server, account)).body;
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => postAuth('refresh', { refreshToken })),
    );
    const successor = responses[0].body.refreshToken;
    expect(successor).not.toBe(refreshToken);
    for (const response of responses)
      expect(response).toMatchObject({ status: 200, body: { refreshToken: successor } });

    await server.advanceClock({ seconds: 31 });
    const latest = await postAuth('refresh', { refreshToken: successor });
    expect(latest.status).toBe(200);
    expect((await postAuth('refresh', { refreshToken })).status).toBe(401);
    expect((await postAuth('refresh', latest.body)).status).toBe(401);
    expect(await getSessionStatus(createTokenClient(server, latest.body.accessToken))).toBe(401);
    expect(await getSessionStatus(account)).toBe(200);
  });

  describe('after a lost response', () => {
    const retryToken = 'a'.repeat(32);
    const otherRetryToken = 'b'.repeat(32);

    test('a refresh can be repeated for days, until its result has been exchanged', async () => {
      const { refreshToken } = (await signIn(server, await server.createAccount())).body;
      let response;
      for (const days of [1, 20, 1]) {
        response = await postAuth('refresh', { refreshToken, retryToken });
        expect(await getSessionStatus(createTokenClient(server, response.body.accessToken))).toBe(
          200,
        );
        await server.advanceClock({ days });
      }
      const latest = await postAuth('refresh', { ...response.body, retryToken: otherRetryToken });
      expect(latest.status).toBe(200);
      expect((await postAuth('refresh', { refreshToken, retryToken })).status).toBe(401);
      expect((await postAuth('refresh', latest.body)).status).toBe(401);
    });

    test.each([
      [retryToken, otherRetryToken],
      [retryToken, undefined],
      [undefined, retryToken],
      [undefined, undefined],
    ])("another client's use of the token ends the session (%#)", async (first, second) => {
      const { refreshToken } = (await signIn(server, await server.createAccount())).body;
      const response = await postAuth('refresh', { refreshToken, retryToken: first });
      await server.advanceClock({ seconds: 31 });
      expect((await postAuth('refresh', { refreshToken, retryToken: second })).status).toBe(401);
      expect((await postAuth('refresh', response.body)).status).toBe(401);
    });

    test('re-authentications keep the session without elevating it', async () => {
      const account = await server.createAccount();
      const session = await signIn(server, account);
      await server.advanceClock({ minutes: 16 });
      const body = { password: account.password, retryToken };
      for (let index = 0; index < 2; index++)
        expect((await session.post('/v1/auth/reauthenticate', body)).status).toBe(200);
      await server.advanceClock({ minutes: 1 });
      const response = await postAuth('refresh', { ...session.body, retryToken });
      const client = createTokenClient(server, response.body.accessToken);
      expect((await client.post('/v1/security/totp', {})).status).toBe(403);
      expect((await postAuth('refresh', response.body)).body.refreshToken).toBeDefined();
    });
  });

  test('access tokens and idle sessions expire', async () => {
    const session = await signIn(server, await server.createAccount());
    expect(await getSessionStatus(session)).toBe(200);
    await server.advanceClock({ minutes: 31 });
    expect(await getSessionStatus(session)).toBe(401);
    const refreshed = await postAuth('refresh', session.body);
    expect(refreshed.status).toBe(200);
    await server.advanceClock({ days: 31 });
    expect((await postAuth('refresh', refreshed.body)).status).toBe(401);
  });

  test('only the tokens that a re-authentication returns are recently authenticated', async () => {
    const account = await server.createAccount();
    const session = await signIn(server, account);
    const getProtectedStatus = async ({ body }) =>
      (await createTokenClient(server, body.accessToken).post('/v1/security/totp', {})).status;
    expect(await getProtectedStatus(session)).toBe(200);

    await server.advanceClock({ minutes: 16 });
    const refreshed = await postAuth('refresh', session.body);
    expect(await getProtectedStatus(refreshed)).toBe(403);
    expect((await session.post('/v1/auth/reauthenticate', { password: 'wrong' })).status).toBe(401);

    const elevated = await session.post('/v1/auth/reauthenticate', { password: account.password });
    expect(await getProtectedStatus(elevated)).toBe(200);
    expect(await getProtectedStatus(session)).toBe(403);
    expect(await getProtectedStatus(await postAuth('refresh', refreshed.body))).toBe(403);
    expect(await getProtectedStatus(await postAuth('refresh', elevated.body))).toBe(200);
  });
});

describe('devices', () => {
  test('revocation refuses the tokens and closes the WebSocket', async () => {
    const [account, otherAccount] = [await server.createAccount(), await server.createAccount()];
    const phone = await signIn(server, account);
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/v1/events`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ accessToken: phone.body.accessToken }));
    expect(String(await once(socket, 'message'))).toContain('ready');
    const closed = once(socket, 'close');

    const { items } = (await account.get('/v1/security/devices')).body;
    expect(items).toMatchObject([
      { isCurrent: true },
      { name: 'Test phone', isCurrent: false, isSignedIn: true },
    ]);
    expect((await otherAccount.delete(`/v1/security/devices/${items[1].id}`)).status).toBe(404);
    expect((await account.delete(`/v1/security/devices/${items[1].id}`)).status).toBe(204);

    // The heartbeat would also close the socket, but only after its ping.
    expect((await Promise.race([closed, once(socket, 'ping')]))[0]).toBe(4401);
    expect(await getSessionStatus(phone)).toBe(401);
    expect((await postAuth('refresh', phone.body)).status).toBe(401);
  });

  test('revoking all others keeps the current one', async () => {
    const account = await server.createAccount();
    const clients = [account, await signIn(server, account), await signIn(server, account)];
    await account.post('/v1/security/devices/revoke-others');
    expect(await Promise.all(clients.map(getSessionStatus))).toEqual([200, 401, 401]);
    const { items } = (await account.get('/v1/security/events')).body;
    expect(items.map(({ type }) => type)).toEqual([
      'device_revoked',
      'device_revoked',
      'new_device',
      'new_device',
    ]);
  });
});

describe('password and e-mail', () => {
  test('a password change needs the current one and ends other sessions', async () => {
    const account = await server.createAccount();
    const phone = await signIn(server, account);
    const changePassword = (currentPassword) =>
      account.put('/v1/account/password', { currentPassword, password: NEW_PASSWORD });

    expect((await changePassword('wrong')).body.errors[0].path).toBe('currentPassword');
    expect((await changePassword(account.password)).status).toBe(204);
    expect(await Promise.all([account, phone].map(getSessionStatus))).toEqual([200, 401]);
    expect((await signIn(server, account)).status).toBe(401);
    expect((await signIn(server, { ...account, password: NEW_PASSWORD })).status).toBe(200);
    expect(await getMailSubjects(server, account.email)).toContain('Password changed');
  });

  test('a reset request is answered alike for every address and limited', async () => {
    const account = await server.createAccount();
    const [escrowUser] = await server.queryRows('SELECT email FROM users WHERE id = $1', [
      ESCROW_USER_ID,
    ]);
    for (const [email, mailCount] of [
      [account.email, 5],
      ['nobody@example.com', 0],
      [escrowUser.email, 0],
    ]) {
      const responses = await Promise.all(
        Array.from({ length: 6 }, () => postAuth('forgot-password', { email })),
      );
      expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
      expect(await getMail(server, email)).toHaveLength(mailCount);
    }
  });

  test('a reset link works once, survives a weak password, and revokes every token', async () => {
    const account = await server.createAccount();
    const apiToken = await account.post('/v1/api-tokens', {
      name: 'Script',
      scopes: [],
      expiresInDays: 7,
    });
    await postAuth('forgot-password', account);
    const { token } = await getMailedLink(server, account.email);

    expect((await postAuth('reset-password', { token, password: 'password123' })).status).toBe(400);
    const responses = await Promise.all(
      [1, 2].map(() => postAuth('reset-password', { token, password: NEW_PASSWORD })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 410]);
    expect(await getSessionStatus(account)).toBe(401);
    expect((await createTokenClient(server, apiToken.body.token).get('/v1/domains')).status).toBe(
      401,
    );
    const session = await signIn(server, { ...account, password: NEW_PASSWORD });
    expect((await session.get('/v1/security')).body.transferHoldUntil).not.toBeNull();
  });

  test('a reset link expires after an hour', async () => {
    const account = await server.createAccount();
    await postAuth('forgot-password', account);
    const { token } = await getMailedLink(server, account.email);
    await server.advanceClock({ hours: 1 });
    expect((await postAuth('reset-password', { token, password: NEW_PASSWORD })).status).toBe(410);
  });

  test('an e-mail change waits for its link, tells the old address and voids its reset link', async () => {
    const account = await server.createAccount();
    const email = 'changed@example.com';
    await postAuth('forgot-password', account);
    const resetLink = await getMailedLink(server, account.email);
    await account.post('/v1/account/email', { email });
    expect((await account.get('/v1/security')).body).toMatchObject({
      email: account.email,
      pendingEmail: email,
    });

    await postAuth('verify-email', await getMailedLink(server, email));
    expect((await signIn(server, account)).status).toBe(401);
    expect((await signIn(server, { ...account, email })).status).toBe(200);
    expect(await getMailSubjects(server, account.email)).toContain('E-mail address changed');
    expect(
      (await postAuth('reset-password', { ...resetLink, password: NEW_PASSWORD })).status,
    ).toBe(410);
  });

  test("an e-mail change cannot take another account's address", async () => {
    const [account, { email }] = [await server.createAccount(), await server.createAccount()];
    expect((await account.post('/v1/account/email', { email })).status).toBe(204);
    expect((await postAuth('verify-email', await getMailedLink(server, email))).body.code).toBe(
      'email_taken',
    );
  });
});
