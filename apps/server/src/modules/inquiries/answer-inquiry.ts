import {
  INQUIRY_STATUS_LABELS,
  INQUIRY_STATUSES,
} from '@domain-manager/core/inquiries/inquiry-status';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ProblemError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { lockInquiry, type Inquiry } from './inquiry-rows';
import { SELLER_MESSAGE_LIMIT } from './rate-limits';
import { setInquiryUnread } from './read-state';

export const expectedOfferSchema = z
  .object({ offerMinor: z.int(), status: z.enum(INQUIRY_STATUSES) })
  .describe('The inquiry as the seller saw it. A difference is refused with `offer_changed`.');

type ExpectedOffer = z.output<typeof expectedOfferSchema>;

function requireExpectedOffer(
  { offerMinor, status, currency }: Inquiry,
  expected: ExpectedOffer,
): void {
  const changes = [
    offerMinor !== expected.offerMinor &&
      `The buyer now offers ${formatAskingPrice(offerMinor, currency)}.`,
    status !== expected.status && `The status is now "${INQUIRY_STATUS_LABELS[status]}".`,
  ].filter(Boolean);
  if (changes.length === 0) return;
  throw new ProblemError(409, 'offer_changed', `${changes.join(' ')} Your answer wasn't sent.`, {
    current: { offerMinor, status },
  });
}

/** Locks the inquiry, checks it against `expected`, marks it as read and calls `respond`. */
export async function answerInquiry<
  Answer extends { userId: string; id: string; expected?: ExpectedOffer },
  Result,
>(
  context: Context,
  answer: Answer,
  respond: (
    context: Context,
    transaction: Transaction,
    inquiry: Inquiry,
    answer: NoInfer<Answer>,
  ) => Promise<Result>,
): Promise<Result> {
  const { userId, id, expected } = answer;
  await consumeRateLimit(context, SELLER_MESSAGE_LIMIT, `${userId} ${id.toLowerCase()}`);
  return context.database.runAsUser(userId, async (transaction) => {
    const inquiry = await lockInquiry(transaction, id);
    if (expected) requireExpectedOffer(inquiry, expected);
    await setInquiryUnread(transaction, inquiry, false);
    return respond(context, transaction, inquiry, answer);
  });
}

export function markInquiryRead(context: Context, userId: string, id: string): Promise<void> {
  return context.database.runAsUser(userId, async (transaction) =>
    setInquiryUnread(transaction, await lockInquiry(transaction, id), false),
  );
}
