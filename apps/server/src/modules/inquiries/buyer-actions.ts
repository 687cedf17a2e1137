import type { Offer, RevisedOffer } from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { getPurchaseOptions } from '@domain-manager/core/sales/purchase-options';
import { truncate } from 'es-toolkit/compat';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createValidationError, ProblemError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { throwIfRefused } from '../domains/refusal-problems';
import { createNotifications } from '../notifications/create-notifications';
import { applyInquiryEvent, type NewMessage } from './apply-inquiry-event';
import { createCheckoutLink, findOpenLink, type CheckoutLink } from './checkout-links';
import { createInquiry } from './create-inquiry';
import { lockInquiry, type Inquiry } from './inquiry-rows';
import {
  findPurchaseRestriction,
  getActiveListing,
  getListing,
  type Listing,
} from './listing-rows';
import { mailBuyer } from './mail-buyer';
import { BUYER_ACTION_LIMIT, consumeOfferLimits } from './rate-limits';
import { setInquiryUnread } from './read-state';
import { respondAutomatically } from './respond-automatically';

const PREVIEW_LENGTH = 200;

/** Marks the inquiry unread. While it is unread, further activity sends no notification. */
async function notifySellerOfActivity(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { title, body }: { title: string; body?: string },
): Promise<void> {
  if (inquiry.unread) return;
  await setInquiryUnread(transaction, inquiry, true);
  await createNotifications(context, transaction, [
    {
      userId: inquiry.userId,
      category: 'inquiries',
      title: `${title} ${toDisplayName(inquiry.name)}`,
      body: truncate(body || `From ${inquiry.buyerEmail}.`, { length: PREVIEW_LENGTH }),
      link: `/inquiries/${inquiry.id}`,
      domainName: inquiry.name,
      digest: { title: '{count} new offers and messages from buyers', link: '/inquiries' },
    },
  ]);
}

/** Runs `action` on the locked inquiry, in the system scope and within the buyer's rate limit. */
export async function runBuyerAction<Result>(
  context: Context,
  inquiryId: string,
  action: (transaction: Transaction, inquiry: Inquiry) => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(context, BUYER_ACTION_LIMIT, inquiryId);
  return context.database.runAsSystem(async (transaction) =>
    action(transaction, await lockInquiry(transaction, inquiryId)),
  );
}

export function acceptsOffers(listing: Listing, inquiry: Inquiry): boolean {
  const isNegotiating = inquiry.status === 'countered';
  return listing.active && (isNegotiating || getPurchaseOptions(listing).canOffer);
}

export async function addOffer(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  { offerMinor, message }: RevisedOffer,
): Promise<void> {
  const listing = await getListing(transaction, inquiry.listingId);
  if (!acceptsOffers(listing, inquiry)) {
    throw new ProblemError(
      409,
      'offers_not_accepted',
      "The seller isn't taking offers for this name.",
    );
  }
  const minOfferMinor = listing.currency === inquiry.currency ? listing.minOfferMinor : null;
  if (minOfferMinor !== null && offerMinor < minOfferMinor) {
    const minimum = formatAskingPrice(minOfferMinor, listing.currency);
    throw createValidationError('offerMinor', `The minimum offer is ${minimum}.`);
  }
  const updatedInquiry = await applyInquiryEvent(context, transaction, inquiry, {
    event: 'buyer_offer',
    message: { sender: 'buyer', kind: 'offer', body: message, priceMinor: offerMinor },
    fields: { offerMinor },
  });
  await notifySellerOfActivity(context, transaction, inquiry, {
    title: `Offer of ${formatAskingPrice(offerMinor, inquiry.currency)} for`,
    body: message,
  });
  await respondAutomatically(context, transaction, updatedInquiry, listing);
}

/** Starts an inquiry with an offer. `address` is the client's IP address. */
export async function submitOffer(
  context: Context,
  request: Offer & { name: string; address: string },
): Promise<Inquiry> {
  await consumeOfferLimits(context, request);
  return context.database.runAsSystem(async (transaction) => {
    const listing = await getActiveListing(transaction, request.name);
    const inquiry = await createInquiry(context, transaction, listing, {
      kind: 'offer',
      buyerEmail: request.email,
      offerMinor: request.offerMinor,
    });
    // The address is unverified, so this mail repeats none of the typed message.
    await mailBuyer(context, transaction, inquiry, {
      subject: `Your offer for ${toDisplayName(inquiry.name)}`,
      paragraphs: [
        `We sent your offer of ${formatAskingPrice(inquiry.offerMinor, inquiry.currency)} to the seller, and will e-mail you when they answer.`,
        "If you didn't make this offer, you owe nothing. You can turn off these e-mails in the conversation.",
      ],
    });
    await addOffer(context, transaction, inquiry, request);
    return inquiry;
  });
}

export async function addBuyerMessage(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  message: Pick<NewMessage, 'body' | 'mailText'>,
): Promise<void> {
  await applyInquiryEvent(context, transaction, inquiry, {
    event: 'buyer_message',
    message: { ...message, sender: 'buyer' },
  });
  await notifySellerOfActivity(context, transaction, inquiry, {
    title: 'New message about',
    body: message.body,
  });
}

export function getOpenCounter(
  inquiry: Inquiry,
  now: Date,
): { amountMinor: number; expiresAt: Date } | null {
  const { counterMinor: amountMinor, counterExpiresAt: expiresAt } = inquiry;
  return amountMinor !== null && expiresAt !== null && expiresAt > now
    ? { amountMinor, expiresAt }
    : null;
}

/** `amountMinor` is the counter that the buyer saw. Accepting it again returns the same link. */
export async function acceptCounter(
  context: Context,
  transaction: Transaction,
  inquiry: Inquiry,
  amountMinor: number,
): Promise<CheckoutLink> {
  const openLink = await findOpenLink(transaction, inquiry.id);
  if (openLink?.amountMinor === amountMinor) return openLink;
  if (getOpenCounter(inquiry, context.clock.now())?.amountMinor !== amountMinor) {
    throw new ProblemError(409, 'price_changed', 'That price is no longer on offer.');
  }
  const listing = await getListing(transaction, inquiry.listingId);
  throwIfRefused(await findPurchaseRestriction(context, transaction, listing));
  await notifySellerOfActivity(context, transaction, inquiry, {
    title: `A buyer accepted ${formatAskingPrice(amountMinor, inquiry.currency)} for`,
  });
  return createCheckoutLink(context, transaction, inquiry, { amountMinor }, { sender: 'buyer' });
}

/** Cannot be undone, because whoever typed the address also holds the thread link. */
export async function unsubscribeBuyer(transaction: Transaction, inquiryId: string): Promise<void> {
  await transaction
    .updateTable('inquiries')
    .set({ buyerUnsubscribed: true })
    .where('id', '=', inquiryId)
    .execute();
}
