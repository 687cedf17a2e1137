import {
  OPEN_INQUIRY_STATUSES,
  type InquiryStatus,
} from '@domain-manager/core/inquiries/inquiry-status';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { matchAny } from '../../infrastructure/match-any';
import { applyInquiryEvent } from './apply-inquiry-event';
import { closeLink, findOpenLink, revokeOpenLink } from './checkout-links';
import { lockInquiry, type Inquiry } from './inquiry-rows';
import { mailBuyer } from './mail-buyer';

async function expireInquiry(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  reason: string,
): Promise<void> {
  await revokeOpenLink(transaction, inquiry.id);
  await applyInquiryEvent(context, transaction, inquiry, {
    event: 'expire',
    message: { sender: 'system', body: reason },
  });
  // Someone who only abandoned a checkout has never had mail from us.
  if (inquiry.kind !== 'offer') return;
  await mailBuyer(context, transaction, inquiry, {
    subject: `Your inquiry about ${toDisplayName(inquiry.name)} has closed`,
    paragraphs: [reason],
  });
}

async function expireListingInquiries(
  context: Context,
  transaction: Transaction,
  selection: { listingIds: string[]; statuses: readonly InquiryStatus[] },
  reason: string,
): Promise<void> {
  const inquiries = await transaction
    .selectFrom('inquiries')
    .selectAll()
    .where('listingId', '=', matchAny(selection.listingIds))
    .where('status', 'in', selection.statuses)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const inquiry of inquiries) await expireInquiry(context, transaction, inquiry, reason);
}

/** Withdraws the checkout links and counters of delisted names. Conversations stay open. */
export function withdrawProposals(
  context: Context,
  transaction: Transaction,
  { listingIds }: { listingIds: string[] },
): Promise<void> {
  return expireListingInquiries(
    context,
    transaction,
    { listingIds, statuses: ['countered', 'checkout_sent'] },
    'The name is no longer for sale.',
  );
}

/** Closes the unpaid inquiries of a listing for which a buyer has paid. */
export function expireCompetingInquiries(
  context: Context,
  transaction: Transaction,
  listingId: string,
): Promise<void> {
  return expireListingInquiries(
    context,
    transaction,
    { listingIds: [listingId], statuses: OPEN_INQUIRY_STATUSES },
    'The name was sold to another buyer.',
  );
}

export async function expireDueLinks(context: Context): Promise<void> {
  const links = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('checkoutLinks')
      .select(['id', 'inquiryId'])
      .where('status', '=', 'open')
      .where('expiresAt', '<=', context.clock.now())
      .execute(),
  );
  for (const link of links) {
    await context.database.runAsSystem(async (transaction) => {
      const inquiry = await lockInquiry(transaction, link.inquiryId);
      if ((await findOpenLink(transaction, inquiry.id))?.id !== link.id) return;
      await closeLink(transaction, link.id, 'expired');
      await expireInquiry(context, transaction, inquiry, 'The checkout link expired unpaid.');
    });
  }
}
