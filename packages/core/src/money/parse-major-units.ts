import { MINOR_UNITS_PER_MAJOR_UNIT } from './currency';

const CURRENCY_AFFIX = /^(?:US\$|[$€£]|USD|EUR|GBP)|(?:[$€£]|USD|EUR|GBP)$/gi;
const MAX_TEXT_LENGTH = 40;

// In each pattern, group 1 is the integer part and group 2 the optional fraction.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1299, 1299.5, 1299,50, .99
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,299 and 1,299.50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 299,50 and 1'299.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.299,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.299.000
];

/**
 * Converts typed major units to minor units without floating-point arithmetic: "500" is 50000.
 * Returns null for blank, negative or malformed text, and for "1.299", whose two readings differ
 * by a factor of 1,000. A currency symbol or code is ignored; `amountMinorSchema` checks the range.
 */
export function parseMajorUnits(text: string): number | null {
  const amountText = text.trim().replace(CURRENCY_AFFIX, '').trim();
  if (amountText.length > MAX_TEXT_LENGTH || !/\d/.test(amountText)) return null;

  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(amountText);
    if (!match) continue;
    const [, integerPart = '', fractionPart = ''] = match;
    const amountMinor =
      Number(integerPart.replace(/\D/g, '')) * MINOR_UNITS_PER_MAJOR_UNIT +
      Number(fractionPart.padEnd(2, '0'));
    return Number.isSafeInteger(amountMinor) ? amountMinor : null;
  }
  return null;
}
