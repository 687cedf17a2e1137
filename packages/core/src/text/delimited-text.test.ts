import fc from 'fast-check';
import { formatCsv, formatCsvRows } from './format-csv';
import { readDelimitedChunks, readDelimitedText } from './read-delimited-text';

const readCells = (text) => readDelimitedText(text).map(({ cells }) => cells);

describe('readDelimitedText', () => {
  test.each([
    ['commas', 'name,note\na.com,"x, y"\n'],
    ['semicolons and a byte order mark', '\uFEFFname;note\r\na.com;x, y'],
    ['tabs and CR line ends', 'name\tnote\ra.com\tx, y\r'],
    ['a separator directive', 'sep=;\nname;note\na.com;x, y'],
    ['spaces after separators', 'name, note\na.com, "x, y"'],
    ['rows without content', '\nname,note\n   \na.com,"x, y"\n,\n,\n'],
  ])('reads %s', (_description, text) => {
    expect(readCells(text)).toEqual([
      ['name', 'note'],
      ['a.com', 'x, y'],
    ]);
  });

  test('numbers rows by their first line', () => {
    expect(readDelimitedText('a,"x\ny"\n\nb,z\n').map(({ line }) => line)).toEqual([1, 4]);
  });

  test('confines an unclosed quote to its line', () => {
    expect(readDelimitedText('a,"x\nb,y\nc,"z"')).toEqual([
      { line: 1, cells: ['a', '"x'] },
      { line: 2, cells: ['b', 'y'] },
      { line: 3, cells: ['c', 'z'] },
    ]);
  });

  test('stops at maxRowCount', () => {
    expect(readDelimitedText('a\n'.repeat(100), 3)).toHaveLength(3);
  });
});

test('readDelimitedChunks gives the rows and line numbers of the whole text', () => {
  const line = fc.string({ unit: fc.constantFrom('a', 'é', ',', '"', '""'), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom('\n', '\r\n'), (lines, lineEnd) => {
      const chunks = ['sep=,', ...lines].map((text) => text + lineEnd);
      expect([...readDelimitedChunks(chunks)].flat()).toEqual(readDelimitedText(chunks.join('')));
    }),
    { seed: 1, numRuns: 2000, examples: [[['a, "x', 'y", "z"'], '\n']] },
  );
});

describe('formatCsv', () => {
  test('neutralizes formulas and keeps negative numbers', () => {
    expect(formatCsvRows([['=1+1', '@SUM(A1)\nx', ' +1', -5, null]])).toBe(
      `"'=1+1","'@SUM(A1)\nx","' +1",-5,\r\n`,
    );
  });

  test('round-trips through readDelimitedText', () => {
    const cell = fc.string({ unit: fc.constantFrom(...`a ,;"'=-\né`) }).map((text) => text.trim());
    const header = ['name', 'first', 'second'];
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.constant('a.com'), cell, cell)), (rows) => {
        expect(readCells(formatCsv(header, rows))).toEqual([header, ...rows]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
