import { formatCsv, formatCsvRows, type CsvCell } from '@domain-manager/core/text/format-csv';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';

interface CsvExport<Schema, Tables extends keyof Schema> {
  /** The SQL expression of each column, by header. */
  columns: Record<string, RawBuilder<unknown>>;
  /** An expression that is unique among the rows and orders them. */
  sortKey: RawBuilder<string | number>;
  selectRows(transaction: Transaction): SelectQueryBuilder<Schema, Tables, object>;
}

const PAGE_SIZE = 10_000;

export function selectDate(column: string): RawBuilder<unknown> {
  return sql`(${sql.ref(column)} AT TIME ZONE 'UTC')::date`;
}

export function selectMajorUnits(column: string): RawBuilder<unknown> {
  return sql`(${sql.ref(column)} * 0.01)::text`;
}

/** Reads each page in its own transaction, so that a slow client holds no database connection. */
export async function* streamCsv<Schema, Tables extends keyof Schema>(
  context: Context,
  userId: string,
  { columns, sortKey, selectRows }: CsvExport<Schema, Tables>,
): AsyncGenerator<string> {
  function fetchPage(previousKey: CsvCell): Promise<{ key: CsvCell; cells: CsvCell[] }[]> {
    return context.database.runAsUser(userId, (transaction) =>
      selectRows(transaction)
        .select(sortKey.as('key'))
        .select(sql`json_build_array(${sql.join(Object.values(columns))})`.as('cells'))
        .where(
          previousKey === null ? sql<boolean>`true` : sql<boolean>`${sortKey} > ${previousKey}`,
        )
        .orderBy(sortKey)
        .limit(PAGE_SIZE)
        .$castTo<{ key: CsvCell; cells: CsvCell[] }>()
        .execute(),
    );
  }

  // The first query precedes the first byte, so that its failure is an error response.
  let page = await fetchPage(null);
  yield formatCsv(Object.keys(columns), []);
  while (page.length > 0) {
    yield formatCsvRows(page.map(({ cells }) => cells));
    page = page.length < PAGE_SIZE ? [] : await fetchPage(page.at(-1)?.key);
  }
}
