import type { Currency } from '../money/currency';
import { toDisplayName } from '../names/display-name';
import { isContactHeader } from './column-aliases';
import { createRowParser, type RowParser } from './create-row-parser';
import type { Table } from './find-table';
import type { ImportOptions } from './import-options-schema';
import { findKnownFormat } from './known-formats';
import { listColumns, mapColumns } from './map-columns';
import type { DateOrder } from './parse-date';
import type { PortfolioRow } from './portfolio-fields';
import { scanTable, type ColumnSummary } from './scan-table';

interface RejectedRow {
  line: number;
  reason: string;
}

export interface PortfolioBatch {
  rows: PortfolioRow[];
  rejectedRows: RejectedRow[];
}

export interface Portfolio {
  /** Parses the rows as they are consumed. */
  readBatches(): AsyncIterable<PortfolioBatch>;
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

async function* parseBatches(table: Table, parseRow: RowParser): AsyncGenerator<PortfolioBatch> {
  const lineByName = new Map<string, number>();
  for await (const inputRows of table.readBatches()) {
    const rows: PortfolioRow[] = [];
    const rejectedRows: RejectedRow[] = [];
    for (const { line, cells } of inputRows) {
      // Concatenated exports repeat the header.
      if (cells.every((cell, index) => cell === table.headers[index])) continue;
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
        const reason = `${toDisplayName(name)} is already on line ${firstLine}.`;
        rejectedRows.push({ line, reason });
      }
    }
    yield { rows, rejectedRows };
  }
}

async function findSingleCurrency(
  batches: AsyncIterable<PortfolioBatch>,
): Promise<Currency | null> {
  let singleCurrency: Currency | null = null;
  for await (const { rows } of batches) {
    for (const row of rows) {
      const currency = row.currency ?? row.acquisitionCurrency ?? row.renewalCurrency;
      if (!currency) continue;
      singleCurrency ??= currency;
      if (currency !== singleCurrency) return null;
    }
  }
  return singleCurrency;
}

/** Converts a table from any registrar, marketplace or spreadsheet into portfolio rows. */
export async function parsePortfolio(
  table: Table,
  options: ImportOptions = {},
): Promise<Portfolio> {
  const { headers } = table;
  const format = findKnownFormat(headers);
  const { columns, ambiguousDate, provenOrder } = await scanTable(
    table,
    listColumns(table, options.columns ?? mapColumns(table, format)),
  );
  const formatOrder = ambiguousDate?.includes('/') ? format?.dateOrder : undefined;
  const dateOrder = options.dateOrder ?? provenOrder ?? formatOrder;
  const parseRow = createRowParser({ headerCount: headers.length, columns, dateOrder, format });
  const readBatches: Portfolio['readBatches'] = () => parseBatches(table, parseRow);

  return {
    readBatches,
    columns,
    contactColumnCount: headers.filter(isContactHeader).length,
    vendor: format?.vendor ?? null,
    registrar: options.registrar ?? (format?.isRegistrar ? format.vendor : null),
    currency: options.currency ?? format?.currency ?? (await findSingleCurrency(readBatches())),
    ambiguousDate: ambiguousDate ?? null,
    dateOrder: dateOrder ?? null,
  };
}
