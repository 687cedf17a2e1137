import { setImmediate } from 'node:timers/promises';
import { findTable, type RowSource } from '@domain-manager/core/imports/find-table';
import type { ImportOptions } from '@domain-manager/core/imports/import-options-schema';
import { parsePortfolio, type Portfolio } from '@domain-manager/core/imports/parse-portfolio';
import type { DelimitedRow } from '@domain-manager/core/text/read-delimited-text';
import { MAX_UPLOAD_ROW_COUNT } from '@domain-manager/core/text/upload-limits';
import { maxBy } from 'es-toolkit';
import { ProblemError } from '../../infrastructure/http/problem';
import { createFileLimitError } from './file-errors';
import { openTextFile } from './open-text-file';
import { readWorkbook } from './read-workbook';

interface PortfolioFile extends Portfolio {
  /** The worksheet that was read. Null for text. */
  sheet: string | null;
  /** The worksheets that contain names. */
  sheets: string[];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

async function* readWithinRowLimit(readBatches: RowSource): AsyncGenerator<DelimitedRow[]> {
  let rowCount = 0;
  for await (const rows of readBatches()) {
    rowCount += rows.length;
    if (rowCount > MAX_UPLOAD_ROW_COUNT) throw createFileLimitError();
    yield rows;
    // Lets the process serve other requests during a large file.
    await setImmediate();
  }
}

/** Parses XLSX or delimited text. Without `options.sheet`, it reads the longest list of names. */
export async function readPortfolioFile(
  file: Buffer,
  options: ImportOptions,
): Promise<PortfolioFile> {
  const worksheets = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? await readWorkbook(file)
    : [{ name: null, ...openTextFile(file) }];
  const tables = [];
  for (const { name, rowCount, readBatches } of worksheets) {
    const table = await findTable(readBatches);
    if (table) tables.push({ ...table, sheet: name, rowCount });
  }
  const table = options.sheet
    ? tables.find(({ sheet }) => sheet === options.sheet)
    : maxBy(tables, ({ rowCount }) => rowCount);
  if (!table) {
    const detail = 'We found no domain names. Add a column of names such as example.com.';
    throw new ProblemError(400, 'validation_failed', detail);
  }
  const readBatches: RowSource = () => readWithinRowLimit(table.readBatches);
  return {
    ...(await parsePortfolio({ ...table, readBatches }, options)),
    sheet: table.sheet,
    sheets: tables.flatMap(({ sheet }) => sheet ?? []),
  };
}
