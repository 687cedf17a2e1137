import type { Currency } from '../money/currency';
import { toDisplayName } from '../names/display-name';
import { isContactHeader } from './column-aliases';
import { createRowParser } from './create-row-parser';
import type { Table } from './find-table';
import type { ImportOptions } from './import-options-schema';
import { findKnownFormat } from './known-formats';
import { mapColumns, summarizeColumns, type ColumnSummary } from './map-columns';
import { isDateField } from './parse-cell';
import { analyzeDateOrder, type DateOrder } from './parse-date';
import type { PortfolioRow } from './portfolio-fields';

export interface Portfolio {
  rows: PortfolioRow[];
  rejectedRows: { line: number; reason: string }[];
  columns: ColumnSummary[];
  contactColumnCount: number;
  vendor: string | null;
  /** For rows that name no registrar. */
  registrar: string | null;
  /** For amounts that name no currency. */
  currency: Currency | null;
  /** A date with two readings. While `dateOrder` is null, rows with such dates are rejected. */
  ambiguousDate: string | null;
  dateOrder: DateOrder | null;
}

function findSoleCurrency(rows: readonly PortfolioRow[]): Currency | undefined {
  const currencies = new Set(
    rows.flatMap((row) => row.currency ?? row.acquisitionCurrency ?? row.renewalCurrency ?? []),
  );
  return currencies.size === 1 ? [...currencies][0] : undefined;
}

/** Converts a table from any registrar, marketplace or spreadsheet into portfolio rows. */
export function parsePortfolio(table: Table, options: ImportOptions = {}): Portfolio {
  const { headers } = table;
  const format = findKnownFormat(headers);
  const columns = summarizeColumns(table, options.columns ?? mapColumns(table, format));
  const { ambiguousDate, provenOrder } = analyzeDateOrder(
    columns
      .filter(({ field }) => field && isDateField(field))
      .flatMap(({ index }) => table.rows.map(({ cells }) => cells[index] ?? '')),
  );
  const formatOrder = ambiguousDate?.includes('/') ? format?.dateOrder : undefined;
  const dateOrder = options.dateOrder ?? provenOrder ?? formatOrder;
  const parseRow = createRowParser({ headerCount: headers.length, columns, dateOrder, format });

  const rows: PortfolioRow[] = [];
  const rejectedRows: Portfolio['rejectedRows'] = [];
  const lineByName = new Map<string, number>();
  for (const { line, cells } of table.rows) {
    // Concatenated exports repeat the header.
    if (cells.every((cell, index) => cell === headers[index])) continue;
    const result = parseRow(cells);
    if (!result.ok) {
      rejectedRows.push({ line, reason: result.reason });
      continue;
    }
    const { name } = result.row;
    const firstLine = lineByName.get(name);
    if (firstLine === undefined) {
      lineByName.set(name, line);
      rows.push(result.row);
    } else {
      rejectedRows.push({
        line,
        reason: `${toDisplayName(name)} is already on line ${firstLine}.`,
      });
    }
  }

  return {
    rows,
    rejectedRows,
    columns,
    contactColumnCount: headers.filter(isContactHeader).length,
    vendor: format?.vendor ?? null,
    registrar: options.registrar ?? (format?.isRegistrar ? format.vendor : null),
    currency: options.currency ?? format?.currency ?? findSoleCurrency(rows) ?? null,
    ambiguousDate: ambiguousDate ?? null,
    dateOrder: dateOrder ?? null,
  };
}
