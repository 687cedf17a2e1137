import { findTable, SAMPLE_ROW_COUNT } from '@domain-manager/core/imports/find-table';
import type { ImportOptions } from '@domain-manager/core/imports/import-options-schema';
import { parsePortfolio, type Portfolio } from '@domain-manager/core/imports/parse-portfolio';
import {
  readDelimitedText,
  type DelimitedRow,
} from '@domain-manager/core/text/read-delimited-text';
import { exceedsUploadLimits, MAX_UPLOAD_ROW_COUNT } from '@domain-manager/core/text/upload-limits';
import { maxBy } from 'es-toolkit';
import { ProblemError } from '../../infrastructure/http/problem';
import { estimateTableSize } from './estimate-table-size';
import { assertCellLimit, createFileLimitError, createUnreadableFileError } from './file-errors';
import { readWorkbook } from './read-workbook';

interface PortfolioFile extends Portfolio {
  /** The worksheet that was read. Null for text. */
  sheet: string | null;
  /** The worksheets that contain names. */
  sheets: string[];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** Leaves room for title rows and the header. */
const MAX_INPUT_ROW_COUNT = SAMPLE_ROW_COUNT + MAX_UPLOAD_ROW_COUNT;

function readTextRows(file: Buffer): DelimitedRow[] {
  if (file.includes(0)) throw createUnreadableFileError();
  const { rowCount, cellCount } = estimateTableSize(file);
  if (rowCount > MAX_INPUT_ROW_COUNT) throw createFileLimitError();
  assertCellLimit(cellCount);
  const text = new TextDecoder().decode(file);
  if (exceedsUploadLimits(text)) throw createFileLimitError();
  return readDelimitedText(text, MAX_INPUT_ROW_COUNT + 1);
}

/** Parses XLSX or delimited text. Without `options.sheet`, it reads the longest list of names. */
export async function readPortfolioFile(
  file: Buffer,
  options: ImportOptions,
): Promise<PortfolioFile> {
  const worksheets = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? await readWorkbook(file)
    : [{ name: null, rows: readTextRows(file) }];
  const tables = worksheets.flatMap(({ name, rows }) => {
    const table = findTable(rows);
    return table ? { ...table, sheet: name } : [];
  });
  const table = options.sheet
    ? tables.find(({ sheet }) => sheet === options.sheet)
    : maxBy(tables, ({ rows }) => rows.length);
  if (!table) {
    const detail = 'We found no domain names. Add a column of names such as example.com.';
    throw new ProblemError(400, 'validation_failed', detail);
  }
  if (table.rows.length > MAX_UPLOAD_ROW_COUNT) throw createFileLimitError();
  return {
    ...parsePortfolio(table, options),
    sheet: table.sheet,
    sheets: tables.flatMap(({ sheet }) => sheet ?? []),
  };
}
