import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database/create-database';
import { CACHED_PLAN, createCachedPlanPlugin } from './cached-plan';
import { createDatabase } from './database';

let temporaryDatabase;
let database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase({ databaseUrl: temporaryDatabase.url, databasePoolSize: 1 });
});

afterAll(async () => {
  await database.pool.end();
  await temporaryDatabase.drop();
});

async function queryRows(query) {
  return (await database.runAsSystem((transaction) => query.execute(transaction))).rows;
}

test('converts column names in both directions and leaves JSON keys unchanged', async () => {
  const rows = await queryRows(sql`
    SELECT ${sql.ref('addressLine1')}, '{"snake_key": 1}'::json AS json_value
    FROM (SELECT 'Quay 4' AS address_line1) AS source`);
  expect(rows).toEqual([{ addressLine1: 'Quay 4', jsonValue: { snake_key: 1 } }]);
});

test('statements that are started together run in the order of their calls', async () => {
  const appendText = (text) =>
    sql`set_config('test.order', concat(current_setting('test.order', true), ${text}::text), true)`;
  const results = await database.runAsSystem((transaction) =>
    Promise.all([
      transaction.selectNoFrom(appendText('a').as('text')).withPlugin(CACHED_PLAN).execute(),
      sql`SELECT ${appendText('b')}`.execute(transaction),
      transaction.selectNoFrom(appendText('c').as('text')).execute(),
    ]),
  );
  expect(results[2]).toEqual([{ text: 'abc' }]);
});

test("a statement behind a failed one reports that statement's error", async () => {
  await expect(
    database.runAsSystem((transaction) =>
      Promise.all([
        sql`SELECT 1 / 0`.execute(transaction).catch(() => undefined),
        sql`SELECT 1`.execute(transaction),
      ]),
    ),
  ).rejects.toThrow('division by zero');
});

test('a transaction fails if its callback has caught a database error', async () => {
  await expect(
    database.runAsSystem((transaction) =>
      sql`SELECT 1 / 0`.execute(transaction).catch(() => 'ignored'),
    ),
  ).rejects.toThrow('rolled back');
});

test('a failure rolls back the statements in flight and refuses those that follow', async () => {
  let writes;
  async function insertTwoRows(transaction) {
    for (const keyHash of ['first', 'second']) {
      await transaction
        .insertInto('rateLimits')
        .values({ keyHash, requestCount: 1, expiresAt: new Date() })
        .execute();
    }
  }
  await expect(
    database.runAsSystem(async (transaction) => {
      const read = sql`SELECT 1`.execute(transaction);
      writes = sql`SELECT pg_sleep(0.05)`.execute(transaction);
      writes = Promise.all([writes, insertTwoRows(transaction)]).catch((error) => error);
      await read;
      throw new Error('Refused');
    }),
  ).rejects.toThrow('Refused');
  await writes;
  expect(await queryRows(sql`SELECT key_hash FROM rate_limits`)).toEqual([]);
});

test('a transaction cannot be used after its commit', async () => {
  const { transaction } = await database.runAsSystem(async (transaction) => ({ transaction }));
  await expect(sql`SELECT 1`.execute(transaction)).rejects.toThrow('after its transaction ended');
});

test('a cached plan is prepared once, and its policy follows the scope of each execution', async () => {
  await queryRows(
    sql`INSERT INTO rate_limits (key_hash, request_count, expires_at) VALUES ('key', 1, now())`,
  );
  const query = sql`SELECT key_hash FROM rate_limits WHERE key_hash = ${'key'}`.withPlugin(
    CACHED_PLAN,
  );
  // PostgreSQL reuses a plan from the sixth execution.
  for (let index = 0; index < 7; index++) expect(await queryRows(query)).toHaveLength(1);
  expect(await database.queryAsUser(crypto.randomUUID(), () => query)).toEqual([]);
  const statements = await queryRows(sql`
    SELECT generic_plans FROM pg_prepared_statements WHERE statement LIKE '%rate_limits%'`);
  expect(statements).toEqual([{ genericPlans: 3 }]);
});

test("a query's variants are limited, and leave other queries their prepared statements", async () => {
  const plugin = createCachedPlanPlugin();
  for (let index = 0; index < 110; index++)
    await queryRows(sql`SELECT ${sql.lit(index)} AS variant`.withPlugin(plugin));
  await queryRows(sql`SELECT 1 AS constant`.withPlugin(CACHED_PLAN));
  const counts = await queryRows(sql`
    SELECT count(*) FILTER (WHERE statement LIKE '% AS variant') AS variant_count,
      count(*) FILTER (WHERE statement LIKE '% AS constant') AS constant_count
    FROM pg_prepared_statements`);
  expect(counts).toEqual([{ variantCount: 100, constantCount: 1 }]);
});

test('a statement that was first sent behind a failed one is prepared by its next execution', async () => {
  const query = sql`SELECT 2 AS value`.withPlugin(CACHED_PLAN);
  await expect(
    database.runAsSystem((transaction) =>
      Promise.all([sql`SELECT 1 / 0`, query, query].map((entry) => entry.execute(transaction))),
    ),
  ).rejects.toThrow('division by zero');
  expect(await queryRows(query)).toEqual([{ value: 2 }]);
});

test('a connection that is lost with statements in flight is replaced', async () => {
  await expect(
    database.runAsSystem((transaction) =>
      Promise.all([
        sql`SELECT pg_terminate_backend(pg_backend_pid())`.execute(transaction),
        sql`SELECT 1`.execute(transaction),
      ]),
    ),
  ).rejects.toThrow(/terminat|not queryable|ECONNRESET|EPIPE/);
  expect(await queryRows(sql`SELECT 1 AS value`)).toEqual([{ value: 1 }]);
});
