import { addSeconds, fromUnixTime, getUnixTime, subMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../infrastructure/context';
import { CACHED_PLAN } from '../../../infrastructure/database/cached-plan';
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

interface AccessTokenClaims {
  sub: string;
  sid: string;
  auth_time: number;
  exp: number;
}

type ActiveSession = Pick<
  SessionPrincipal,
  'email' | 'isEmailVerified' | 'deviceId' | 'deviceName'
>;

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

/** Holds the claims of verified tokens, because each verification waits for the thread pool. */
function createClaimsCache(): LRUCache<string, AccessTokenClaims> {
  return new LRUCache({ max: 5000 });
}

async function verifyAccessToken(
  context: Context,
  accessToken: string,
): Promise<AccessTokenClaims> {
  const now = context.clock.now();
  const claimsByToken = context.getService(createClaimsCache);
  const cachedClaims = claimsByToken.get(accessToken);
  if (cachedClaims && cachedClaims.exp > getUnixTime(now)) return cachedClaims;

  const { payload } = await jwtVerify<AccessTokenClaims>(
    accessToken,
    await context.getService(importSigningKey),
    {
      algorithms: [HEADER.alg],
      typ: HEADER.typ,
      audience: context.configuration.publicUrl,
      currentDate: now,
    },
  ).catch(() => {
    throw createInvalidTokenError();
  });
  claimsByToken.set(accessToken, payload);
  return payload;
}

async function findActiveSession(
  { database }: Context,
  userId: string,
  sessionId: string,
  now: Date,
): Promise<ActiveSession | undefined> {
  const [session] = await database.queryAsUser(userId, () =>
    sql<ActiveSession>`
      SELECT email, email_verified_at IS NOT NULL AS is_email_verified,
        device_id, devices.name AS device_name
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      JOIN devices ON devices.user_id = sessions.user_id AND devices.id = device_id
      WHERE sessions.user_id = ${userId} AND sessions.id = ${sessionId}
        AND expires_at > ${now} AND suspended_at IS NULL
    `.withPlugin(CACHED_PLAN),
  );
  return session;
}

/** Reads the session on every call, so that a revocation takes effect at once in all processes. */
export async function authenticateAccessToken(
  context: Context,
  accessToken: string,
): Promise<SessionPrincipal> {
  const claims = await verifyAccessToken(context, accessToken);
  const { sub: userId, sid: sessionId } = claims;
  const authenticatedAt = fromUnixTime(claims.auth_time);
  const now = context.clock.now();
  const session = await findActiveSession(context, userId, sessionId, now);
  if (!session) throw createInvalidTokenError();

  const { recentAuthenticationMinutes } = context.getSettings(accountSettings);
  return {
    ...session,
    kind: 'session',
    userId,
    sessionId,
    isRecentlyAuthenticated: authenticatedAt > subMinutes(now, recentAuthenticationMinutes),
  };
}
