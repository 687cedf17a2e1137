import type { Context } from '../../../infrastructure/context';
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
