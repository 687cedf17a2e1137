import { CURRENCIES, DEFAULT_CURRENCY, type Currency, type Money } from '../money/currency';

export interface CostComponents {
  /** The currency of `acquisitionPriceMinor` and `externalRenewalsMinor`. */
  acquisitionCurrency: string | null;
  acquisitionPriceMinor: number | null;
  externalRenewalsMinor: number | null;
  /** Renewals, restores and transfers that were ordered here, in DEFAULT_CURRENCY. */
  orderedRenewalsMinor: number;
}

/** Returns one amount per currency that was paid, or none if the cost is zero or unknown. */
export function calculateLifetimeCost(components: CostComponents): Money[] {
  const enteredCurrency = components.acquisitionCurrency ?? DEFAULT_CURRENCY;
  const enteredMinor =
    (components.acquisitionPriceMinor ?? 0) + (components.externalRenewalsMinor ?? 0);
  return CURRENCIES.map((currency) => ({
    currency,
    amountMinor:
      (currency === enteredCurrency ? enteredMinor : 0) +
      (currency === DEFAULT_CURRENCY ? components.orderedRenewalsMinor : 0),
  })).filter(({ amountMinor }) => amountMinor > 0);
}

/** Returns null if `lifetimeCost` is unknown or any part of it is not in `currency`. */
export function getComparableCost(
  lifetimeCost: readonly Money[],
  currency: Currency,
): number | null {
  const [cost, ...otherCosts] = lifetimeCost;
  return cost?.currency === currency && otherCosts.length === 0 ? cost.amountMinor : null;
}
