import { addDays, min } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { hashToken } from '../../../infrastructure/secret-tokens';
import { createInvalidTokenError } from '../errors';
import { signAccessToken, type SessionGrant } from './access-tokens';

export const SESSION_IDLE_TIMEOUT_DAYS = 30;
const SESSION_MAX_AGE_DAYS = 180;

export interface SessionTokens {
  user: { id: string; email: string };
  accessToken: string;
  /** Absent when the client must keep the refresh token that it has. */
  refreshToken?: string;
  refreshTokenTransport: 'cookie' | 'body';
}

export interface LockedSession extends Pick<SessionTokens, 'refreshTokenTransport'> {
  userId: string;
  sessionId: string;
  deviceId: string;
  email: string;
  createdAt: Date;
}

export function calculateSessionExpiry(createdAt: Date, now: Date): Date {
  return min([addDays(now, SESSION_IDLE_TIMEOUT_DAYS), addDays(createdAt, SESSION_MAX_AGE_DAYS)]);
}

/** Serializes changes to a session's refresh tokens. Throws 401 if the session has ended. */
export function lockSession(
  context: Context,
  transaction: Transaction,
  { userId, sessionId }: Pick<SessionGrant, 'userId' | 'sessionId'>,
): Promise<LockedSession> {
  return transaction
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'sessions.id as sessionId', 'deviceId', 'email'])
    .select(['sessions.createdAt', 'refreshTokenTransport'])
    .where('userId', '=', userId)
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', context.clock.now())
    .forUpdate('sessions')
    .executeTakeFirstOrThrow(() => createInvalidTokenError());
}

export async function issueAccessToken(
  context: Context,
  session: LockedSession,
  authenticatedAt: Date,
): Promise<SessionTokens> {
  return {
    user: { id: session.userId, email: session.email },
    accessToken: await signAccessToken(context, { ...session, authenticatedAt }),
    refreshTokenTransport: session.refreshTokenTransport,
  };
}

interface Rotation {
  refreshToken: string;
  authenticatedAt: Date;
  /** With this secret, the replaced token stays exchangeable until another request rotates again. */
  retryToken?: string;
}

/** Makes `refreshToken` the session's only current token and extends the session. */
export async function rotateSessionTokens(
  context: Context,
  transaction: Transaction,
  session: LockedSession,
  { refreshToken, authenticatedAt, retryToken }: Rotation,
): Promise<SessionTokens> {
  const { userId, sessionId } = session;
  const now = context.clock.now();
  const retryTokenHash = retryToken ? hashToken(retryToken) : null;
  await transaction
    .updateTable('refreshTokens')
    .set({
      rotatedAt: sql`coalesce(rotated_at, ${now})`,
      retryTokenHash: sql`CASE WHEN rotated_at IS NULL OR retry_token_hash = ${retryTokenHash}
        THEN ${retryTokenHash} END`,
    })
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId)
    .where(({ eb, or }) => or([eb('rotatedAt', 'is', null), eb('retryTokenHash', 'is not', null)]))
    .execute();
  await transaction
    .insertInto('refreshTokens')
    .values({ tokenHash: hashToken(refreshToken), userId, sessionId, authenticatedAt })
    // A retry issues the same token again.
    .onConflict((conflict) =>
      conflict.column('tokenHash').doUpdateSet({ rotatedAt: null, retryTokenHash: null }),
    )
    .execute();
  await transaction
    .updateTable('sessions')
    .set({ expiresAt: calculateSessionExpiry(session.createdAt, now) })
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .execute();
  return { ...(await issueAccessToken(context, session, authenticatedAt)), refreshToken };
}
