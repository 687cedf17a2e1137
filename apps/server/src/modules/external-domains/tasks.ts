import type { Transaction } from '../../infrastructure/database/database';
import { defineTask } from '../../infrastructure/queue/tasks';

const REFRESH_TASK_NAME = 'refresh-external-domains';

export const refreshExternalDomainsTask = defineTask<object>(REFRESH_TASK_NAME);

/** Ends the proofs of `names`, which have been transferred here. */
export const revokeSupersededProofsTask = defineTask<{ names: string[] }>(
  'revoke-superseded-proofs',
);

/**
 * Starts RDAP look-ups for every tracked name that is new or due. The named queue runs one batch
 * at a time, so the client's rate limits hold across workers.
 */
export function enqueueExternalRefresh(transaction: Transaction): Promise<void> {
  return refreshExternalDomainsTask.enqueue(
    transaction,
    {},
    { key: REFRESH_TASK_NAME, queueName: REFRESH_TASK_NAME, priority: 10 },
  );
}
