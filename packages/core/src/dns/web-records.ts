import {
  APEX_HOST,
  isAddressRecord,
  MIN_TTL,
  type RecordManager,
  type ZoneRecord,
} from './dns-record';
import { planZoneChange, type Zone, type ZonePlan } from './plan-zone-change';

const WEB_HOSTS = [APEX_HOST, 'www'];

/** Creates the records that point the apex and `www` at our web servers' `addresses`. */
export function createWebRecords(
  addresses: readonly string[],
  managedBy: RecordManager,
): ZoneRecord[] {
  return WEB_HOSTS.flatMap((host) =>
    addresses.map((value): ZoneRecord => {
      return { type: value.includes(':') ? 'AAAA' : 'A', host, value, ttl: MIN_TTL, managedBy };
    }),
  );
}

/** Returns the owner's own records that forwarding or a landing page replaces. */
export function selectReplacedWebRecords<Item extends ZoneRecord>(
  records: readonly Item[],
): Item[] {
  return records.filter(
    (record) =>
      !record.managedBy &&
      WEB_HOSTS.includes(record.host) &&
      (isAddressRecord(record) || record.type === 'CNAME'),
  );
}

/** Replaces the records of `manager` with `records`, whose addresses replace the owner's own. */
export function planManagedRecords(
  zone: Zone,
  manager: RecordManager,
  records: ZoneRecord[],
): ZonePlan {
  const removed = zone.records.filter((record) => record.managedBy === manager);
  if (records.some((record) => record.managedBy && isAddressRecord(record))) {
    removed.push(...selectReplacedWebRecords(zone.records));
  }
  return planZoneChange(zone, { removed, added: records });
}

/** Returns the domain whose forward or landing page answers requests for `hostname`. */
export function getWebDomainName(hostname: string): string {
  const name = hostname.toLowerCase().replace(/^www\.(?=[^.]+\.[^.])/, '');
  return name.endsWith('.') ? name.slice(0, -1) : name;
}
