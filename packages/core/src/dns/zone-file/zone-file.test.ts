import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { compareRecords, getRecordKey } from '../dns-record';
import { planZoneChange } from '../plan-zone-change';
import { formatZoneFile } from './format-zone-file';
import { parseZoneFile } from './parse-zone-file';
import { planZoneImport } from './plan-zone-import';
import { getImportedRecords } from './zone-preview';

const origin = 'example.com';
const readSample = (fileName) => readFileSync(`test/samples/${fileName}`, 'utf8');
const zoneSamples = Object.entries(JSON.parse(readSample('expected.json'))).filter(
  ([, expected]) => expected.kind === 'zone',
);
const parseLines = (...lines) => parseZoneFile(lines.join('\n'), origin);

describe.each(zoneSamples)('%s', (fileName, expected) => {
  test.each([
    ['unchanged', (text) => text],
    ['with CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['indented', (text) => text.replace(/^/gm, '  ')],
  ])('gives the expected rows %s', (_, transform) => {
    const preview = parseZoneFile(transform(readSample(fileName)), expected.origin);
    expect(preview.rows).toEqual(expected.rows);
    expect(preview.rejectedRows).toMatchObject(expected.rejectedRows);
  });
});

test('warns about a dotted target without a trailing dot', () => {
  const { rows, warnings } = parseLines('@ MX 5 mx1.example.org', 'www CNAME web.cluster1');
  expect(rows.map((row) => row.value)).toEqual(['mx1.example.org', 'web.cluster1.example.com']);
  expect(warnings.map((warning) => warning.line)).toEqual([1, 2]);
});

test('warns about a no-break space in a value, but not between fields', () => {
  const { warnings } = parseLines('@\u00A0TXT\u00A0"a b"', '@ TXT "v=spf1\u00A0-all"');
  expect(warnings).toEqual([{ line: 2, message: expect.stringContaining('no-break space') }]);
});

test('reads inherited owners, TTL units, either field order, numeric hosts and continuations', () => {
  const { rows, rejectedRows } = parseLines(
    '$TTL 1h30m',
    '404 IN 600 A 192.0.2.1',
    '    AAAA 2001:db8::1',
    '$ORIGIN lab.example.com.',
    'mx TXT ( "a;b" ; comment',
    '  "\\195" "\\169" )',
  );
  expect(rejectedRows).toEqual([]);
  expect(rows).toEqual([
    { host: '404', type: 'A', ttl: 600, value: '192.0.2.1' },
    { host: '404', type: 'AAAA', ttl: 5400, value: '2001:db8::1' },
    { host: 'mx.lab', type: 'TXT', ttl: 5400, value: 'a;bé' },
  ]);
});

test('reports every line that it does not import', () => {
  const { rows, rejectedRows } = parseLines(
    'www CNAME example.org.',
    'www A 192.0.2.1',
    '$GENERATE 1-9 host$ A 192.0.2.$',
    '$INCLUDE other.zone',
    'other.example.org. A 192.0.2.1',
    '@ SSHFP 1 1 abcd',
    '@ TXT "unclosed',
    '@ MX mail',
    'garbage',
    '@ TXT ( "a"',
  );
  expect(rows).toHaveLength(1);
  expect(rejectedRows.map((row) => row.line)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('stops at the record limit', () => {
  const lines = Array.from({ length: 3000 }, (_, index) => `h${index} A 192.0.2.1`);
  expect(parseLines(...lines)).toBeNull();
});

test('an import clamps TTLs and skips apex NS records', () => {
  const { rows } = parseLines('@ 1 NS ns.example.org.', 'a 1 NS ns.example.org.', 'b 2d TXT "x"');
  expect(getImportedRecords(rows)).toEqual([
    { host: 'a', type: 'NS', ttl: 300, value: 'ns.example.org' },
    { host: 'b', type: 'TXT', ttl: 86400, value: 'x' },
  ]);
});

test("importing a forwarded domain's own export changes nothing", () => {
  const record = { type: 'A', host: '@', value: '192.0.2.1', ttl: 300 };
  const zone = { origin, records: [{ ...record, managedBy: 'forwarding' }] };
  expect(planZoneImport(zone, { records: [record], replacesExisting: true })).toEqual({
    ok: true,
    removed: [],
    added: [],
  });
});

test('export followed by import returns the same records', () => {
  const label = fc.oneof(
    fc.stringMatching(/^[a-z0-9_-]{1,12}$/),
    fc.constantFrom('in', 'mx', '1h'),
  );
  const name = fc.array(label, { minLength: 1, maxLength: 3 }).map((labels) => labels.join('.'));
  const target = name.map((prefix) => `${prefix}.org`);
  const uint16 = fc.integer({ min: 0, max: 65535 });
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 300, size: 'max' }));
  const joinParts = (...parts) => fc.tuple(...parts).map((values) => values.join(' '));
  const values = {
    A: fc.ipV4(),
    AAAA: fc.ipV6(),
    CNAME: target,
    MX: target,
    TXT: text,
    NS: target,
    SRV: joinParts(uint16, uint16, fc.oneof(target, fc.constant('.'))),
    CAA: joinParts(fc.nat(255), fc.constantFrom('issue', 'iodef'), fc.string().map(JSON.stringify)),
  };
  const record = fc.oneof(
    ...Object.entries(values).map(([type, value]) =>
      fc.record({
        type: fc.constant(type),
        host: fc.oneof(name, fc.constantFrom('@', '*')),
        value,
        ttl: fc.integer({ min: 300, max: 86400 }),
        priority: uint16,
      }),
    ),
  );
  const indexByKey = (records) => new Map(records.map((item) => [getRecordKey(item), item]));

  fc.assert(
    fc.property(fc.array(record, { minLength: 5, maxLength: 20 }), (candidates) => {
      const zone = { origin, records: [] };
      for (const candidate of candidates) {
        zone.records.push(
          ...(planZoneChange(zone, { removed: [], added: [candidate] }).added ?? []),
        );
      }
      const zoneText = formatZoneFile(zone, 'ns.example.net. hostmaster.example.net. 1 2 3 4 5');
      const { rows, rejectedRows, warnings } = parseZoneFile(zoneText, origin);
      expect([...rejectedRows, ...warnings]).toEqual([]);
      expect(indexByKey(rows)).toEqual(indexByKey(zone.records.sort(compareRecords)));
    }),
    { seed: 1035, numRuns: 200 },
  );
});
