import { setImmediate } from 'node:timers/promises';
import type { RowSource } from '@domain-manager/core/imports/find-table';
import type { DelimitedRow } from '@domain-manager/core/text/read-delimited-text';
import { MAX_UPLOAD_BYTE_COUNT } from '@domain-manager/core/text/upload-limits';
import { sumBy } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { ProblemError } from '../../infrastructure/http/problem';
import { enforceCellLimit, createFileLimitError, createUnreadableFileError } from './file-errors';
import { readSheetsInSubprocess } from './read-sheets-in-subprocess';

interface Worksheet {
  name: string;
  rowCount: number;
  readBatches: RowSource;
}

const MAX_DEFLATE_RATIO = 1032;
/** One chunk inflates to at most 17 MB. */
const CHUNK_BYTE_COUNT = 16_384;
const BATCH_ROW_COUNT = 1000;
const ADDRESS_ATTRIBUTE =
  /<(?:\w+:)?(?:c|row|dimension)\s(?:[^<]*?\s)?r(?:ef)?\s*=\s*["']([^<"']*)/g;
const LAST_ADDRESS = /^(?:\w+:)?([A-Z]{0,3})(\d+)$/;

/** Counts inflated bytes, because the sizes that an archive declares can be false. */
async function extractXmlEntries(archive: Buffer): Promise<Record<string, Buffer>> {
  const entries: Record<string, Buffer> = {};
  const xml = Buffer.alloc(Math.min(MAX_UPLOAD_BYTE_COUNT, archive.length * MAX_DEFLATE_RATIO));
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.xml(?:\.rels)?$/.test(entry.name)) return;
    let entryOffset: number | undefined;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      entryOffset ??= byteCount;
      if (byteCount + chunk.length <= xml.length) xml.set(chunk, byteCount);
      byteCount += chunk.length;
      if (isFinal) entries[entry.name] = xml.subarray(entryOffset, byteCount);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    if (byteCount > xml.length)
      throw createFileLimitError('A workbook can hold at most 50 MB of data. Save it as CSV.');
    await setImmediate();
  }
  return entries;
}

/** Scans `xml` in parts that end before a tag, because one string would double its memory. */
function* findCellReferences(xml: Buffer): Generator<string> {
  for (let offset = 0; offset < xml.length;) {
    const tagOffset = xml.indexOf('<', offset + CHUNK_BYTE_COUNT);
    const text = xml.toString('latin1', offset, tagOffset < 0 ? xml.length : tagOffset);
    for (const [, reference = ''] of text.matchAll(ADDRESS_ATTRIBUTE)) yield reference;
    offset += text.length;
  }
}

/** The reader allocates every cell up to the highest row and column that a sheet addresses. */
function countGridCells(xml: Buffer): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const reference of findCellReferences(xml)) {
    const [, letters, digits] = LAST_ADDRESS.exec(reference) ?? [];
    if (letters === undefined) throw createUnreadableFileError();
    let columnNumber = 0;
    for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(digits));
  }
  if (rowCount > 2 ** 20) throw createFileLimitError();
  return rowCount * columnCount;
}

/** Repacking guarantees that the reader sees only the entries that were measured. */
async function repackWithinLimits(archive: Buffer): Promise<Buffer> {
  const entries = await extractXmlEntries(archive);
  enforceCellLimit(sumBy(Object.values(entries), countGridCells));
  return Buffer.from(zipSync(entries, { level: 1 }).buffer);
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // A formula's result has binary noise and more decimals than the sheet displays.
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  return String(value ?? '')
    .replaceAll('\0', '')
    .trim();
}

function* convertRows(data: unknown[][]): Generator<DelimitedRow[]> {
  for (let offset = 0; offset < data.length; offset += BATCH_ROW_COUNT) {
    yield data.slice(offset, offset + BATCH_ROW_COUNT).flatMap((values, index) => {
      const cells = values.map(formatCell);
      return cells.some(Boolean) ? { line: offset + index + 1, cells } : [];
    });
  }
}

export async function readWorkbook(file: Buffer): Promise<Worksheet[]> {
  const archive = await repackWithinLimits(file).catch((error: unknown) => {
    throw error instanceof ProblemError ? error : createUnreadableFileError();
  });
  const sheets = await readSheetsInSubprocess(archive);
  if (!sheets) throw createUnreadableFileError();
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rowCount: sumBy(data, (values) => Number(values.some(Boolean))),
    readBatches: () => convertRows(data),
  }));
}
