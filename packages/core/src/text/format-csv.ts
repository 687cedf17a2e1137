import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

/** Also matches text that looks escaped already, so that readDelimitedText restores it exactly. */
const FORMULA_PREFIX = /^(?:[\t\r]|[' ]*[=+\-@])/;

/**
 * Formats rows as CRLF-terminated CSV lines. Text that a spreadsheet would evaluate gets a leading
 * apostrophe, so pass a negative amount as a number.
 */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

/** Formats a file, or the first chunk of a stream. Excel needs the byte order mark for UTF-8. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return `\uFEFF${formatCsvRows([header])}${formatCsvRows(rows)}`;
}
