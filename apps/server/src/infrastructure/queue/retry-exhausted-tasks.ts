import type { Schedule } from './tasks';

/**
 * graphile-worker abandons a task after 25 attempts, and after one if a task with the same key was
 * enqueued while it ran. Such a task would never finish, and would count as failing forever.
 */
export const retryExhaustedTasksSchedule: Schedule = {
  name: 'retry-exhausted-tasks',
  cron: '40 * * * *',
  run: ({ database }) =>
    database.pool.query(`
      SELECT graphile_worker.reschedule_jobs(ARRAY[id], now(), attempts := max_attempts - 1)
      FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL`),
};
