import { pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { authorizeTargets } from './authorize-targets';
import { createBatchList } from './batches';
import { cancelJob } from './cancel-job';
import { insertJob } from './insert-job';
import type { JobKey } from './job';
import { listUndoTargets } from './job-targets';

/**
 * Stops a job if it is running, and queues its undo. The undo gets its batches when it starts,
 * since the source can still change domains until then.
 */
export async function revertJob(
  context: Context,
  transaction: Transaction,
  request: FastifyRequest,
  id: string,
): Promise<JobKey> {
  const source = await cancelJob(context, transaction, request, id);
  const targets = await listUndoTargets(transaction, source);
  const fields = {
    ...(await authorizeTargets(context, transaction, request, source, targets)),
    ...pick(source, ['action', 'params', 'rateLimits']),
    kind: 'undo',
    sourceId: source.id,
    isInverse: !source.isInverse,
    totalCount: targets.length,
  } as const;
  return insertJob(context, transaction, fields, createBatchList([]));
}
