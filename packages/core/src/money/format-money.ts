import { MINOR_UNITS_PER_MAJOR_UNIT } from './currency';

// Constructing an Intl.NumberFormat is far slower than a format call, and lists format every row.
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigitCount: number): Intl.NumberFormat {
  const key = `${currency}:${fractionDigitCount}`;
  let formatter = formatterCache.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    formatterCache.set(key, formatter);
  }
  return formatter;
}

interface FormatOptions {
  /** Omits ".00" from whole amounts, as asking prices are usually written. */
  omitZeroFraction?: boolean;
}

function getFractionDigitCount(amountMinor: number, options: FormatOptions): number {
  return options.omitZeroFraction && amountMinor % MINOR_UNITS_PER_MAJOR_UNIT === 0 ? 0 : 2;
}

/** Formats for display: `formatMoney(129900, 'USD')` is "$1,299.00". */
export function formatMoney(
  amountMinor: number,
  currency: string,
  options: FormatOptions = {},
): string {
  const formatter = getFormatter(currency, getFractionDigitCount(amountMinor, options));
  // Adding 0 converts -0, which Intl prints with a sign, to 0.
  return formatter.format(amountMinor / MINOR_UNITS_PER_MAJOR_UNIT + 0);
}

/** Formats for a text input or a CSV cell, without symbol or grouping: 129900 is "1299.00". */
export function formatMajorUnits(amountMinor: number, options: FormatOptions = {}): string {
  return (amountMinor / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(
    getFractionDigitCount(amountMinor, options),
  );
}
