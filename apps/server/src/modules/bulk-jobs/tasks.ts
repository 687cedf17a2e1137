import type { Transaction } from '../../infrastructure/database/database';
import { defineTask } from '../../infrastructure/queue/tasks';
import type { JobKey } from './job';

export const runJobTask = defineTask<JobKey>('run-bulk-job');

export function scheduleJob(
  transaction: Transaction,
  { userId, id }: JobKey,
  delayMs = 0,
): Promise<void> {
  return runJobTask.enqueue(transaction, { userId, id }, { key: `bulk-job:${id}`, delayMs });
}
