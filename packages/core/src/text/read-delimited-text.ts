import Papa from 'papaparse';

export interface DelimitedRow {
  /** One-based line of the input on which the row starts. */
  line: number;
  cells: string[];
}

interface ParseOptions {
  delimiter: string;
  firstLine: number;
  maxRowCount: number;
  isFinal: boolean;
}

/** In order of preference: commas also occur inside numbers and free text. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64_000;
const SAMPLE_ROW_COUNT = 100;
const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[^\w\n]*$/im;
/** A code fence, or the rule below a table's header. */
const MARKDOWN_LINE = /^(?:```\w*[ \t]*|\|[-:| ]+)$/gm;
const QUOTED_FIELD = /(^|[\t;,|]) *(?:"[^"]*")+/gm;
/** A quote that is still open after this many characters is taken for a stray one. */
const MAX_OPEN_ROW_LENGTH = 1_000_000;
const FORMULA_ESCAPE = /^'(?=[' ]*[=+\-@])/;

/** Chooses the delimiter that gives the most rows one width, so title rows do not decide it. */
function detectDelimiter(text: string): string {
  const sampleLines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_FIELD, '$1')
    .split('\n', SAMPLE_ROW_COUNT);
  let best = { delimiter: ',', rowCount: 0 };
  for (const delimiter of DELIMITERS) {
    const rowCountByWidth = new Map<number, number>();
    for (const sampleLine of sampleLines) {
      const width = sampleLine.split(delimiter).length;
      if (width < 2) continue;
      const rowCount = (rowCountByWidth.get(width) ?? 0) + 1;
      rowCountByWidth.set(width, rowCount);
      if (rowCount > best.rowCount) best = { delimiter, rowCount };
    }
  }
  return best.delimiter;
}

/** papaparse recognizes an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  // The bounded repetition keeps the regular expression's stack from overflowing.
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,10000}"?)`, 'gm');
  return text.replace(quotedField, '$1$2');
}

function splitMalformedLine(text: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 ? (data[0] ?? []) : text.split(delimiter);
}

function normalizeLines(text: string): string {
  return text
    .replace(/^\uFEFF+/, '')
    .replace(/\r\n?/g, '\n')
    .replace(MARKDOWN_LINE, '');
}

/** Returns the declared or detected delimiter, and `input` without its "sep=" directive. */
function extractDelimiter(input: string): { delimiter: string; text: string } {
  const directive = SEPARATOR_DIRECTIVE.exec(input.slice(0, SAMPLE_LENGTH));
  const declaredDelimiter = directive?.index === 0 ? directive[1] : undefined;
  const text = declaredDelimiter === undefined ? input : input.replace(SEPARATOR_DIRECTIVE, '');
  const delimiter =
    DELIMITERS.find((candidate) => candidate === declaredDelimiter) ?? detectDelimiter(text);
  return { delimiter, text };
}

/** Unless `isFinal` is set, a last row with an open quote is returned unparsed, as `openRow`. */
function parseRows(
  input: string,
  { delimiter, firstLine, maxRowCount, isFinal }: ParseOptions,
): { rows: DelimitedRow[]; nextLine: number; openRow: string } {
  const text = removeSpacesBeforeQuotes(input, delimiter);
  const rows: DelimitedRow[] = [];
  function addRow(line: number, rawCells: string[]): void {
    const cells = rawCells.map((cell) => cell.trim().replace(FORMULA_ESCAPE, ''));
    if (cells.some((cell) => cell !== '')) rows.push({ line, cells });
  }

  let line = firstLine;
  let offset = 0;
  let openRow = '';
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole input before the first step, which defeats maxRowCount.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const source = text.slice(offset, meta.cursor);
      const isOpen = errors.some(({ code }) => code === 'MissingQuotes');
      if (isOpen && !isFinal && source.length <= MAX_OPEN_ROW_LENGTH) {
        openRow = source;
        return;
      }
      const sourceLines = source.split('\n');
      if (errors.length === 0) {
        addRow(line, data);
      } else {
        for (const [index, sourceLine] of sourceLines.entries()) {
          if (rows.length >= maxRowCount) break;
          addRow(line + index, splitMalformedLine(sourceLine, delimiter));
        }
      }
      line += sourceLines.length - 1;
      offset = meta.cursor;
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return { rows, nextLine: line, openRow };
}

/**
 * Reads CSV, TSV or pasted text into rows of trimmed cells. It accepts any line ending, a byte
 * order mark, Excel's "sep=" line and Markdown, and omits rows without content.
 * A stray quote affects only its own line. Reading stops after `maxRowCount` rows.
 */
export function readDelimitedText(input: string, maxRowCount = Infinity): DelimitedRow[] {
  const { delimiter, text } = extractDelimiter(normalizeLines(input));
  return parseRows(text, { delimiter, firstLine: 1, maxRowCount, isFinal: true }).rows;
}

/**
 * Reads a text as `readDelimitedText` does, with only one of its `chunks` in memory.
 * Each chunk must end with a whole line. The first one determines the delimiter.
 */
export function* readDelimitedChunks(chunks: Iterable<string>): Generator<DelimitedRow[]> {
  const options = { delimiter: '', firstLine: 1, maxRowCount: Infinity, isFinal: false };
  let openRow = '';
  for (const chunk of chunks) {
    let text = openRow + normalizeLines(chunk);
    if (!options.delimiter) ({ delimiter: options.delimiter, text } = extractDelimiter(text));
    const result = parseRows(text, options);
    options.firstLine = result.nextLine;
    openRow = result.openRow;
    yield result.rows;
  }
  if (openRow) yield parseRows(openRow, { ...options, isFinal: true }).rows;
}
