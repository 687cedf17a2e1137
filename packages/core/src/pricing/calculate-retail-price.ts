import type { ItemPrice } from './calculate-total';

const BASIS_POINTS_PER_UNIT = 10_000;

/** Adds `markupPercent` to `costMinor / years` and rounds up to a whole minor unit. */
export function applyMarkup(costMinor: number, markupPercent: number, years = 1): number {
  // Integer basis points keep the product exact: 1000 * 1.1 would round up to 1101.
  const factor = BASIS_POINTS_PER_UNIT + Math.round(markupPercent * 100);
  return Math.ceil((costMinor * factor) / (BASIS_POINTS_PER_UNIT * years));
}

interface ProviderQuote {
  /** The provider's cost of a standard name for the whole term. */
  standardCostMinor: number;
  /** The provider's cost of this name for the whole term, if the name is premium. */
  premiumCostMinor?: number | null;
  years: number;
  markupPercent: number;
}

/**
 * Derives the per-year price from the cost of the whole term, so that a first-year promotion
 * never sells later years below cost. A premium name's excess becomes the surcharge.
 */
export function calculateRetailPrice(quote: ProviderQuote): ItemPrice {
  const priceMinor = applyMarkup(quote.standardCostMinor, quote.markupPercent, quote.years);
  const premiumTotalMinor = applyMarkup(quote.premiumCostMinor ?? 0, quote.markupPercent);
  return { priceMinor, surchargeMinor: Math.max(0, premiumTotalMinor - priceMinor * quote.years) };
}
