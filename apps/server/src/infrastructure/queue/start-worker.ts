import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { StopFunction } from '../server-module';
import { startWorkerPool, type WorkerPool } from './start-worker-pool';
import type { Schedule, TaskHandler } from './tasks';

const RESTART_DELAY_MS = 250;

/**
 * Runs `handlers` for queued tasks, and enqueues each of `schedules` at its cron times.
 * A pool that loses a database reply is replaced, because it no longer knows which tasks it holds.
 */
export async function startWorker(
  context: Context,
  handlers: TaskHandler[],
  schedules: Schedule[],
): Promise<StopFunction> {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  function logFailure(error: unknown): undefined {
    context.logger.warn({ err: error }, 'Restarting the worker pool');
  }

  async function supervisePools(firstPool: WorkerPool): Promise<void> {
    const shutdowns: Promise<void>[] = [];
    let pool: WorkerPool | undefined = firstPool;
    for (;;) {
      if (pool) {
        const error = await Promise.race([pool.failure, stopRequest]);
        if (!controller.signal.aborted) logFailure(error);
        // The next pool starts while this one finishes its running tasks.
        shutdowns.push(pool.stop());
      }
      if (controller.signal.aborted) break;
      await sleep(RESTART_DELAY_MS);
      pool = await startWorkerPool(context, handlers, schedules).catch(logFailure);
    }
    await Promise.all(shutdowns);
  }

  const supervision = supervisePools(await startWorkerPool(context, handlers, schedules));
  return () => {
    controller.abort();
    return supervision;
  };
}
