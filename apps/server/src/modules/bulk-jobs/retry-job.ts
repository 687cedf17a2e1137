import { pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ProblemError } from '../../infrastructure/http/problem';
import { authorizeTargets } from './authorize-targets';
import { createBatchList } from './batches';
import { insertJob } from './insert-job';
import { getJob, type JobKey } from './job';
import { listFailedTargets } from './job-targets';

/** Starts a job for the failures of one that has ended. */
export async function retryJob(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
  id: string,
  includeInUse = false,
): Promise<JobKey> {
  const source = await getJob(transaction, { userId: request.userId, id });
  if (!source.finishedAt)
    throw new ProblemError(409, 'job_unfinished', 'Wait for this update to finish, then retry.');
  const targets = (await listFailedTargets(transaction, source)).map((target) => ({
    ...target,
    allowsCutOff: target.allowsCutOff || includeInUse,
  }));
  if (targets.length === 0)
    throw new ProblemError(409, 'no_failures', 'This update has no failures to retry.');
  const fields = {
    ...(await authorizeTargets(context, transaction, request, source, targets)),
    ...pick(source, ['action', 'params', 'rateLimits', 'isInverse']),
    kind: 'retry',
    sourceId: source.id,
    totalCount: targets.length,
  } as const;
  return insertJob(context, transaction, fields, createBatchList(targets));
}
