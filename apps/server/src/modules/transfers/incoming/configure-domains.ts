import { randomUUID } from 'node:crypto';
import { groupBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import { getRetryDelayMs, type ChangeResult } from '../../domains/changes/change-request';
import { getDomainAction } from '../../domains/changes/domain-action';
import { runChanges } from '../../domains/changes/run-changes';
import { findDomains } from '../../domains/read-domains';
import { revokeSupersededProofsTask } from '../../external-domains/tasks';
import { createNotifications } from '../../notifications/create-notifications';
import { createTransferEvent } from '../create-transfer-event';
import {
  configureDomainsTask,
  deliverArrivedNamesTask,
  type ConfigureDomainsPayload,
} from '../tasks';
import type { Transfer } from '../transfer-rows';

/** Serializes the actions, which would otherwise compete for each domain's reservation. */
const QUEUE_NAME = 'configure-transferred-domains';

export function enqueueAction(
  transaction: Transaction,
  completions: { transfer: Transfer; domainId: string }[],
  change: { actionName: string; params: unknown },
): Promise<void> {
  return configureDomainsTask.enqueueMany(
    transaction,
    Object.entries(groupBy(completions, ({ transfer }) => transfer.userId)).map(
      ([userId, group]) => ({
        queueName: QUEUE_NAME,
        payload: {
          request: {
            ...change,
            userId,
            actor: 'system',
            isRecentlyAuthenticated: true,
            jobId: null,
            ownerKey: `transfer-in:${randomUUID()}`,
          },
          domainIds: group.map(({ domainId }) => domainId),
          attemptCount: 1,
        },
      }),
    ),
  );
}

/** Ends what depended on `names` being at another registrar, after the actions enqueued so far. */
export async function enqueueArrivalTasks(
  transaction: Transaction,
  names: string[],
): Promise<void> {
  if (names.length === 0) return;
  await revokeSupersededProofsTask.enqueue(transaction, { names });
  await deliverArrivedNamesTask.enqueue(
    transaction,
    { names },
    { queueName: QUEUE_NAME, priority: 1 },
  );
}

async function reportRefusals(
  context: Context,
  transaction: Transaction,
  actionName: string,
  results: ChangeResult[],
): Promise<void> {
  const messageById = new Map(
    results.flatMap((result) =>
      result.outcome === 'refused' && result.code !== 'unsupported'
        ? [[result.domainId, result.message] as const]
        : [],
    ),
  );
  if (messageById.size === 0) return;
  const { title } = getDomainAction(context, actionName);
  const domains = await findDomains(transaction, [...messageById.keys()]);
  await createNotifications(
    context,
    transaction,
    domains.map(({ id, userId, name }) =>
      createTransferEvent(
        { userId, domainName: name },
        {
          title: "We couldn't finish setting up {name}",
          digestTitle: "We couldn't finish setting up {count} names",
          body: `${title}: ${messageById.get(id)}`,
        },
      ),
    ),
  );
}

export async function configureDomains(
  context: Context,
  { request, domainIds, attemptCount }: ConfigureDomainsPayload,
): Promise<void> {
  const targets = domainIds.map((domainId) => ({ domainId, allowsCutOff: true }));
  await runChanges(context, request, targets, {
    attemptCount,
    async recordResults(transaction, results) {
      await publishUserEvent(transaction, request.userId, { type: 'domains' });
      await reportRefusals(context, transaction, request.actionName, results);
      const unfinishedIds = results
        .filter(({ outcome }) => outcome === 'busy' || outcome === 'pending')
        .map(({ domainId }) => domainId);
      if (unfinishedIds.length === 0) return;
      await configureDomainsTask.enqueue(
        transaction,
        { request, domainIds: unfinishedIds, attemptCount: attemptCount + 1 },
        { queueName: QUEUE_NAME, delayMs: getRetryDelayMs(attemptCount) },
      );
    },
  });
}
