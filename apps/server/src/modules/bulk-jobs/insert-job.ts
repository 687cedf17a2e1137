import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { createLimitError } from '../../infrastructure/http/problem';
import { insertBatches, type BatchList } from './batches';
import { lockJobQueue, selectJobs, type Job, type JobKey } from './job';
import { scheduleJob } from './tasks';

const MAX_UNFINISHED_JOB_COUNT = 50;

type NewJob = Pick<
  Job,
  | 'userId'
  | 'kind'
  | 'sourceId'
  | 'action'
  | 'params'
  | 'isInverse'
  | 'actor'
  | 'isRecentlyAuthenticated'
  | 'rateLimits'
  | 'totalCount'
>;

/**
 * Queues a job, or returns the one that a repeated request already created. Jobs of one action
 * run in the order of their creation, so the later value wins on every domain.
 */
export async function insertJob(
  context: Context,
  transaction: Transaction,
  fields: NewJob,
  batchList: BatchList,
): Promise<JobKey> {
  const { userId } = fields;
  await lockJobQueue(transaction, userId);
  const existingJob = await selectJobs(transaction, userId)
    .select(['userId', 'id'])
    .where('sourceId', '=', fields.sourceId)
    .where('kind', '=', fields.kind)
    .where('isCancelRequested', '=', false)
    .executeTakeFirst();
  if (existingJob) return existingJob;

  const unfinishedJobs = await selectJobs(transaction, userId)
    .select('action')
    .where('finishedAt', 'is', null)
    .execute();
  if (unfinishedJobs.length >= MAX_UNFINISHED_JOB_COUNT) {
    const message = `At most ${MAX_UNFINISHED_JOB_COUNT} updates can be in progress. Wait for one to finish.`;
    throw createLimitError(message);
  }

  const job = await transaction
    .insertInto('bulkJobs')
    .values({
      ...fields,
      params: JSON.stringify(fields.params),
      rateLimits: JSON.stringify(fields.rateLimits),
      createdAt: context.clock.now(),
    })
    .returning(['userId', 'id'])
    .executeTakeFirstOrThrow();
  await insertBatches(transaction, job, batchList);
  if (!unfinishedJobs.some(({ action }) => action === fields.action))
    await scheduleJob(transaction, job);
  await publishUserEvent(transaction, userId, { type: 'bulk-jobs', id: job.id });
  return job;
}
