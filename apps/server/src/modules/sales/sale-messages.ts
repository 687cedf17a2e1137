import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import { getUserEmail } from '../../infrastructure/user-email';
import { applyInquiryEvent } from '../inquiries/apply-inquiry-event';
import { getThreadUrl } from '../inquiries/buyer-links';
import { getInquiry, lockInquiry } from '../inquiries/inquiry-rows';
import { createNotifications } from '../notifications/create-notifications';
import type { Sale } from './sale-rows';

interface SaleMessage {
  title: string;
  body: string;
}

export function notifySeller(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  message: SaleMessage,
): Promise<void> {
  return createNotifications(context, transaction, [
    {
      ...message,
      userId: sale.userId,
      category: 'sales',
      link: `/sales/${sale.id}`,
      domainName: sale.name,
    },
  ]);
}

/** Mails the payer a link to the private page of their purchase. */
export async function notifyBuyer(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  { title, body, actionLabel = 'View your purchase' }: SaleMessage & { actionLabel?: string },
): Promise<void> {
  const threadUrl = getThreadUrl(context, await getInquiry(transaction, sale.inquiryId));
  await enqueueMail(context, transaction, {
    to: sale.buyerEmail,
    subject: title,
    paragraphs: [body],
    action: { label: actionLabel, url: `${threadUrl}/purchase` },
  });
}

/** Follows `notifyBuyer` to warn the account that claimed a leased name, whose address can differ. */
export async function notifyLessee(
  context: Context,
  transaction: Transaction,
  { id, name, buyerUserId, buyerEmail }: Sale,
  message: SaleMessage,
): Promise<void> {
  if (!buyerUserId) return;
  await createNotifications(context, transaction, [
    {
      ...message,
      userId: buyerUserId,
      category: 'payments',
      link: `/leases/${id}`,
      domainName: name,
      isAlreadyMailed: (await getUserEmail(transaction, buyerUserId)) === buyerEmail,
    },
  ]);
}

/** Adds a line that both sides see in the thread. */
export async function addThreadNotice(
  context: Context,
  transaction: Transaction,
  sale: Sale,
  event: 'pay' | 'deliver' | 'expire' | 'add_notice',
  body: string,
): Promise<void> {
  await applyInquiryEvent(context, transaction, await lockInquiry(transaction, sale.inquiryId), {
    event,
    message: { sender: 'system', body },
    fields: { unread: true },
  });
}
