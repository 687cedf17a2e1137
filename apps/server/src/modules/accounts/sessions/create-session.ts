import { randomUUID } from 'node:crypto';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { generateToken, hashToken } from '../../../infrastructure/secret-tokens';
import {
  calculateSessionExpiry,
  lockSession,
  rotateSessionTokens,
  type SessionTokens,
} from './session-tokens';

export interface SignInClient extends Pick<SessionTokens, 'refreshTokenTransport'> {
  /** The value of the device cookie. */
  deviceToken: string;
  deviceName: string;
  address: string;
}

/** Starts a session for an authenticated user. It replaces the device's previous session. */
export async function createSession(
  context: Context,
  transaction: Transaction,
  userId: string,
  client: SignInClient,
): Promise<{ tokens: SessionTokens; isNewDevice: boolean }> {
  const now = context.clock.now();
  const [newDeviceId, sessionId] = [randomUUID(), randomUUID()];
  const usage = { name: client.deviceName, lastAddress: client.address, lastUsedAt: now };
  const { id: deviceId } = await transaction
    .insertInto('devices')
    .values({ ...usage, userId, id: newDeviceId, tokenHash: hashToken(client.deviceToken) })
    .onConflict((conflict) => conflict.columns(['userId', 'tokenHash']).doUpdateSet(usage))
    .returning('id')
    .executeTakeFirstOrThrow();

  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('deviceId', '=', deviceId)
    .execute();
  await transaction
    .insertInto('sessions')
    .values({
      userId,
      id: sessionId,
      deviceId,
      refreshTokenTransport: client.refreshTokenTransport,
      createdAt: now,
      expiresAt: calculateSessionExpiry(now, now),
    })
    .execute();

  const session = await lockSession(context, transaction, { userId, sessionId });
  const tokens = await rotateSessionTokens(context, transaction, session, {
    refreshToken: generateToken(),
    authenticatedAt: now,
  });
  return { tokens, isNewDevice: deviceId === newDeviceId };
}
