import { addSeconds, fromUnixTime, getUnixTime, subMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../../infrastructure/context';
import { deriveKey } from '../derived-keys';
import { createInvalidTokenError } from '../errors';
import type { SessionPrincipal } from '../principal';
import { accountSettings } from '../settings';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 30 * 60;
const HEADER = { alg: 'HS256', typ: 'at+jwt' };

export interface SessionGrant {
  userId: string;
  sessionId: string;
  authenticatedAt: Date;
}

function importSigningKey(context: Context): Promise<CryptoKey> {
  const key = deriveKey(context, 'access-token');
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return crypto.subtle.importKey('raw', key, algorithm, false, ['sign', 'verify']);
}

export async function signAccessToken(context: Context, grant: SessionGrant): Promise<string> {
  return new SignJWT({ sid: grant.sessionId, auth_time: getUnixTime(grant.authenticatedAt) })
    .setProtectedHeader(HEADER)
    .setSubject(grant.userId)
    .setAudience(context.configuration.publicUrl)
    .setExpirationTime(addSeconds(context.clock.now(), ACCESS_TOKEN_LIFETIME_SECONDS))
    .sign(await context.getService(importSigningKey));
}

async function verifyAccessToken(context: Context, accessToken: string): Promise<SessionGrant> {
  const { payload } = await jwtVerify<{ sub: string; sid: string; auth_time: number }>(
    accessToken,
    await context.getService(importSigningKey),
    {
      algorithms: [HEADER.alg],
      typ: HEADER.typ,
      audience: context.configuration.publicUrl,
      currentDate: context.clock.now(),
    },
  ).catch(() => {
    throw createInvalidTokenError();
  });
  return {
    userId: payload.sub,
    sessionId: payload.sid,
    authenticatedAt: fromUnixTime(payload.auth_time),
  };
}

/** Reads the session on every call, so that a revocation takes effect at once in all processes. */
export async function authenticateAccessToken(
  context: Context,
  accessToken: string,
): Promise<SessionPrincipal> {
  const { userId, sessionId, authenticatedAt } = await verifyAccessToken(context, accessToken);
  const now = context.clock.now();
  const session = await context.database.runAsUser(userId, (transaction) =>
    transaction
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .innerJoin('devices', (join) =>
        join.onRef('devices.userId', '=', 'sessions.userId').onRef('devices.id', '=', 'deviceId'),
      )
      .select(['email', 'emailVerifiedAt', 'deviceId', 'devices.name as deviceName'])
      .where('sessions.userId', '=', userId)
      .where('sessions.id', '=', sessionId)
      .where('expiresAt', '>', now)
      .where('suspendedAt', 'is', null)
      .executeTakeFirst(),
  );
  if (!session) throw createInvalidTokenError();

  const { emailVerifiedAt, ...identity } = session;
  const { recentAuthenticationMinutes } = context.getSettings(accountSettings);
  return {
    ...identity,
    kind: 'session',
    userId,
    sessionId,
    isEmailVerified: emailVerifiedAt !== null,
    isRecentlyAuthenticated: authenticatedAt > subMinutes(now, recentAuthenticationMinutes),
  };
}
