import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { CollectionKind } from './collection-kinds';
import { enforceItemLimit } from './named-items';

/** Returns the id of each group or portfolio in `names`, matched without case or else created. */
export async function ensureCollections(
  transaction: Transaction,
  userId: string,
  kind: CollectionKind,
  names: readonly string[],
): Promise<Map<string, string>> {
  if (names.length === 0) return new Map();
  const table = sql.table(kind.table);
  const source = sql`unnest(${[...new Set(names)]}::text[]) AS source(name)`;
  await sql`
    INSERT INTO ${table} (user_id, name) SELECT ${userId}, name FROM ${source} ON CONFLICT DO NOTHING
  `.execute(transaction);
  await enforceItemLimit(transaction, kind, userId);
  const { rows } = await sql<{ name: string; id: string }>`
    SELECT source.name, id FROM ${source}
    JOIN ${table} AS collection ON user_id = ${userId} AND lower(collection.name) = lower(source.name)
  `.execute(transaction);
  return new Map(rows.map(({ name, id }) => [name, id]));
}
