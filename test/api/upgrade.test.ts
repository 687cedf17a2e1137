import { copyFile, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { migrateDatabase } from '@domain-manager/server/infrastructure/database/migrate-database';
import { keyBy, omit } from 'es-toolkit';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, MIGRATIONS_DIRECTORY } from '../../dev/database/create-database';
import { startTestServer } from '../support/test-server';

const LAST_RELEASED_MIGRATION_NUMBER = 170;

let database, client, previousRowsByTable, migratedRowsByTable, lockedTables;

/** Calls `action` with the URL of a directory that has the migrations up to `lastNumber`. */
async function runWithMigrations(lastNumber, action) {
  const directory = await mkdtemp(join(tmpdir(), 'migrations-'));
  try {
    for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
      if (parseInt(fileName, 10) <= lastNumber)
        await copyFile(new URL(`${MIGRATIONS_DIRECTORY}/${fileName}`), join(directory, fileName));
    }
    return await action(pathToFileURL(directory));
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function createReleasedDatabase(fixtureName) {
  const database = await runWithMigrations(LAST_RELEASED_MIGRATION_NUMBER, createTemporaryDatabase);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(`SET app.scope = 'system'`);
  await client.query(await readFile(new URL(fixtureName, import.meta.url), 'utf8'));
  return { database, client };
}

async function queryValues(text) {
  return (await client.query({ text, rowMode: 'array' })).rows;
}

async function readRowsByTable() {
  const tables = await queryValues(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const rowsByTable = new Map();
  for (const [table] of tables) {
    const rows = await queryValues(`SELECT to_json(${table}.*) FROM ${table}`);
    rowsByTable.set(table, rows.flat());
  }
  return rowsByTable;
}

/** Blocks the upgrade where it alters `sale_payments`, and returns the tables it has locked by then. */
async function migrateAndListLockedTables() {
  await client.query('BEGIN; LOCK sale_payments');
  const migration = migrateDatabase(database.url, MIGRATIONS_DIRECTORY);
  const tables = await vi.waitUntil(
    async () => {
      const rows = await queryValues(`
        SELECT relation::regclass::text FROM pg_locks
        WHERE mode = 'AccessExclusiveLock' AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`);
      return rows.flat().includes('sale_payments') && rows.flat();
    },
    { timeout: 60_000 },
  );
  await client.query('COMMIT');
  await migration;
  return tables;
}

beforeAll(async () => {
  ({ database, client } = await createReleasedDatabase('rows-at-0170.sql'));
  previousRowsByTable = await readRowsByTable();
  lockedTables = await migrateAndListLockedTables();
  migratedRowsByTable = await readRowsByTable();
});
afterAll(async () => {
  await client.end();
  await database.drop();
});

test('an upgrade keeps every row and value', () => {
  expect(previousRowsByTable.get('domains')).toHaveLength(7);
  for (const [table, rows] of previousRowsByTable) {
    if (table === 'bulk_job_items') continue;
    expect(migratedRowsByTable.get(table), table).toHaveLength(rows.length);
    expect(migratedRowsByTable.get(table), table).toEqual(
      expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
    );
  }
});

test("an upgrade splits a job's items into successes and failures", () => {
  const { ok, failed } = keyBy(previousRowsByTable.get('bulk_job_items'), ({ result }) => result);
  expect(migratedRowsByTable.get('bulk_job_successes')).toEqual([
    { user_id: ok.user_id, job_id: ok.job_id, domain_ids: [ok.domain_id] },
  ]);
  expect(migratedRowsByTable.get('bulk_job_failures')).toEqual([omit(failed, ['result'])]);
});

test('an upgrade releases the locks of each migration before the next', () => {
  expect(lockedTables).not.toContain('listings');
  expect(lockedTables).not.toContain('domains');
});

test('an appeal of a dispute that was lost before the upgrade benefits the side without the name', async () => {
  const rows = await queryValues(
    'SELECT name, appeal_beneficiary FROM sale_payments JOIN sales ON sales.id = sale_id',
  );
  expect(Object.fromEntries(rows)).toEqual({
    'returned.com': 'buyer',
    'departed.com': 'seller',
    'refunded.com': null,
  });
});

test('a plan from before the upgrade has batches of the domains that it changes', () => {
  const [{ change_count: changeCount, batches }] = migratedRowsByTable.get('bulk_plans');
  expect(changeCount).toBe(101);
  expect(batches.map((targets) => targets.length).sort()).toEqual([1, 100]);
  expect(batches.flat().filter(({ allowsCutOff }) => allowsCutOff)).toEqual([
    { domainId: 'included', allowsCutOff: true },
  ]);
});

test('after an upgrade, queued tasks run, open disputes freeze names and listings are served', async () => {
  const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  onTestFinished(() => server.stop());
  await server.waitForTasks();

  expect(
    await queryValues(`
      SELECT name, orders.status, dispute_status, frozen
      FROM orders JOIN domains ON name = first_item_name ORDER BY name`),
  ).toEqual([
    ['disputed.com', 'paid', 'open', true],
    ['queued.com', 'failed', null, false],
  ]);
  expect((await server.anonymous.get('/market/queued.com')).body).toContain('$500');
});

test("an upgrade lowers a lease's cost to its payments, unless the buyer edited it", async () => {
  const leases = await createReleasedDatabase('leases-at-0170.sql');
  onTestFinished(async () => {
    await leases.client.end();
    await leases.database.drop();
  });
  async function readAmountsByName(text) {
    return Object.fromEntries((await leases.client.query({ text, rowMode: 'array' })).rows);
  }
  const readCosts = () =>
    readAmountsByName(
      'SELECT name, acquisition_price_minor::int FROM domains WHERE acquired_at IS NOT NULL',
    );
  const terminatedCosts = { 'terminated.com': 50000, 'reversed.com': 25000, 'edited.com': 77700 };

  await runWithMigrations(232, (directory) => migrateDatabase(leases.database.url, directory));
  expect(await readCosts()).toEqual({
    ...terminatedCosts,
    'running.com': 100000,
    'defaulted.com': 100000,
  });

  await migrateDatabase(leases.database.url, MIGRATIONS_DIRECTORY);
  const expectedCosts = { ...terminatedCosts, 'running.com': 50000, 'defaulted.com': 50000 };
  expect(await readCosts()).toEqual(expectedCosts);
  expect(
    await readAmountsByName(
      `SELECT name, sum(amount_minor)::int FROM sale_cash_flows WHERE direction = 'expense' GROUP BY name`,
    ),
  ).toEqual({ ...expectedCosts, 'edited.com': 50000 });
});
