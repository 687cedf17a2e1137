import { chunk, shuffle } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import type { Json } from '../../infrastructure/database/schema.generated';
import type { ChangeResult, ChangeTarget } from '../domains/changes/change-request';
import type { JobKey } from './job';

const BATCH_SIZE = 100;
const BATCHES_PER_ID_RANGE = 8;

export interface Batch {
  id: number;
  attemptCount: number;
  targets: ChangeTarget[];
}

export function getOwnerKey({ id }: JobKey): string {
  return `job:${id}`;
}

/** A JSON array with the targets of each batch. */
export type BatchList = RawBuilder<Json>;

/**
 * Each batch is a random sample of a range of ids. Its rows share few table and index pages, yet are
 * sparse enough to leave room in each table page for heap-only updates, which write no index.
 */
export function createBatchList(targets: ChangeTarget[]): BatchList {
  const sortedTargets = targets.toSorted((left, right) =>
    left.domainId < right.domainId ? -1 : 1,
  );
  const ranges = chunk(sortedTargets, BATCHES_PER_ID_RANGE * BATCH_SIZE);
  const batches = shuffle(ranges.flatMap((range) => chunk(shuffle(range), BATCH_SIZE)));
  return sql`${JSON.stringify(batches)}::json`;
}

export async function insertBatches(
  transaction: Transaction,
  job: JobKey,
  batchList: BatchList,
  { attemptCount, pendingCount } = { attemptCount: 1, pendingCount: 0 },
): Promise<void> {
  await sql`
    INSERT INTO bulk_job_batches (user_id, job_id, attempt_count, pending_count, targets)
    SELECT ${job.userId}, ${job.id}, ${attemptCount}, ${pendingCount}, json_array_elements(${batchList})
  `.execute(transaction);
}

export function listBatches(transaction: Transaction, job: JobKey): Promise<Batch[]> {
  return transaction
    .selectFrom('bulkJobBatches')
    .select(['id', 'attemptCount', 'targets'])
    .where('userId', '=', job.userId)
    .where('jobId', '=', job.id)
    .where('targets', 'is not', null)
    .orderBy('id')
    .$castTo<Batch>()
    .execute();
}

/** Keeps only the batches that hold a reservation: the registry may have acted on those. */
export async function deleteUnstartedBatches(transaction: Transaction, job: JobKey): Promise<void> {
  await sql`
    DELETE FROM bulk_job_batches
    WHERE user_id = ${job.userId} AND job_id = ${job.id} AND targets IS NOT NULL AND NOT EXISTS (
      SELECT FROM json_to_recordset(targets) AS target("domainId" uuid)
      JOIN domain_reservations ON domain_id = "domainId" AND owner_key = ${getOwnerKey(job)})
  `.execute(transaction);
}

/**
 * Records a batch's items, and adds a new batch for the targets that need another attempt.
 * Throws if another worker completed the batch first, which rolls its changes back.
 */
export async function completeBatch(
  transaction: Transaction,
  job: JobKey,
  batch: Batch,
  results: ChangeResult[],
): Promise<{ isCancelRequested: boolean }> {
  const resultById = new Map(results.map((result) => [result.domainId, result]));
  const succeededIds: string[] = [];
  const failures: object[] = [];
  const deferredTargets: ChangeTarget[] = [];
  for (const target of batch.targets) {
    const { domainId } = target;
    const result = resultById.get(domainId);
    if (result?.outcome === 'changed' || result?.outcome === 'unchanged') {
      succeededIds.push(domainId);
    } else if (result?.outcome === 'refused') {
      failures.push({ ...result, target });
    } else {
      deferredTargets.push(target);
    }
  }
  if (deferredTargets.length > 0) {
    await insertBatches(transaction, job, createBatchList(deferredTargets), {
      attemptCount: batch.attemptCount + 1,
      pendingCount: results.filter(({ outcome }) => outcome === 'pending').length,
    });
  }

  const { rows } = await sql<{ isCancelRequested: boolean }>`
    WITH batch AS (
      UPDATE bulk_job_batches
      SET targets = NULL, pending_count = 0,
        succeeded_count = ${succeededIds.length}, failed_count = ${failures.length}
      WHERE user_id = ${job.userId} AND job_id = ${job.id} AND id = ${batch.id}
        AND targets IS NOT NULL
      RETURNING user_id, job_id
    ), failures AS (
      INSERT INTO bulk_job_failures (user_id, job_id, domain_id, error_code, error, target)
      SELECT * FROM batch, json_to_recordset(${JSON.stringify(failures)})
        AS failure("domainId" uuid, code text, message text, target json)
    ), successes AS (
      INSERT INTO bulk_job_successes (user_id, job_id, domain_ids)
      SELECT *, string_to_array(${succeededIds.join()}, ',')::uuid[] FROM batch
    )
    SELECT is_cancel_requested FROM batch JOIN bulk_jobs USING (user_id) WHERE id = job_id
  `
    .withPlugin(CACHED_PLAN)
    .execute(transaction);
  const [state] = rows;
  if (!state) throw new Error(`Batch ${batch.id} of job ${job.id} was already completed`);
  return state;
}

/** Deletes the completed batches and adds their counts to the job. */
export async function collectCompletedBatches(
  transaction: Transaction,
  job: JobKey,
): Promise<void> {
  await sql`
    WITH completed AS (
      DELETE FROM bulk_job_batches
      WHERE user_id = ${job.userId} AND job_id = ${job.id} AND targets IS NULL
      RETURNING succeeded_count, failed_count
    )
    UPDATE bulk_jobs SET
      succeeded_count = succeeded_count + (SELECT sum(succeeded_count) FROM completed),
      failed_count = failed_count + (SELECT sum(failed_count) FROM completed)
    WHERE user_id = ${job.userId} AND id = ${job.id} AND EXISTS (SELECT FROM completed)
  `.execute(transaction);
}
