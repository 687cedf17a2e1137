import { subSeconds } from 'date-fns';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { hashToken } from '../../../infrastructure/secret-tokens';
import { computeMac } from '../derived-keys';
import { createInvalidTokenError } from '../errors';
import { recordSecurityEvent } from '../record-security-event';
import type { SessionGrant } from './access-tokens';
import { revokeSessions } from './revoke-sessions';
import {
  issueAccessToken,
  lockSession,
  rotateSessionTokens,
  type SessionTokens,
} from './session-tokens';

/** Covers tabs that refresh together. */
const REUSE_GRACE_SECONDS = 30;

interface RefreshRequest {
  refreshToken: string;
  retryToken?: string;
  address: string;
}

export function findRefreshToken(
  transaction: Transaction,
  refreshToken: string,
): Promise<(SessionGrant & { rotatedAt: Date | null; retryTokenHash: string | null }) | undefined> {
  return transaction
    .selectFrom('refreshTokens')
    .select(['userId', 'sessionId', 'authenticatedAt', 'rotatedAt', 'retryTokenHash'])
    .where('tokenHash', '=', hashToken(refreshToken))
    .executeTakeFirst();
}

/** Returns undefined for a refused token, so that a revocation commits. */
async function exchangeRefreshToken(
  context: Context,
  transaction: Transaction,
  { refreshToken, retryToken, address }: RefreshRequest,
): Promise<SessionTokens | undefined> {
  const grant = await findRefreshToken(transaction, refreshToken);
  if (!grant) return undefined;
  const { userId, sessionId, authenticatedAt } = grant;
  const session = await lockSession(context, transaction, grant);
  const now = context.clock.now();
  const device = await transaction
    .updateTable('devices')
    .set({ lastUsedAt: now, lastAddress: address })
    .where('userId', '=', userId)
    .where('id', '=', session.deviceId)
    .returning('name as deviceName')
    .executeTakeFirstOrThrow();

  // The successor is deterministic, so concurrent requests receive the same one.
  const successor = computeMac(context, 'refresh-token', refreshToken);
  // A concurrent request may have rotated the token while this one waited for the lock.
  const { rotatedAt, retryTokenHash } =
    (await findRefreshToken(transaction, refreshToken)) ?? grant;
  // Only the client that rotated the token has `retryToken`, so this is not the use of a copy.
  const isRetry = retryToken !== undefined && hashToken(retryToken) === retryTokenHash;
  if (!rotatedAt || isRetry) {
    return rotateSessionTokens(context, transaction, session, {
      refreshToken: successor,
      authenticatedAt,
      retryToken,
    });
  }
  if (rotatedAt > subSeconds(now, REUSE_GRACE_SECONDS)) {
    const tokens = await issueAccessToken(context, session, authenticatedAt);
    const isSuccessorCurrent = (await findRefreshToken(transaction, successor))?.rotatedAt === null;
    return isSuccessorCurrent ? { ...tokens, refreshToken: successor } : tokens;
  }

  await revokeSessions(transaction, userId, { only: sessionId });
  await recordSecurityEvent(
    context,
    transaction,
    { ...device, userId, address },
    { type: 'refresh_token_reused' },
  );
  return undefined;
}

export async function refreshSession(
  context: Context,
  request: RefreshRequest,
): Promise<SessionTokens> {
  const tokens = await context.database.runAsSystem((transaction) =>
    exchangeRefreshToken(context, transaction, request),
  );
  if (!tokens) throw createInvalidTokenError();
  return tokens;
}
