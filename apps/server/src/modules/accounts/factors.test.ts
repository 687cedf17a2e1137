import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  enableSecurityMode,
  generateTotpCode,
  generateWrongTotpCode,
  getMailedLink,
  getMailSubjects,
  signIn,
} from '../../../../../test/support/accounts';
import { startSecondInstance } from '../../../../../test/support/start-second-instance';
import { startTestServer } from '../../../../../test/support/test-server';
import { createEncryption } from '../../infrastructure/encryption';
import { reencryptSecrets } from '../../infrastructure/reencrypt-secrets';

const UNKNOWN_BIOMETRIC = { kind: 'keychain', secret: '0'.repeat(64) };
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createProtectedAccount(mode) {
  const account = await server.createAccount();
  return { ...account, ...(await enableSecurityMode(account, mode)) };
}

async function getSignInStatus(account, proof) {
  return (await signIn(server, account, proof)).status;
}

describe('authenticator', () => {
  test('enrollment takes effect only after a correct code', async () => {
    const account = await server.createAccount();
    const { secret, uri } = (await account.post('/v1/security/totp', {})).body;
    expect(new URL(uri).searchParams.get('secret')).toBe(secret);
    const setMode = async (totpCode) =>
      (await account.put('/v1/security/mode', { mode: 'totp', totpCode })).status;

    expect(await setMode(undefined)).toBe(400);
    expect(await setMode(generateWrongTotpCode(secret))).toBe(401);
    expect((await signIn(server, account)).body).toHaveProperty('accessToken');
    expect(await setMode(generateTotpCode(secret))).toBe(200);
    expect(Object.keys((await signIn(server, account)).body)).toEqual(['challengeToken']);
    expect(await getMailSubjects(server, account.email)).toContain('Sign-in protection changed');
  });

  test('a code works once, also in parallel', async () => {
    const account = await createProtectedAccount('totp');
    const proof = { totpCode: generateTotpCode(account.secret, 1).replace(/^.../, '$& ') };
    const statuses = await Promise.all([1, 2, 3].map(() => getSignInStatus(account, proof)));
    expect(statuses.sort()).toEqual([200, 401, 401]);
  });

  test('the current secret works until its replacement is confirmed', async () => {
    const account = await createProtectedAccount('totp');
    const { secret } = (await account.post('/v1/security/totp', {})).body;
    expect(await getSignInStatus(account, { totpCode: generateTotpCode(secret) })).toBe(401);
    expect(await getSignInStatus(account, { totpCode: generateTotpCode(account.secret, 1) })).toBe(
      200,
    );
    await account.put('/v1/security/mode', { mode: 'totp', totpCode: generateTotpCode(secret) });
    expect(await getSignInStatus(account, { totpCode: generateTotpCode(secret, 1) })).toBe(200);
  });

  test('neither a password reset nor the password replaces it', async () => {
    const account = await createProtectedAccount('totp');
    expect(
      (await account.post('/v1/auth/reauthenticate', { password: account.password })).body.code,
    ).toBe('reauthentication_required');
    await server.anonymous.post('/v1/auth/forgot-password', { email: account.email });
    const { token } = await getMailedLink(server, account.email);
    const password = 'saffron tunnel oboe glacier';
    await server.anonymous.post('/v1/auth/reset-password', { token, password });
    expect(Object.keys((await signIn(server, { ...account, password })).body)).toEqual([
      'challengeToken',
    ]);
  });
});

describe('biometrics', () => {
  test("only the account's own enrolled credential is accepted", async () => {
    const [account, otherAccount] = [
      await createProtectedAccount('biometric'),
      await createProtectedAccount('biometric'),
    ];
    expect(await getSignInStatus(account, {})).toBe(401);
    expect(await getSignInStatus(account, { biometric: true })).toBe(400);
    expect(await getSignInStatus(account, { biometric: otherAccount.biometric })).toBe(401);
    expect(await getSignInStatus(account, { biometric: account.biometric })).toBe(200);
  });

  test('mode biometric is refused without an enrolled device', async () => {
    const account = await server.createAccount();
    expect((await account.put('/v1/security/mode', { mode: 'biometric' })).status).toBe(400);
  });

  test('a challenge completes one sign-in', async () => {
    const { biometric, ...account } = await createProtectedAccount('biometric');
    const body = { ...(await signIn(server, account)).body, biometric };
    expect((await server.anonymous.post('/v1/auth/second-factor', body)).status).toBe(200);
    expect((await server.anonymous.post('/v1/auth/second-factor', body)).body.code).toBe(
      'challenge_expired',
    );
  });

  test('a sign-in code needs a biometric proof, works once and expires', async () => {
    const account = await createProtectedAccount('biometric');
    const createCode = (biometric) => account.post('/v1/security/sign-in-code', { biometric });
    expect((await createCode(UNKNOWN_BIOMETRIC)).status).toBe(401);

    const { signInCode } = (await createCode(account.biometric)).body;
    expect(await getSignInStatus(await createProtectedAccount('biometric'), { signInCode })).toBe(
      401,
    );
    expect(await getSignInStatus(account, { signInCode })).toBe(200);
    expect(await getSignInStatus(account, { signInCode })).toBe(401);
    const expiredCode = (await createCode(account.biometric)).body;
    await server.advanceClock({ minutes: 5 });
    expect(await getSignInStatus(account, expiredCode)).toBe(401);
  });

  test("revoking a device revokes its credential and keeps the account's mode", async () => {
    const account = await createProtectedAccount('biometric');
    const newPhone = await signIn(server, account, { recoveryCode: account.recoveryCodes[0] });
    await newPhone.post('/v1/security/devices/revoke-others');
    expect(await getSignInStatus(account, { biometric: account.biometric })).toBe(401);
    expect((await newPhone.get('/v1/security')).body).toMatchObject({
      mode: 'biometric',
      biometricDeviceCount: 0,
    });
    expect(await getMailSubjects(server, account.email)).toContain(
      'Device with biometrics removed',
    );
  });

  test('mode both needs both factors, and a failure leaves the correct code unused', async () => {
    const { biometric, ...account } = await createProtectedAccount('both');
    const totpCode = generateTotpCode(account.secret, 1);
    const { signInCode } = (await account.post('/v1/security/sign-in-code', { biometric })).body;
    for (const proof of [
      { totpCode },
      { biometric },
      { biometric, signInCode },
      { totpCode, biometric: UNKNOWN_BIOMETRIC },
    ]) {
      expect(await getSignInStatus(account, proof)).toBe(401);
    }
    expect(await getSignInStatus(account, { totpCode, biometric })).toBe(200);
  });
});

describe('recovery codes', () => {
  test('each works once, however it is typed, until a new set replaces it', async () => {
    const account = await createProtectedAccount('totp');
    const [firstCode, secondCode] = account.recoveryCodes;
    const session = await signIn(server, account, {
      recoveryCode: ` ${firstCode.toLowerCase().replaceAll('-', ' ').replaceAll('o', '0')}\n`,
    });
    expect((await session.get('/v1/security')).body).toMatchObject({
      recoveryCodeCount: 9,
      transferHoldUntil: expect.any(String),
    });
    expect(await getSignInStatus(account, { recoveryCode: firstCode })).toBe(401);

    const { recoveryCodes } = (await session.post('/v1/security/recovery-codes')).body;
    expect(await getSignInStatus(account, { recoveryCode: secondCode })).toBe(401);
    expect(await getSignInStatus(account, { recoveryCode: recoveryCodes[0] })).toBe(200);
  });

  test('in mode both, they replace biometrics but not the authenticator code', async () => {
    const account = await createProtectedAccount('both');
    const [recoveryCode, secondRecoveryCode] = account.recoveryCodes;
    for (const proof of [{}, { secondRecoveryCode }, { biometric: account.biometric }]) {
      const { body } = await signIn(server, account, { ...proof, recoveryCode });
      expect(body.code).toBe('password_reset_required');
    }
    const totpCode = generateTotpCode(account.secret, 1);
    expect(await getSignInStatus(account, { recoveryCode, totpCode })).toBe(200);
  });

  test('in mode both, two codes replace both factors for an hour after a password reset', async () => {
    const account = {
      ...(await createProtectedAccount('both')),
      password: 'amber-lantern-fjord-27',
    };
    const { email, password, recoveryCodes } = account;
    const signInWithCodes = (firstIndex, secondIndex) =>
      getSignInStatus(account, {
        recoveryCode: recoveryCodes[firstIndex],
        secondRecoveryCode: recoveryCodes[secondIndex],
      });
    await server.anonymous.post('/v1/auth/forgot-password', { email });
    const { token } = await getMailedLink(server, email);
    await server.anonymous.post('/v1/auth/reset-password', { token, password });

    expect(await signInWithCodes(0, undefined)).toBe(401);
    expect(await signInWithCodes(0, 0)).toBe(401);
    expect(await signInWithCodes(0, 1)).toBe(200);
    await server.advanceClock({ minutes: 61 });
    expect(await signInWithCodes(2, 3)).toBe(403);
  });
});

describe('lockout', () => {
  test('20 parallel wrong codes on two instances get five attempts and a 15-minute lock', async () => {
    const account = await createProtectedAccount('totp');
    const instances = [server, await startSecondInstance(server)];
    const body = {
      ...(await signIn(server, account)).body,
      totpCode: generateWrongTotpCode(account.secret),
    };
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        instances[index % 2].anonymous.post('/v1/auth/second-factor', body),
      ),
    );
    expect(responses.map((response) => response.body.code).sort()).toEqual([
      ...Array(4).fill('invalid_credentials'),
      ...Array(16).fill('sign_in_locked'),
    ]);
    const { items } = (await account.get('/v1/security/events')).body;
    expect(items.filter(({ type }) => type === 'wrong_code')).toHaveLength(5);

    await server.advanceClock({ minutes: 14 });
    const locked = await server.anonymous.post('/v1/auth/second-factor', {
      ...body,
      totpCode: generateTotpCode(account.secret, 1),
    });
    expect(locked.status).toBe(429);
    expect(Number(locked.headers.get('retry-after'))).toBe(locked.body.retryAfterSeconds);
    expect(locked.body.retryAfterSeconds).toBeLessThanOrEqual(60);
    expect(await getSignInStatus(account)).toBe(429);
    expect(await getSignInStatus({ ...account, password: 'wrong' })).toBe(401);

    await server.advanceClock({ minutes: 1 });
    expect(await getSignInStatus(account, { totpCode: generateTotpCode(account.secret, 1) })).toBe(
      200,
    );
  });

  test('sign-in and re-authentication share one count, which only a correct factor resets', async () => {
    const account = await createProtectedAccount('totp');
    const wrongProof = { totpCode: generateWrongTotpCode(account.secret) };
    await getSignInStatus(account, wrongProof);
    await getSignInStatus(account, { totpCode: generateTotpCode(account.secret, 1) });
    await getSignInStatus({ ...account, password: 'wrong' }, wrongProof);

    for (let roundIndex = 0; roundIndex < 2; roundIndex++) {
      expect(await getSignInStatus(account, wrongProof)).toBe(401);
      expect((await account.post('/v1/auth/reauthenticate', wrongProof)).status).toBe(401);
    }
    expect(await getSignInStatus(account, wrongProof)).toBe(429);
  });
});

describe('configuration', () => {
  test('the address limit uses the address that the trusted proxy appended, by IPv6 prefix', async () => {
    const { anonymous } = await startSecondInstance(server, {
      AUTH_REQUEST_LIMIT_PER_ADDRESS: '1',
    });
    const statuses = [];
    for (const addresses of [
      '192.0.2.1',
      '198.51.100.9, 192.0.2.1',
      '192.0.2.2',
      '2001:db8::1',
      '2001:db8::2',
      '2001:db8:1::1',
    ]) {
      const response = await anonymous.post(
        '/v1/auth/verify-email',
        { token: 'unknown' },
        { 'x-forwarded-for': addresses },
      );
      statuses.push(response.status);
    }
    expect(statuses).toEqual([410, 429, 410, 410, 429, 410]);
  });

  test('closed sign-up still lets existing users sign in', async () => {
    const instance = await startSecondInstance(server, { SIGN_UP_ENABLED: 'false' });
    const account = await server.createAccount();
    const { body } = await instance.anonymous.post('/v1/auth/sign-up', {
      email: 'closed@example.com',
      password: account.password,
    });
    expect(body.code).toBe('sign_up_closed');
    expect((await signIn(instance, account)).status).toBe(200);
  });

  test('after key rotation, stored secrets need only the new key', async () => {
    const owner = await server.createAccount({ names: ['rotated-key.com'] });
    const revealPath = '/v1/domains/rotated-key.com/auth-code/reveal';
    const { biometric, secret } = await enableSecurityMode(owner, 'both');
    const { authCode } = (await owner.post(revealPath, { biometric })).body;
    await server.waitForTasks();
    const [oldKey] = server.context.configuration.encryptionKeys;
    const newKey = Buffer.alloc(32, 'rotated').toString('base64');

    const { context } = await startSecondInstance(server, {
      ENCRYPTION_KEYS: `${newKey},${oldKey}`,
    });
    expect(await reencryptSecrets(context)).toBeGreaterThanOrEqual(2);
    expect(await reencryptSecrets(context)).toBe(0);

    const [row] = await server.queryRows(
      'SELECT * FROM security_settings JOIN auth_codes USING (user_id) WHERE user_id = $1',
      [owner.userId],
    );
    const { decrypt } = createEncryption([newKey]);
    expect([decrypt(row.totpSecretCiphertext), decrypt(row.codeCiphertext)]).toEqual([
      secret,
      authCode,
    ]);
  });
});
