import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { ChangeTarget } from '../domains/changes/change-request';
import type { ValueChange } from '../domains/changes/domain-action';
import type { JobKey } from './job';

/** Returns a target that reverts each change of the job, read from the domains' history. */
export async function listUndoTargets(
  transaction: Transaction,
  job: JobKey,
): Promise<ChangeTarget[]> {
  const { rows } = await sql<{ domainId: string } & ValueChange>`
    SELECT item.domain_id, change.before, change.after
    FROM bulk_job_successes AS batch, unnest(domain_ids) AS item(domain_id), LATERAL (
      SELECT before, after FROM domain_changes
      WHERE user_id = batch.user_id AND domain_id = item.domain_id AND job_id = batch.job_id
      ORDER BY id DESC LIMIT 1
    ) AS change
    WHERE batch.user_id = ${job.userId} AND batch.job_id = ${job.id}
  `.execute(transaction);
  return rows.map(({ domainId, ...revertedChange }) => ({
    domainId,
    revertedChange,
    allowsCutOff: true,
  }));
}

export async function listFailedTargets(
  transaction: Transaction,
  job: JobKey,
): Promise<ChangeTarget[]> {
  const items = await transaction
    .selectFrom('bulkJobFailures')
    .select('target')
    .where('userId', '=', job.userId)
    .where('jobId', '=', job.id)
    .$castTo<{ target: ChangeTarget }>()
    .execute();
  return items.map(({ target }) => target);
}
