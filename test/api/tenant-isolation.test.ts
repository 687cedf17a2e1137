import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_CREDENTIALS, seedDemoAccount } from '../../dev/demo/seed-demo-account';
import { listOperations } from '../support/openapi-samples';
import { createHttpClient, startTestServer } from '../support/test-server';

const TABLES_WITHOUT_USER_DATA = ['migrations', 'reconciled_database'];
/** Listings are for everyone to see. */
const MARKET_PATH = '/v1/market';

let server;
let operations;
let owner;
let otherUser;
let userTables;
/** One id from each table in which the owner has rows. */
let ownerIds;
let domainName;

async function createOwnerResources() {
  for (const { path, method, isPublic, sampleBody } of operations) {
    if (method === 'post' && !isPublic && /^\/v1\/[a-z-]+$/.test(path))
      await owner.post(path, sampleBody);
  }
  await owner.post('/v1/cart/items', {
    items: [{ name: 'harbor-tea.net', kind: 'register', years: 1 }],
  });
  const plan = await owner.post('/v1/bulk-plans', {
    selection: { names: [domainName] },
    action: 'add_dns_record',
    params: { record: { type: 'TXT', host: 'note', value: 'private', ttl: 300 } },
  });
  expect((await owner.post('/v1/bulk-jobs', { planId: plan.body.id })).body.totalCount).toBe(1);
  await server.waitForTasks();
  // The demo data has a refund that the gateway confirms later.
  await server.fakes.clock.setTime(new Date(Date.now() + 60_000));
  await server.context.database.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs',
  );
  await server.waitForTasks();
}

async function hashOwnerRows() {
  const queries = userTables.map(
    ({ name }) =>
      `SELECT '${name}' AS name, sum(hashtext(t::text)) FROM ${name} t WHERE user_id = $1`,
  );
  return server.queryRows(`${queries.join(' UNION ALL ')} ORDER BY 1`, [owner.userId]);
}

beforeAll(async () => {
  server = await startTestServer();
  await seedDemoAccount(server.context, server.fakes);
  const { accessToken, user } = (await server.anonymous.post('/v1/auth/sign-in', DEMO_CREDENTIALS))
    .body;
  owner = { userId: user.id, ...createHttpClient(server.url, async () => accessToken) };
  otherUser = await server.createAccount({ names: ['other-user.com'] });
  operations = listOperations(server.api.swagger());
  [{ name: domainName }] = await server.queryRows(
    `SELECT name FROM domains WHERE user_id = $1 AND status = 'active' AND for_sale AND registrar IS NULL LIMIT 1`,
    [owner.userId],
  );
  await createOwnerResources();

  userTables = await server.queryRows(`
    SELECT table_name AS name, bool_or(column_name = 'id' AND data_type = 'uuid') AS has_id
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
    GROUP BY table_name HAVING bool_or(column_name = 'user_id')`);
  const idQueries = userTables
    .filter(({ hasId }) => hasId)
    .map(({ name }) => `(SELECT id FROM ${name} WHERE user_id = $1 LIMIT 1)`);
  ownerIds = (await server.queryRows(idQueries.join(' UNION '), [owner.userId])).map(
    ({ id }) => id,
  );
});
afterAll(() => server.stop());

test('every table with user data has forced policies', async () => {
  const unprotectedTables = await server.queryRows(`
    SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
      AND NOT (relrowsecurity AND relforcerowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))
    ORDER BY relname`);
  expect(unprotectedTables.map(({ relname }) => relname)).toEqual(TABLES_WITHOUT_USER_DATA);
});

test("SQL in another user's scope reads, changes and inserts none of the owner's rows", async () => {
  const runAsOtherUser = (statement) =>
    server.context.database.runAsUser(otherUser.userId, (transaction) =>
      statement.execute(transaction),
    );

  expect((await runAsOtherUser(sql`SELECT id FROM users`)).rows).toEqual([
    { id: otherUser.userId },
  ]);
  for (const { name } of userTables) {
    const table = sql.table(name);
    for (const statement of [
      sql`SELECT 1 FROM ${table} WHERE user_id = ${owner.userId}`,
      sql`UPDATE ${table} SET user_id = ${otherUser.userId} WHERE user_id = ${owner.userId} RETURNING 1`,
      sql`DELETE FROM ${table} WHERE user_id = ${owner.userId} RETURNING 1`,
    ]) {
      const result = await runAsOtherUser(statement).then(
        ({ rows }) => rows,
        ({ message }) => message,
      );
      expect(result, name).toBeOneOf([[], expect.stringContaining('append-only')]);
    }
    expect(
      (
        await server.context.database.pool.query(
          `SELECT FROM ${name} WHERE row_security_active('${name}')`,
        )
      ).rowCount,
      name,
    ).toBe(0);
  }
  await expect(
    runAsOtherUser(sql`INSERT INTO groups (user_id, name) VALUES (${owner.userId}, 'Planted')`),
  ).rejects.toThrow('row-level security');
});

test("queryAsUser sees one user's rows and leaves no scope on the connection", async () => {
  const { pool, queryAsUser } = server.context.database;
  expect(await queryAsUser(otherUser.userId, () => sql`SELECT id FROM users`)).toEqual([
    { id: otherUser.userId },
  ]);
  // The pool hands out the connection that was released last.
  const { rows } = await pool.query("SELECT current_setting('app.user_id', true) AS user_id");
  expect(rows[0].user_id).toBeFalsy();
});

test("every route answers 404 for the owner's names and ids, and changes nothing", async () => {
  const expectedHashes = await hashOwnerRows();
  const unexpectedResponses = new Set();
  for (const { path, method, isPublic, sampleBody } of operations) {
    if (
      isPublic ||
      !path.includes('{') ||
      path.startsWith(MARKET_PATH) ||
      path.includes('{category}')
    )
      continue;
    // A nested id is also tried under a domain that the caller does own.
    for (const name of /{name}.*{id}/.test(path) ? [domainName, 'other-user.com'] : [domainName]) {
      for (const id of path.includes('{id}') ? ownerIds : ['']) {
        const { status, body } = await otherUser[method](
          path.replace('{name}', name).replace('{id}', id),
          sampleBody,
        );
        if (status !== 404)
          unexpectedResponses.add(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      }
    }
  }
  expect([...unexpectedResponses]).toEqual([]);
  expect(await hashOwnerRows()).toEqual(expectedHashes);
});

test("no list or export contains the owner's data", async () => {
  for (const { path, method, isPublic } of operations) {
    if (method !== 'get' || isPublic || path.includes('{') || path.startsWith(MARKET_PATH))
      continue;
    const { status, body } = await otherUser.get(path);
    expect(status, path).toBeLessThan(500);
    const responseText = JSON.stringify(body);
    expect(
      [...ownerIds, owner.userId, domainName].filter((value) => responseText.includes(value)),
      path,
    ).toEqual([]);
  }
});

test("a request body cannot refer to the owner's names or ids", async () => {
  const plan = await otherUser.post('/v1/bulk-plans', {
    selection: { names: [domainName] },
    action: 'set_lock',
    params: { locked: false },
  });
  expect(plan.body).toMatchObject({ changeCount: 0, unchangedCount: 0 });

  await otherUser.post('/v1/cart/items', {
    items: [{ name: 'harbor-tea.net', kind: 'register', years: 1 }],
  });
  for (const id of ownerIds) {
    const responses = [
      await otherUser.post('/v1/bulk-jobs', { planId: id }),
      await otherUser.patch('/v1/domains/other-user.com', { groupId: id }),
      await otherUser.patch('/v1/domains/other-user.com', { portfolioId: id }),
      await otherUser.put('/v1/domains/other-user.com/registrant', { contactId: id }),
      await otherUser.post(
        '/v1/orders',
        { paymentProfileId: id, expectedTotalMinor: 1299 },
        { 'idempotency-key': id },
      ),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  }
});
