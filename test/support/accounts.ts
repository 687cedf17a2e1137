import { randomBytes } from 'node:crypto';
import { TOTP } from 'otpauth';
import { createHttpClient } from './test-server';

/** Enrollment uses the current step, so a test's next code has `stepOffset` 1. */
export function generateTotpCode(secret, stepOffset = 0) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * 30_000 });
}

export function generateWrongTotpCode(secret) {
  const validCodes = [-1, 0, 1, 2, 3].map((stepOffset) => generateTotpCode(secret, stepOffset));
  return [...'012345'].map((digit) => digit.repeat(6)).find((code) => !validCodes.includes(code));
}

/** Has the effect of a minute of real time, which TOTP follows and a test cannot advance. */
export function clearUsedTotpSteps(server, { userId }) {
  return server.queryRows(
    `UPDATE security_settings SET used_totp_steps = '{}' WHERE user_id = $1`,
    [userId],
  );
}

/** Enrolls the factors of `mode` as a phone does, and returns their secrets. */
export async function enableSecurityMode(client, mode) {
  const biometric = { kind: 'keychain', secret: randomBytes(32).toString('hex') };
  if (mode !== 'totp') await client.put('/v1/security/biometrics', biometric);
  const { secret } = mode === 'biometric' ? {} : (await client.post('/v1/security/totp', {})).body;
  const { status, body } = await client.put('/v1/security/mode', {
    mode,
    totpCode: secret && generateTotpCode(secret),
  });
  if (status !== 200) throw new Error(`Setting mode "${mode}" returned ${status}: ${body.detail}`);
  return { biometric, secret, recoveryCodes: body.recoveryCodes };
}

export function createTokenClient(server, token) {
  return createHttpClient(server.url, async () => token);
}

/** Signs in on a new device. Returns the last response, with an HTTP client for its session. */
export async function signIn(server, { email, password }, proof) {
  const options = { refreshTokenTransport: 'body', deviceName: 'Test phone' };
  let response = await server.anonymous.post('/v1/auth/sign-in', { email, password, ...options });
  const { challengeToken } = response.body;
  if (proof && challengeToken) {
    response = await server.anonymous.post('/v1/auth/second-factor', {
      challengeToken,
      ...proof,
      ...options,
    });
  }
  return { ...response, ...createTokenClient(server, response.body.accessToken) };
}

export async function getMail(server, email) {
  await server.waitForTasks();
  return server.sentMail.filter(({ to }) => to === email);
}

export async function getMailSubjects(server, email) {
  return (await getMail(server, email)).map(({ subject }) => subject);
}

/** Returns the most recent link with a token that was mailed to `email`. */
export async function getMailedLink(server, email) {
  const text = (await getMail(server, email)).map((message) => message.text).join('\n');
  const [url, token] = [...text.matchAll(/http\S+#(\S+)/g)].at(-1);
  return { url, token };
}
