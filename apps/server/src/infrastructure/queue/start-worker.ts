import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../database/pool';
import { createMetrics } from '../metrics';
import { waitForHoldRelease } from '../restore-hold';
import type { StopFunction } from '../server-module';
import { startCrashRecovery } from './crash-recovery';
import type { Schedule, TaskHandler } from './tasks';

const QUEUE_POOL_SIZE = 4;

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

/** Runs `handlers` for queued tasks, and enqueues each of `schedules` at its cron times. */
export async function startWorker(
  context: Context,
  handlers: TaskHandler[],
  schedules: Schedule[],
): Promise<StopFunction> {
  const { configuration, logger } = context;
  const pgPool = createPool(configuration.databaseUrl, QUEUE_POOL_SIZE, logger);
  const events = new EventEmitter() as WorkerEvents;
  const workerPoolId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });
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
    logger: new Logger(() => (_level, message) => logger.debug(message)),
  });
  const stopCrashRecovery = await startCrashRecovery(context, await workerPoolId);
  return async () => {
    await runner.stop();
    await stopCrashRecovery();
    await pgPool.end();
  };
}
