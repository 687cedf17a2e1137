import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';

/** Ends the user's sessions: all, only `filter.only`, or all but `filter.except`. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  filter: { only?: string; except?: string } = {},
): Promise<void> {
  let query = transaction.deleteFrom('sessions').where('userId', '=', userId);
  if (filter.only) query = query.where('id', '=', filter.only);
  if (filter.except) query = query.where('id', '!=', filter.except);
  await query.execute();
  // Each open WebSocket of the user rechecks its token on this event.
  await publishUserEvent(transaction, userId, { type: 'sessions' });
}
