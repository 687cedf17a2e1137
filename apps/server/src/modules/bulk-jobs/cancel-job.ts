import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { authorizeChanges } from '../domains/changes/authorize-changes';
import { getDomainAction } from '../domains/changes/domain-action';
import { getJob, lockJobQueue, updateJob, type Job } from './job';
import { scheduleJob } from './tasks';

/** Asks an unfinished job to stop. Batches that have started still complete. */
export async function cancelJob(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
  id: string,
): Promise<Job> {
  const { userId } = request;
  await lockJobQueue(transaction, userId);
  const job = await getJob(transaction, { userId, id });
  authorizeChanges(request, getDomainAction(context, job.action), false);
  if (job.finishedAt || job.isCancelRequested) return job;
  await updateJob(transaction, job, { isCancelRequested: true });
  if (job.status === 'queued') await scheduleJob(transaction, job);
  return { ...job, isCancelRequested: true };
}
