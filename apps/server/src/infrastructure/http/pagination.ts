import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../database/database';
import { createValidationError } from './problem';

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  cursor: z.string().max(1000).optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  totalCount: number;
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  totalCount: z.ZodNumber;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    totalCount: z.number(),
    nextCursor: z.string().nullable(),
  });
}

/** For a list that a limit keeps short. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, totalCount: items.length, nextCursor: null };
}

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError('cursor', 'cursor must be the nextCursor of an earlier page.');
  }
}

/** Pages an ordered query by offset. A list that can be very long uses a keyset cursor instead. */
export async function fetchPage<Tables, Table extends keyof Tables, Item>(
  transaction: Transaction,
  query: SelectQueryBuilder<Tables, Table, Item>,
  { limit, cursor }: PageQuery,
): Promise<Page<Item>> {
  const offset = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const items = (await query.limit(limit).offset(offset).execute()) as Item[];
  const isLastPage = items.length < limit && (items.length > 0 || offset === 0);
  if (isLastPage) return { items, totalCount: offset + items.length, nextCursor: null };
  const { totalCount } = await transaction
    .selectFrom(query.clearOrderBy().as('matches'))
    .select((builder) => builder.fn.countAll<number>().as('totalCount'))
    .$castTo<{ totalCount: number }>()
    .executeTakeFirstOrThrow();
  return {
    items,
    totalCount,
    nextCursor: offset + limit < totalCount ? encodeCursor(offset + limit) : null,
  };
}
