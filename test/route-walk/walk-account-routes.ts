import { randomUUID } from 'node:crypto';
import { createOneTimeToken } from '@domain-manager/server/modules/accounts/one-time-tokens';
import { enableSecurityMode } from '../support/accounts';

const CLIENT_OPTIONS = { refreshTokenTransport: 'body' };

async function walkNotifications({ owner }) {
  const [{ id }] = (await owner.get('/v1/notifications')).body.items;
  await owner.get(`/v1/notifications/${id}`);
  await owner.get(`/v1/notifications/${id}/events`);
  await owner.post('/v1/notifications/read', {});
  await owner.put('/v1/notification-preferences/orders', { mailEnabled: true, pushEnabled: false });
  await owner.put('/v1/push-token', { token: `ExpoPushToken[${randomUUID()}]` });
}

async function walkTokens({ owner, anonymous }) {
  const token = { name: 'Script', scopes: ['read'], expiresInDays: 1 };
  await owner.delete(`/v1/api-tokens/${(await owner.post('/v1/api-tokens', token)).body.id}`);
  await anonymous.get((await owner.post('/v1/calendar-feed')).body.url);
  await owner.delete('/v1/calendar-feed');
}

/** Discards the body, which has hundreds of megabytes for a large account. */
function downloadAccountData({ server, accessToken, recordDuration }) {
  return recordDuration('GET /v1/account/export', async () => {
    const headers = { authorization: `Bearer ${accessToken}` };
    const { status, body } = await fetch(`${server.url}/v1/account/export`, { headers });
    if (status !== 200) throw new Error(`GET /v1/account/export returned ${status}`);
    await body.pipeTo(new WritableStream());
  });
}

async function walkSessions({ owner, anonymous, createClient, account: { email, password } }) {
  await anonymous.post('/v1/auth/sign-up', { email: `${randomUUID()}@example.com`, password });
  await owner.post('/v1/security/totp');
  await owner.post('/v1/security/biometrics/options');
  const { biometric } = await enableSecurityMode(owner, 'biometric');
  await owner.post('/v1/security/recovery-codes');
  const { signInCode } = (await owner.post('/v1/security/sign-in-code', { biometric })).body;
  const { challengeToken } = (await anonymous.post('/v1/auth/sign-in', { email, password })).body;
  await anonymous.post('/v1/auth/second-factor/options', { challengeToken });
  const proof = { challengeToken, signInCode, ...CLIENT_OPTIONS };
  const phone = createClient(
    (await anonymous.post('/v1/auth/second-factor', proof)).body.accessToken,
  );
  await phone.put('/v1/security/mode', { mode: 'none' });

  const session = await anonymous.post('/v1/auth/sign-in', { email, password, ...CLIENT_OPTIONS });
  const { refreshToken } = (await anonymous.post('/v1/auth/refresh', session.body)).body;
  await anonymous.post('/v1/auth/sign-out', { refreshToken });
  await anonymous.post('/v1/auth/sign-in', { email, password, deviceName: 'Tablet' });
  const { items: devices } = (await phone.get('/v1/security/devices')).body;
  await phone.delete(`/v1/security/devices/${devices.find(({ name }) => name === 'Tablet').id}`);
  await phone.post('/v1/security/devices/revoke-others');
  await phone.post('/v1/auth/reauthenticate/options');
  await phone.post('/v1/auth/reauthenticate', { password });
  await phone.post('/v1/account/email', { email });
  await phone.put('/v1/account/password', { currentPassword: password, password });
}

async function walkMailedLinks({ server, anonymous, account }) {
  const { context } = server;
  const { userId, email, password } = account;
  const createToken = (purpose) =>
    context.database.runAsSystem((transaction) =>
      createOneTimeToken(context, transaction, purpose, { userId, email }),
    );
  await anonymous.post('/v1/auth/verify-email', { token: await createToken('verify_email') });
  await anonymous.post('/v1/auth/forgot-password', { email });
  await anonymous.post('/v1/auth/reset-password', {
    token: await createToken('reset_password'),
    password,
  });
  await server.queryRows('UPDATE users SET transfer_hold_until = NULL WHERE id = $1', [userId]);
}

/** Ends every session of the account. */
export async function walkAccountRoutes(walk) {
  await walkNotifications(walk);
  await walkTokens(walk);
  await downloadAccountData(walk);
  await walkSessions(walk);
  await walkMailedLinks(walk);
}

export async function walkAccountDeletion({ server, owner, account: { userId, password } }) {
  // An account cannot be deleted while it has names that are registered here.
  await server.queryRows(`UPDATE domains SET registrar = 'Porkbun' WHERE user_id = $1`, [userId]);
  await owner.post('/v1/account/delete', { password });
}
