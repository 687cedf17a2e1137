import { parse as parseHostname } from 'tldts';

import { unescapeText } from '../character-strings';
import { getAbsoluteName } from '../dns-names';
import { hasPriority, type DnsRecordType } from '../dns-record';
import { hasTarget } from '../record-values';
import type { ZoneToken } from './read-zone-entries';

interface RecordData {
  value: string;
  priority?: number;
  warning?: string;
}

/**
 * RFC 1035 appends the origin to a name without a trailing dot, but several exporters omit the dot
 * from absolute names. A dotted name is therefore absolute when it ends in a public suffix.
 */
function resolveTarget(target: string, origin: string): { name: string; warning?: string } {
  if (target.endsWith('.')) return { name: target };
  if (!target.includes('.')) return { name: getAbsoluteName(target, origin) };
  const { isIcann, isIp } = parseHostname(target, { validateHostname: false });
  const name = (isIcann || isIp ? target : getAbsoluteName(target, origin)).toLowerCase();
  return { name, warning: `${target} has no final dot and was read as ${name}` };
}

function readText(tokens: ZoneToken[]): RecordData | null {
  // An exporter that omits the quotes means one string with spaces, not several strings.
  const isUnquotedPhrase = tokens.length > 1 && tokens.every((token) => !token.isQuoted);
  const value = unescapeText(tokens.map((token) => token.text).join(isUnquotedPhrase ? ' ' : ''));
  if (value === null || (!tokens[0]?.isQuoted && /^[“”„]/.test(value))) return null;
  return tokens.every((token) => token.isQuoted)
    ? { value }
    : { value, warning: `The text is not in quotation marks and was read as: ${value}` };
}

/** Converts the tokens after the type to the API's `value` and `priority`; null when unreadable. */
export function readRecordData(
  type: DnsRecordType,
  tokens: ZoneToken[],
  origin: string,
): RecordData | null {
  if (tokens.length === 0) return null;
  if (type === 'TXT') return readText(tokens);

  const words = tokens.map(({ text, isQuoted }) => (isQuoted ? `"${text}"` : text));
  const startsWithPriority = hasPriority(type) && /^\d+$/.test(words[0] ?? '');
  const priority = startsWithPriority ? Number(words.shift()) : undefined;
  const target = hasTarget(type) ? words.pop() : undefined;
  if (target === undefined) return { value: words.join(' '), priority };

  const { name, warning } = resolveTarget(target, origin);
  return { value: [...words, name].join(' '), priority, warning };
}
