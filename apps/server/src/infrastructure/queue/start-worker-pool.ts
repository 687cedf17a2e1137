import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { once } from 'es-toolkit';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool } from '../database/pool';
import { createMetrics } from '../metrics';
import { waitForHoldRelease } from '../restore-hold';
import { startCrashRecovery } from './crash-recovery';
import type { Schedule, TaskHandler } from './tasks';

const QUEUE_POOL_SIZE = 4;
const RESULT_FLUSH_TIMEOUT_MS = 2000;
const QUEUE_UNLOCK_DELAY_MS = 20;

function createTaskList(context: Context, handlers: TaskHandler[]): TaskList {
  const { taskDuration } = context.getService(createMetrics);
  const taskList: TaskList = {};
  for (const handler of handlers) {
    if (handler.name in taskList) throw new Error(`Task "${handler.name}" has two handlers`);
    taskList[handler.name] = async (payload, { abortSignal }) => {
      await waitForHoldRelease(context, abortSignal);
      const stopTimer = taskDuration.startTimer({ task: handler.name });
      try {
        await handler.run(context, payload);
        stopTimer({ outcome: 'succeeded' });
      } catch (error) {
        stopTimer({ outcome: 'failed' });
        context.reportError(error, { task: handler.name });
        throw error;
      }
    };
  }
  return taskList;
}

/** A named queue is unlocked after the worker's next fetch, so its next task would wait for a poll. */
function nudgeAfterNamedQueueTasks(events: WorkerEvents): void {
  // `nudge` throws once the pool is shutting down.
  let isActive = true;
  events.once('pool:gracefulShutdown', () => (isActive = false));
  events.on('job:complete', ({ job, worker }) => {
    if (job.job_queue_id === null) return;
    setTimeout(() => isActive && worker.workerPool.nudge(1), QUEUE_UNLOCK_DELAY_MS).unref();
  });
}

/** graphile-worker 0.17 releases its LISTEN connection twice if it is lost during a shutdown. */
function allowRepeatedRelease(pool: pg.Pool): void {
  const connect = pool.connect.bind(pool);
  pool.connect = ((callback?: Parameters<pg.Pool['connect']>[0]) =>
    callback
      ? connect((error, client, release) => callback(error, client, release && once(release)))
      : connect()) as pg.Pool['connect'];
}

export interface WorkerPool {
  /** Resolves when a query of the queue fails, after which the pool can hold tasks that it does not run. */
  failure: Promise<unknown>;
  /** Waits for running tasks. Crash recovery then releases every task that the pool still holds. */
  stop(): Promise<void>;
}

/** Starts one graphile-worker runner, which locks tasks under a new pool id. */
export async function startWorkerPool(
  context: Context,
  handlers: TaskHandler[],
  schedules: Schedule[],
): Promise<WorkerPool> {
  const { configuration, logger } = context;
  const pgPool = createPool(configuration.databaseUrl, QUEUE_POOL_SIZE, logger);
  allowRepeatedRelease(pgPool);
  const events = new EventEmitter() as WorkerEvents;
  const workerPoolId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });
  const failure = new Promise((resolve) => {
    events.once('worker:getJob:error', ({ error }) => resolve(error));
    events.once('pool:fatalError', ({ error }) => resolve(error));
    events.once('stop', () => resolve(new Error('The queue runner stopped')));
  });
  const workerExits: Promise<void>[] = [];
  events.on('worker:create', ({ worker }) => workerExits.push(worker.promise));
  nudgeAfterNamedQueueTasks(events);
  const runner = await run({
    pgPool,
    events,
    taskList: createTaskList(context, handlers),
    parsedCronItems: parseCronItems(
      schedules.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { backfillPeriod: 24 * 60 * 60 * 1000, jobKey: name, queueName: name },
      })),
    ),
    concurrency: configuration.workerConcurrency,
    pollInterval: 1000,
    noHandleSignals: true,
    // Without batching, a failure to record a task's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (_level, message) => logger.debug(message)),
  }).catch(async (error: unknown) => {
    await pgPool.end();
    throw error;
  });
  const stopCrashRecovery = await startCrashRecovery(context, await workerPoolId);
  return {
    failure,
    async stop() {
      // `stop` rejects if the runner has already stopped itself.
      const shutdown = Promise.allSettled([runner.stop(), runner.promise]);
      await Promise.allSettled(workerExits);
      // graphile-worker 0.17 can fail to complete its shutdown after a batch of results has failed.
      await Promise.race([shutdown, sleep(RESULT_FLUSH_TIMEOUT_MS, undefined, { ref: false })]);
      await stopCrashRecovery();
      await pgPool.end();
    },
  };
}
