import { setTimeout as sleep } from 'node:timers/promises';
import { startWorker } from '@domain-manager/server/infrastructure/queue/start-worker';
import { defineTask } from '@domain-manager/server/infrastructure/queue/tasks';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createDevServer } from '../../dev/create-dev-server';
import { createTemporaryDatabase } from '../../dev/database/create-database';
import { createDevEnvironment } from '../../dev/dev-environment';
import { startDatabaseProxy } from './cluster/start-database-proxy';
import { createRandom } from './create-random';

const task = defineTask('test-task');
let database;
let proxy;
let server;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await createDevServer({
    environment: {
      ...createDevEnvironment(proxy.url, 3000),
      WORKER_CONCURRENCY: '1',
      LOG_LEVEL: 'silent',
    },
    providers: { mailer: { sendMail: async () => 'accepted' } },
  });
});
afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await database.drop();
});

async function countTasks() {
  return (await server.context.database.pool.query('SELECT FROM graphile_worker.jobs')).rowCount;
}

// The patterns match the names of graphile-worker's prepared statements.
test.each([
  ['fetch', /get_job/, 0],
  ['completion', /complete_job/, 0],
  ['failure', /fail_job/, 1],
])(
  "a worker finishes its queue after it loses the reply to a task's %s",
  async (_, pattern, failureCount) => {
    const { context } = server;
    const runTask = vi.fn();
    if (failureCount > 0) runTask.mockRejectedValueOnce(new Error('Injected task failure'));
    await context.database.runAsSystem((transaction) =>
      task.enqueueMany(transaction, Array(2).fill({ payload: {}, queueName: 'serial' })),
    );
    const replyLoss = proxy.dropReply(pattern);
    onTestFinished(await startWorker(context, [task.createHandler(runTask)], []));

    await replyLoss;
    await expect.poll(countTasks).toBe(0);
    expect(runTask.mock.calls.length).toBeGreaterThanOrEqual(2 + failureCount);
  },
);

test('a worker finishes its queue while its connections are cut repeatedly', async () => {
  const { context } = server;
  const random = createRandom('connection cuts');
  await context.database.runAsSystem((transaction) =>
    task.enqueueMany(transaction, Array(1000).fill({ payload: {} })),
  );
  const handler = task.createHandler(() => sleep(random.getInteger(0, 50)));
  const schedule = { name: 'test-schedule', cron: '* * * * *', run: async () => undefined };
  for (let index = 0; index < 8; index++)
    onTestFinished(await startWorker(context, [handler, schedule], [schedule]));
  for (let cutCount = 0; cutCount < 150; cutCount++) {
    await sleep(random.getInteger(0, 100));
    proxy.cutConnections(() => random.getFraction() < 0.5);
  }

  await expect.poll(countTasks).toBe(0);
});
