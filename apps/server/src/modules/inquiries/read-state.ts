import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import type { Inquiry } from './inquiry-rows';

export async function setInquiryUnread(
  transaction: Transaction,
  inquiry: Inquiry,
  unread: boolean,
): Promise<void> {
  if (inquiry.unread === unread) return;
  await transaction.updateTable('inquiries').set({ unread }).where('id', '=', inquiry.id).execute();
  await publishUserEvent(transaction, inquiry.userId, { type: 'inquiries', id: inquiry.id });
}

export function countUnreadInquiries(
  transaction: Transaction,
  userId: string,
): Promise<{ unreadCount: number }> {
  return transaction
    .selectFrom('inquiries')
    .select((builder) => builder.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('unread', '=', true)
    .executeTakeFirstOrThrow();
}
