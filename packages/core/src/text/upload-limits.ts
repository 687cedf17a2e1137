export const MAX_UPLOAD_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_UPLOAD_ROW_COUNT = 200_000;
export const UPLOAD_LIMIT_MESSAGE = 'A list can be at most 50 MB and 200,000 rows.';
export const BINARY_FILE_MESSAGE =
  "This file isn't plain text. Save it as CSV (UTF-8) and try again.";

/** Above the row limit, because a spreadsheet can export all of its 1,048,576 rows, even empty. */
export const MAX_UPLOAD_LINE_COUNT = 1_100_000;
export const MAX_UPLOAD_LINE_LENGTH = 5_000_000;

/** Detects text that would take long to parse. Call it before `readDelimitedText` on an upload. */
export function exceedsUploadLimits(text: string): boolean {
  if (text.length > MAX_UPLOAD_BYTE_COUNT) return true;
  const lines = text.split(/\r\n?|\n/, MAX_UPLOAD_LINE_COUNT + 1);
  return (
    lines.length > MAX_UPLOAD_LINE_COUNT ||
    lines.some((line) => line.length > MAX_UPLOAD_LINE_LENGTH)
  );
}

/** Detects a workbook or a UTF-16 file that was decoded as UTF-8. */
export function isBinaryFile(text: string): boolean {
  return text.slice(0, 8).includes('\0');
}
