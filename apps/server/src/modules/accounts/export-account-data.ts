import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { camelCase } from 'es-toolkit';
import { sql } from 'kysely';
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
    SELECT table_name, array_agg(column_name::text ORDER BY ordinal_position) AS column_names
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
      AND column_name !~ ${SECRET_COLUMN_PATTERN}
    GROUP BY table_name
    HAVING table_name = 'users' OR bool_or(column_name = 'user_id')
    ORDER BY table_name
  `.execute(transaction);
  return rows;
}

async function* serializeRows(
  transaction: Transaction,
  userId: string,
  { tableName, columnNames }: ExportedTable,
): AsyncGenerator<string> {
  await sql`
    DECLARE exported_rows CURSOR FOR
    SELECT ${sql.join(columnNames.map((name) => sql.id(name)))} FROM ${sql.id(tableName)}
    WHERE ${sql.id(tableName === 'users' ? 'id' : 'user_id')} = ${userId}
  `.execute(transaction);
  for (let separator = '\n'; ; separator = ',\n') {
    const { rows } = await sql`FETCH ${sql.lit(FETCH_ROW_COUNT)} exported_rows`.execute(
      transaction,
    );
    if (rows.length > 0) yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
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
