import type { DnsRecord } from '../dns-record';
import { planZoneChange, type Zone, type ZonePlan } from '../plan-zone-change';

export interface ZoneImport {
  records: DnsRecord[];
  /** Also removes the owner's records that are not among `records`. */
  replacesExisting: boolean;
}

export function planZoneImport(zone: Zone, { records, replacesExisting }: ZoneImport): ZonePlan {
  const removed = replacesExisting ? zone.records.filter((record) => !record.managedBy) : [];
  return planZoneChange(zone, { removed, added: records });
}
