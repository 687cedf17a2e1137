import { API_SCOPES } from '@domain-manager/core/accounts/api-scopes';
import type { ApiTokenInput } from '@domain-manager/core/accounts/api-token-schema';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { fetchPage, type Page, type PageQuery } from '../../../infrastructure/http/pagination';
import { createLimitError, createNotFoundError } from '../../../infrastructure/http/problem';
import { generateToken, hashToken } from '../../../infrastructure/secret-tokens';
import type { Actor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';
import { API_TOKEN_PREFIX } from './authenticate-api-token';

const MAX_TOKEN_COUNT = 50;

export const apiTokenSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  scopes: z.array(z.enum(API_SCOPES)),
  createdAt: z.date(),
  expiresAt: z.date(),
  isExpired: z.boolean(),
  lastUsedAt: z.date().nullable(),
});

type ApiToken = z.infer<typeof apiTokenSchema>;

export function listApiTokens(
  context: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ApiToken>> {
  return context.database.runAsUser(userId, (transaction) => {
    const query = transaction
      .selectFrom('apiTokens')
      .select(['id', 'name', 'scopes', 'createdAt', 'expiresAt', 'lastUsedAt'])
      .select(sql<boolean>`expires_at <= ${context.clock.now()}`.as('isExpired'))
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .orderBy('id')
      .$castTo<ApiToken>();
    return fetchPage(transaction, query, pageQuery);
  });
}

/** The returned `token` cannot be retrieved again. */
export function createApiToken(
  context: Context,
  actor: Actor,
  { name, scopes, expiresInDays }: ApiTokenInput,
): Promise<{ id: string; token: string; expiresAt: Date }> {
  const { userId } = actor;
  return context.database.runAsUser(userId, async (transaction) => {
    const existingTokens = await transaction
      .selectFrom('apiTokens')
      .select('id')
      .where('userId', '=', userId)
      .execute();
    if (existingTokens.length >= MAX_TOKEN_COUNT) {
      throw createLimitError(`You can have up to ${MAX_TOKEN_COUNT} API tokens. Revoke one first.`);
    }
    const token = API_TOKEN_PREFIX + generateToken();
    const now = context.clock.now();
    const row = await transaction
      .insertInto('apiTokens')
      .values({
        userId,
        name,
        tokenHash: hashToken(token),
        scopes: API_SCOPES.filter((scope) => scope === 'read' || scopes.includes(scope)),
        createdAt: now,
        expiresAt: addDays(now, expiresInDays),
      })
      .returning(['id', 'expiresAt'])
      .executeTakeFirstOrThrow();
    await recordSecurityEvent(context, transaction, actor, {
      type: 'api_token_created',
      detail: name,
    });
    return { ...row, token };
  });
}

export function revokeApiToken(context: Context, actor: Actor, id: string): Promise<void> {
  return context.database.runAsUser(actor.userId, async (transaction) => {
    const { name } = await transaction
      .deleteFrom('apiTokens')
      .where('userId', '=', actor.userId)
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirstOrThrow(() => createNotFoundError('API token'));
    await recordSecurityEvent(context, transaction, actor, {
      type: 'api_token_revoked',
      detail: name,
    });
  });
}
