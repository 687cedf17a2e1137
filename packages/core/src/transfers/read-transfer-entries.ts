import { findNameColumn } from '../names/find-name-column';
import { readDelimitedText, type DelimitedRow } from '../text/read-delimited-text';

export interface TransferEntry {
  /** One-based. */
  line: number;
  name: string;
  authCode: string;
}

/** Most specific first: "Postal code" must not win over "EPP". */
const AUTH_CODE_HEADERS = [/auth|epp/i, /transfer.*(code|key)|secret|password/i, /^code$/i];
/** Spaces before a comma, semicolon or tab belong to that separator. */
const PAIR = /^([^\s,;|]*)(?:[^\S\t]*[,;\t]|\s+\|\s|[|\s])?(.*)$/s;
const QUOTED_FIELD = /^"((?:[^"]|"")*)"$/;
const IGNORED_LINE = /^(?:[\s,;"]*$|#|```|"?sep=|domains?[\s,;][^.]*$)/i;
const MAX_LINE_LENGTH = 1000;

function unquoteField(field: string): string {
  return QUOTED_FIELD.exec(field)?.[1]?.replaceAll('""', '"') ?? field;
}

/** A spreadsheet pads every row to the width of the widest one. */
function isPadded(rows: DelimitedRow[]): boolean {
  const width = rows[0]?.cells.length ?? 0;
  return rows.length > 1 && width > 2 && rows.every(({ cells }) => cells.length === width);
}

function readPairs(lines: string[], firstLine: number, hasPadding: boolean): TransferEntry[] {
  return lines.flatMap((sourceLine, index) => {
    const text = sourceLine.trim().slice(0, MAX_LINE_LENGTH);
    if (index + 1 < firstLine || IGNORED_LINE.test(text)) return [];
    const [, name = '', authCode = ''] =
      PAIR.exec(hasPadding ? text.replace(/^[,;|]+|(?:[,;|]\s*(?:"")?\s*)+$/g, '') : text) ?? [];
    return { line: index + 1, name: unquoteField(name), authCode: unquoteField(authCode.trim()) };
  });
}

/**
 * Reads unvalidated entries from a table with a header, or from lines in which the auth code is
 * everything after the first separator. Stops soon after `maxRowCount` rows.
 */
export function readTransferEntries(text: string, maxRowCount: number): TransferEntry[] {
  const rows = readDelimitedText(text, maxRowCount);
  const header = findNameColumn(rows);
  const headerRow = header && rows[header.headerRowIndex];
  const dataRows = header ? rows.slice(header.headerRowIndex + 1) : rows;

  // Two columns in the usual order are read as pairs, so that an unquoted code keeps its commas.
  if (!headerRow || (header.columnIndex === 0 && headerRow.cells.length <= 2)) {
    const lineLimit = rows.length < maxRowCount ? undefined : rows.at(-1)?.line;
    const lines = text.split(/\r\n?|\n/, lineLimit);
    return readPairs(lines, (headerRow?.line ?? 0) + 1, isPadded(dataRows));
  }

  const authCodeIndex = AUTH_CODE_HEADERS.map((pattern) =>
    headerRow.cells.findIndex((cell) => pattern.test(cell)),
  ).find((index) => index >= 0);
  return dataRows.map(({ line, cells }) => ({
    line,
    name: cells[header.columnIndex] ?? '',
    authCode: cells[authCodeIndex ?? -1] ?? '',
  }));
}
