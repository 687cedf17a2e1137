export interface ItemPrice {
  /** Price per year. */
  priceMinor: number;
  /** Added once, whatever the term: a premium quote's excess or a restore fee. */
  surchargeMinor: number;
}

interface PricedItem extends ItemPrice {
  years: number;
}

export function calculateItemTotal({ priceMinor, years, surchargeMinor }: PricedItem): number {
  return priceMinor * years + surchargeMinor;
}

/** Σ(price × years) + surcharges, in minor units. All items must be in the same currency. */
export function calculateOrderTotal(items: readonly PricedItem[]): number {
  return items.reduce((totalMinor, item) => totalMinor + calculateItemTotal(item), 0);
}
