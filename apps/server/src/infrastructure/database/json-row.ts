import { snakeCase } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import { sql } from 'kysely';
import type { Transaction } from './database';
import type { DB } from './schema.generated';

/** Each call returns the value of the next column. */
interface ColumnReader {
  readValue(): never;
  readTimestamp(): never;
}

class ArrayReader implements ColumnReader {
  #index = 0;

  constructor(private readonly values: unknown[]) {}

  readValue(): never {
    return this.values[this.#index++] as never;
  }

  readTimestamp(): never {
    const epochSeconds: number | null = this.readValue();
    return (epochSeconds === null ? null : new Date(Math.round(epochSeconds * 1000))) as never;
  }
}

/**
 * Returns a function that fetches wide rows as one JSON value, which decodes several times faster
 * than columns. `createRow` returns an object literal whose keys are columns of `table`: V8 builds
 * a literal much faster than an object whose keys are assigned in a loop.
 */
export function createJsonRowFetcher<Table extends keyof DB, Row extends object>(
  table: Table,
  createRow: (reader: ColumnReader) => Row,
): (transaction: Transaction, query: SelectQueryBuilder<DB, Table, object>) => Promise<Row[]> {
  const isTimestampByField = createRow({
    readValue: () => false as never,
    readTimestamp: () => true as never,
  });
  const columns = Object.entries(isTimestampByField).map(([field, isTimestamp]) => {
    const column = `${snakeCase(table)}.${snakeCase(field)}`;
    return isTimestamp ? `date_part('epoch', ${column})` : column;
  });
  const selection = sql.raw(`json_build_array(${columns.join()})`).as('row');

  return async (transaction, query) => {
    const compiledQuery = query.select(selection).compile();
    const { rows } = await transaction.executeQuery<{ jsonRows: unknown[][] }>({
      ...compiledQuery,
      sql: `SELECT to_json(ARRAY(${compiledQuery.sql})) AS json_rows`,
    });
    return (rows[0]?.jsonRows ?? []).map((values) => createRow(new ArrayReader(values)));
  };
}
