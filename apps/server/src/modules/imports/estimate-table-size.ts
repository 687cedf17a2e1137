const [QUOTE, LINE_FEED, CARRIAGE_RETURN, SPACE, TAB, COMMA, SEMICOLON, BAR] =
  Buffer.from('"\n\r \t,;|');

/** Counts the lines, the non-empty rows and the cells of delimited text without allocating them. */
export function estimateTableSize(bytes: Buffer): {
  lineCount: number;
  rowCount: number;
  cellCount: number;
} {
  let lineCount = 1;
  let rowCount = 0;
  let delimiterCount = 0;
  let isQuoted = false;
  let isRowCounted = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === CARRIAGE_RETURN || (byte === LINE_FEED && bytes[index - 1] !== CARRIAGE_RETURN))
      lineCount += 1;
    if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte === LINE_FEED || byte === CARRIAGE_RETURN) isRowCounted &&= isQuoted;
    else if (byte === COMMA || byte === TAB || byte === SEMICOLON || byte === BAR)
      delimiterCount += 1;
    else if (!isRowCounted && byte !== SPACE) {
      isRowCounted = true;
      rowCount += 1;
    }
  }
  return { lineCount, rowCount, cellCount: rowCount + delimiterCount };
}
