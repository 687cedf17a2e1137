import { setTimeout as sleep } from 'node:timers/promises';
import { schedules } from '@domain-manager/server/create-server';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { defineTask } from '@domain-manager/server/infrastructure/queue/tasks';
import type { FakeClock } from './fakes/create-fake-clock';

/** Resolves when no task is running or due. A delayed task or a retry is not yet due. */
export async function waitForTasks({ database }: Context): Promise<void> {
  const query = `
    SELECT FROM graphile_worker.jobs
    WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts) LIMIT 1`;
  while ((await database.pool.query(query)).rowCount) await sleep(10);
}

/** Moves the clock, brings delayed tasks forward equally, and enqueues every schedule. */
export async function moveClock(
  context: Context,
  clock: FakeClock,
  seconds: number,
): Promise<void> {
  await clock.setTime(new Date(clock.now().getTime() + seconds * 1000));
  await context.database.pool.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at - $1 * interval '1 second')
     FROM graphile_worker.jobs`,
    [seconds],
  );
  await context.database.runAsSystem(async (transaction) => {
    for (const { name } of schedules) {
      await defineTask(name).enqueue(transaction, {}, { key: name, queueName: name });
    }
  });
}

/** Moves the clock while no task runs, and waits for every task that becomes due. */
export async function advanceClock(
  context: Context,
  clock: FakeClock,
  seconds: number,
): Promise<void> {
  await waitForTasks(context);
  await moveClock(context, clock, seconds);
  await waitForTasks(context);
}
