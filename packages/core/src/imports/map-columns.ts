import { ALIASES_BY_FIELD, isContactHeader, toHeaderKey } from './column-aliases';
import type { Table } from './find-table';
import type { KnownFormat } from './known-formats';
import { parseCell } from './parse-cell';
import { PORTFOLIO_FIELDS, type ColumnMapping, type PortfolioField } from './portfolio-fields';

export interface Column {
  index: number;
  header: string;
  field: PortfolioField | null;
}

const MAX_COLUMN_COUNT = 500;
const MAX_EXCERPT_LENGTH = 60;

export function truncateCell(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

function listColumnIndexes({ headers, sampleRows }: Table): number[] {
  const widths = sampleRows.map(({ cells }) => cells.length);
  const columnCount = Math.min(headers.length || Math.max(0, ...widths), MAX_COLUMN_COUNT);
  return Array.from({ length: columnCount }, (_, index) => index);
}

function getSampleCells({ sampleRows }: Table, columnIndex: number): string[] {
  return sampleRows.flatMap(({ cells }) => cells[columnIndex] || []);
}

function isMostlyValid(field: PortfolioField, cells: string[]): boolean {
  const validCells = cells.filter((cell) => parseCell(field, cell, 'day_first') !== undefined);
  return validCells.length > cells.length / 2;
}

/** Maps by header. Among several columns for one field, the first with readable values wins. */
export function mapColumns(table: Table, format: KnownFormat | undefined): ColumnMapping {
  const mapping: ColumnMapping = { name: table.nameColumnIndex };
  const indexes = listColumnIndexes(table).filter((index) => index !== table.nameColumnIndex);
  const keys = table.headers.slice(0, MAX_COLUMN_COUNT).map(toHeaderKey);
  // A bare number is as likely a price as a date.
  const dateIndexes = indexes.filter((index) => {
    const cells = getSampleCells(table, index);
    return (
      cells.some((cell) => /\d\D+\d+\D+\d|[a-z]\W+\d/i.test(cell)) &&
      isMostlyValid('expiresOn', cells)
    );
  });

  for (const [field, aliases] of ALIASES_BY_FIELD) {
    const candidates = aliases
      .filter((alias) => !format?.ignoredKeys?.includes(alias))
      .flatMap((alias) => indexes.filter((index) => keys[index] === alias))
      .filter((index) => field !== 'renewalPriceMinor' || !dateIndexes.includes(index));
    const columnIndex =
      candidates.find((index) => isMostlyValid(field, getSampleCells(table, index))) ??
      candidates[0];
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }

  // The only column of dates is the expiry when it has no header, or just "Renewal".
  const expiryIndexes = dateIndexes.filter((index) => !keys[index] || keys[index] === 'renewal');
  if (expiryIndexes.length === 1) mapping.expiresOn ??= expiryIndexes[0];
  return mapping;
}

/** Lists all columns but those with contact details. */
export function listColumns(table: Table, mapping: ColumnMapping): Column[] {
  return listColumnIndexes(table).flatMap((index) => {
    const header = table.headers[index] ?? '';
    if (isContactHeader(header)) return [];
    const field = PORTFOLIO_FIELDS.find((candidate) => mapping[candidate] === index) ?? null;
    return { index, header: truncateCell(header), field };
  });
}
