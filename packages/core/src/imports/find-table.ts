import { findNameColumn, resemblesName } from '../names/find-name-column';
import type { DelimitedRow } from '../text/read-delimited-text';
import { MAX_UPLOAD_ROW_COUNT } from '../text/upload-limits';

export interface Table {
  /** Empty when the input has no header row. */
  headers: string[];
  rows: DelimitedRow[];
  nameColumnIndex: number;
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

/** Finds the header and the data rows, below any title rows. Returns undefined without names. */
export function findTable(inputRows: DelimitedRow[]): Table | undefined {
  const header = findNameColumn(inputRows);
  if (header) {
    return {
      headers: inputRows[header.headerRowIndex]?.cells ?? [],
      rows: inputRows.slice(header.headerRowIndex + 1),
      nameColumnIndex: header.columnIndex,
    };
  }

  const rows = inputRows.map(splitTypedLine);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const firstRowIndex = sampleRows.findIndex(({ cells }) => cells.some(isNameCell));
  const firstCells = rows[firstRowIndex]?.cells;
  if (!firstCells) return undefined;
  if (sampleRows.every((row) => splitWords(row).every(isNameCell)))
    return { headers: [], rows: flattenNameList(rows), nameColumnIndex: 0 };

  const nameColumnIndex = firstCells.findIndex(isNameCell);
  // A full-width row above the first name is a header with an unknown word for "domain".
  const headers = rows[firstRowIndex - 1]?.cells ?? [];
  return headers.length > 1 && headers.length >= firstCells.length && !/\d{4}/.test(headers.join())
    ? { headers, rows: rows.slice(firstRowIndex), nameColumnIndex }
    : { headers: [], rows, nameColumnIndex };
}
