import { compareRecords, type ZoneRecord } from '@domain-manager/core/dns/dns-record';
import type { Zone } from '@domain-manager/core/dns/plan-zone-change';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain } from '../domains/domain';
import { getDomain } from '../domains/read-domains';

export interface StoredZone extends Zone {
  records: Required<ZoneRecord>[];
}

/** Returns the zone of a domain, which is empty unless the domain was among those read. */
export type ZoneLookup = (domain: Domain) => StoredZone;

export async function readZones(
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<ZoneLookup> {
  const query = sql<Required<ZoneRecord> & { domainId: string }>`
    SELECT domain_id, id, type, host, value, ttl, priority, managed_by
    FROM unnest(${domains.map(({ userId }) => userId)}::uuid[], ${domains.map(({ id }) => id)}::uuid[])
      AS zones(user_id, domain_id)
    JOIN dns_records USING (user_id, domain_id)
  `;
  const records = domains.length > 0 ? (await query.execute(transaction)).rows : [];
  const recordsByDomainId = new Map(Object.entries(groupBy(records, (record) => record.domainId)));
  return ({ id, name }) => ({ origin: name, records: recordsByDomainId.get(id) ?? [] });
}

/** Throws 404 unless the user has the name. The records are in display order. */
export async function getDomainZone(
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<{ domain: Domain; zone: StoredZone }> {
  const domain = await getDomain(transaction, userId, name);
  const zone = (await readZones(transaction, [domain]))(domain);
  zone.records.sort(compareRecords);
  return { domain, zone };
}
