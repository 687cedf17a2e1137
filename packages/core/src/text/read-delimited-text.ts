import Papa from 'papaparse';

export interface DelimitedRow {
  /** One-based line of the input on which the row starts. */
  line: number;
  cells: string[];
}

/** In order of preference: commas also occur inside numbers and free text. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64_000;
const SAMPLE_ROW_COUNT = 100;
const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[^\w\n]*$/im;
/** A code fence, or the rule below a table's header. */
const MARKDOWN_LINE = /^(?:```\w*[ \t]*|\|[-:| ]+)$/gm;
const QUOTED_FIELD = /(^|[\t;,|]) *(?:"[^"]*")+/gm;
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
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*){0,10000}")`, 'gm');
  return text.replace(quotedField, '$1$2');
}

function splitMalformedLine(text: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 ? (data[0] ?? []) : text.split(delimiter);
}

/**
 * Reads CSV, TSV or pasted text into rows of trimmed cells. It accepts any line ending, a byte
 * order mark, Excel's "sep=" line and Markdown, and omits rows without content.
 * A stray quote affects only its own line. Reading stops after `maxRowCount` rows.
 */
export function readDelimitedText(input: string, maxRowCount = Infinity): DelimitedRow[] {
  let text = input
    .replace(/^\uFEFF+/, '')
    .replace(/\r\n?/g, '\n')
    .replace(MARKDOWN_LINE, '');
  const directive = SEPARATOR_DIRECTIVE.exec(text.slice(0, SAMPLE_LENGTH));
  const declaredDelimiter = directive?.index === 0 ? directive[1] : undefined;
  if (declaredDelimiter !== undefined) text = text.replace(SEPARATOR_DIRECTIVE, '');
  const delimiter =
    DELIMITERS.find((candidate) => candidate === declaredDelimiter) ?? detectDelimiter(text);
  text = removeSpacesBeforeQuotes(text, delimiter);

  const rows: DelimitedRow[] = [];
  function addRow(line: number, rawCells: string[]): void {
    const cells = rawCells.map((cell) => cell.trim().replace(FORMULA_ESCAPE, ''));
    if (cells.some((cell) => cell !== '')) rows.push({ line, cells });
  }

  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole input before the first step, which defeats maxRowCount.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const sourceLines = text.slice(offset, meta.cursor).split('\n');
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
  return rows;
}
