import { formatCount } from '@domain-manager/core/text/format-count';
import { differenceInSeconds } from 'date-fns';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { getDomainAction } from '../domains/changes/domain-action';
import { createNotifications } from '../notifications/create-notifications';
import { selectJobs, updateJob, type Job } from './job';
import { scheduleJob } from './tasks';

/** A shorter job ends while its user is still watching it. */
const MIN_NOTIFIED_DURATION_SECONDS = 30;

async function notifyUser(context: Context, transaction: Transaction, job: Job): Promise<void> {
  const [succeeded, total, failed] = [job.succeededCount, job.totalCount, job.failedCount].map(
    (count) => formatCount(count),
  );
  await createNotifications(context, transaction, [
    {
      userId: job.userId,
      category: 'bulk_jobs',
      title: `${job.kind === 'undo' ? 'Undo' : 'Bulk update'} finished: ${getDomainAction(context, job.action).title}`,
      body: `${succeeded} of ${total} succeeded${job.failedCount > 0 ? ` and ${failed} failed` : ''}.`,
      link: `/bulk-jobs/${job.id}`,
    },
  ]);
}

/** Ends a job that has no batch left and starts the next of its action. Requires the queue lock. */
export async function finishJob(
  context: Context,
  transaction: Transaction,
  job: Job,
): Promise<void> {
  const finishedAt = context.clock.now();
  const isComplete = job.succeededCount + job.failedCount === job.totalCount;
  await updateJob(transaction, job, { status: isComplete ? 'finished' : 'cancelled', finishedAt });

  const durationSeconds = differenceInSeconds(finishedAt, job.createdAt);
  if (isComplete && (job.failedCount > 0 || durationSeconds >= MIN_NOTIFIED_DURATION_SECONDS)) {
    await notifyUser(context, transaction, job);
  }

  const nextJob = await selectJobs(transaction, job.userId)
    .select(['userId', 'id', 'status'])
    .where('action', '=', job.action)
    .where('finishedAt', 'is', null)
    .orderBy('sequenceNumber')
    .executeTakeFirst();
  if (nextJob?.status === 'queued') await scheduleJob(transaction, nextJob);
}
