import { collectionSchema, notesSchema } from '../domains/domain-schemas';
import type { SaleMethod } from '../listings/listing';
import { MAX_AMOUNT_MINOR, type Currency } from '../money/currency';
import { findCurrency } from '../money/find-currency';
import { parseMajorUnits } from '../money/parse-major-units';
import { MAX_NAMESERVER_COUNT, splitNameservers } from '../names/nameservers';
import { normalizeHostname } from '../names/normalize-hostname';
import { parseDate, type DateOrder } from './parse-date';
import type { PortfolioField, PortfolioValues } from './portfolio-fields';

interface CellType<Value> {
  /** Returns null for an unset value and undefined for an invalid one. */
  parseText(text: string, dateOrder: DateOrder | undefined): Value | null | undefined;
  /** Completes the user's message "... should be". */
  expectation: string;
  /** Keeps text such as "n/a", which otherwise counts as blank. */
  isFreeText?: boolean;
}

const BLANK_TEXT = /^(?:[-–—?]+|#?n\/a|na|nan|none|null|unknown|not set|tbd|0000-00-00.*)$/i;
const TRUE_TEXT = /^(?:y|yes|t|true|on|1|x|✓|✔|enabled?|active|locked|auto.*)$/i;
const FALSE_TEXT =
  /^(?:n|no|f|false|off|0|disabled?|inactive|unlocked|manual.*|(?:do )?not? .*|auto.*(?:off|expire|delete))$/i;
const LEFT_STATUS = /^(?:sold|dropped|released|transferred[ _](?:out|away))$/i;
const METHOD_PATTERNS: [SaleMethod, RegExp][] = [
  ['lease_to_own', /lease/i],
  ['buy_now', /buy|fixed|\bbin\b/i],
  ['make_offer', /offer/i],
];

const dateType: CellType<string> = {
  expectation: 'a date such as 2027-03-14',
  parseText(text, dateOrder) {
    const dayFirstDate = parseDate(text, 'day_first');
    const monthFirstDate = parseDate(text, 'month_first');
    if (!dayFirstDate || !monthFirstDate || dayFirstDate === monthFirstDate)
      return dayFirstDate ?? monthFirstDate;
    return dateOrder && (dateOrder === 'day_first' ? dayFirstDate : monthFirstDate);
  },
};

const booleanType: CellType<boolean> = {
  expectation: 'yes or no',
  parseText: (text) => (FALSE_TEXT.test(text) ? false : TRUE_TEXT.test(text) || undefined),
};

const costType: CellType<number> = {
  expectation: 'an amount in USD, EUR or GBP such as 1,299.50',
  parseText(text) {
    const amountMinor = parseMajorUnits(text);
    return amountMinor !== null && amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : undefined;
  },
};

/** Marketplaces write 0 for a price that is not set. */
const priceType: CellType<number> = {
  ...costType,
  parseText(text) {
    const amountMinor = costType.parseText(text, undefined);
    return amountMinor === 0 || /^make (?:an )?offer$/i.test(text) ? null : amountMinor;
  },
};

const currencyType: CellType<Currency> = {
  expectation: 'USD, EUR or GBP',
  parseText: findCurrency,
};

const labelType: CellType<string> = {
  expectation: 'one line of at most 60 characters',
  isFreeText: true,
  parseText: (text) => collectionSchema.shape.name.safeParse(text).data,
};

const textType: CellType<string> = {
  expectation: 'at most 2,000 characters',
  isFreeText: true,
  parseText: (text) => notesSchema.shape.notes.safeParse(text).data,
};

function parseNameservers(text: string): string[] | undefined {
  const hostnames = new Set<string>();
  for (const input of splitNameservers(text)) {
    const result = normalizeHostname(input);
    if (!result.ok || !result.name.includes('.')) return undefined;
    if (hostnames.add(result.name).size > MAX_NAMESERVER_COUNT) return undefined;
  }
  return [...hostnames];
}

function parseLeaseMonths(text: string): number | null | undefined {
  const monthCount = Number(text.replace(/ ?months?$/i, ''));
  if (monthCount === 0) return null;
  return Number.isInteger(monthCount) && monthCount >= 2 && monthCount <= 60
    ? monthCount
    : undefined;
}

const CELL_TYPES: { [Field in PortfolioField]: CellType<PortfolioValues[Field]> } = {
  name: textType,
  expiresOn: dateType,
  registeredOn: dateType,
  registrar: labelType,
  autoRenew: booleanType,
  locked: booleanType,
  nameservers: { expectation: 'host names such as ns1.example.net', parseText: parseNameservers },
  renewalPriceMinor: costType,
  renewalCurrency: currencyType,
  acquisitionPriceMinor: costType,
  acquisitionCurrency: currencyType,
  acquiredOn: dateType,
  group: labelType,
  portfolio: labelType,
  notes: textType,
  hasLeft: { expectation: 'text', parseText: (text) => LEFT_STATUS.test(text) },
  priceMinor: priceType,
  currency: currencyType,
  floorPriceMinor: priceType,
  minOfferMinor: priceType,
  method: {
    expectation: 'Buy now, Make offer or Lease to own',
    parseText: (text) => METHOD_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0],
  },
  leaseToOwn: booleanType,
  maxLeaseMonths: { expectation: 'a number from 2 to 60', parseText: parseLeaseMonths },
  hidden: booleanType,
  authCode: textType,
};

export function isDateField(field: PortfolioField): boolean {
  return CELL_TYPES[field] === dateType;
}

export function describeExpectedValue(field: PortfolioField): string {
  return CELL_TYPES[field].expectation;
}

/** Returns null for a blank cell, and undefined for invalid text or a date that needs `dateOrder`. */
export function parseCell<Field extends PortfolioField>(
  field: Field,
  text: string,
  dateOrder: DateOrder | undefined,
): PortfolioValues[Field] | null | undefined {
  const cellType: CellType<PortfolioValues[Field]> = CELL_TYPES[field];
  if (text === '' || (!cellType.isFreeText && BLANK_TEXT.test(text))) return null;
  return cellType.parseText(text, dateOrder);
}
