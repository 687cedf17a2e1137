import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { matchAny } from '../../../infrastructure/match-any';
import type { DomainTransition } from '../../domains/domain-transitions';
import { releaseDomains, type Reservation } from '../../domains/reservations';
import { createNotifications } from '../../notifications/create-notifications';
import { createTransferEvent } from '../create-transfer-event';
import { selectTransfers, updateTransfers, type Transfer } from '../transfer-rows';

export function createTransferReservation(domainId: string): Reservation {
  return { domainId, kind: 'transfer', ownerKey: `transfer-out:${domainId}` };
}

/** Ends the pending transfers out of these names, and returns them. */
export async function closeTransfersOut(
  context: Context,
  transaction: Transaction,
  status: 'completed' | 'rejected' | 'cancelled',
  reasonByName: ReadonlyMap<string, string | null>,
): Promise<Transfer[]> {
  if (reasonByName.size === 0) return [];
  const transfers = await selectTransfers(transaction)
    .where('direction', '=', 'out')
    .where('status', '=', 'pending_approval')
    .where('domainName', '=', matchAny([...reasonByName.keys()]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await releaseDomains(
    transaction,
    transfers.flatMap(({ domainId }) => (domainId ? createTransferReservation(domainId) : [])),
  );
  return updateTransfers(
    context,
    transaction,
    transfers.map((transfer) => ({
      transfer,
      status,
      reason: reasonByName.get(transfer.domainName),
    })),
  );
}

/** A transition hook: completes the transfer of each name that went to another registrar. */
export async function completeTransfersOut(
  context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  const domains = transitions
    .filter(
      ({ reason, successor, domain }) =>
        reason === 'transferred_out' && !successor && !domain.registrar,
    )
    .map(({ domain }) => domain);
  await closeTransfersOut(
    context,
    transaction,
    'completed',
    new Map(domains.map(({ name }) => [name, null])),
  );
  await createNotifications(
    context,
    transaction,
    domains.map(({ userId, name }) =>
      createTransferEvent(
        { userId, domainName: name },
        {
          title: '{name} moved to another registrar',
          digestTitle: '{count} names moved to another registrar',
          body: "It has left your account and won't be renewed here. If you didn't ask for this, contact support now.",
        },
      ),
    ),
  );
}
