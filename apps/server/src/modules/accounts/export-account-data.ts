import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { camelCase } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ProblemError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import type { Actor } from './principal';
import { DATA_EXPORT_LIMIT } from './rate-limits';
import { recordSecurityEvent } from './record-security-event';

const SECRET_COLUMN_PATTERN = 'hash|ciphertext|token|secret|public_key';
const FETCH_ROW_COUNT = 2000;
/** An export holds a database connection while its client reads. These bound slow clients. */
const MAX_CONCURRENT_EXPORT_COUNT = 3;
const EXPORT_TIMEOUT_MS = 300_000;

interface ExportedTable {
  tableName: string;
  columnNames: string[];
}

/** Reads the catalog, so that a new table is exported without a change here. */
async function listUserTables(transaction: Transaction): Promise<ExportedTable[]> {
  const { rows } = await sql<ExportedTable>`
    SELECT relname AS table_name, array_agg(attname::text ORDER BY attnum) AS column_names
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attnum > 0 AND NOT attisdropped
      AND attname !~ ${SECRET_COLUMN_PATTERN}
    GROUP BY relname
    HAVING relname = 'users' OR bool_or(attname = 'user_id')
    ORDER BY relname
  `.execute(transaction);
  return rows;
}

async function* serializeRows(
  transaction: Transaction,
  userId: string,
  { tableName, columnNames }: ExportedTable,
): AsyncGenerator<string> {
  const columns = columnNames.map(
    (name) => sql`${sql.id(name)} AS ${sql.raw(pg.escapeIdentifier(camelCase(name)))}`,
  );
  await sql`
    DECLARE exported_rows CURSOR FOR
    SELECT row_to_json(exported_row)::text AS json FROM (
      SELECT ${sql.join(columns)} FROM ${sql.id(tableName)}
      WHERE ${sql.id(tableName === 'users' ? 'id' : 'user_id')} = ${userId}) AS exported_row
  `.execute(transaction);
  for (let separator = '\n'; ; separator = ',\n') {
    const { rows } = await sql<{
      json: string;
    }>`FETCH ${sql.lit(FETCH_ROW_COUNT)} exported_rows`.execute(transaction);
    if (rows.length > 0) yield separator + rows.map(({ json }) => json).join(',\n');
    if (rows.length < FETCH_ROW_COUNT) break;
  }
  await sql`CLOSE exported_rows`.execute(transaction);
}

async function* serializeTables(
  transaction: Transaction,
  userId: string,
  now: Date,
): AsyncGenerator<string> {
  yield `{"exportedAt":${JSON.stringify(now)}`;
  for (const table of await listUserTables(transaction)) {
    yield `,\n${JSON.stringify(camelCase(table.tableName))}:[`;
    yield* serializeRows(transaction, userId, table);
    yield ']';
  }
  yield '}\n';
}

function createExportCounter(): { activeCount: number } {
  return { activeCount: 0 };
}

/** Streams a JSON object with the user's rows of every table, without secret columns. */
export async function exportAccountData(context: Context, actor: Actor): Promise<Readable> {
  const { userId } = actor;
  await consumeRateLimit(context, DATA_EXPORT_LIMIT, userId);
  const counter = context.getService(createExportCounter);
  if (counter.activeCount >= MAX_CONCURRENT_EXPORT_COUNT) {
    throw new ProblemError(429, 'rate_limited', 'Exports are busy. Try again in a minute.', {
      retryAfterSeconds: 60,
    });
  }

  const output = new PassThrough();
  async function writeOutput(): Promise<void> {
    await context.database.runAsUser(userId, (transaction) =>
      recordSecurityEvent(context, transaction, actor, { type: 'data_exported' }),
    );
    await context.database.runAsUser(userId, (transaction) =>
      pipeline(serializeTables(transaction, userId, context.clock.now()), output, {
        signal: AbortSignal.timeout(EXPORT_TIMEOUT_MS),
      }),
    );
  }

  counter.activeCount += 1;
  void writeOutput()
    .catch((error: Error) => output.destroy(error))
    .finally(() => {
      counter.activeCount -= 1;
    });
  return output;
}
