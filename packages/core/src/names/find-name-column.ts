import type { DelimitedRow } from '../text/read-delimited-text';

/** Headers of a column of domain names, without case and punctuation, most specific first. */
const NAME_HEADERS = [
  'domainname',
  'domain',
  'domainnames',
  'domains',
  'fqdn',
  'name',
  'names',
  'hostname',
  'website',
  'site',
  'url',
];
const HEADER_SEARCH_ROW_COUNT = 50;
const NAME_PATTERN = /[^\s.][.。][^\s\d.,;]{2}/;

/** Tells a name, valid or not, from a date, an amount or a word. */
export function resemblesName(text: string): boolean {
  return NAME_PATTERN.test(text);
}

/** Finds the header cell of the domain name column, below any title rows. */
export function findNameColumn(
  rows: readonly DelimitedRow[],
): { headerRowIndex: number; columnIndex: number } | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const keysByRow = firstRows.map(({ cells }) =>
    cells.map((cell) => (resemblesName(cell) ? '' : cell.toLowerCase().replace(/[^a-z]/g, ''))),
  );
  for (const header of NAME_HEADERS) {
    for (const [headerRowIndex, keys] of keysByRow.entries()) {
      const columnIndex = keys.indexOf(header);
      if (columnIndex < 0) continue;
      const isTitle = keysByRow[headerRowIndex + 1]?.some((key) => key.startsWith('domain'));
      const dataRows = rows.slice(headerRowIndex + 1, headerRowIndex + HEADER_SEARCH_ROW_COUNT);
      if (isTitle && !resemblesName(dataRows[0]?.cells[columnIndex] ?? '')) continue;
      const hasNames = dataRows.some(({ cells }) => resemblesName(cells[columnIndex] ?? ''));
      if (hasNames || rows.length === 1) return { headerRowIndex, columnIndex };
    }
  }
  return undefined;
}
