import { resolveHost } from './dns-names';
import {
  getRecordKey,
  MAX_ZONE_RECORD_COUNT,
  type DnsRecordType,
  type ZoneRecord,
} from './dns-record';
import { findRecordConflict } from './find-record-conflict';
import { normalizeRecord } from './normalize-record';

export interface Zone {
  origin: string;
  records: readonly ZoneRecord[];
}

export interface ZoneChange {
  removed: ZoneRecord[];
  added: ZoneRecord[];
}

interface ZoneRefusal {
  ok: false;
  code: 'validation_failed' | 'dns_conflict' | 'limit_exceeded' | 'not_found';
  message: string;
}

export type ZonePlan = ({ ok: true } & ZoneChange) | ZoneRefusal;

export const ZONE_LIMIT_MESSAGE = 'A domain can have at most 2,000 DNS records.';

function getRecordSignature(record: ZoneRecord): string {
  return `${record.ttl} ${record.managedBy ?? ''} ${getRecordKey(record)}`;
}

export function isEmptyChange({ removed, added }: ZoneChange): boolean {
  return removed.length === 0 && added.length === 0;
}

export function applyZoneChange(zone: Zone, { removed, added }: ZoneChange): ZoneRecord[] {
  const removedKeys = new Set(removed.map(getRecordKey));
  return [...zone.records.filter((record) => !removedKeys.has(getRecordKey(record))), ...added];
}

/**
 * Validates `request` against `zone` and reduces it to the records that differ, so that planning
 * an applied change again gives an empty one.
 */
export function planZoneChange(zone: Zone, request: ZoneChange): ZonePlan {
  if (isEmptyChange(request)) return { ok: true, removed: [], added: [] };
  const requestedRecords: ZoneRecord[] = [];
  for (const input of request.added) {
    const { record, issues } = normalizeRecord(input, zone.origin);
    if (issues[0]) return { ok: false, code: 'validation_failed', message: issues[0].message };
    const { id, managedBy } = input;
    requestedRecords.push({ ...record, ...(id && { id }), ...(managedBy && { managedBy }) });
  }

  const requestedSignatures = new Set(requestedRecords.map(getRecordSignature));
  const removed = request.removed.filter(
    (record) => !requestedSignatures.has(getRecordSignature(record)),
  );
  const records = applyZoneChange(zone, { removed, added: [] });
  const recordsByKey = new Map(records.map((record) => [getRecordKey(record), record]));

  const added: ZoneRecord[] = [];
  for (const record of requestedRecords) {
    const duplicate = recordsByKey.get(getRecordKey(record));
    if (duplicate && (duplicate.managedBy ?? null) === (record.managedBy ?? null)) continue;
    const conflict = findRecordConflict(record, records);
    if (conflict) return { ok: false, code: 'dns_conflict', message: conflict };
    if (records.length >= MAX_ZONE_RECORD_COUNT) {
      return { ok: false, code: 'limit_exceeded', message: ZONE_LIMIT_MESSAGE };
    }
    records.push(record);
    recordsByKey.set(getRecordKey(record), record);
    added.push(record);
  }
  return { ok: true, removed, added };
}

/** Plans the inverse of `change`. Returns null when a later edit touched or blocks its records. */
export function planZoneRevert(zone: Zone, change: ZoneChange): ZoneChange | null {
  const addedSignatures = new Set(change.added.map(getRecordSignature));
  const removed = zone.records.filter((record) => addedSignatures.has(getRecordSignature(record)));
  if (removed.length !== addedSignatures.size) return null;
  const plan = planZoneChange(zone, { removed, added: change.removed });
  return plan.ok && plan.added.length === change.removed.length ? plan : null;
}

interface RecordSelector {
  type: DnsRecordType;
  host: string;
  /** Compared without case. An empty or absent prefix matches every value. */
  valuePrefix?: string;
}

/** Returns the owner's own records that match `selector`. */
export function selectRecords(zone: Zone, selector: RecordSelector): ZoneRecord[] {
  const host = resolveHost(selector.host, zone.origin);
  const valuePrefix = selector.valuePrefix?.toLowerCase() ?? '';
  return zone.records.filter(
    (record) =>
      !record.managedBy &&
      record.type === selector.type &&
      record.host === host &&
      record.value.toLowerCase().startsWith(valuePrefix),
  );
}

/** Returns the version tag of a policy such as SPF or DMARC, of which a host has at most one. */
export function getTxtVersionTag(value: string): string | null {
  return /^v=[a-z\d]+/i.exec(value)?.[0] ?? null;
}
