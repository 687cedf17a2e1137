import { UPLOAD_LIMIT_MESSAGE } from '@domain-manager/core/text/upload-limits';
import { createLimitError, ProblemError } from '../../infrastructure/http/problem';

export function createFileLimitError(detail = UPLOAD_LIMIT_MESSAGE): ProblemError {
  return createLimitError(detail);
}

export function createUnreadableFileError(): ProblemError {
  return new ProblemError(
    400,
    'validation_failed',
    "We can't read this file. Save it as CSV (UTF-8) or as an Excel workbook (.xlsx) without a password.",
  );
}

const MAX_CELL_COUNT = 10_000_000;

/** Empty cells take memory too, so the byte and row limits alone do not bound it. */
export function enforceCellLimit(cellCount: number): void {
  if (cellCount <= MAX_CELL_COUNT) return;
  throw createFileLimitError(
    'A file can have at most 10,000,000 cells. Remove the columns and empty rows you don’t need.',
  );
}
