import type { Table } from './find-table';
import { truncateCell, type Column } from './map-columns';
import { isDateField } from './parse-cell';
import { parseDate, type DateOrder } from './parse-date';

export interface ColumnSummary extends Column {
  /** The first value in the column. */
  example: string;
}

interface TableSummary {
  /** Omits the columns that are both unmapped and empty. */
  columns: ColumnSummary[];
  /** The first date with two readings. */
  ambiguousDate?: string;
  /** The order that the other dates prove. Undefined when they prove neither order or both. */
  provenOrder?: DateOrder;
}

/** A date that starts with its year has one reading. */
const YEAR_PREFIX = /^\d{4}/;

/** Reads `table` once for the facts that any of its rows can decide. */
export async function scanTable(table: Table, columns: Column[]): Promise<TableSummary> {
  const summaries = columns.map((column) => ({ ...column, example: '' }));
  const dateColumns = columns.filter(({ field }) => field && isDateField(field));
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: string | undefined;

  for await (const rows of table.readBatches()) {
    for (const summary of summaries) {
      const { index } = summary;
      summary.example ||= truncateCell(rows.find(({ cells }) => cells[index])?.cells[index] ?? '');
    }
    const texts = dateColumns.flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));
    for (const text of new Set(texts)) {
      if (YEAR_PREFIX.test(text)) continue;
      const dayFirstDate = parseDate(text, 'day_first');
      const monthFirstDate = parseDate(text, 'month_first');
      if (dayFirstDate === monthFirstDate) continue;
      if (dayFirstDate && monthFirstDate) ambiguousDate ??= text;
      else provenOrders.add(dayFirstDate ? 'day_first' : 'month_first');
    }
  }
  return {
    columns: summaries.filter(({ field, example }) => field !== null || example !== ''),
    ambiguousDate,
    provenOrder: provenOrders.size === 1 ? [...provenOrders][0] : undefined,
  };
}
