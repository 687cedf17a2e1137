import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { readDelimitedText } from '../text/read-delimited-text';
import { findTable } from './find-table';
import { parseDate } from './parse-date';
import { parsePortfolio } from './parse-portfolio';

const readSample = (name) => readFileSync(`test/samples/${name}`, 'utf8');

/** Every row is a batch of its own, so that each test also covers batch boundaries. */
async function parseText(text, options) {
  const table = await findTable(() => readDelimitedText(text).map((row) => [row]));
  const portfolio = { ...(await parsePortfolio(table, options)), rows: [], rejectedRows: [] };
  for await (const { rows, rejectedRows } of portfolio.readBatches()) {
    portfolio.rows.push(...rows);
    portfolio.rejectedRows.push(...rejectedRows);
  }
  return portfolio;
}

const samples = Object.entries(JSON.parse(readSample('expected.json'))).filter(
  ([, { kind }]) => kind === 'portfolio',
);

const VARIANTS = {
  'semicolons and a byte order mark': (rows) => `\uFEFF${Papa.unparse(rows, { delimiter: ';' })}`,
  'cells copied from a spreadsheet': (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'every cell quoted': (rows) => Papa.unparse(rows, { quotes: true }),
  'a title and empty rows': (rows) =>
    Papa.unparse([['My domains'], ...rows.flatMap((row) => [['', ''], row])]),
  'an empty first column': (rows) => Papa.unparse(rows.map((row) => ['', ...row])),
  'padded upper-case cells': (rows) =>
    Papa.unparse(
      rows.map((row) =>
        row.map((cell) => ` ${cell.replace(/[a-z]/g, (letter) => letter.toUpperCase())} `),
      ),
    ),
};

describe.each(samples)('%s', (fileName, { rows, currency }) => {
  test('gives its expected rows', async () => {
    expect(await parseText(readSample(fileName))).toMatchObject({
      rows,
      rejectedRows: [],
      ...(currency !== undefined && { currency }),
    });
  });

  test.each(Object.entries(VARIANTS))('gives the same rows with %s', async (_, formatRows) => {
    const text = formatRows(readDelimitedText(readSample(fileName)).map(({ cells }) => cells));
    expect(await parseText(text)).toMatchObject({ rows, rejectedRows: [] });
  });
});

test.each([
  '2027-03-04',
  '2027/3/4',
  '04.03.2027',
  '4/3/27 0:00',
  '4-Mar-27',
  'March 4th, 2027',
  'Thu, 04 Mar 2027 10:00:00 GMT',
  '20270304',
  '46450',
  '1804161600',
  '2027-03-03T20:30:00-08:00',
])('reads the date %s', (text) => {
  expect(parseDate(text, 'day_first')).toBe('2027-03-04');
});

test.each([
  '2027-02-29',
  '2027-02-30T00:00:00Z',
  '13/13/2027',
  '2027',
  'Mar 2027',
  '4 Foo 2027',
  '1.8E+12',
])('rejects the date %s', (text) => {
  expect(parseDate(text, 'day_first')).toBeUndefined();
});

test('an ambiguous date needs an order, from the user or from the other dates', async () => {
  const text = 'Domain,Expires\noak.com,4/7/2027';
  expect(await parseText(text)).toMatchObject({
    rows: [],
    rejectedRows: [{ line: 2, reason: expect.stringContaining('two ways') }],
    ambiguousDate: '4/7/2027',
    dateOrder: null,
  });
  expect((await parseText(text, { dateOrder: 'month_first' })).rows[0].expiresOn).toBe(
    '2027-04-07',
  );
  expect((await parseText(`${text}\nelm.com,25/7/2027`)).rows[0].expiresOn).toBe('2027-07-04');
  expect((await parseText(`${text}\nelm.com,25/7/2027\nash.com,7/25/2027`)).dateOrder).toBeNull();
});

test('a bad row is reported by line and does not block the rest', async () => {
  const { rows, rejectedRows } = await parseText(
    [
      'Domain,Expires,Cost',
      'oak.be,,',
      'shop.elm.com,,',
      'ash.com,soon,',
      'OAK.be,,',
      'fir.com,,1,299',
      'yew.com,,1.299',
      'box.invalid,,',
      'dunnockvale.co.uk,n/a,0',
    ].join('\n'),
  );
  expect(rejectedRows.map(({ line }) => line)).toEqual([3, 4, 5, 6, 7, 8]);
  expect(rows).toEqual([
    { name: 'oak.be', expiresOn: null, acquisitionPriceMinor: null },
    { name: 'dunnockvale.co.uk', expiresOn: null, acquisitionPriceMinor: 0 },
  ]);
});

test.each([
  'oak.com\nelm.net',
  'oak.com, elm.net',
  'oak.com elm.net',
  '1. https://www.oak.com/\n2. Elm.net',
])('reads the pasted list %j', async (text) => {
  expect((await parseText(text)).rows).toEqual([{ name: 'oak.com' }, { name: 'elm.net' }]);
});

test('reads a personal spreadsheet with currencies and numbered nameservers', async () => {
  const { rows } = await parseText(
    'Name;Renewal;Cost (EUR);BIN;NS1;NS2\noak.de;14.03.2027;1.250,50;£900;a.example.net;b.example.net',
  );
  expect(rows).toEqual([
    {
      name: 'oak.de',
      expiresOn: '2027-03-14',
      acquisitionPriceMinor: 125_050,
      acquisitionCurrency: 'EUR',
      priceMinor: 90_000,
      currency: 'GBP',
      nameservers: ['a.example.net', 'b.example.net'],
    },
  ]);
});

test('uses the date column when a spreadsheet has rounded the timestamps', async () => {
  const text =
    'Domain,Expiration Date,Expiration Date Timestamp\noak.com,2027/07/08 12:12 PRC,1.81502E+12';
  expect((await parseText(text)).rows).toEqual([{ name: 'oak.com', expiresOn: '2027-07-08' }]);
});

test('a corrected mapping replaces the detected one, but cannot select a contact column', async () => {
  const text = 'Domain,Price,Registrant Email\noak.com,12,morgan@example.com';
  const portfolio = await parseText(text, { columns: { name: 0, renewalPriceMinor: 1, notes: 2 } });
  expect(portfolio.rows).toEqual([{ name: 'oak.com', renewalPriceMinor: 1200 }]);
  expect(JSON.stringify(portfolio)).not.toContain('morgan');
});
