import { APEX_HOST, MAX_TTL, MIN_TTL, type DnsRecord } from '../dns-record';

/** A record as the file states it: `ttl` is not clamped. */
interface ZoneRow extends DnsRecord {
  ttlOutOfRange?: boolean;
}

export interface RejectedZoneRow {
  line: number;
  reason: string;
  host?: string;
  type?: string;
}

export interface ZonePreview {
  rows: ZoneRow[];
  rejectedRows: RejectedZoneRow[];
  warnings: { line: number; message: string }[];
}

export function clampTtl(ttl: number): number {
  return Math.min(Math.max(ttl, MIN_TTL), MAX_TTL);
}

/** Clamps TTLs and drops the apex NS records, which name the previous DNS host. */
export function getImportedRecords(rows: readonly ZoneRow[]): DnsRecord[] {
  return rows
    .filter((row) => row.type !== 'NS' || row.host !== APEX_HOST)
    .map(({ ttlOutOfRange, ...record }) => ({ ...record, ttl: clampTtl(record.ttl) }));
}
