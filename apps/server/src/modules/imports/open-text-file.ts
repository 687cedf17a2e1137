import { SAMPLE_ROW_COUNT, type RowSource } from '@domain-manager/core/imports/find-table';
import { readDelimitedChunks } from '@domain-manager/core/text/read-delimited-text';
import {
  MAX_UPLOAD_LINE_COUNT,
  MAX_UPLOAD_LINE_LENGTH,
  MAX_UPLOAD_ROW_COUNT,
} from '@domain-manager/core/text/upload-limits';
import { estimateTableSize } from './estimate-table-size';
import { enforceCellLimit, createFileLimitError, createUnreadableFileError } from './file-errors';

const [LINE_FEED, CARRIAGE_RETURN] = Buffer.from('\n\r');
const MIN_CHUNK_BYTE_COUNT = 100_000;
/** Leaves room for title rows and the header. */
const MAX_INPUT_ROW_COUNT = SAMPLE_ROW_COUNT + MAX_UPLOAD_ROW_COUNT;

function isLineStart(file: Buffer, offset: number): boolean {
  const previousByte = file[offset - 1];
  return (
    previousByte === LINE_FEED || (previousByte === CARRIAGE_RETURN && file[offset] !== LINE_FEED)
  );
}

function* decodeChunks(file: Buffer): Generator<string> {
  for (let offset = 0; offset < file.length;) {
    const minEndOffset = offset + MIN_CHUNK_BYTE_COUNT;
    let endOffset = minEndOffset;
    while (endOffset < file.length && !isLineStart(file, endOffset)) endOffset += 1;
    if (endOffset - minEndOffset > MAX_UPLOAD_LINE_LENGTH) throw createFileLimitError();
    yield file.toString('utf8', offset, endOffset);
    offset = endOffset;
  }
}

/** Checks delimited text against the upload limits. Its rows are parsed as they are read. */
export function openTextFile(file: Buffer): { rowCount: number; readBatches: RowSource } {
  if (file.includes(0)) throw createUnreadableFileError();
  const { lineCount, rowCount, cellCount } = estimateTableSize(file);
  if (rowCount > MAX_INPUT_ROW_COUNT || lineCount > MAX_UPLOAD_LINE_COUNT)
    throw createFileLimitError();
  enforceCellLimit(cellCount);
  return { rowCount, readBatches: () => readDelimitedChunks(decodeChunks(file)) };
}
