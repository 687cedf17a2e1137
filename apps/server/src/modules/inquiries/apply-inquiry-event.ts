import {
  getNextInquiryStatus,
  INQUIRY_STATUS_LABELS,
  type InquiryEvent,
} from '@domain-manager/core/inquiries/inquiry-status';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { ProblemError } from '../../infrastructure/http/problem';
import type { Inquiry, InquiryMessage } from './inquiry-rows';

export type NewMessage = Pick<InquiryMessage, 'sender'> &
  Partial<Pick<InquiryMessage, 'kind' | 'body' | 'priceMinor' | 'automatic' | 'mailText'>>;

export interface InquiryChange {
  event: InquiryEvent;
  message: NewMessage;
  fields?: Partial<Pick<Inquiry, 'unread' | 'offerMinor' | 'counterMinor' | 'counterExpiresAt'>>;
}

/** The only writer of an inquiry's status and messages. `inquiry` must be locked. */
export async function applyInquiryEvent(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { event, message, fields }: InquiryChange,
): Promise<Inquiry> {
  const status = getNextInquiryStatus(inquiry.status, event);
  if (status === null) {
    const detail = `That isn't possible while the inquiry's status is "${INQUIRY_STATUS_LABELS[inquiry.status]}".`;
    throw new ProblemError(409, 'status_prohibited', detail);
  }
  const now = context.clock.now();
  await transaction
    .insertInto('inquiryMessages')
    .values({ ...message, userId: inquiry.userId, inquiryId: inquiry.id, sentAt: now })
    .execute();
  await publishUserEvent(transaction, inquiry.userId, { type: 'inquiries', id: inquiry.id });
  return transaction
    .updateTable('inquiries')
    .set({
      ...(status !== 'countered' && { counterMinor: null, counterExpiresAt: null }),
      ...fields,
      status,
      updatedAt: now,
    })
    .where('id', '=', inquiry.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
