import type { ItemRateLimit } from '@domain-manager/core/bulk/estimate-duration';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Transaction } from '../../infrastructure/database/database';
import type { BulkJobs, DB } from '../../infrastructure/database/schema.generated';
import { publishUserEvent } from '../../infrastructure/events';
import { createNotFoundError } from '../../infrastructure/http/problem';

export interface JobKey {
  userId: string;
  id: string;
}

export interface Job extends Omit<Selectable<BulkJobs>, 'params' | 'rateLimits'> {
  params: unknown;
  rateLimits: ItemRateLimit[];
}

export function selectJobs(
  transaction: Transaction,
  userId: string,
): SelectQueryBuilder<DB, 'bulkJobs', object> {
  return transaction.selectFrom('bulkJobs').where('bulkJobs.userId', '=', userId);
}

export function getJob(transaction: Transaction, { userId, id }: JobKey): Promise<Job> {
  return selectJobs(transaction, userId)
    .selectAll()
    .where('id', '=', id)
    .$castTo<Job>()
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
}

export async function updateJob(
  transaction: Transaction,
  { userId, id }: JobKey,
  fields: Updateable<BulkJobs>,
): Promise<void> {
  await transaction
    .updateTable('bulkJobs')
    .set(fields)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
  await publishUserEvent(transaction, userId, { type: 'bulk-jobs', id });
}

/** Serializes the creation, start, cancellation and end of one user's jobs. */
export async function lockJobQueue(transaction: Transaction, userId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `bulk-jobs:${userId}`);
}
