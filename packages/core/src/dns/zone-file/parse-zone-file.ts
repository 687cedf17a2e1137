import { getAbsoluteName, getRelativeHost, normalizeHost, removeTrailingDot } from '../dns-names';
import { DEFAULT_TTL, isDnsRecordType, MAX_ZONE_RECORD_COUNT } from '../dns-record';
import { findRecordConflict } from '../find-record-conflict';
import { normalizeRecord } from '../normalize-record';
import { readRecordData } from './read-record-data';
import { readZoneEntries, type ZoneEntry, type ZoneToken } from './read-zone-entries';
import { clampTtl, type RejectedZoneRow, type ZonePreview } from './zone-preview';

/** A full zone also lists up to 13 apex NS records, which an import skips. */
const MAX_ROW_COUNT = MAX_ZONE_RECORD_COUNT + 13;

const TTL_UNIT_SECONDS: Partial<Record<string, number>> = { m: 60, h: 3600, d: 86_400, w: 604_800 };

// cli53 writes Route 53 aliases with the class AWS.
const RECORD_CLASS = /^(?:IN|CH|CS|HS|AWS)$/i;

const NO_BREAK_SPACE_WARNING =
  'The text has a no-break space, as copying from a web page or e-mail can leave. Retype its spaces';

interface ParserState extends ZonePreview {
  zoneName: string;
  origin: string;
  directiveTtl?: number;
  previousTtl?: number;
  previousOwner: string | null;
}

type Rejection = Omit<RejectedZoneRow, 'line'>;

/** Parses seconds or BIND's unit form, such as `1h30m`. */
function parseTtl(text: string): number | undefined {
  if (!/^(?:\d{1,10}[smhdw]){0,4}\d{1,10}[smhdw]?$/i.test(text)) return undefined;
  let seconds = 0;
  for (const [, count, unit = ''] of text.toLowerCase().matchAll(/(\d+)(\D?)/g)) {
    seconds += Number(count) * (TTL_UNIT_SECONDS[unit] ?? 1);
  }
  return seconds;
}

function resolveOwner(state: ParserState, text: string): string | null {
  // Route 53 writes the wildcard as an octal escape.
  const name = normalizeHost(text.replace(/^\\052/, '*'));
  if (name === null) return null;
  const isAbsolute = name.endsWith('.') || getRelativeHost(name, state.zoneName) !== null;
  if (isAbsolute || state.origin === '') return removeTrailingDot(name);
  return getAbsoluteName(name, state.origin);
}

function applyDirective(state: ParserState, tokens: ZoneToken[]): Rejection | null {
  const [directive = '', argument = ''] = tokens.map((token) => token.text);
  switch (directive.toUpperCase()) {
    case '$ORIGIN': {
      const origin = argument === '.' ? argument : argument && normalizeHost(argument);
      if (!origin) return { reason: '$ORIGIN needs a domain name' };
      const isRelative = !origin.includes('.');
      state.origin = removeTrailingDot(isRelative ? getAbsoluteName(origin, state.origin) : origin);
      return null;
    }
    case '$TTL':
      state.directiveTtl = parseTtl(argument);
      return state.directiveTtl === undefined ? { reason: '$TTL needs a number of seconds' } : null;
    default:
      return { reason: `The ${directive.slice(0, 20)} directive is not supported` };
  }
}

/** Removes the TTL and the class, which are optional and in either order, from `tokens`. */
function shiftTtlAndClass(tokens: ZoneToken[]): { ttl?: number; recordClass?: string } {
  let ttl: number | undefined;
  let recordClass: string | undefined;
  for (const { text } of tokens.slice(0, 2)) {
    if (ttl === undefined && parseTtl(text) !== undefined) ttl = parseTtl(text);
    else if (recordClass === undefined && RECORD_CLASS.test(text)) recordClass = text.toUpperCase();
    else break;
    tokens.shift();
  }
  return { ttl, recordClass };
}

/** Pasted text is often indented as a whole, so indentation alone does not omit the owner. */
function hasOwnerName({ isIndented, tokens }: ZoneEntry): boolean {
  if (!isIndented) return true;
  const first = tokens[0]?.text.toUpperCase() ?? '';
  if (parseTtl(first) !== undefined || RECORD_CLASS.test(first) || isDnsRecordType(first)) {
    return false;
  }
  const remainder = tokens.slice(1);
  const { recordClass } = shiftTtlAndClass(remainder);
  const type = remainder[0]?.text.toUpperCase() ?? '';
  return recordClass !== undefined || type === 'SOA' || isDnsRecordType(type);
}

function appendRecord(state: ParserState, entry: ZoneEntry): Rejection | null {
  const tokens = [...entry.tokens];
  if (hasOwnerName(entry)) state.previousOwner = resolveOwner(state, tokens.shift()?.text ?? '');
  const owner = state.previousOwner;
  const { ttl: statedTtl, recordClass = 'IN' } = shiftTtlAndClass(tokens);
  const ttl = statedTtl ?? state.directiveTtl ?? state.previousTtl ?? DEFAULT_TTL;
  state.previousTtl = ttl;
  if (entry.error) return { reason: entry.error };

  const type = tokens.shift()?.text.toUpperCase() ?? '';
  if (type === 'SOA') return null;
  if (owner === null || !/^[A-Z][A-Z\d]{0,15}$/.test(type)) {
    return { reason: 'This line is not a DNS record' };
  }
  const host = getRelativeHost(owner, state.zoneName);
  if (host === null) return { type, reason: `${owner} is not part of ${state.zoneName}` };
  if (recordClass === 'AWS') {
    return { host, type, reason: 'Route 53 alias has no standard record type' };
  }
  if (recordClass !== 'IN') return { host, type, reason: `Class ${recordClass} is not supported` };
  if (!isDnsRecordType(type)) return { host, type, reason: `${type} records are not supported` };

  const data = readRecordData(type, tokens, state.origin);
  if (!data) return { host, type, reason: 'The value is missing or cannot be read' };
  const { record, issues } = normalizeRecord({ ...data, type, host, ttl: clampTtl(ttl) });
  const reason = issues[0]?.message ?? findRecordConflict(record, state.rows);
  if (reason) return { host, type, reason };

  state.rows.push({ ...record, ttl, ...(ttl !== record.ttl && { ttlOutOfRange: true }) });
  if (data.warning) state.warnings.push({ line: entry.line, message: data.warning });
  if (tokens.some(({ text }) => text.includes('\u00A0'))) {
    state.warnings.push({ line: entry.line, message: NO_BREAK_SPACE_WARNING });
  }
  return null;
}

/**
 * Parses the master file format of RFC 1035 for the zone `zoneName`. Every record except SOA
 * becomes a row or a rejected row. Returns null as soon as there are more than a zone can hold.
 */
export function parseZoneFile(zoneText: string, zoneName: string): ZonePreview | null {
  const preview: ZonePreview = { rows: [], rejectedRows: [], warnings: [] };
  const state: ParserState = { ...preview, zoneName, origin: zoneName, previousOwner: zoneName };

  for (const entry of readZoneEntries(zoneText)) {
    const isDirective = !entry.error && entry.tokens[0]?.text.startsWith('$');
    const rejection = isDirective
      ? applyDirective(state, entry.tokens)
      : appendRecord(state, entry);
    if (rejection) preview.rejectedRows.push({ line: entry.line, ...rejection });
    if (preview.rows.length + preview.rejectedRows.length > MAX_ROW_COUNT) return null;
  }
  return preview;
}
