import { getAbsoluteName } from '@domain-manager/core/dns/dns-names';
import { getRecordKey, type ZoneRecord } from '@domain-manager/core/dns/dns-record';
import { isEmptyChange, type ZoneChange } from '@domain-manager/core/dns/plan-zone-change';
import { formatRecordData } from '@domain-manager/core/dns/record-values';
import { sql, type RawBuilder } from 'kysely';
import type { ChangeScope } from '../domains/changes/domain-action';
import type { Domain, DomainFields } from '../domains/domain';
import { writeDomainFields } from '../domains/write-domain-fields';
import type { StoredZone } from './read-zones';

export interface ZoneWrite {
  /** Locked or reserved by the caller. */
  domain: Domain;
  /** The zone against which `change` was planned. */
  zone: StoredZone;
  change: ZoneChange;
  /** Columns of the domain to write together with its SOA serial. */
  domainFields?: Partial<DomainFields>;
}

type RecordRow = Record<string, unknown>;
type RowsByOperation = Record<'deleted' | 'updated' | 'inserted', RecordRow[]>;

function createRowKey(domain: Domain, id: string | undefined): RecordRow {
  return { user_id: domain.userId, domain_id: domain.id, id };
}

function createRow(domain: Domain, record: ZoneRecord, id: string | undefined): RecordRow {
  const { type, host, value, ttl, priority } = record;
  return {
    ...createRowKey(domain, id),
    ...{ type, host, value, ttl, priority, managed_by: record.managedBy },
    name: getAbsoluteName(host, domain.name),
    content: formatRecordData(record),
  };
}

/** A record that replaces one of the same host and type becomes an update, which touches no index. */
function addRows(rows: RowsByOperation, { domain, zone, change }: ZoneWrite): void {
  const removedKeys = new Set(change.removed.map(getRecordKey));
  const removed = zone.records.filter((record) => removedKeys.has(getRecordKey(record)));
  for (const record of change.added) {
    const index = removed.findIndex(
      ({ host, type }) => host === record.host && type === record.type,
    );
    if (index < 0) rows.inserted.push(createRow(domain, record, record.id));
    else rows.updated.push(createRow(domain, record, removed.splice(index, 1)[0]?.id));
  }
  rows.deleted.push(...removed.map(({ id }) => createRowKey(domain, id)));
}

function createRecordRelation(rows: RecordRow[]): RawBuilder<unknown> {
  return sql`jsonb_populate_recordset(NULL::dns_records, ${JSON.stringify(rows)}) AS source`;
}

const MATCHES_SOURCE = sql`
  (record.user_id, record.domain_id, record.id) = (source.user_id, source.domain_id, source.id)`;

/** Applies planned changes to any number of zones in at most four statements. */
export async function writeZones(
  scope: Pick<ChangeScope, 'context' | 'transaction'>,
  writes: readonly ZoneWrite[],
): Promise<void> {
  const rows: RowsByOperation = { deleted: [], updated: [], inserted: [] };
  for (const write of writes) addRows(rows, write);

  if (rows.deleted.length > 0) {
    await sql`
      DELETE FROM dns_records AS record USING ${createRecordRelation(rows.deleted)} WHERE ${MATCHES_SOURCE}
    `.execute(scope.transaction);
  }
  if (rows.updated.length > 0) {
    await sql`
      UPDATE dns_records AS record
      SET (value, content, ttl, priority, managed_by) =
        (source.value, source.content, source.ttl, source.priority, source.managed_by)
      FROM ${createRecordRelation(rows.updated)} WHERE ${MATCHES_SOURCE}
    `.execute(scope.transaction);
  }
  if (rows.inserted.length > 0) {
    await sql`
      INSERT INTO dns_records
        (id, user_id, domain_id, type, host, name, value, content, ttl, priority, managed_by)
      SELECT coalesce(id, gen_random_uuid()),
        user_id, domain_id, type, host, name, value, content, ttl, priority, managed_by
      FROM ${createRecordRelation(rows.inserted)}
    `.execute(scope.transaction);
  }
  await writeDomainFields(
    scope,
    writes.map(({ domain, change, domainFields }) => ({
      id: domain.id,
      ...domainFields,
      dnsSerial: domain.dnsSerial + (isEmptyChange(change) ? 0 : 1),
    })),
  );
}
