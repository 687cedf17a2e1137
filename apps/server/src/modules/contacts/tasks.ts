import { chunk } from 'es-toolkit';
import type { Transaction } from '../../infrastructure/database/database';
import { defineTask } from '../../infrastructure/queue/tasks';

const BATCH_SIZE = 100;

/** Sends the domains' contacts to the registry. The transfers module handles it. */
export const publishRegistrantsTask = defineTask<{ domainIds: string[] }>('publish-registrants');

export function enqueueRegistrantUpdates(
  transaction: Transaction,
  domainIds: readonly string[],
): Promise<void> {
  return publishRegistrantsTask.enqueueMany(
    transaction,
    chunk(domainIds, BATCH_SIZE).map((batch, index) => ({
      payload: { domainIds: batch },
      queueName: 'publish-registrants',
      // A long update must not delay the first batch of another.
      priority: index === 0 ? 0 : 1,
    })),
  );
}
