import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { getJob, type JobKey } from './job';

export const jobItemSchema = z.object({
  domainId: z.string(),
  name: z.string(),
  result: z.enum(['ok', 'failed']),
  errorCode: z.string().nullable(),
  error: z.string().nullable(),
});

type JobItem = z.output<typeof jobItemSchema>;

export async function listJobItems(
  transaction: Transaction,
  key: JobKey,
  { result, ...pageQuery }: PageQuery & Partial<Pick<JobItem, 'result'>>,
): Promise<Page<JobItem>> {
  const job = await getJob(transaction, key);
  const results = sql<Omit<JobItem, 'name'>>`(
    SELECT unnest(domain_ids) AS domain_id, 'ok' AS result, NULL AS error_code, NULL AS error
    FROM bulk_job_successes WHERE user_id = ${job.userId} AND job_id = ${job.id}
    UNION ALL
    SELECT domain_id, 'failed', error_code, error
    FROM bulk_job_failures WHERE user_id = ${job.userId} AND job_id = ${job.id})`;
  const items = transaction
    .selectFrom(results.as('results'))
    .innerJoin('domains', 'domains.id', 'results.domainId')
    .select(['domainId', 'name', 'result', 'errorCode', 'error'])
    .orderBy('name');
  return fetchPage(transaction, result ? items.where('result', '=', result) : items, pageQuery);
}
