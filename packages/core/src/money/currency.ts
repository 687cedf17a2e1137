/** ISO 4217 codes accepted for listings and payments. Each has 100 minor units per major unit. */
export const CURRENCIES = ['USD', 'EUR', 'GBP'] as const;

export type Currency = (typeof CURRENCIES)[number];

export const MINOR_UNITS_PER_MAJOR_UNIT = 100;

/** The currency of registrations, renewals, restores and transfers. */
export const DEFAULT_CURRENCY: Currency = 'USD';

/** Upper bound of any amount that a user enters: 1,000,000,000.00. Requires a `bigint` column. */
export const MAX_AMOUNT_MINOR = 100_000_000_000;

export interface Money {
  amountMinor: number;
  currency: Currency;
}
