import { splitName } from '@domain-manager/core/names/display-name';
import { nameParamsSchema as params } from '@domain-manager/core/names/name-schema';
import {
  MAX_WATCHED_NAME_COUNT,
  watchedNameSchema,
} from '@domain-manager/core/watch-list/watched-name-schema';
import { addHours } from 'date-fns';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { publishUserEvent } from '../../../infrastructure/events';
import type { Api } from '../../../infrastructure/http/api';
import {
  createLimitError,
  createNotFoundError,
  createValidationError,
} from '../../../infrastructure/http/problem';
import { emptyResponses } from '../../../infrastructure/http/route-schemas';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { findTlds } from '../../tlds/read-tlds';
import { CHECK_INTERVAL_HOURS } from './check-watched-names';

const WATCH_LIMIT = { name: 'watch-name', maxCount: 1000, windowSeconds: 3600 };

const tags = ['Watch list'];

const itemSchema = z.object({
  name: z.string(),
  available: z.boolean().nullable().describe('Null until the registry has answered.'),
  checkedAt: z.date().nullable(),
});

function requireWatchableName(context: Context, userId: string, name: string): Promise<void> {
  return context.database.runAsUser(userId, async (transaction) => {
    if ((await findTlds(transaction, [splitName(name).tld])).size === 0) {
      throw createValidationError('name', "We don't sell this extension, so we can't watch it.");
    }
    const { nameCount } = await transaction
      .selectFrom('watchedNames')
      .select(({ fn }) => fn.countAll<number>().as('nameCount'))
      .where('userId', '=', userId)
      .where('name', '<>', name)
      .executeTakeFirstOrThrow();
    if (nameCount < MAX_WATCHED_NAME_COUNT) return;
    const message = `You can watch up to ${MAX_WATCHED_NAME_COUNT} names. Remove one first.`;
    throw createLimitError(message);
  });
}

async function watchName(
  context: Context,
  userId: string,
  name: string,
): Promise<z.output<typeof itemSchema>> {
  await requireWatchableName(context, userId, name);
  await consumeRateLimit(context, WATCH_LIMIT, userId);
  const [check] = await context.registry.checkDomains([name]);
  const available = check?.available ?? null;
  const now = context.clock.now();
  const state = {
    available,
    checkedAt: available === null ? null : now,
    nextCheckAt: addHours(now, CHECK_INTERVAL_HOURS),
  };
  return context.database.runAsUser(userId, async (transaction) => {
    await publishUserEvent(transaction, userId, { type: 'watch-list' });
    return transaction
      .insertInto('watchedNames')
      .values({ ...state, userId, name, createdAt: now })
      .onConflict((conflict) => conflict.columns(['userId', 'name']).doUpdateSet(state))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function registerWatchListRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/watched-names',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the watched names, available ones first',
        tags,
        response: { 200: z.object({ items: z.array(itemSchema) }) },
      },
    },
    ({ userId }) =>
      context.database.runAsUser(userId, async (transaction) => ({
        items: await transaction
          .selectFrom('watchedNames')
          .select(['name', 'available', 'checkedAt'])
          .where('userId', '=', userId)
          .orderBy('available', (order) => order.desc().nullsLast())
          .orderBy('name')
          .execute(),
      })),
  );

  api.post(
    '/v1/watched-names',
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: 'Watch a name',
        tags,
        body: watchedNameSchema,
        response: { 200: itemSchema },
      },
    },
    ({ userId, body }) => watchName(context, userId, body.name),
  );

  api.delete(
    '/v1/watched-names/:name',
    {
      config: { apiScopes: ['domains'] },
      schema: { summary: 'Stop watching a name', tags, params, response: emptyResponses },
    },
    async ({ userId, params: { name } }, reply) => {
      await context.database.runAsUser(userId, async (transaction) => {
        await transaction
          .deleteFrom('watchedNames')
          .where((builder) => builder.and({ userId, name }))
          .returning('name')
          .executeTakeFirstOrThrow(() => createNotFoundError('watched name'));
        await publishUserEvent(transaction, userId, { type: 'watch-list' });
      });
      return reply.status(204).send();
    },
  );
}
