import { uniq } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { recheckTransfersOutTask } from '../../accounts/transfer-hold';
import type { DomainTransition } from '../../domains/domain-transitions';
import { findDomains } from '../../domains/read-domains';
import { openTransfersOut } from './open-transfers-out';

/** Rejects the user's pending transfers that may no longer leave, before a registry approves them. */
export async function recheckTransfersOut(
  context: Context,
  { userId }: { userId: string },
): Promise<void> {
  const domains = await context.database.runAsUser(userId, async (transaction) => {
    const transfers = await transaction
      .selectFrom('transfers')
      .select('domainId')
      .where('userId', '=', userId)
      .where('direction', '=', 'out')
      .where('status', '=', 'pending_approval')
      .execute();
    return findDomains(
      transaction,
      transfers.flatMap(({ domainId }) => domainId ?? []),
    );
  });
  await openTransfersOut(context, domains);
}

/** A transition hook: a name that was just frozen or suspended may no longer leave. */
export function enqueueTransferRechecks(
  _context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  const userIds = transitions
    .filter(({ reason }) => reason === 'frozen' || reason === 'suspended')
    .map(({ domain }) => domain.userId);
  return recheckTransfersOutTask.enqueueMany(
    transaction,
    uniq(userIds).map((userId) => ({ payload: { userId } })),
  );
}
