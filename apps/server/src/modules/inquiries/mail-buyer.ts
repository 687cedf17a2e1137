import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import type { MailContent } from '../../infrastructure/mail/render-mail';
import { getReplyAddress, getThreadUrl } from './buyer-links';
import type { Inquiry } from './inquiry-rows';

export type BuyerMail = Omit<MailContent, 'to' | 'replyTo'>;

/** Sends negotiation mail, unless the buyer has turned it off. Blank paragraphs are omitted. */
export async function mailBuyer(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { subject, paragraphs, action }: BuyerMail,
): Promise<void> {
  if (inquiry.buyerUnsubscribed) return;
  const replyTo = getReplyAddress(context, inquiry);
  const threadUrl = getThreadUrl(context, inquiry);
  await enqueueMail(context, transaction, {
    to: inquiry.buyerEmail,
    replyTo,
    subject,
    paragraphs: [
      ...paragraphs,
      replyTo ? 'To write to the seller, reply to this e-mail.' : '',
      action ? `Your private conversation: ${threadUrl}` : '',
    ].filter(Boolean),
    action: action ?? { label: 'Open the conversation', url: threadUrl },
  });
}
