import { readdirSync, readFileSync } from 'node:fs';
import { findBaseUrl, parseBootstrap } from '@domain-manager/server/adapters/rdap/parse-bootstrap';
import { parseDomainReply } from '@domain-manager/server/adapters/rdap/parse-domain-reply';
import { expect, test } from 'vitest';
import { getConformancePath } from './conformance-data';

const BOOTSTRAP_FILE = 'iana-bootstrap-dns.json';
const ERROR_FILE = 'error-400.json';

const EXPECTED_BY_FILE = {
  'example.com-redacted.json': {
    registrar: 'Example Registrar Inc.',
    expiresAt: new Date('2021-06-03T04:00:00Z'),
  },
  'google.com.json': {
    registrar: 'MarkMonitor Inc.',
    nameservers: [1, 2, 3, 4].map((index) => `ns${index}.google.com`),
    statuses: expect.arrayContaining(['server transfer prohibited']),
    registeredAt: new Date('1997-09-15T04:00:00Z'),
    expiresAt: new Date('2028-09-14T04:00:00Z'),
  },
  'microsoft.click.json': {
    nameservers: ['com', 'net', 'org', 'info'].map(
      (tld, index) => `ns${index + 1}-08.azure-dns.${tld}`,
    ),
    expiresAt: new Date('2024-11-12T19:15:55.283Z'),
  },
  'norway.no.json': { registrar: 'Domeneshop AS', statuses: null, expiresAt: null },
  // Its expiration year, 294247, is the server's sentinel for "never".
  'redemption-period.json': { statuses: ['pending delete', 'redemption period'], expiresAt: null },
};

const readReply = (file) => JSON.parse(readFileSync(getConformancePath(`rdap/${file}`), 'utf8'));

const domainFiles = readdirSync(getConformancePath('rdap')).filter(
  (file) => file.endsWith('.json') && ![BOOTSTRAP_FILE, ERROR_FILE].includes(file),
);

test.each(domainFiles)('reads %s', (file) => {
  expect(parseDomainReply(readReply(file))).toMatchObject(EXPECTED_BY_FILE[file]);
});

test('rejects an error object', () => {
  expect(() => parseDomainReply(readReply(ERROR_FILE))).toThrow('objectClassName');
});

test.each([
  ['google.com', 'https://rdap.verisign.com/com/v1/'],
  ['dunnockvale.co.uk', 'https://rdap.nominet.uk/uk/'],
  ['kilnstack.io', undefined],
])("IANA's bootstrap file maps %s to %s", (name, expectedUrl) => {
  expect(findBaseUrl(parseBootstrap(readReply(BOOTSTRAP_FILE)), name)).toBe(expectedUrl);
});
