import { snakeCase } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import { isConstraintViolation, type Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError, ProblemError } from '../../infrastructure/http/problem';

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

export const itemParamsSchema = z.object({ id: z.uuid() });

/** Call it after an insert. */
export async function assertItemLimit(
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
  if (excessItem)
    throw new ProblemError(400, 'limit_exceeded', `You can have at most 1,000 ${noun}s.`);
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
      await assertItemLimit(transaction, { table, noun }, userId);
      await publishUserEvent(transaction, userId, { type: eventType });
      return item;
    });
  } catch (error) {
    if (!isConstraintViolation(error, `${snakeCase(table)}_unique_name`)) throw error;
    const message = `You already have a ${noun} with this name.`;
    throw new ProblemError(409, 'name_taken', message, { errors: [{ path: 'name', message }] });
  }
}

export function registerDeleteRoute(api: Api, context: Context, kind: NamedItemKind): void {
  api.delete(
    `${kind.path}/:id`,
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: `Delete a ${kind.noun}`,
        tags: kind.tags,
        params: itemParamsSchema,
        response: { 204: z.null() },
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
      return reply.status(204).send(null);
    },
  );
}
