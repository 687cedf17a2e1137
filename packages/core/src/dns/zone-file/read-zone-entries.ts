export interface ZoneToken {
  /** Without the surrounding quotes; escapes are unresolved. */
  text: string;
  isQuoted: boolean;
}

/** One directive or record. Parentheses continue it over several lines (RFC 1035, section 5.1). */
export interface ZoneEntry {
  line: number;
  /** An indented record has no owner name and inherits the previous one. */
  isIndented: boolean;
  tokens: ZoneToken[];
  error?: string;
}

/** The longest TXT value, with every octet written as a four-character escape. */
const MAX_ENTRY_LENGTH = 270_000;

// A comment, a quoted string, an unquoted word, or any other single character.
const TOKEN = /;.*|"((?:[^"\\]|\\.)*)"|((?:[^\s;()"\\]|\\.)+)|\S/gs;

/** Appends the tokens of `text` to `entry` and returns the change in parenthesis depth. */
function appendTokens(entry: ZoneEntry, text: string): number {
  let depthChange = 0;
  for (const [match, quotedText, word] of text.matchAll(TOKEN)) {
    if (quotedText !== undefined) entry.tokens.push({ text: quotedText, isQuoted: true });
    else if (word !== undefined) entry.tokens.push({ text: word, isQuoted: false });
    else if (match === '(') depthChange += 1;
    else if (match === ')') depthChange -= 1;
    else if (!match.startsWith(';')) entry.error = 'A quotation mark or escape is not closed';
  }
  return depthChange;
}

/** Yields entries lazily, so that a caller can stop at a limit without reading the whole file. */
export function* readZoneEntries(zoneText: string): Generator<ZoneEntry> {
  let entry: ZoneEntry | null = null;
  let entryLength = 0;
  let depth = 0;
  let line = 0;

  for (const [, text = ''] of zoneText.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    line += 1;
    if (text === '') continue;
    entry ??= { line, isIndented: /^\s/.test(text), tokens: [] };
    entryLength += text.length;
    if (entryLength > MAX_ENTRY_LENGTH) entry.error = 'The record is too long';
    else depth += appendTokens(entry, text);
    if (depth < 0) entry.error = 'A closing parenthesis has no opening one';
    if (depth > 0 && !entry.error) continue;

    if (entry.tokens.length > 0 || entry.error) yield entry;
    entry = null;
    entryLength = 0;
    depth = 0;
  }
  if (entry) {
    yield { ...entry, error: 'A parenthesis is not closed, so the rest of the file was not read' };
  }
}
