import { snakeCase } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import { isConstraintViolation, type Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import type { Api } from '../../infrastructure/http/api';
import {
  createFieldError,
  createLimitError,
  createNotFoundError,
} from '../../infrastructure/http/problem';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';

/** Equals the largest page, so one request lists them all. */
const MAX_ITEM_COUNT = 1000;

/** A kind of item that a user creates under a unique name. */
export interface NamedItemKind {
  table: 'groups' | 'portfolios' | 'savedFilters' | 'nameserverSets' | 'dnsTemplates';
  noun: string;
  path: string;
  eventType: string;
  tags: string[];
}

/** Call it after an insert. */
export async function enforceItemLimit(
  transaction: Transaction,
  { table, noun }: Pick<NamedItemKind, 'table' | 'noun'>,
  userId: string,
): Promise<void> {
  const excessItem = await transaction
    .selectFrom(table)
    .select('id')
    .where('userId', '=', userId)
    .offset(MAX_ITEM_COUNT)
    .executeTakeFirst();
  if (excessItem) throw createLimitError(`You can have at most 1,000 ${noun}s.`);
}

/** Runs `writeItem`, enforces the unique name and the limit, and tells the app. No row means 404. */
export async function writeNamedItem<Item>(
  context: Context,
  { table, noun, eventType }: NamedItemKind,
  userId: string,
  writeItem: (transaction: Transaction) => Promise<Item | undefined>,
): Promise<Item> {
  try {
    return await context.database.runAsUser(userId, async (transaction) => {
      const item = await writeItem(transaction);
      if (!item) throw createNotFoundError(noun);
      await enforceItemLimit(transaction, { table, noun }, userId);
      await publishUserEvent(transaction, userId, { type: eventType });
      return item;
    });
  } catch (error) {
    if (!isConstraintViolation(error, `${snakeCase(table)}_unique_name`)) throw error;
    const message = `You already have a ${noun} with this name.`;
    throw createFieldError(409, 'name_taken', { path: 'name', message });
  }
}

export function registerDeleteRoute(
  api: Api,
  context: Context,
  kind: NamedItemKind,
  apiScope: 'domains' | 'dns' = 'domains',
): void {
  api.delete(
    `${kind.path}/:id`,
    {
      config: { apiScopes: [apiScope] },
      schema: {
        summary: `Delete a ${kind.noun}`,
        tags: kind.tags,
        params: idParamsSchema,
        response: emptyResponses,
      },
    },
    async ({ userId, params }, reply) => {
      await context.database.runAsUser(userId, async (transaction) => {
        await transaction
          .deleteFrom(kind.table)
          .where('userId', '=', userId)
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirstOrThrow(() => createNotFoundError(kind.noun));
        await publishUserEvent(transaction, userId, { type: kind.eventType });
      });
      return reply.status(204).send();
    },
  );
}
