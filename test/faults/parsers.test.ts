import { readdirSync, readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { normalizeHost } from '@domain-manager/core/dns/dns-names';
import { parseZoneFile } from '@domain-manager/core/dns/zone-file/parse-zone-file';
import { parsePriceList } from '@domain-manager/core/listings/parse-price-list';
import { parseMajorUnits } from '@domain-manager/core/money/parse-major-units';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { normalizeName, normalizeNameSyntax } from '@domain-manager/core/names/normalize-name';
import { parseNameList } from '@domain-manager/core/names/parse-name-list';
import { parseSearchQuery } from '@domain-manager/core/search/parse-search-query';
import { SUPPORTED_TLDS } from '@domain-manager/core/tlds/tld-codes';
import { parseTransferList } from '@domain-manager/core/transfers/parse-transfer-list';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from './create-random';
import { createMutationArbitrary } from './invalid-values';

const SAMPLES_URL = new URL('../samples/', import.meta.url);
const HOSTNAME_PATTERN = /^(?=.{1,253}$)([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?(\.(?!$)|$))+$/;
/** At this length a quadratic parser exceeds `HANG_TIMEOUT_MS`, and a linear one is far below it. */
const LONG_INPUT_LENGTH = 150_000;
const HANG_TIMEOUT_MS = 15_000;

const NAME_SAMPLES = [
  'harbor-tea.net',
  'https://www.Example.co.uk/a?b',
  'münchen.com',
  'xn--mnchen-3ya.com',
  '例え。com',
];
const NAME_TOKENS = [
  '.',
  '-',
  'a',
  '1',
  ' ',
  '/',
  '@',
  ':',
  'a.',
  'xn--',
  'ß',
  '\u0301',
  '\u200d',
  'א',
];
const LIST_TOKENS = [',', ';', '\t', '"', '\n', '\r', ' ', '|', '-', '.', 'a', '1', '$', '='];
const ZONE_TOKENS = [
  '(',
  ')',
  '"',
  '\\',
  '\\999',
  ';',
  '\n',
  ' ',
  '@',
  '*',
  '.',
  '1',
  'a',
  ':',
  '\n$ORIGIN ',
  '\n$TTL ',
  ' TXT ',
  ' SRV ',
  ' CAA ',
];

function readSamples(pattern) {
  return readdirSync(SAMPLES_URL)
    .filter((fileName) => pattern.test(fileName))
    .map((fileName) => readFileSync(new URL(fileName, SAMPLES_URL), 'utf8'));
}

function expectHostnames(names) {
  expect(names.filter((name) => !HOSTNAME_PATTERN.test(name))).toEqual([]);
  expect(new Set(names).size).toBe(names.length);
}

const names = { samples: NAME_SAMPLES, tokens: NAME_TOKENS, prefix: 'a' };
const lists = {
  samples: readSamples(/\.(csv|txt)$/),
  tokens: LIST_TOKENS,
  prefix: 'Domain,Price\na.com,1',
};

describe.each([
  {
    name: 'normalizeName',
    ...names,
    parseText: (text) => normalizeName(text, SUPPORTED_TLDS),
    checkResult({ ok, name }) {
      if (!ok) return;
      expectHostnames([name]);
      expect(normalizeNameSyntax(toDisplayName(name))).toMatchObject({ name });
    },
  },
  {
    name: 'parseSearchQuery',
    ...names,
    parseText: (text) => parseSearchQuery(text, ['com']),
    checkResult: (result) => expectHostnames(result.names ?? []),
  },
  {
    name: 'parseNameList',
    ...lists,
    parseText: parseNameList,
    checkResult: (result) => expectHostnames(result.ok ? result.names : []),
  },
  {
    name: 'parsePriceList',
    ...lists,
    parseText: parsePriceList,
    checkResult: (result) => expectHostnames(Object.keys(result.prices ?? {})),
  },
  {
    name: 'parseTransferList',
    ...lists,
    parseText: (text) => parseTransferList(text, SUPPORTED_TLDS),
    checkResult: (result) => expectHostnames(result.ok ? result.rows.map(({ name }) => name) : []),
  },
  {
    name: 'parseMajorUnits',
    samples: ['$1,299.50', '1.299,50 €', '12'],
    tokens: [',', '.', ' ', '9', '-', '$'],
    prefix: '1',
    parseText: parseMajorUnits,
    checkResult: (amountMinor) =>
      expect(amountMinor === null || (Number.isSafeInteger(amountMinor) && amountMinor >= 0)).toBe(
        true,
      ),
  },
  {
    name: 'parseZoneFile',
    samples: readSamples(/\.zone$/),
    tokens: ZONE_TOKENS,
    prefix: 'www 300 IN TXT a',
    parseText: (text) => parseZoneFile(text, 'fennlatch.com'),
    checkResult(preview) {
      for (const { host, value, ttl } of preview?.rows ?? []) {
        expect(normalizeHost(host)).toBe(host);
        expect(value).not.toMatch(/[\0\n]/);
        expect(ttl).toBeGreaterThanOrEqual(0);
      }
    },
  },
])('$name', ({ samples, tokens, prefix, parseText, checkResult }) => {
  test('returns a well-formed result or a refusal for mutated input', () => {
    fc.assert(
      fc.property(
        createMutationArbitrary(samples, tokens),
        (text) => void checkResult(parseText(text)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('terminates on a long repetition of any token', () => {
    for (const token of tokens) {
      const repetition = token.repeat(LONG_INPUT_LENGTH / token.length);
      for (const text of [`${repetition}!`, `${prefix}${repetition}x!`]) {
        // Only `vm` can interrupt a regular expression that backtracks.
        const runParser = () =>
          runInNewContext('parseText(text)', { parseText, text }, { timeout: HANG_TIMEOUT_MS });
        expect.soft(runParser, JSON.stringify(text.slice(0, 30))).not.toThrow();
      }
    }
  });
});
