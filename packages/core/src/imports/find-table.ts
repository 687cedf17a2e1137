import { findNameColumn, resemblesName } from '../names/find-name-column';
import type { DelimitedRow } from '../text/read-delimited-text';
import { MAX_UPLOAD_ROW_COUNT } from '../text/upload-limits';

/** Each call reads the rows again from the start, so that a large file is never held as rows. */
export type RowSource = () => AsyncIterable<DelimitedRow[]> | Iterable<DelimitedRow[]>;

interface TableLayout {
  /** Empty when the input has no header row. */
  headers: string[];
  nameColumnIndex: number;
  /** Converts any range of input rows to the data rows in it. */
  selectDataRows(inputRows: DelimitedRow[]): DelimitedRow[];
}

export interface Table extends Omit<TableLayout, 'selectDataRows'> {
  /** The first SAMPLE_ROW_COUNT data rows. */
  sampleRows: DelimitedRow[];
  readBatches: RowSource;
}

export const SAMPLE_ROW_COUNT = 50;

const LIST_MARKER = /^(?:[-*•]|\d+[.)])\s+/;

function isNameCell(cell: string): boolean {
  return resemblesName(cell) && !/[@\s]/.test(cell);
}

/** Splits a typed line such as "- example.com 14 Mar 2027" after its name. */
function splitTypedLine(row: DelimitedRow): DelimitedRow {
  if (row.cells.length > 1) return row;
  const text = (row.cells[0] ?? '').replace(LIST_MARKER, '');
  const [name = ''] = text.split(/\s/, 1);
  const cells = isNameCell(name) ? [name, text.slice(name.length).trim()] : [text];
  return { line: row.line, cells: cells.filter(Boolean) };
}

function splitWords({ cells }: DelimitedRow): string[] {
  return cells
    .join(' ')
    .trim()
    .split(/\s+/, MAX_UPLOAD_ROW_COUNT + 1);
}

/** Gives each word its own row. Stops one row past the limit. */
function flattenNameList(rows: DelimitedRow[]): DelimitedRow[] {
  const nameRows: DelimitedRow[] = [];
  for (const row of rows) {
    for (const word of splitWords(row)) {
      if (nameRows.push({ line: row.line, cells: [word] }) > MAX_UPLOAD_ROW_COUNT) return nameRows;
    }
  }
  return nameRows;
}

function findLayout(firstRows: DelimitedRow[]): TableLayout | undefined {
  const header = findNameColumn(firstRows);
  const headerRow = header && firstRows[header.headerRowIndex];
  if (headerRow) {
    return {
      headers: headerRow.cells,
      nameColumnIndex: header.columnIndex,
      selectDataRows: (rows) => rows.filter(({ line }) => line > headerRow.line),
    };
  }

  const sampleRows = firstRows.slice(0, SAMPLE_ROW_COUNT).map(splitTypedLine);
  const firstRowIndex = sampleRows.findIndex(({ cells }) => cells.some(isNameCell));
  const firstRow = sampleRows[firstRowIndex];
  if (!firstRow) return undefined;
  if (sampleRows.every((row) => splitWords(row).every(isNameCell))) {
    return {
      headers: [],
      nameColumnIndex: 0,
      selectDataRows: (rows) => flattenNameList(rows.map(splitTypedLine)),
    };
  }

  // A full-width row above the first name is a header with an unknown word for "domain".
  const headers = sampleRows[firstRowIndex - 1]?.cells ?? [];
  const hasHeader =
    headers.length > 1 && headers.length >= firstRow.cells.length && !/\d{4}/.test(headers.join());
  return {
    headers: hasHeader ? headers : [],
    nameColumnIndex: firstRow.cells.findIndex(isNameCell),
    selectDataRows: (rows) =>
      rows.filter(({ line }) => !hasHeader || line >= firstRow.line).map(splitTypedLine),
  };
}

async function readFirstRows(readInput: RowSource, rowCount: number): Promise<DelimitedRow[]> {
  const firstRows: DelimitedRow[] = [];
  for await (const rows of readInput()) {
    if (firstRows.push(...rows.slice(0, rowCount - firstRows.length)) === rowCount) break;
  }
  return firstRows;
}

/** Finds the header and the data rows, below any title rows. Returns undefined without names. */
export async function findTable(readInput: RowSource): Promise<Table | undefined> {
  // One sample's worth of title rows can precede the sample.
  const firstRows = await readFirstRows(readInput, 2 * SAMPLE_ROW_COUNT);
  const layout = findLayout(firstRows);
  if (!layout) return undefined;
  const { headers, nameColumnIndex, selectDataRows } = layout;
  return {
    headers,
    nameColumnIndex,
    sampleRows: selectDataRows(firstRows).slice(0, SAMPLE_ROW_COUNT),
    async *readBatches() {
      for await (const rows of readInput()) yield selectDataRows(rows);
    },
  };
}
