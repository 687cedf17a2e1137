import { parseTransferList } from './parse-transfer-list';

const parseList = (text) => parseTransferList(text, new Set(['com', 'net']));

test.each([
  ['commas', 'a.com,x,"1\nb.net, =y;2 '],
  ['semicolons', 'a.com;x,"1\r\nb.net ; =y;2\r\n'],
  ['tabs and a byte order mark', '\uFEFFa.com\tx,"1\rb.net\t=y;2'],
  ['spaces and a header', 'Domain  Auth code\nA.COM   x,"1\n\nb.net =y;2'],
  ['quoted fields', '"a.com","x,""1"\n"b.net","=y;2"'],
  ['a header above unquoted codes', 'domain,code\na.com,x,"1\nb.net,=y;2'],
  ['spreadsheet padding', 'a.com,"x,""1",,\nb.net,=y;2,,'],
  [
    'a title and other columns',
    'Export\nZip code,EPP key,Domain name\n1,"x,""1",a.com\n2,\'=y;2,b.net',
  ],
])('reads %s', (_, text) => {
  expect(parseList(text)).toMatchObject({
    rows: [
      { name: 'a.com', authCode: 'x,"1' },
      { name: 'b.net', authCode: '=y;2' },
    ],
    rejectedRows: [],
  });
});

test('rejects bad lines by number, without repeating their codes', () => {
  const { rows, rejectedRows } = parseList(
    'a.com,secret1\na.com,secret1\na.com,secret2\n-b.com,secret3\nc.org,secret4\nd.com',
  );
  expect(rows).toEqual([{ line: 1, name: 'a.com', authCode: 'secret1' }]);
  expect(rejectedRows.map(({ line }) => line)).toEqual([3, 4, 5, 6]);
  expect(JSON.stringify(rejectedRows)).not.toContain('secret');
});

test('accepts 10,000 pairs and refuses more', () => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `name${index}.com,code${index}`);
  expect(parseList(lines.slice(0, 10_000).join('\n')).rows).toHaveLength(10_000);
  expect(parseList(lines.slice(0, 10_001).join('\n')).message).toContain('10,000');
  expect(parseList(lines.join('\n')).message).toContain('10,000');
});
