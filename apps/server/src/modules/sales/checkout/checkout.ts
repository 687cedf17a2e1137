import { isPriceOnHold } from '@domain-manager/core/inquiries/automatic-response';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import { getPurchaseOptions } from '@domain-manager/core/sales/purchase-options';
import { isEqual } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { CheckoutLink } from '../../inquiries/checkout-links';
import { getInquiry, type Inquiry } from '../../inquiries/inquiry-rows';
import { findPurchaseRestriction, getListing, type Listing } from '../../inquiries/listing-rows';
import { marketSettings } from '../../inquiries/settings';
import type { Refusal } from '../../domains/restrictions';

export interface Checkout {
  link: CheckoutLink;
  inquiry: Inquiry;
  listing: Listing;
}

export interface PurchaseTerms {
  priceMinor: number;
  currency: Listing['currency'];
  leaseMonthCount: number | null;
}

const CLOSED_LINK_MESSAGES = {
  paid: 'This checkout link has already been paid.',
  revoked: 'This checkout link is no longer valid.',
  expired: 'This checkout link has expired.',
};

export async function findCheckout(
  transaction: Transaction,
  key: { id: string } | { tokenHash: string },
): Promise<Checkout | undefined> {
  const link = await transaction
    .selectFrom('checkoutLinks')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  if (!link) return undefined;
  const inquiry = await getInquiry(transaction, link.inquiryId);
  return { link, inquiry, listing: await getListing(transaction, inquiry.listingId) };
}

export function getCheckoutTerms({ link, inquiry }: Checkout): PurchaseTerms {
  return {
    priceMinor: link.amountMinor,
    currency: inquiry.currency,
    leaseMonthCount: link.leaseMonthCount,
  };
}

/** Returns the terms on which anyone may buy or lease, if the listing offers that. */
export function getListedTerms(listing: Listing, isLease: boolean): PurchaseTerms | undefined {
  const { canBuy, canLease } = getPurchaseOptions(listing);
  const { priceMinor, currency, leaseMonthCount } = listing;
  if (priceMinor === null || !(isLease ? canLease : canBuy)) return undefined;
  return { priceMinor, currency, leaseMonthCount: isLease ? leaseMonthCount : null };
}

export function getAmountDue({ priceMinor, leaseMonthCount }: PurchaseTerms): number {
  return calculateFirstInstallment(priceMinor, leaseMonthCount ?? 1);
}

export function getPaymentMethod(context: Context, amountMinor: number): 'card' | 'bank_transfer' {
  return amountMinor > context.getSettings(marketSettings).maxCardPaymentMinor
    ? 'bank_transfer'
    : 'card';
}

/** Returns why the name cannot be had on `terms` without the seller's agreement. */
export async function findTermsRestriction(
  context: Context,
  transaction: Transaction,
  listing: Listing,
  terms: PurchaseTerms,
): Promise<Refusal | undefined> {
  const restriction = await findPurchaseRestriction(context, transaction, listing);
  if (restriction) return restriction;
  if (!isEqual(getListedTerms(listing, terms.leaseMonthCount !== null), terms)) {
    return { code: 'price_changed', message: 'The seller has changed the price or terms.' };
  }
  if (!isPriceOnHold(listing, context.clock.now())) return undefined;
  return {
    code: 'price_on_hold',
    message: 'This price was just changed and cannot be paid yet. Try again later.',
  };
}

/** Returns why the link cannot be paid now. */
export async function findCheckoutRestriction(
  context: Context,
  transaction: Transaction,
  checkout: Checkout,
): Promise<Refusal | undefined> {
  const { link, listing } = checkout;
  const status =
    link.status === 'open' && link.expiresAt <= context.clock.now() ? 'expired' : link.status;
  if (status !== 'open') return { code: `link_${status}`, message: CLOSED_LINK_MESSAGES[status] };
  return link.followsListing
    ? findTermsRestriction(context, transaction, listing, getCheckoutTerms(checkout))
    : findPurchaseRestriction(context, transaction, listing);
}
