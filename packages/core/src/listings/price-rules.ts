import type { Money } from '../money/currency';
import { formatAskingPrice, type ListingTerms } from './listing';

export const PRICE_ROUNDINGS = ['nearest_1', 'nearest_10', 'nearest_100', 'ending_99'] as const;

export type PriceRounding = (typeof PRICE_ROUNDINGS)[number];

/** A rounded price is a multiple of `stepMinor`, less `offsetMinor`. */
const ROUNDING_STEPS: Record<PriceRounding, { stepMinor: number; offsetMinor: number }> = {
  nearest_1: { stepMinor: 100, offsetMinor: 0 },
  nearest_10: { stepMinor: 1000, offsetMinor: 0 },
  nearest_100: { stepMinor: 10_000, offsetMinor: 0 },
  ending_99: { stepMinor: 10_000, offsetMinor: 100 },
};

/** Rounding never yields zero or reverses the direction of the change; it is skipped instead. */
export function adjustPrice(priceMinor: number, percent: number, rounding: PriceRounding): number {
  const { stepMinor, offsetMinor } = ROUNDING_STEPS[rounding];
  const exactMinor = Math.max(1, Math.round((priceMinor * (100 + percent)) / 100));
  const roundedMinor = Math.round((exactMinor + offsetMinor) / stepMinor) * stepMinor - offsetMinor;
  const reversesDirection = (roundedMinor - priceMinor) * percent < 0;
  return roundedMinor <= 0 || reversesDirection ? exactMinor : roundedMinor;
}

/** Sets the price, and lowers the minimum offer and the automatic counter to it where needed. */
export function applyPrice<Terms extends ListingTerms>(terms: Terms, priceMinor: number): Terms {
  const capAmount = (amountMinor: number | null): number | null =>
    amountMinor === null ? null : Math.min(amountMinor, priceMinor);
  return {
    ...terms,
    priceMinor,
    minOfferMinor: capAmount(terms.minOfferMinor),
    autoCounterMinor: capAmount(terms.autoCounterMinor),
  };
}

type PriceTerms = Partial<
  Pick<ListingTerms, 'priceMinor' | 'floorPriceMinor' | 'autoAccept' | 'autoCounterMinor'>
>;

function getAskingPrice(terms: PriceTerms): number | null {
  return terms.priceMinor ?? null;
}

function getLowestPrice(terms: PriceTerms): number | null {
  return (
    (terms.autoAccept ? terms.floorPriceMinor : (terms.autoCounterMinor ?? terms.priceMinor)) ??
    null
  );
}

/**
 * Describes a new price that is probably a mistake: below `cost`, or less than half the previous
 * one. An automatic counter counts as a price, and so does the floor with automatic acceptance.
 * Currencies compare at face value, which is close enough for USD, EUR and GBP to detect a
 * misplaced digit.
 */
export function findPriceWarning(
  before: PriceTerms | null,
  after: PriceTerms,
  cost: Money | null,
): string | null {
  for (const getPrice of [getAskingPrice, getLowestPrice]) {
    const beforeMinor = before && getPrice(before);
    const afterMinor = getPrice(after);
    if (afterMinor === null || afterMinor === beforeMinor) continue;
    if (cost && afterMinor < cost.amountMinor) {
      return `Below its cost of ${formatAskingPrice(cost.amountMinor, cost.currency)}`;
    }
    if (beforeMinor !== null && afterMinor * 2 < beforeMinor) return 'Cut by more than half';
  }
  return null;
}
