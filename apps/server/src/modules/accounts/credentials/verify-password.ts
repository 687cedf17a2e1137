import type { Context } from '../../../infrastructure/context';
import { checkRateLimit, consumeRateLimit } from '../../../infrastructure/rate-limit';
import { createWrongCredentialError } from '../errors';
import type { SessionActor } from '../principal';
import { WRONG_PASSWORD_LIMIT } from '../rate-limits';
import { matchesPasswordHash } from './password-hash';

/**
 * Counts a mismatch under `rateLimitKey`. The limit is applied after hashing, so that past it
 * parallel guesses get the same 429 whether they match or not.
 */
export async function attemptPassword(
  context: Context,
  rateLimitKey: string,
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const isMatch = await matchesPasswordHash(passwordHash, password);
  const applyRateLimit = isMatch ? checkRateLimit : consumeRateLimit;
  await applyRateLimit(context, WRONG_PASSWORD_LIMIT, rateLimitKey);
  return isMatch;
}

/** @param path The body field that holds `password`. */
export async function verifyCurrentPassword(
  context: Context,
  { userId, deviceId }: SessionActor,
  password: string,
  path: string,
): Promise<void> {
  const user = await context.database.runAsUser(userId, (transaction) =>
    transaction
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirst(),
  );
  if (!(await attemptPassword(context, deviceId, user?.passwordHash, password))) {
    throw createWrongCredentialError(path, "That password isn't right.");
  }
}
