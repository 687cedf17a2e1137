import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { MAX_UNPAID_DAYS } from '@domain-manager/core/transfers/transfer-status';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { defineExtensionPoint } from '../../../infrastructure/extensions';
import { createRegistryProblem } from '../create-registry-problem';
import {
  lockTransfer,
  requireTransferStatus,
  selectTransfers,
  updateTransfers,
} from '../transfer-rows';
import { failTransfers } from './fail-transfers';
import { syncTransfersIn } from './sync-transfers-in';

const CANCELLATION = { status: 'cancelled', reason: 'You cancelled the transfer.' } as const;

export const transferCancellationHooks =
  defineExtensionPoint<
    (transaction: Transaction, userId: string, transferIds: string[]) => Promise<void>
  >();

export function runCancellationHooks(
  context: Context,
  userId: string,
  transferIds: string[],
): Promise<void> {
  return context.database.runAsUser(userId, async (transaction) => {
    for (const runHook of context.getExtensions(transferCancellationHooks))
      await runHook(transaction, userId, transferIds);
  });
}

export async function cancelTransfer(context: Context, userId: string, id: string): Promise<void> {
  const { status, domainName } = await context.database.runAsUser(userId, async (transaction) => {
    const transfer = await lockTransfer(transaction, userId, id);
    requireTransferStatus(transfer, 'in', ['awaiting_payment', 'pending_approval']);
    if (transfer.status === 'awaiting_payment') {
      await updateTransfers(context, transaction, [{ transfer, ...CANCELLATION }]);
    }
    return transfer;
  });
  if (status === 'awaiting_payment') return;

  const result = await context.registry.cancelTransfer(domainName);
  if (!result.ok) {
    await syncTransfersIn(context, { names: [domainName] });
    throw createRegistryProblem(result);
  }
  await context.database.runAsSystem(async (transaction) => {
    const transfer = await lockTransfer(transaction, userId, id);
    if (transfer.status === 'pending_approval') {
      await failTransfers(context, transaction, [{ transfer, ...CANCELLATION }]);
    }
  });
}

/** Cancels abandoned transfers, which deletes their auth codes. */
export function cancelUnpaidTransfers(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const transfers = await selectTransfers(transaction)
      .where('status', '=', 'awaiting_payment')
      .where('statusChangedAt', '<=', addUtcDays(context.clock.now(), -MAX_UNPAID_DAYS))
      .forNoKeyUpdate()
      .execute();
    const reason = `It wasn't paid for within ${MAX_UNPAID_DAYS} days.`;
    await updateTransfers(
      context,
      transaction,
      transfers.map((transfer) => ({ transfer, status: 'cancelled', reason })),
    );
  });
}
