import type { Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Inquiries, InquiryMessages } from '../../infrastructure/database/schema.generated';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { hashToken } from '../../infrastructure/secret-tokens';

export type Inquiry = Selectable<Inquiries>;
export type InquiryMessage = Selectable<InquiryMessages>;

/** Every change to an inquiry or to its checkout links holds this lock. */
export function lockInquiry(transaction: Transaction, inquiryId: string): Promise<Inquiry> {
  return transaction
    .selectFrom('inquiries')
    .selectAll()
    .where('id', '=', inquiryId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('inquiry'));
}

export function getInquiry(transaction: Transaction, inquiryId: string): Promise<Inquiry> {
  return transaction
    .selectFrom('inquiries')
    .selectAll()
    .where('id', '=', inquiryId)
    .executeTakeFirstOrThrow(() => createNotFoundError('inquiry'));
}

export function getInquiryByToken(transaction: Transaction, threadToken: string): Promise<Inquiry> {
  return transaction
    .selectFrom('inquiries')
    .selectAll()
    .where('threadTokenHash', '=', hashToken(threadToken))
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));
}

/** Returns the oldest message first. */
export function listMessages(
  transaction: Transaction,
  inquiry: Inquiry,
): Promise<InquiryMessage[]> {
  return transaction
    .selectFrom('inquiryMessages')
    .selectAll()
    .where('userId', '=', inquiry.userId)
    .where('inquiryId', '=', inquiry.id)
    .orderBy('id')
    .execute();
}
