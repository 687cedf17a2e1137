import { compareRecords, DEFAULT_TTL, type DnsRecord } from '../dns-record';
import type { Zone } from '../plan-zone-change';
import { formatRecordData } from '../record-values';

function formatRecordLine(record: DnsRecord): string {
  const data = formatRecordData(record);
  const fullData = record.priority == null ? data : `${record.priority} ${data}`;
  return [record.host, record.ttl, 'IN', record.type, fullData].join('\t');
}

/** Writes an RFC 1035 master file. `soaData` is the SOA record's data in presentation format. */
export function formatZoneFile({ origin, records }: Zone, soaData: string): string {
  const lines = [
    `$ORIGIN ${origin}.`,
    `$TTL ${DEFAULT_TTL}`,
    ['@', DEFAULT_TTL, 'IN', 'SOA', soaData].join('\t'),
    ...[...records].sort(compareRecords).map(formatRecordLine),
  ];
  return `${lines.join('\n')}\n`;
}
