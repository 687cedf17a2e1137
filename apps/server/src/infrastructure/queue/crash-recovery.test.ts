import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Leaves a task in the state in which a worker has fetched it and not yet finished it. */
async function insertLockedTask(workerPoolId) {
  await server.context.database.pool.query(`
    SELECT graphile_worker.add_job('send-mail', json_build_object('mailId', gen_random_uuid()), job_key := '${workerPoolId}');
    UPDATE graphile_worker._private_jobs SET locked_by = key, locked_at = now() - interval '1 minute', attempts = 1
    WHERE key = '${workerPoolId}'`);
}

async function listTaskKeys() {
  const { rows } = await server.context.database.pool.query('SELECT key FROM graphile_worker.jobs');
  return rows.map(({ key }) => key);
}

test("runs another worker's task only after that worker's connection ends", async () => {
  const connection = await server.context.database.pool.connect();
  await connection.query(`SELECT pg_advisory_lock(hashtextextended('live-pool', 0))`);
  await insertLockedTask('live-pool');
  await insertLockedTask('dead-pool');
  await expect.poll(listTaskKeys).toEqual(['live-pool']);

  connection.release(true);
  await expect.poll(listTaskKeys).toEqual([]);
});

test('runs an interrupted task that another with the same key had replaced', async () => {
  await insertLockedTask('replaced');
  await server.context.database.pool.query(`
    SELECT graphile_worker.add_job('send-mail', json_build_object('mailId', gen_random_uuid()), job_key := 'replaced')`);
  await server.advanceClock({ hours: 1 });
  expect(await listTaskKeys()).toEqual([]);
});
