import { groupBy, memoize, partition, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain, DomainUpdate } from './domain';

const toColumnName = memoize((field: string) => snakeCase(field));

function listDefinedFields(row: Partial<Domain>): (keyof Domain)[] {
  return (Object.keys(row) as (keyof Domain)[]).filter((field) => row[field] !== undefined);
}

function createRecords(rows: readonly Partial<Domain>[], fields: (keyof Domain)[]): object[] {
  const columns = fields.map((field) => ({ field, name: toColumnName(field) }));
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { field, name } of columns) record[name] = row[field];
    return record;
  });
}

/**
 * Splits rows into sets with the same defined fields, each as a typed SQL relation.
 * A value that a whole set shares is sent once.
 */
export function createRecordSets(
  rows: readonly Partial<Domain>[],
): { fields: (keyof Domain)[]; relation: RawBuilder<unknown> }[] {
  const rowsBySignature = groupBy(rows, (row) => listDefinedFields(row).join());
  return Object.values(rowsBySignature).map((similarRows) => {
    const [firstRow = {}] = similarRows;
    const fields = listDefinedFields(firstRow);
    const [sharedFields, varyingFields] = partition(fields, (field) =>
      similarRows.every((row) => row[field] === firstRow[field]),
    );
    const [sharedRecord] = createRecords([firstRow], sharedFields);
    const relation = sql`jsonb_populate_recordset(
      jsonb_populate_record(NULL::domains, ${JSON.stringify(sharedRecord)}),
      ${JSON.stringify(createRecords(similarRows, varyingFields))})`;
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
    `
      .withPlugin(CACHED_PLAN)
      .execute(transaction);
  }
}
