export const DNS_RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'TXT', 'NS', 'SRV', 'CAA'] as const;

export type DnsRecordType = (typeof DNS_RECORD_TYPES)[number];

/** Features that create records. Their records change only through the feature. */
export const RECORD_MANAGERS = ['forwarding', 'listing'] as const;

export type RecordManager = (typeof RECORD_MANAGERS)[number];

export const APEX_HOST = '@';
export const MIN_TTL = 300;
export const MAX_TTL = 86_400;
export const DEFAULT_TTL = 3600;
export const MAX_ZONE_RECORD_COUNT = 2000;

export interface DnsRecord {
  type: DnsRecordType;
  /** Relative to the zone, or `@` for the apex. */
  host: string;
  /** SRV: `weight port target`. CAA: `flags tag "value"`. TXT: the unquoted text. */
  value: string;
  ttl: number;
  /** Set for MX and SRV only. */
  priority?: number | null;
}

/** A record of a zone. `id` is absent until it is stored. */
export interface ZoneRecord extends DnsRecord {
  id?: string;
  managedBy?: RecordManager | null;
}

export function isDnsRecordType(type: string): type is DnsRecordType {
  return (DNS_RECORD_TYPES as readonly string[]).includes(type);
}

export function hasPriority(type: DnsRecordType): boolean {
  return type === 'MX' || type === 'SRV';
}

export function isAddressRecord({ type }: Pick<DnsRecord, 'type'>): boolean {
  return type === 'A' || type === 'AAAA';
}

/** The null MX of RFC 7505 declares that a host accepts no mail. */
export function isNullMx({ type, value }: DnsRecord): boolean {
  return type === 'MX' && value === '.';
}

export function isMailRecord(record: DnsRecord): boolean {
  return record.type === 'MX' && !isNullMx(record);
}

/** Records with the same key are duplicates, whatever their TTLs (RFC 2181, section 5). */
export function getRecordKey({ host, type, priority, value }: DnsRecord): string {
  return `${host} ${type} ${priority ?? ''} ${value}`;
}

/** Orders by type as listed in `DNS_RECORD_TYPES`, then by host with the apex first. */
export function compareRecords(left: DnsRecord, right: DnsRecord): number {
  return (
    DNS_RECORD_TYPES.indexOf(left.type) - DNS_RECORD_TYPES.indexOf(right.type) ||
    Number(right.host === APEX_HOST) - Number(left.host === APEX_HOST) ||
    left.host.localeCompare(right.host) ||
    (left.priority ?? 0) - (right.priority ?? 0) ||
    left.value.localeCompare(right.value)
  );
}
