import type { Transaction } from '../../infrastructure/database/database';
import { defineTask } from '../../infrastructure/queue/tasks';

export const advanceLifecycleTask = defineTask<{ userId: string }>('advance-lifecycle');

/** Reconciles the batch of a user's domains that follows `afterName`, then enqueues the next. */
export const reconcileAccountTask = defineTask<{ userId: string; afterName: string }>(
  'reconcile-account',
);

export const reconcileNamesTask = defineTask<{ names: string[] }>('reconcile-names');

const LIFECYCLE_QUEUE_COUNT = 4;

/** A user always maps to the same serial queue, so no two tasks decide on their domains at once. */
export function enqueueLifecycleTasks(
  transaction: Transaction,
  users: readonly { userId: string }[],
): Promise<void> {
  return advanceLifecycleTask.enqueueMany(
    transaction,
    users.map(({ userId }) => ({
      payload: { userId },
      key: `advance-lifecycle:${userId}`,
      queueName: `lifecycle-${Number.parseInt(userId.slice(0, 2), 16) % LIFECYCLE_QUEUE_COUNT}`,
    })),
  );
}
