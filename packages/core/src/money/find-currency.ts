import { CURRENCIES, type Currency } from './currency';

const CURRENCY_PATTERNS: Record<Currency, RegExp> = {
  USD: /\$|(?:^|[^a-z])usd(?![a-z])/i,
  EUR: /€|(?:^|[^a-z])eur(?:os?)?(?![a-z])/i,
  GBP: /£|(?:^|[^a-z])gbp(?![a-z])/i,
};

/** Finds a currency's code or symbol in a cell or a column header. */
export function findCurrency(text: string): Currency | undefined {
  return CURRENCIES.find((currency) => CURRENCY_PATTERNS[currency].test(text));
}
