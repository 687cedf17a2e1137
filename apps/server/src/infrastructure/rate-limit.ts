import { addSeconds, differenceInSeconds, formatDistanceStrict } from 'date-fns';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from './context';
import { ProblemError } from './http/problem';
import { hashToken } from './secret-tokens';

/** A fixed window, counted in PostgreSQL on the injected clock and shared by all processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Returns the rate limit key of `address`. One IPv6 subscriber controls a whole /64 prefix. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

function hashCounterKey(limit: RateLimit, key: string): string {
  return hashToken(`${limit.name} ${key}`);
}

/** Returns the time from `now` until `endsAt`, as text for the user and for Retry-After. */
export function describeRetryDelay(
  endsAt: Date,
  now: Date,
): { delay: string; retryAfterSeconds: number } {
  return {
    delay: formatDistanceStrict(endsAt, now, { roundingMethod: 'ceil' }),
    retryAfterSeconds: differenceInSeconds(endsAt, now, { roundingMethod: 'ceil' }),
  };
}

function createRateLimitError(expiresAt: Date, now: Date): ProblemError {
  const { delay, retryAfterSeconds } = describeRetryDelay(expiresAt, now);
  return new ProblemError(429, 'rate_limited', `Too many attempts. Try again in ${delay}.`, {
    retryAfterSeconds,
  });
}

/** Counts one request for `key`, in its own transaction, and throws 429 past `limit.maxCount`. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const now = context.clock.now();
  const counter = await context.database.runAsSystem((transaction) =>
    transaction
      .insertInto('rateLimits')
      .values({
        keyHash: hashCounterKey(limit, key),
        requestCount: 1,
        expiresAt: addSeconds(now, limit.windowSeconds),
      })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          requestCount: sql`CASE WHEN rate_limits.expires_at > ${now}
            THEN rate_limits.request_count + 1 ELSE 1 END`,
          expiresAt: sql`CASE WHEN rate_limits.expires_at > ${now}
            THEN rate_limits.expires_at ELSE excluded.expires_at END`,
        }),
      )
      .returning(['requestCount', 'expiresAt'])
      .executeTakeFirstOrThrow(),
  );
  if (counter.requestCount > limit.maxCount) throw createRateLimitError(counter.expiresAt, now);
}

/** Throws 429 if `key` has reached `limit.maxCount`, without counting a request. */
export async function checkRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const now = context.clock.now();
  const counter = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('rateLimits')
      .select('expiresAt')
      .where('keyHash', '=', hashCounterKey(limit, key))
      .where('requestCount', '>=', limit.maxCount)
      .where('expiresAt', '>', now)
      .executeTakeFirst(),
  );
  if (counter) throw createRateLimitError(counter.expiresAt, now);
}
