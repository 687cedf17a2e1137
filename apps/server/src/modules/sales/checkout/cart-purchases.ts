import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { getUserEmail } from '../../../infrastructure/user-email';
import { lockDomains } from '../../domains/read-domains';
import type { Refusal } from '../../domains/restrictions';
import { createInquiry } from '../../inquiries/create-inquiry';
import { getListing, type Listing } from '../../inquiries/listing-rows';
import { deliverSale } from '../deliver-sale';
import { fetchRegistryAvailability } from '../fetch-registry-availability';
import { confirmSale, getAvailability, startSale, type Availability } from '../start-sale';
import { findTermsRestriction, getListedTerms, getPaymentMethod } from './checkout';

interface CartPurchase {
  orderItemId: string;
  buyerUserId: string;
  listingId: string;
  priceMinor: number;
  /** The order's payment, which has been captured. */
  paymentId: string;
  /** The result of `fetchListingAvailability`. */
  registryAvailability: Availability;
}

type PurchaseOutcome = { status: 'delivered' | 'pending' } | { status: 'failed'; message: string };

const UNAVAILABLE_OUTCOMES = {
  busy: { status: 'pending' },
  leaving: { status: 'failed', message: 'This name is no longer for sale.' },
} as const;

/** Returns why the listing cannot be bought through the cart, which charges a card in USD. */
export function getCartRestriction(
  context: Context,
  listing: Listing,
  buyerUserId: string,
): Refusal | undefined {
  if (listing.userId === buyerUserId)
    return { code: 'own_listing', message: 'You already own this name.' };
  const terms = getListedTerms(listing, false);
  if (!terms)
    return { code: 'offers_only', message: 'This name has no fixed price. Make an offer instead.' };
  // An order cannot hold a payment while a name is transferred in.
  if (
    !listing.isExternal &&
    terms.currency === DEFAULT_CURRENCY &&
    getPaymentMethod(context, terms.priceMinor) === 'card'
  )
    return undefined;
  return {
    code: 'checkout_required',
    message: 'This name has its own checkout. Buy it from its listing.',
  };
}

/** Call it outside a transaction. */
export async function fetchListingAvailability(
  context: Context,
  listingId: string,
): Promise<Availability> {
  const listing = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('listings')
      .select('domainId')
      .where('id', '=', listingId)
      .executeTakeFirst(),
  );
  // The listing was deleted with the seller's account.
  return listing ? fetchRegistryAvailability(context, listing.domainId) : 'leaving';
}

/** Sells and delivers a paid cart item. The caller refunds a failed item and retries a pending one. */
export async function completeCartPurchase(
  context: Context,
  transaction: Transaction,
  { listingId, registryAvailability, ...purchase }: CartPurchase,
): Promise<PurchaseOutcome> {
  if (registryAvailability !== 'free') return UNAVAILABLE_OUTCOMES[registryAvailability];
  const { domainId } = await getListing(transaction, listingId);
  await lockDomains(transaction, [domainId]);
  const listing = await getListing(transaction, listingId);
  const terms = {
    priceMinor: purchase.priceMinor,
    currency: DEFAULT_CURRENCY,
    leaseMonthCount: null,
  };
  const restriction = await findTermsRestriction(context, transaction, listing, terms);
  if (restriction) return { status: 'failed', message: restriction.message };
  const availability = await getAvailability(transaction, domainId);
  if (availability !== 'free') return UNAVAILABLE_OUTCOMES[availability];

  const inquiry = await createInquiry(context, transaction, listing, {
    kind: 'cart',
    buyerEmail: await getUserEmail(transaction, purchase.buyerUserId),
    offerMinor: purchase.priceMinor,
  });
  const sale = await startSale(context, transaction, inquiry, { ...purchase, domainId });
  await deliverSale(context, transaction, await confirmSale(context, transaction, sale));
  return { status: 'delivered' };
}
