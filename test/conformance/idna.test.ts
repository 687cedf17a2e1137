import { readFileSync } from 'node:fs';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { normalizeHostname } from '@domain-manager/core/names/normalize-hostname';
import { expect, test } from 'vitest';
import { getConformancePath } from './conformance-data';

function decodeField(field, defaultValue) {
  if (field === '') return defaultValue;
  if (field === '""') return '';
  return field.replaceAll(/\\u([\dA-F]{4})|\\x\{([\dA-F]+)\}/g, (_escape, short, long) =>
    String.fromCodePoint(Number.parseInt(short ?? long, 16)),
  );
}

/** Reads the columns for nontransitional ToASCII. A blank column inherits from an earlier one. */
function parseCase(line) {
  const fields = line.split(';').map((field) => field.replaceAll(/^[ \t]+|[ \t]+$/g, ''));
  const source = decodeField(fields[0]);
  const unicode = decodeField(fields[1], source);
  const errorCodes = (fields[4] || fields[2]).match(/\w+/g) ?? [];
  return { source, unicode, ascii: decodeField(fields[3], unicode), errorCodes };
}

/** Returns the expected name, or null for a rejection, after our three deliberate differences. */
function getExpectedName({ unicode, ascii, errorCodes }) {
  // 1. One trailing dot is removed, so the empty root label is no error.
  const name = ascii.replace(/\.$/, '');
  const hasValidLengths =
    name.length <= 253 && name.split('.').every((label) => /^.{1,63}$/.test(label));
  // 2. Hyphens in the third and fourth position (V2) are allowed.
  const isValid = errorCodes.every(
    (code) => code === 'V2' || (code.startsWith('A4') && hasValidLengths),
  );
  // 3. Punctuation and symbols, such as emoji, are rejected.
  return isValid && !/[\p{P}\p{S}]/u.test(unicode.replaceAll(/[.-]/g, '')) ? name : null;
}

const cases = readFileSync(getConformancePath('idna/IdnaTestV2.txt'), 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map(parseCase);

test("name conversion agrees with Unicode's IdnaTestV2", () => {
  expect(cases.length).toBeGreaterThan(6000);
  const mismatches = cases.filter(
    (entry) => (normalizeHostname(entry.source).name ?? null) !== getExpectedName(entry),
  );
  expect(mismatches).toEqual([]);
});

test('an accepted name is displayed in its ToUnicode form', () => {
  const acceptedCases = cases.filter(getExpectedName);
  expect(acceptedCases.length).toBeGreaterThan(300);
  expect(acceptedCases.map((entry) => toDisplayName(getExpectedName(entry)))).toEqual(
    acceptedCases.map(({ unicode }) => unicode.replace(/\.$/, '')),
  );
});
