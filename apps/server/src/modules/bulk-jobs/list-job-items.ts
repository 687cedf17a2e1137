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
  const items = transaction
    .selectFrom('bulkJobItems')
    .innerJoin('domains', 'domains.id', 'bulkJobItems.domainId')
    .select(['domainId', 'name', 'result', 'errorCode', 'error'])
    .where('bulkJobItems.userId', '=', job.userId)
    .where('jobId', '=', job.id)
    .orderBy('name');
  return fetchPage(transaction, result ? items.where('result', '=', result) : items, pageQuery);
}
