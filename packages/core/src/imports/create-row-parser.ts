import { findCurrency } from '../money/find-currency';
import { normalizeTrackedName } from '../names/normalize-tracked-name';
import { toHeaderKey } from './column-aliases';
import type { KnownFormat } from './known-formats';
import { truncateCell, type Column } from './map-columns';
import { describeExpectedValue, isDateField, parseCell } from './parse-cell';
import type { DateOrder } from './parse-date';
import { PORTFOLIO_FIELD_LABELS, type PortfolioField, type PortfolioRow } from './portfolio-fields';

interface RowLayout {
  headerCount: number;
  columns: Column[];
  dateOrder: DateOrder | undefined;
  format: KnownFormat | undefined;
}

export type RowParser = (cells: string[]) => RowResult;

type RowResult = { ok: true; row: PortfolioRow } | { ok: false; reason: string };

/** Adds one column's value to `row`, or returns the reason for rejecting the row. */
type ColumnReader = (cells: string[], row: Record<string, unknown>) => string | undefined;

/** The field that takes the currency written in an amount's cell or header. */
const CURRENCY_FIELDS: Partial<Record<PortfolioField, PortfolioField>> = {
  renewalPriceMinor: 'renewalCurrency',
  acquisitionPriceMinor: 'acquisitionCurrency',
  priceMinor: 'currency',
  floorPriceMinor: 'currency',
  minOfferMinor: 'currency',
};

/** Per column. It covers the dates of ten years. */
const MAX_CACHED_VALUE_COUNT = 4000;

function describeInvalidCell(field: PortfolioField, text: string): string {
  const subject = `${PORTFOLIO_FIELD_LABELS[field]} “${truncateCell(text)}”`;
  return isDateField(field) && parseCell(field, text, 'day_first')
    ? `${subject} can be read two ways. Choose whether the day or the month comes first.`
    : `${subject} should be ${describeExpectedValue(field)}.`;
}

function createTextReader(
  { field, index, header }: Column,
  { columns, format }: RowLayout,
): (cells: string[]) => string {
  if (field === 'nameservers' && /\d/.test(header)) {
    // "Nameserver 1" stands for all of the numbered columns.
    const siblings = columns.filter((column) => toHeaderKey(column.header) === toHeaderKey(header));
    return (cells) => siblings.flatMap((column) => cells[column.index] || []).join(' ');
  }
  const separator = field === 'group' ? format?.groupSeparator : undefined;
  return (cells) => (separator ? cells[index]?.split(separator)[0] : cells[index]) ?? '';
}

/** Returns false on a conflict, which only a currency field can have. */
function setField(row: Record<string, unknown>, field: PortfolioField, value: unknown): boolean {
  row[field] ??= value;
  return value === null || row[field] === value;
}

function createColumnReader(
  field: PortfolioField,
  column: Column,
  layout: RowLayout,
): ColumnReader {
  const readText = createTextReader(column, layout);
  const currencyField = CURRENCY_FIELDS[field];
  const headerCurrency = findCurrency(column.header);
  // Most columns repeat a few values.
  const valueByText = new Map<string, unknown>();
  return (cells, row) => {
    const text = readText(cells);
    if (valueByText.size > MAX_CACHED_VALUE_COUNT) valueByText.clear();
    if (!valueByText.has(text)) valueByText.set(text, parseCell(field, text, layout.dateOrder));
    const value = valueByText.get(text);
    if (value === undefined) return describeInvalidCell(field, text);
    const currency = currencyField && value !== null && (findCurrency(text) ?? headerCurrency);
    const isConsistent =
      setField(row, field, value) && (!currency || setField(row, currencyField, currency));
    return isConsistent ? undefined : 'This row has two different currencies for one price.';
  };
}

function rejectRow(nameText: string, reason: string): RowResult {
  // `join` copies. A concatenation would refer to the cells, and keep their whole chunk in memory.
  return { ok: false, reason: [truncateCell(nameText), reason].join(': ') };
}

export function createRowParser(layout: RowLayout): RowParser {
  const { columns, headerCount } = layout;
  const nameIndex = columns.find(({ field }) => field === 'name')?.index ?? -1;
  const columnReaders = columns.flatMap((column) =>
    column.field && column.field !== 'name' ? createColumnReader(column.field, column, layout) : [],
  );

  return (cells) => {
    const nameText = cells[nameIndex];
    if (!nameText) return { ok: false, reason: 'This row has no domain name.' };
    const result = normalizeTrackedName(nameText);
    if (!result.ok) return rejectRow(nameText, result.message);

    const row = { name: result.name };
    // An unquoted "1,299" spans two cells and shifts the rest of the row.
    let reason =
      headerCount > 0 && cells.slice(headerCount).some(Boolean)
        ? 'This row has more columns than the header. Put a value that has a comma in quotation marks.'
        : undefined;
    for (const readColumn of columnReaders) reason ??= readColumn(cells, row);
    return reason ? rejectRow(nameText, reason) : { ok: true, row };
  };
}
