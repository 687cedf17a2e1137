import type { Transaction } from '../../infrastructure/database/database';
import { getJob, lockJobQueue, updateJob, type Job, type JobKey } from './job';
import { scheduleJob } from './tasks';

/** Asks an unfinished job to stop. Batches that have started still complete. */
export async function cancelJob(transaction: Transaction, key: JobKey): Promise<Job> {
  await lockJobQueue(transaction, key.userId);
  const job = await getJob(transaction, key);
  if (job.finishedAt || job.isCancelRequested) return job;
  await updateJob(transaction, job, { isCancelRequested: true });
  if (job.status === 'queued') await scheduleJob(transaction, job);
  return { ...job, isCancelRequested: true };
}
