import type { Currency } from '../money/currency';
import { formatMoney } from '../money/format-money';
import type { LandingTheme } from './landing-themes';

export const SALE_METHODS = ['buy_now', 'make_offer', 'lease_to_own'] as const;

export type SaleMethod = (typeof SALE_METHODS)[number];

export const SALE_METHOD_LABELS: Record<SaleMethod, string> = {
  buy_now: 'Buy now',
  make_offer: 'Make offer',
  lease_to_own: 'Lease to own',
};

export const DEFAULT_LEASE_MONTH_COUNT = 12;

export interface ListingTerms {
  method: SaleMethod;
  currency: Currency;
  priceMinor: number | null;
  minOfferMinor: number | null;
  leaseMonthCount: number;
  /** Null inherits the seller's default. */
  headline: string | null;
  /** Null inherits the seller's default. */
  theme: LandingTheme | null;
  /** Private to the seller, like the two rules that depend on it. */
  floorPriceMinor: number | null;
  /** Accepts offers of at least `floorPriceMinor`. */
  autoAccept: boolean;
  /** Counters offers below `floorPriceMinor` with this amount. */
  autoCounterMinor: number | null;
}

export function formatAskingPrice(amountMinor: number, currency: string): string {
  return formatMoney(amountMinor, currency, { omitZeroFraction: true });
}

/** Returns a line such as "$4,800 · Buy now · offers from $2,000". */
export function describeListingTerms(
  terms: Pick<ListingTerms, 'method' | 'currency' | 'priceMinor'> &
    Partial<Pick<ListingTerms, 'minOfferMinor'>>,
): string {
  const { method, currency, priceMinor, minOfferMinor = null } = terms;
  const price = priceMinor === null ? '' : `${formatAskingPrice(priceMinor, currency)} · `;
  const minOffer =
    minOfferMinor === null ? '' : ` · offers from ${formatAskingPrice(minOfferMinor, currency)}`;
  return price + SALE_METHOD_LABELS[method] + minOffer;
}
