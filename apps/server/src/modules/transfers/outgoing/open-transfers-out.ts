import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import { BACKGROUND_CALL, type TransferInfo } from '../../../interfaces/registry';
import type { Domain } from '../../domains/domain';
import { lockDomains } from '../../domains/read-domains';
import { reserveDomains } from '../../domains/reservations';
import {
  createNotifications,
  type NotificationEvent,
} from '../../notifications/create-notifications';
import { createTransferEvent } from '../create-transfer-event';
import type { Transfer } from '../transfer-rows';
import { closeTransfersOut, createTransferReservation } from './close-transfers-out';
import { findTransferRestrictions } from './find-transfer-restrictions';

function createRequestEvent(transfer: Transfer): NotificationEvent {
  const deadline = transfer.autoApprovesAt
    ? `by ${formatUtcDate(transfer.autoApprovesAt)}`
    : 'within a few days';
  return createTransferEvent(transfer, {
    title: 'Someone asked to transfer {name} away',
    digestTitle: 'Someone asked to transfer {count} names away',
    body: `The request came from ${transfer.otherRegistrar ?? 'another registrar'}. The name leaves your account unless you reject the transfer ${deadline}.`,
  });
}

function createRefusalEvent(transfer: Transfer): NotificationEvent {
  return createTransferEvent(transfer, {
    title: 'We refused a transfer of {name}',
    digestTitle: 'We refused transfers of {count} names',
    body: `${transfer.reason}\nIf you didn't ask for this transfer, regenerate the name's auth code.`,
  });
}

/** Returns the transfers that were not recorded before. */
async function insertTransfers(
  context: Context,
  transaction: Transaction,
  infoByDomainId: Map<string, TransferInfo | undefined>,
): Promise<Transfer[]> {
  const domains = (await lockDomains(transaction, [...infoByDomainId.keys()])).filter(
    ({ leftAt }) => !leftAt,
  );
  if (domains.length === 0) return [];
  await reserveDomains(
    transaction,
    domains.map(({ id }) => createTransferReservation(id)),
  );
  await publishUserEvent(
    transaction,
    domains.map(({ userId }) => userId),
    { type: 'transfers' },
  );
  const now = context.clock.now();
  return transaction
    .insertInto('transfers')
    .values(
      domains.map(({ id, userId, name }) => ({
        userId,
        domainId: id,
        domainName: name,
        direction: 'out',
        status: 'pending_approval',
        otherRegistrar: infoByDomainId.get(id)?.otherRegistrar,
        autoApprovesAt: infoByDomainId.get(id)?.actionAt,
        createdAt: now,
        statusChangedAt: now,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .$castTo<Transfer>()
    .execute();
}

/**
 * Records the transfers that the registry reports as pending for `domains`, rejects those of names
 * that may not leave, and notifies the owners. Repeating it notifies nobody twice.
 */
export async function openTransfersOut(
  context: Context,
  domains: readonly Domain[],
): Promise<void> {
  if (domains.length === 0) return;
  const { registry, database } = context;
  const refusals = await database.runAsSystem((transaction) =>
    findTransferRestrictions(context, transaction, domains),
  );
  const infoByDomainId = new Map<string, TransferInfo | undefined>();
  const reasonByName = new Map<string, string>();
  await Promise.all(
    domains.map(async ({ id, name }) => {
      const result = await registry.getTransfer(name, BACKGROUND_CALL);
      if (result.ok && result.transfer.direction === 'out' && result.transfer.status !== 'pending')
        return;
      infoByDomainId.set(
        id,
        result.ok && result.transfer.direction === 'out' ? result.transfer : undefined,
      );
      const refusal = refusals.get(id);
      if (refusal && (await registry.rejectTransfer(name, BACKGROUND_CALL)).ok) {
        reasonByName.set(name, refusal.message);
      }
    }),
  );

  await database.runAsSystem(async (transaction) => {
    const newTransfers = await insertTransfers(context, transaction, infoByDomainId);
    const refusedTransfers = await closeTransfersOut(
      context,
      transaction,
      'rejected',
      reasonByName,
    );
    await createNotifications(context, transaction, [
      ...newTransfers
        .filter(({ domainName }) => !reasonByName.has(domainName))
        .map(createRequestEvent),
      ...refusedTransfers.map(createRefusalEvent),
    ]);
  });
}
