import { randomUUID } from 'node:crypto';
import { groupBy, pick } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import type { DomainInfo } from '../../../interfaces/registry';
import { enqueueRegistrantUpdates } from '../../contacts/tasks';
import { setLockAction } from '../../domains/actions/set-lock';
import { setNameserversAction } from '../../domains/actions/set-nameservers';
import { getRetryDelayMs } from '../../domains/changes/change-request';
import { runChanges } from '../../domains/changes/run-changes';
import { getDefaultNameservers } from '../../domains/settings';
import { updateDomains } from '../../domains/update-domains';
import { createNotifications } from '../../notifications/create-notifications';
import { createTransferEvent } from '../create-transfer-event';
import { configureDomainsTask, type ConfigureDomainsPayload } from '../tasks';
import { updateTransfers, type Transfer } from '../transfer-rows';

export interface TransferCompletion {
  /** Locked and `pending_approval`. */
  transfer: Transfer;
  status: 'completed';
  domainId: string;
  info: DomainInfo;
  /** True if the name has DS records, or they could not be read. */
  mayBeSigned: boolean;
}

/** Serializes the actions, which would otherwise compete for each domain's reservation. */
const QUEUE_NAME = 'configure-transferred-domains';

function describeNameservers({ transfer, mayBeSigned }: TransferCompletion): string {
  if (!transfer.switchNameservers) {
    return 'It keeps its nameservers. If your old registrar hosted its DNS, move the records here before that service ends.';
  }
  return mayBeSigned
    ? 'It keeps its nameservers, because it uses DNSSEC and would stop working on ours. Remove its DS records, then switch.'
    : "We're switching it to our nameservers and the DNS records that you have here.";
}

function enqueueAction(
  transaction: Transaction,
  completions: TransferCompletion[],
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

/** Activates the domains, then locks them and sets their registrant and chosen nameservers. */
export async function completeTransfers(
  context: Context,
  transaction: Transaction,
  completions: TransferCompletion[],
): Promise<void> {
  await updateTransfers(
    context,
    transaction,
    completions.map(({ transfer, status }) => ({ transfer, status, zoneRecords: [] })),
  );
  await updateDomains(
    context,
    transaction,
    completions.map(({ domainId, info }) => ({
      ...pick(info, ['registeredAt', 'expiresAt', 'nameservers', 'locked']),
      id: domainId,
      status: 'active',
      transferredAt: info.transferredAt ?? context.clock.now(),
    })),
  );

  await enqueueRegistrantUpdates(
    transaction,
    completions.map(({ domainId }) => domainId),
  );
  await enqueueAction(transaction, completions, {
    actionName: setLockAction.name,
    params: { locked: true },
  });
  await enqueueAction(
    transaction,
    completions.filter(({ transfer, mayBeSigned }) => transfer.switchNameservers && !mayBeSigned),
    {
      actionName: setNameserversAction.name,
      params: { nameservers: getDefaultNameservers(context) },
    },
  );
  await createNotifications(
    context,
    transaction,
    completions.map((completion) =>
      createTransferEvent(completion.transfer, {
        title: '{name} has arrived',
        digestTitle: '{count} names have arrived',
        body: describeNameservers(completion),
      }),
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
