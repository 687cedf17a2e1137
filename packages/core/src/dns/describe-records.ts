import { formatCount } from '../text/format-count';
import { isAddressRecord, isMailRecord, type DnsRecord, type ZoneRecord } from './dns-record';

const MAX_DESCRIBED_RECORD_COUNT = 3;

export function formatTtl(ttl: number): string {
  if (ttl >= 3600 && ttl % 3600 === 0) return `${ttl / 3600} h`;
  if (ttl >= 60 && ttl % 60 === 0) return `${ttl / 60} min`;
  return `${ttl} s`;
}

/** `formatRecordCount(2, 'MX')` is "2 MX records". */
export function formatRecordCount(count: number, qualifier?: string): string {
  const noun = count === 1 ? 'record' : 'records';
  return [formatCount(count), qualifier, noun].filter(Boolean).join(' ');
}

export function describeRecord({ type, host, priority, value }: DnsRecord): string {
  return priority == null ? `${type} ${host} ${value}` : `${type} ${host} ${priority} ${value}`;
}

export function describeRecords(records: readonly DnsRecord[]): string {
  if (records.length === 0) return 'None';
  const description = records.slice(0, MAX_DESCRIBED_RECORD_COUNT).map(describeRecord).join(', ');
  const omittedCount = records.length - MAX_DESCRIBED_RECORD_COUNT;
  return omittedCount > 0 ? `${description} +${omittedCount}` : description;
}

/** Describes the owner's own mail or website records among `records`; null when there are none. */
export function describeRecordsInUse(records: readonly ZoneRecord[]): string | null {
  const ownRecords = records.filter((record) => !record.managedBy);
  const mailCount = ownRecords.filter(isMailRecord).length;
  if (mailCount > 0) return formatRecordCount(mailCount, 'MX');
  const websiteCount = ownRecords.filter(
    (record) => isAddressRecord(record) || record.type === 'CNAME',
  ).length;
  return websiteCount > 0 ? formatRecordCount(websiteCount, 'website') : null;
}
