import { pick } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { getRetryDelayMs, type ChangeRequest } from '../domains/changes/change-request';
import { runChanges } from '../domains/changes/run-changes';
import {
  collectCompletedBatches,
  completeBatch,
  createBatchList,
  deleteUnstartedBatches,
  getOwnerKey,
  insertBatches,
  listBatches,
  type Batch,
} from './batches';
import { finishJob } from './finish-job';
import { getJob, lockJobQueue, updateJob, type Job, type JobKey } from './job';
import { listUndoTargets } from './job-targets';
import { scheduleJob } from './tasks';

/** Enough to overlap database work with registry calls, and few enough to share both. */
const CONCURRENT_BATCH_COUNT = 4;
/** After this time the job goes to the back of the task queue. */
const TIME_SLICE_MS = 8000;
const PROGRESS_EVENT_INTERVAL_MS = 500;

async function startJob(context: Context, transaction: Transaction, job: Job): Promise<void> {
  let { totalCount } = job;
  if (job.kind === 'undo') {
    const targets = await listUndoTargets(transaction, { userId: job.userId, id: job.sourceId });
    await insertBatches(transaction, job, createBatchList(targets));
    totalCount = targets.length;
  }
  await updateJob(transaction, job, {
    status: 'running',
    startedAt: context.clock.now(),
    totalCount,
  });
}

/** Brings the job's status up to date and returns the batches that remain. */
async function advanceJob(
  context: Context,
  transaction: Transaction,
  key: JobKey,
): Promise<{ job: Job; batches: Batch[] }> {
  await lockJobQueue(transaction, key.userId);
  await collectCompletedBatches(transaction, key);
  const job = await getJob(transaction, key);
  if (job.finishedAt) return { job, batches: [] };
  if (job.isCancelRequested) await deleteUnstartedBatches(transaction, job);
  else if (job.status === 'queued') await startJob(context, transaction, job);
  const batches = await listBatches(transaction, job);
  if (batches.length === 0) await finishJob(context, transaction, job);
  return { job, batches };
}

async function publishProgress(transaction: Transaction, { userId, id }: JobKey): Promise<void> {
  await publishUserEvent(transaction, userId, { type: 'bulk-jobs', id });
  await publishUserEvent(transaction, userId, { type: 'domains' });
}

async function runTimeSlice(context: Context, job: Job, batches: Batch[]): Promise<void> {
  const request: ChangeRequest = {
    ...pick(job, ['userId', 'params', 'actor', 'isRecentlyAuthenticated']),
    actionName: job.action,
    jobId: job.id,
    ownerKey: getOwnerKey(job),
  };
  let endTime = performance.now() + TIME_SLICE_MS;
  let nextEventTime = performance.now() + PROGRESS_EVENT_INTERVAL_MS;
  const sharedIterator = batches.values();

  async function consumeBatches(mayFork: boolean): Promise<void> {
    for (const batch of sharedIterator) {
      if (performance.now() > endTime) return;
      let hasRemoteCalls = false;
      await runChanges(context, request, batch.targets, {
        attemptCount: batch.attemptCount,
        async recordIntent() {
          hasRemoteCalls = true;
        },
        async recordResults(transaction, results) {
          if (performance.now() > nextEventTime) {
            nextEventTime = performance.now() + PROGRESS_EVENT_INTERVAL_MS;
            await publishProgress(transaction, job);
          }
          const { isCancelRequested } = await completeBatch(transaction, job, batch, results);
          if (isCancelRequested) endTime = 0;
        },
      });
      // Batches that stay in the database spend much of their time on round trips and commits.
      if (mayFork && !hasRemoteCalls) return runConsumers(2, false);
    }
  }

  async function runConsumers(count: number, mayFork: boolean): Promise<void> {
    const consumers = Array.from({ length: count }, () => consumeBatches(mayFork));
    // A retry of the task must not overlap with batches that are still running.
    await Promise.allSettled(consumers);
    await Promise.all(consumers);
  }

  await runConsumers(CONCURRENT_BATCH_COUNT, true);
}

/** Works on a job for one time slice, then finishes it or schedules the next slice. */
export async function runJob(context: Context, key: JobKey): Promise<void> {
  const { job, batches } = await context.database.runAsUser(key.userId, (transaction) =>
    advanceJob(context, transaction, key),
  );
  if (batches.length === 0) return;
  await runTimeSlice(context, job, batches);

  await context.database.runAsUser(key.userId, async (transaction) => {
    const [nextBatch] = (await advanceJob(context, transaction, key)).batches;
    await publishProgress(transaction, key);
    if (!nextBatch) return;
    const { attemptCount } = nextBatch;
    await scheduleJob(transaction, key, attemptCount === 1 ? 0 : getRetryDelayMs(attemptCount - 1));
  });
}
