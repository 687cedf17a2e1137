import { getRecordKey, type DnsRecord } from '../dns-record';
import { planZoneChange, type Zone, type ZonePlan } from '../plan-zone-change';

export interface ZoneImport {
  records: DnsRecord[];
  /** Also removes the owner's records that are not among `records`. */
  replacesExisting: boolean;
}

export function planZoneImport(zone: Zone, { records, replacesExisting }: ZoneImport): ZonePlan {
  const removed = replacesExisting ? zone.records.filter((record) => !record.managedBy) : [];
  // Our own export lists the managed records too.
  const managedKeys = new Set(zone.records.filter((record) => record.managedBy).map(getRecordKey));
  const added = records.filter((record) => !managedKeys.has(getRecordKey(record)));
  return planZoneChange(zone, { removed, added });
}
