import { readDelimitedText, type DelimitedRow } from '../text/read-delimited-text';
import {
  BINARY_FILE_MESSAGE,
  exceedsUploadLimits,
  isBinaryFile,
  MAX_UPLOAD_ROW_COUNT,
  UPLOAD_LIMIT_MESSAGE,
} from '../text/upload-limits';
import { findNameColumn, resemblesName } from './find-name-column';
import { createNameError } from './name-error';
import { normalizeNameSyntax } from './normalize-name';

export interface NameList {
  /** Normalized, without duplicates, in input order. Extensions are not checked. */
  names: string[];
  invalidEntries: { line: number; input: string; message: string }[];
  duplicateCount: number;
  /** One-based. Set when a table without a header has names in other columns too. */
  inferredColumnNumber?: number;
}

export type NameListResult = ({ ok: true } & NameList) | { ok: false; message: string };

const SAMPLE_ROW_COUNT = 100;
const TOKEN_SEPARATOR = /[\s,;，；、|•*"'`“”‘’<>()[\]]+|:(?=\s|$)/;

/**
 * Returns the index of the first column of names in a table without a header, or undefined if
 * the rows are a plain list in which every column holds names.
 */
function inferNameColumnIndex(rows: DelimitedRow[]): number | undefined {
  if (rows.length < 2) return undefined;
  const scores: number[] = [];
  for (const { cells } of rows.slice(0, SAMPLE_ROW_COUNT)) {
    for (const [index, cell] of cells.entries()) {
      const isAttribute = index > 0 && /[/@]/.test(cell) && !cells[0]?.includes('/');
      const score = resemblesName(cell) && !isAttribute ? 1 : -1;
      scores[index] = (scores[index] ?? 0) + (cell === '' ? 0 : score);
    }
  }
  const columnIndex = scores.findIndex((score) => score > 0);
  return columnIndex >= 0 && scores.some((score) => score < -1) ? columnIndex : undefined;
}

/**
 * Removes the header and any title rows. A header with one cell heads a list rather than a column,
 * so the names beside and above it count too.
 */
function selectDataRows(allRows: DelimitedRow[]): {
  rows: DelimitedRow[];
  headerColumnIndex?: number;
} {
  const header = findNameColumn(allRows);
  if (!header) return { rows: allRows };
  const rows = allRows.slice(header.headerRowIndex + 1);
  if (allRows[header.headerRowIndex]?.cells.length !== 1)
    return { rows, headerColumnIndex: header.columnIndex };
  const precedingRows = allRows
    .slice(0, header.headerRowIndex)
    .filter(({ cells: [cell = ''] }) => resemblesName(cell) && normalizeNameSyntax(cell).ok);
  return { rows: [...precedingRows, ...rows] };
}

/** Drops bullets, numbering and remarks beside a name. Text without any name is kept whole. */
function extractEntries(text: string): string[] {
  const entries = text.replace(/\s#.*/, '').split(TOKEN_SEPARATOR).filter(resemblesName);
  return entries.length > 0 ? entries : [text];
}

/** Reads names from a pasted list, in any layout, or from the domain column of an export. */
export function parseNameList(text: string): NameListResult {
  if (exceedsUploadLimits(text)) return { ok: false, message: UPLOAD_LIMIT_MESSAGE };
  if (isBinaryFile(text)) return { ok: false, message: BINARY_FILE_MESSAGE };

  const allRows = readDelimitedText(text, MAX_UPLOAD_ROW_COUNT + SAMPLE_ROW_COUNT);
  const { rows, headerColumnIndex } = selectDataRows(allRows);
  if (rows.length > MAX_UPLOAD_ROW_COUNT) return { ok: false, message: UPLOAD_LIMIT_MESSAGE };
  const columnIndex = headerColumnIndex ?? inferNameColumnIndex(rows);

  const names = new Set<string>();
  const invalidEntries: NameList['invalidEntries'] = [];
  let entryCount = 0;
  for (const { line, cells } of rows) {
    const nameCells = columnIndex === undefined ? cells : cells.slice(columnIndex, columnIndex + 1);
    if (nameCells[0]?.startsWith('#')) continue;
    for (const input of nameCells.filter((cell) => cell !== '').flatMap(extractEntries)) {
      entryCount += 1;
      if (entryCount > MAX_UPLOAD_ROW_COUNT) return { ok: false, message: UPLOAD_LIMIT_MESSAGE };
      let result = normalizeNameSyntax(input);
      if (result.ok && !result.name.includes('.')) result = createNameError('missing_tld');
      if (result.ok) names.add(result.name);
      else invalidEntries.push({ line, input, message: result.message });
    }
  }
  const duplicateCount = entryCount - invalidEntries.length - names.size;
  const isAmbiguous =
    headerColumnIndex === undefined &&
    columnIndex !== undefined &&
    rows.some(({ cells }) =>
      cells.some((cell, index) => index !== columnIndex && resemblesName(cell)),
    );
  const inferredColumnNumber = isAmbiguous ? columnIndex + 1 : undefined;
  return { ok: true, names: [...names], invalidEntries, duplicateCount, inferredColumnNumber };
}
