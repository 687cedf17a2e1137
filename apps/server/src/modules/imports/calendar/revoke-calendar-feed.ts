import type { Transaction } from '../../../infrastructure/database/database';

export async function revokeCalendarFeed(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}
