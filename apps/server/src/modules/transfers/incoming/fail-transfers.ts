import { groupBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { discardDomains } from '../../domains/discard-domains';
import { createNotifications } from '../../notifications/create-notifications';
import { refundOrderItemsTask } from '../../payments/tasks';
import { createTransferEvent } from '../create-transfer-event';
import { updateTransfers, type Transfer } from '../transfer-rows';

export interface TransferFailure {
  /** Locked, paid and not finished. */
  transfer: Transfer;
  status: 'rejected' | 'cancelled';
  reason: string;
}

/** Ends paid transfers in without delivering their names. */
export async function failTransfers(
  context: Context,
  transaction: Transaction,
  failures: readonly TransferFailure[],
): Promise<void> {
  if (failures.length === 0) return;
  await updateTransfers(context, transaction, failures);
  await discardDomains(
    context,
    transaction,
    failures.flatMap(({ transfer }) => transfer.domainId ?? []),
  );

  // While a transfer is `requested` its order item is pending, and the order itself refunds it.
  const acceptedFailures = failures.filter(
    ({ transfer }) => transfer.status === 'pending_approval',
  );
  await refundOrderItemsTask.enqueueMany(
    transaction,
    Object.entries(groupBy(acceptedFailures, (failure) => failure.reason)).map(
      ([reason, group]) => ({
        payload: {
          reason,
          orderItemIds: group.flatMap(({ transfer }) => transfer.orderItemId ?? []),
        },
      }),
    ),
  );
  await createNotifications(
    context,
    transaction,
    failures.map(({ transfer, status, reason }) =>
      createTransferEvent(transfer, {
        title: `The transfer of {name} was ${status}`,
        digestTitle: `{count} transfers were ${status}`,
        body: `${reason}\nWe're refunding what you paid for it. You can try again from Transfers.`,
      }),
    ),
  );
}
