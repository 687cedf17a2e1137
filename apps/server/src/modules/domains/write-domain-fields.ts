import { groupBy, memoize, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain, DomainUpdate } from './domain';

const toColumnName = memoize((field: string) => snakeCase(field));

/** Splits rows into sets with the same defined fields, each as a typed SQL relation. */
export function createRecordSets(
  rows: readonly Partial<Domain>[],
): { fields: (keyof Domain)[]; relation: RawBuilder<unknown> }[] {
  const rowsBySignature = groupBy(rows, (row) =>
    (Object.keys(row) as (keyof Domain)[]).filter((field) => row[field] !== undefined).join(),
  );
  return Object.entries(rowsBySignature).map(([signature, similarRows]) => {
    const fields = signature.split(',') as (keyof Domain)[];
    const records = similarRows.map((row) =>
      Object.fromEntries(fields.map((field) => [toColumnName(field), row[field]])),
    );
    const relation = sql`jsonb_populate_recordset(NULL::domains, ${JSON.stringify(records)})`;
    return { fields, relation };
  });
}

/**
 * Writes columns and nothing else, for an action's `applyChanges`: the pipeline adds history and
 * events. Other callers use `updateDomains`.
 */
export async function writeDomainFields(
  { context, transaction }: { context: Context; transaction: Transaction },
  updates: readonly DomainUpdate[],
): Promise<void> {
  for (const { fields, relation } of createRecordSets(updates)) {
    const assignments = fields
      .filter((field) => field !== 'id')
      .map((field) => sql`${sql.ref(field)} = ${sql.ref(`source.${field}`)}`);
    if (assignments.length === 0) continue;
    await sql`
      UPDATE domains SET ${sql.join(assignments)},
        updated_at = ${context.clock.now()}, change_xid = pg_current_xact_id()
      FROM ${relation} AS source
      WHERE domains.id = source.id
    `.execute(transaction);
  }
}
