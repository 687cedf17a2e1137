import { isEqual, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import type { CallOptions, DsRecord, RegistryCall } from '../../interfaces/registry';
import type { ChangeScope } from '../domains/changes/domain-action';
import type { Domain } from '../domains/domain';
import { lockDomains } from '../domains/read-domains';
import type { Refusal } from '../domains/restrictions';

const SIGNED_DOMAIN_REFUSAL: Refusal = {
  code: 'dnssec_enabled',
  message:
    'DNSSEC is on, so new nameservers would take this name offline. Delete its DS records first.',
};

export function areDsRecordsEqual(left: DsRecord[], right: DsRecord[]): boolean {
  return isEqual(sortBy(left, ['digest']), sortBy(right, ['digest']));
}

/** Returns the DS records by domain id, for the signed domains only. */
export async function readDsRecords(
  { transaction, userId }: Pick<ChangeScope, 'transaction' | 'userId'>,
  domains: readonly Domain[],
): Promise<Map<string, DsRecord[]>> {
  const { rows } = await sql<{ domainId: string; records: DsRecord[] }>`
    SELECT domain_id, records FROM ds_record_sets
    WHERE user_id = ${hideFromPlanner(userId)}
      AND domain_id = ANY(${domains.map(({ id }) => id)}::uuid[])
      AND records <> '[]'
  `.execute(transaction);
  return new Map(rows.map(({ domainId, records }) => [domainId, records]));
}

export async function writeDsRecords(
  context: Context,
  transaction: Transaction,
  recordSets: { domain: Domain; records: DsRecord[] }[],
): Promise<void> {
  const rows = recordSets.map(({ domain, records }) => ({
    user_id: domain.userId,
    domain_id: domain.id,
    records,
  }));
  await sql`
    INSERT INTO ds_record_sets (user_id, domain_id, records, updated_at)
    SELECT user_id, domain_id, records, ${context.clock.now()}
    FROM json_populate_recordset(NULL::ds_record_sets, ${JSON.stringify(rows)})
    ON CONFLICT (user_id, domain_id)
      DO UPDATE SET records = excluded.records, updated_at = excluded.updated_at
  `.execute(transaction);
}

export async function getDsRecords(transaction: Transaction, domain: Domain): Promise<DsRecord[]> {
  return (
    (await readDsRecords({ transaction, userId: domain.userId }, [domain])).get(domain.id) ?? []
  );
}

/** Reads the registry's DS records and stores them, unless an edit was stored during the call. */
export async function refreshDsRecords(
  context: Context,
  domain: Domain,
  options?: CallOptions,
): RegistryCall<{ records: DsRecord[] }> {
  const { database, registry } = context;
  const storedRecords = await database.runAsUser(domain.userId, (transaction) =>
    getDsRecords(transaction, domain),
  );
  const result = await registry.getDsRecords(domain.name, options);
  if (!result.ok || areDsRecordsEqual(result.records, storedRecords)) return result;

  await database.runAsUser(domain.userId, async (transaction) => {
    await lockDomains(transaction, [domain.id]);
    if (!areDsRecordsEqual(await getDsRecords(transaction, domain), storedRecords)) return;
    await writeDsRecords(context, transaction, [{ domain, records: result.records }]);
  });
  return result;
}

/** Validating resolvers reject every answer of nameservers that lack the keys of a DS record. */
export async function refuseSignedDomains(
  scope: ChangeScope,
  domains: Domain[],
): Promise<Map<string, Refusal>> {
  const signedIds = (await readDsRecords(scope, domains)).keys();
  return new Map(Array.from(signedIds, (id) => [id, SIGNED_DOMAIN_REFUSAL]));
}
