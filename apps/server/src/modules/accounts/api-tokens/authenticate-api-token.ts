import type { Context } from '../../../infrastructure/context';
import { consumeRateLimit, type RateLimit } from '../../../infrastructure/rate-limit';
import { hashToken } from '../../../infrastructure/secret-tokens';
import { createInvalidTokenError } from '../errors';
import type { ApiTokenPrincipal } from '../principal';

/** Distinguishes an API token from an access token, also for secret scanners. */
export const API_TOKEN_PREFIX = 'dm_pat_';

const REQUEST_LIMIT: RateLimit = { name: 'api-token-requests', maxCount: 1200, windowSeconds: 60 };

export async function authenticateApiToken(
  context: Context,
  token: string,
): Promise<ApiTokenPrincipal> {
  const now = context.clock.now();
  const row = await context.database.runAsSystem((transaction) =>
    transaction
      .updateTable('apiTokens')
      .from('users')
      .set({ lastUsedAt: now })
      .whereRef('users.id', '=', 'userId')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', now)
      .where('suspendedAt', 'is', null)
      .returning(['userId', 'email', 'emailVerifiedAt', 'name as tokenName', 'scopes'])
      .executeTakeFirst(),
  );
  if (!row) throw createInvalidTokenError('This API token is unknown, expired or revoked.');
  await consumeRateLimit(context, REQUEST_LIMIT, row.userId);
  const { emailVerifiedAt, ...identity } = row;
  return { ...identity, kind: 'api_token', isEmailVerified: emailVerifiedAt !== null };
}
