import { formatIsoDate } from '../lifecycle/format-iso-date';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_YEAR = 1985;
const MAX_YEAR = 2199;
const MAX_TEXT_LENGTH = 64;
const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const ZONED_TIMESTAMP = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::[\d.]+)?) ?(Z|[+-]\d\d(?::?\d\d)?)$/;
const TIME_SUFFIX = /(?:T|,?\s+(?:at\s+)?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[,.]?\s+/;

function formatInstant(timeMs: number): string | undefined {
  const date = new Date(timeMs);
  const year = date.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? formatIsoDate(date) : undefined;
}

function formatParts(yearText: string, monthText: string, dayText: string): string | undefined {
  if (!/^(?:\d\d){1,2}$/.test(yearText) || !/^\d\d?$/.test(dayText)) return undefined;
  let year = Number(yearText);
  if (yearText.length === 2) year += year >= MIN_YEAR % 100 ? 1900 : 2000;
  const monthIndex =
    monthText.length < 3
      ? Number(monthText) - 1
      : MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
  const timeMs = Date.UTC(year, monthIndex, Number(dayText));
  // Date.UTC carries an out-of-range day or month over to the next unit.
  return new Date(timeMs).getUTCMonth() === monthIndex ? formatInstant(timeMs) : undefined;
}

/** Reads a spreadsheet serial number, YYYYMMDD, or Unix time in seconds or milliseconds. */
function parseNumericDate(digits: string): string | undefined {
  const value = Number(digits);
  if (digits.length === 5) return formatInstant(SPREADSHEET_EPOCH_MS + value * DAY_MS);
  if (digits.length === 8)
    return formatParts(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  return formatInstant(digits.length <= 10 ? value * 1000 : value);
}

/**
 * Returns YYYY-MM-DD, or undefined if `text` is not a date. `order` applies only to numeric dates
 * that end with the year. A timestamp with an offset yields its UTC date.
 */
export function parseDate(text: string, order: DateOrder): string | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const digits = /^(\d{5,13})(?:[.,]\d+)?$/.exec(text)?.[1];
  if (digits) return parseNumericDate(digits);

  const [, date, time, offset] = ZONED_TIMESTAMP.exec(text) ?? [];
  if (date && offset) {
    const timeMs = Date.parse(`${date}T${time}${offset.length === 3 ? `${offset}:00` : offset}`);
    return parseDate(date, order) && formatInstant(timeMs);
  }

  const parts = text
    .replace(TIME_SUFFIX, '')
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return undefined;
  if (/^\d{4}$/.test(first)) return formatParts(first, second, third);
  const isMonthFirst = /^\D/.test(first) || (/^\d/.test(second) && order === 'month_first');
  return isMonthFirst ? formatParts(third, first, second) : formatParts(third, second, first);
}
