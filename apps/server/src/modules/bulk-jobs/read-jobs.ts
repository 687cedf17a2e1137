import { estimateSecondsLeft } from '@domain-manager/core/bulk/estimate-duration';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { selectJobs, type Job, type JobKey } from './job';

/** Larger params, such as a price for each name, would slow every progress request. */
const MAX_PARAMS_BYTE_COUNT = 8192;

export const jobSchema = z.object({
  id: z.string(),
  kind: z.enum(['update', 'retry', 'undo']),
  sourceId: z.string().describe('The plan of an update, or the job that a retry or undo follows.'),
  action: z.string(),
  params: z.unknown().describe('Null if the params are very large.'),
  isInverse: z.boolean().describe('True if the job takes back the effect of `params`.'),
  status: z.enum(['queued', 'running', 'finished', 'cancelled']),
  isCancelRequested: z.boolean(),
  totalCount: z.number(),
  processedCount: z.number(),
  succeededCount: z.number(),
  failedCount: z.number(),
  pendingCount: z.number().describe('Domains that are polled after a registry timeout.'),
  estimatedSecondsLeft: z.number().nullable(),
  retryJobId: z.string().nullable(),
  undoJobId: z.string().nullable(),
  createdAt: z.date(),
  startedAt: z.date().nullable(),
  finishedAt: z.date().nullable(),
});

export type JobResponse = z.output<typeof jobSchema>;
type JobRow = Omit<JobResponse, 'processedCount' | 'estimatedSecondsLeft'> &
  Pick<Job, 'rateLimits'>;

function selectFollowUpId(kind: Job['kind']): RawBuilder<string | null> {
  return sql`(
    SELECT id FROM bulk_jobs AS follow_up
    WHERE user_id = bulk_jobs.user_id AND source_id = bulk_jobs.id AND kind = ${kind}
      AND NOT is_cancel_requested)`;
}

function sumBatchColumn(column: keyof DB['bulkJobBatches']): RawBuilder<number> {
  return sql`(
    SELECT coalesce(sum(${sql.ref(column)}), 0) FROM bulk_job_batches
    WHERE user_id = bulk_jobs.user_id AND job_id = bulk_jobs.id)`;
}

function selectJobRows(
  transaction: Transaction,
  userId: string,
): SelectQueryBuilder<DB, 'bulkJobs', JobRow> {
  return selectJobs(transaction, userId)
    .select(['id', 'kind', 'sourceId', 'action', 'isInverse', 'status', 'isCancelRequested'])
    .select(['totalCount', 'rateLimits', 'createdAt', 'startedAt', 'finishedAt'])
    .select([
      sql`CASE WHEN pg_column_size(params) <= ${MAX_PARAMS_BYTE_COUNT} THEN params END`.as(
        'params',
      ),
      sql`succeeded_count + ${sumBatchColumn('succeededCount')}`.as('succeededCount'),
      sql`failed_count + ${sumBatchColumn('failedCount')}`.as('failedCount'),
      sumBatchColumn('pendingCount').as('pendingCount'),
      selectFollowUpId('retry').as('retryJobId'),
      selectFollowUpId('undo').as('undoJobId'),
    ])
    .$castTo<JobRow>();
}

function addProgress(job: JobRow, now: Date): JobResponse {
  const processedCount = job.succeededCount + job.failedCount;
  const elapsedSeconds = (now.getTime() - (job.startedAt ?? now).getTime()) / 1000;
  const estimatedSecondsLeft =
    job.status === 'running'
      ? estimateSecondsLeft({ ...job, processedCount, elapsedSeconds })
      : null;
  return { ...job, processedCount, estimatedSecondsLeft };
}

export async function getJobResponse(
  context: Context,
  transaction: Transaction,
  { userId, id }: JobKey,
): Promise<JobResponse> {
  const job = await selectJobRows(transaction, userId)
    .where('id', '=', id)
    .withPlugin(CACHED_PLAN)
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
  return addProgress(job, context.clock.now());
}

export async function listJobs(
  context: Context,
  transaction: Transaction,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<JobResponse>> {
  const query = selectJobRows(transaction, userId).orderBy('sequenceNumber', 'desc');
  const page = await fetchPage(transaction, query, pageQuery);
  const now = context.clock.now();
  return { ...page, items: page.items.map((job) => addProgress(job, now)) };
}
