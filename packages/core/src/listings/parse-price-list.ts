import { ALIASES_BY_FIELD, toHeaderKey } from '../imports/column-aliases';
import { MAX_AMOUNT_MINOR } from '../money/currency';
import { findCurrency } from '../money/find-currency';
import { parseMajorUnits } from '../money/parse-major-units';
import { findNameColumn } from '../names/find-name-column';
import { normalizeNameSyntax } from '../names/normalize-name';
import { readDelimitedText, type DelimitedRow } from '../text/read-delimited-text';
import { exceedsUploadLimits, UPLOAD_LIMIT_MESSAGE } from '../text/upload-limits';
import type { PriceEntry } from './listing-schemas';

interface PriceList {
  prices: Record<string, PriceEntry>;
  rejectedRows: { line: number; reason: string }[];
}

interface Columns {
  firstRowIndex: number;
  nameIndex: number;
  priceIndex: number;
  currencyIndex: number;
}

/** The size of one bulk job. */
const MAX_ROW_COUNT = 10_000;
const MAX_HEADER_ROW_COUNT = 50;

/** Without a header, only two columns are unambiguous. Returns null when no column is the price. */
function findColumns(rows: DelimitedRow[]): Columns | null {
  const header = findNameColumn(rows);
  if (!header) {
    const hasThirdColumn = rows.some(({ cells }) => cells.slice(2).some(Boolean));
    return hasThirdColumn
      ? null
      : { firstRowIndex: 0, nameIndex: 0, priceIndex: 1, currencyIndex: -1 };
  }
  const keys = (rows[header.headerRowIndex]?.cells ?? []).map(toHeaderKey);
  const priceHeader = ALIASES_BY_FIELD.get('priceMinor')?.find((key) => keys.includes(key));
  if (!priceHeader) return null;
  return {
    firstRowIndex: header.headerRowIndex + 1,
    nameIndex: header.columnIndex,
    priceIndex: keys.indexOf(priceHeader),
    currencyIndex: keys.indexOf('currency'),
  };
}

/** Adds the row to `prices`, or returns the reason for rejecting it. */
function addPrice(prices: PriceList['prices'], cells: string[], columns: Columns): string | null {
  const nameResult = normalizeNameSyntax(cells[columns.nameIndex] ?? '');
  if (!nameResult.ok) return nameResult.message;
  const { name } = nameResult;
  if (!name.includes('.')) return `${name} is not a domain name.`;
  if (name in prices) return `${name} is in the list more than once.`;

  const priceText = cells[columns.priceIndex] ?? '';
  const priceMinor = parseMajorUnits(priceText);
  // Afternic writes 0 for a name without a price.
  if (priceText === '' || priceMinor === 0) return `${name} has no price.`;
  if (priceMinor === null || priceMinor > MAX_AMOUNT_MINOR) {
    return `Write the price of ${name} like 1299 or 1,299.50.`;
  }

  const currencyText = cells[columns.currencyIndex] ?? '';
  const currency = findCurrency(currencyText || priceText);
  if (currencyText && !currency) return `The currency of ${name} must be USD, EUR or GBP.`;
  prices[name] = { priceMinor, ...(currency && { currency }) };
  return null;
}

/** Reads names and asking prices from a marketplace export or from pasted `name, price` lines. */
export function parsePriceList(
  text: string,
): ({ ok: true } & PriceList) | { ok: false; message: string } {
  if (exceedsUploadLimits(text)) return { ok: false, message: UPLOAD_LIMIT_MESSAGE };
  const allRows = readDelimitedText(text, MAX_HEADER_ROW_COUNT + MAX_ROW_COUNT + 1);
  const columns = findColumns(allRows);
  if (!columns) {
    return { ok: false, message: 'Add a first row with the column names Domain and Price.' };
  }
  const rows = allRows.slice(columns.firstRowIndex);
  if (rows.length > MAX_ROW_COUNT) {
    return { ok: false, message: 'A price list can have at most 10,000 rows.' };
  }

  const columnCount = allRows[columns.firstRowIndex - 1]?.cells.length ?? 2;
  const priceList: PriceList = { prices: {}, rejectedRows: [] };
  for (const { line, cells } of rows) {
    // An unquoted "1,299" spans two cells and would otherwise be read as 1.
    const reason = cells.slice(columnCount).some(Boolean)
      ? 'This row has too many columns. Put a price that has a comma in quotation marks.'
      : addPrice(priceList.prices, cells, columns);
    if (reason) priceList.rejectedRows.push({ line, reason });
  }
  return { ok: true, ...priceList };
}
