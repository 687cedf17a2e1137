import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';

export function countUnreadNotifications(
  transaction: Transaction,
  userId: string,
): Promise<{ unreadCount: number }> {
  return transaction
    .selectFrom('notifications')
    .select((builder) => builder.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks the given notifications as read, or all of the user's when `ids` is undefined. */
export function markNotificationsRead(
  context: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<{ unreadCount: number }> {
  return context.database.runAsUser(userId, async (transaction) => {
    const query = transaction
      .updateTable('notifications')
      .set({ readAt: context.clock.now() })
      .where('userId', '=', userId)
      .where('readAt', 'is', null);
    await (ids ? query.where('id', 'in', ids) : query).execute();
    await publishUserEvent(transaction, userId, { type: 'notifications' });
    return countUnreadNotifications(transaction, userId);
  });
}
