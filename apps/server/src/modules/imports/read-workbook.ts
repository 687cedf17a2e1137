import { setImmediate } from 'node:timers/promises';
import type { DelimitedRow } from '@domain-manager/core/text/read-delimited-text';
import { MAX_UPLOAD_BYTE_COUNT } from '@domain-manager/core/text/upload-limits';
import { sumBy } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ProblemError } from '../../infrastructure/http/problem';
import { assertCellLimit, createFileLimitError, createUnreadableFileError } from './file-errors';

interface Worksheet {
  name: string;
  rows: DelimitedRow[];
}

/** DEFLATE expands at most about 1,000 times, so one chunk yields at most 16 MB. */
const CHUNK_BYTE_COUNT = 16_384;
const ADDRESS_ATTRIBUTE =
  /<(?:\w+:)?(?:c|row|dimension)\s(?:[^<]*?\s)?r(?:ef)?\s*=\s*["']([^<"']*)/g;
const LAST_ADDRESS = /^(?:\w+:)?([A-Z]{0,3})(\d+)$/;

/** Counts inflated bytes, because the sizes that an archive declares can be false. */
async function extractXmlEntries(archive: Buffer): Promise<Record<string, Buffer>> {
  const entries: Record<string, Buffer> = {};
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.xml(?:\.rels)?$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries[entry.name] = Buffer.concat(chunks.splice(0));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    if (byteCount > MAX_UPLOAD_BYTE_COUNT)
      throw createFileLimitError('A workbook can hold at most 50 MB of data. Save it as CSV.');
    await setImmediate();
  }
  return entries;
}

/** The reader allocates every cell up to the highest row and column that a sheet addresses. */
function countGridCells(xml: Buffer): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, reference = ''] of xml.toString('latin1').matchAll(ADDRESS_ATTRIBUTE)) {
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

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // A formula's result has binary noise and more decimals than the sheet displays.
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  return String(value ?? '')
    .replaceAll('\0', '')
    .trim();
}

export async function readWorkbook(file: Buffer): Promise<Worksheet[]> {
  try {
    const entries = await extractXmlEntries(file);
    assertCellLimit(sumBy(Object.values(entries), countGridCells));
    // Repacking guarantees that the reader sees only the entries that were measured.
    const sheets = await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 }).buffer));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map(formatCell);
        return cells.some(Boolean) ? { line: index + 1, cells } : [];
      }),
    }));
  } catch (error) {
    throw error instanceof ProblemError ? error : createUnreadableFileError();
  }
}
