import { MINOR_UNITS_PER_MAJOR_UNIT } from './currency';

const MAX_CACHED_TEXT_COUNT = 1000;

type AmountFormatter = (amountMinor: number) => string;

// Constructing an Intl.NumberFormat is far slower than a format call, and lists format every row.
const formatterCache = new Map<string, AmountFormatter>();

/** Caches the texts too, since a portfolio repeats a few prices thousands of times. */
function createFormatter(currency: string, fractionDigitCount: number): AmountFormatter {
  const numberFormat = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
  const textByAmount = new Map<number, string>();
  return (amountMinor) => {
    let text = textByAmount.get(amountMinor);
    if (text === undefined) {
      if (textByAmount.size >= MAX_CACHED_TEXT_COUNT) textByAmount.clear();
      // Adding 0 converts -0, which Intl prints with a sign, to 0.
      text = numberFormat.format(amountMinor / MINOR_UNITS_PER_MAJOR_UNIT + 0);
      textByAmount.set(amountMinor, text);
    }
    return text;
  };
}

function getFormatter(currency: string, fractionDigitCount: number): AmountFormatter {
  const key = `${currency}:${fractionDigitCount}`;
  let formatter = formatterCache.get(key);
  if (!formatter) {
    formatter = createFormatter(currency, fractionDigitCount);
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
  return getFormatter(currency, getFractionDigitCount(amountMinor, options))(amountMinor);
}

/** Formats for a text input or a CSV cell, without symbol or grouping: 129900 is "1299.00". */
export function formatMajorUnits(amountMinor: number, options: FormatOptions = {}): string {
  return (amountMinor / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(
    getFractionDigitCount(amountMinor, options),
  );
}
