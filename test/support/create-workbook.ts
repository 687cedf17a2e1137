import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;

function formatCell(value, address) {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'boolean') return `<c r="${address}" t="b"><v>${Number(value)}</v></c>`;
  return value ? `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>` : '';
}

function formatRow(values, rowIndex) {
  const cells = values.map((value, index) =>
    formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Builds an XLSX file. A sheet is an array of rows with at most 26 cells, or the XML of its rows. */
export function createWorkbook(sheetsByName) {
  const sheets = Object.entries(sheetsByName);
  const entries = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheets
      .map(([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="id${index}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${sheets
      .map(
        (_, index) =>
          `<Relationship Id="id${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
      )
      .join(
        '',
      )}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  for (const [index, [, rows]] of sheets.entries()) {
    const xml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    entries[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  }
  const files = Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
