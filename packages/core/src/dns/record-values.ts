import {
  countOctets,
  quoteCharacterStrings,
  quoteText,
  unquoteCharacterStrings,
} from './character-strings';
import { normalizeTarget } from './dns-names';
import type { DnsRecord, DnsRecordType } from './dns-record';

export const MAX_UINT16 = 65_535;

/** Leaves room for length octets, the header and the question in a 65,535-octet message. */
export const MAX_VALUE_OCTET_COUNT = 64_000;

const IPV4_ADDRESS = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/;

function parseInteger(text: string, maximum: number): number | null {
  return /^\d{1,5}$/.test(text) && Number(text) <= maximum ? Number(text) : null;
}

function normalizeIpv4Address(text: string): string | null {
  return IPV4_ADDRESS.test(text.trim()) ? text.trim() : null;
}

function normalizeIpv6Address(text: string): string | null {
  if (!/^[\da-f:.]+$/i.test(text.trim())) return null;
  // The URL parser serializes an address in the canonical form of RFC 5952.
  const url = `http://[${text.trim()}]`;
  return URL.canParse(url) ? new URL(url).hostname.slice(1, -1) : null;
}

/** The root as a target means that no service is offered (RFC 2782, RFC 7505). */
function normalizeServiceTarget(text: string): string | null {
  return text.trim() === '.' ? '.' : normalizeTarget(text);
}

function normalizeText(text: string): string | null {
  const isStorable = !text.includes('\0') && !/\p{Cs}/u.test(text);
  return isStorable && countOctets(text) <= MAX_VALUE_OCTET_COUNT ? text : null;
}

function normalizeCaaText(text: string): string | null {
  const content = text.includes('"') ? unquoteCharacterStrings(text) : text.trim() || null;
  return content === null || normalizeText(content) === null ? null : quoteText(content);
}

/** One space-separated field of a record's value. */
interface ValueField {
  name: 'content' | 'weight' | 'port' | 'flags' | 'tag';
  /** Returns the canonical form, or null when `text` is invalid. */
  normalize(text: string): string | number | null;
  errorMessage: string;
}

function createIntegerField(name: ValueField['name'], maximum: number): ValueField {
  return {
    name,
    normalize: (text) => parseInteger(text, maximum),
    errorMessage: `Enter the ${name} as a number from 0 to ${maximum}.`,
  };
}

function createContentField(normalize: ValueField['normalize'], errorMessage: string): ValueField {
  return { name: 'content', normalize, errorMessage };
}

const VALUE_FIELDS: Record<DnsRecordType, readonly ValueField[]> = {
  A: [createContentField(normalizeIpv4Address, 'Enter an IPv4 address, such as 192.0.2.1.')],
  AAAA: [createContentField(normalizeIpv6Address, 'Enter an IPv6 address, such as 2001:db8::1.')],
  CNAME: [createContentField(normalizeTarget, 'Enter a full name, such as sites.example.com.')],
  MX: [createContentField(normalizeServiceTarget, 'Enter a full name, such as mail.example.com.')],
  TXT: [createContentField(normalizeText, 'Enter plain text of at most 64,000 bytes.')],
  NS: [createContentField(normalizeTarget, 'Enter a full name, such as ns1.example.com.')],
  SRV: [
    createIntegerField('weight', MAX_UINT16),
    createIntegerField('port', MAX_UINT16),
    createContentField(normalizeServiceTarget, 'Enter a full name, such as sip.example.com.'),
  ],
  CAA: [
    createIntegerField('flags', 255),
    {
      name: 'tag',
      normalize: (text) => (/^[a-z\d]{1,255}$/i.test(text) ? text.toLowerCase() : null),
      errorMessage: 'Enter a tag, such as issue, issuewild or iodef.',
    },
    createContentField(normalizeCaaText, 'Enter a value, such as letsencrypt.org.'),
  ],
};

export type ValueFieldTexts = Partial<Record<ValueField['name'], string>>;

/** Splits `value` into the fields of its type. The last field takes the remaining text. */
export function splitRecordValue(type: DnsRecordType, value: string): ValueFieldTexts {
  const texts: ValueFieldTexts = {};
  let remainder = value;
  for (const { name } of VALUE_FIELDS[type].slice(0, -1)) {
    const [match = '', text = ''] = /^\s*(\S*)\s*/.exec(remainder) ?? [];
    texts[name] = text;
    remainder = remainder.slice(match.length);
  }
  return { ...texts, content: remainder };
}

/** Joins fields into a canonical value, which is valid when `errors` is empty. */
export function joinRecordValue(
  type: DnsRecordType,
  texts: ValueFieldTexts,
): { value: string; errors: ValueFieldTexts } {
  const errors: ValueFieldTexts = {};
  const parts = VALUE_FIELDS[type].map(({ name, normalize, errorMessage }) => {
    const part = normalize(texts[name] ?? '');
    if (part === null) errors[name] = errorMessage;
    return part;
  });
  return { value: parts.join(' '), errors };
}

/** Whether the last field of the value is a domain name. */
export function hasTarget(type: DnsRecordType): boolean {
  return type === 'CNAME' || type === 'MX' || type === 'NS' || type === 'SRV';
}

/** Formats the value as in a zone file, without the priority. */
export function formatRecordData({ type, value }: DnsRecord): string {
  if (type === 'TXT') return quoteCharacterStrings(value);
  return hasTarget(type) && !value.endsWith('.') ? `${value}.` : value;
}
