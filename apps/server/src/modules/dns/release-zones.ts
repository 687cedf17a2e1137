import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { DomainTransition } from '../domains/domain-transitions';
import { writeDomainFields } from '../domains/write-domain-fields';
import { dnsSettings } from './settings';
import { enqueueZonePublications } from './sync-with-registry';
import { clearDsRecordsTask } from './tasks';

function createTransitionRelation(transitions: DomainTransition[]): RawBuilder<unknown> {
  const rows = transitions.map(({ domain, reason, successor, keepSettings }) => ({
    user_id: domain.userId,
    domain_id: domain.id,
    successor_user_id: successor?.userId,
    successor_id: successor?.id,
    is_inherited: Boolean(successor && keepSettings),
    is_retained: reason === 'transferred_out' && !successor && domain.status !== 'transfer_in',
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS transition(user_id uuid, domain_id uuid,
    successor_user_id uuid, successor_id uuid, is_inherited boolean, is_retained boolean)`;
}

/** Gives a successor the records that it inherits, or else clears the DS records at the registry. */
async function passZonesToSuccessors(
  context: Context,
  transaction: Transaction,
  moves: DomainTransition[],
): Promise<void> {
  const { rows: signedSuccessors } = await sql<{ domainId: string }>`
    WITH moves AS (SELECT * FROM ${createTransitionRelation(moves)}),
    copied_records AS (
      INSERT INTO dns_records (user_id, domain_id, type, host, name, value, content, ttl, priority, managed_by)
      SELECT successor_user_id, successor_id, type, host, name, value, content, ttl, priority, managed_by
      FROM moves JOIN dns_records USING (user_id, domain_id)
      WHERE is_inherited AND managed_by IS DISTINCT FROM 'listing'),
    copied_ds_records AS (
      INSERT INTO ds_record_sets (user_id, domain_id, records, updated_at)
      SELECT successor_user_id, successor_id, records, updated_at
      FROM moves JOIN ds_record_sets USING (user_id, domain_id) WHERE is_inherited)
    SELECT successor_id AS domain_id
    FROM moves JOIN ds_record_sets USING (user_id, domain_id)
    WHERE NOT is_inherited AND records <> '[]'
  `.execute(transaction);
  await clearDsRecordsTask.enqueueMany(
    transaction,
    signedSuccessors.map((payload) => ({ payload })),
  );
  await enqueueZonePublications(
    { context, transaction },
    moves.flatMap(({ successor }) => successor ?? []),
  );
}

/**
 * Handles the zones of names that left an account. A name that went to another registrar usually
 * still points at our nameservers, so its zone is retained; any other zone is deleted.
 */
export async function releaseZones(
  context: Context,
  transaction: Transaction,
  transitions: DomainTransition[],
): Promise<void> {
  const departures = transitions.filter(({ hasLeft }) => hasLeft);
  if (departures.length === 0) return;
  const moves = departures.filter(({ successor }) => successor);
  if (moves.length > 0) await passZonesToSuccessors(context, transaction, moves);

  const servedUntil = addUtcDays(
    context.clock.now(),
    context.getSettings(dnsSettings).ZONE_RETENTION_DAYS,
  );
  await sql`
    WITH departures AS (SELECT * FROM ${createTransitionRelation(departures)}),
    retained_zones AS (
      INSERT INTO dns_retained_zones (user_id, domain_id, served_until)
      SELECT user_id, domain_id, ${servedUntil} FROM departures WHERE is_retained)
    DELETE FROM dns_records
    WHERE (user_id, domain_id) IN (SELECT user_id, domain_id FROM departures WHERE NOT is_retained)
  `.execute(transaction);
}

export async function deleteExpiredZones(context: Context): Promise<void> {
  await context.database.runAsSystem(async (transaction) => {
    const { rows } = await sql<{ id: string }>`
      WITH expired_zones AS (
        DELETE FROM dns_retained_zones WHERE served_until <= ${context.clock.now()}
        RETURNING user_id, domain_id),
      deleted_records AS (
        DELETE FROM dns_records WHERE (user_id, domain_id) IN (SELECT * FROM expired_zones))
      SELECT domain_id AS id FROM expired_zones
    `.execute(transaction);
    await writeDomainFields(
      { context, transaction },
      rows.map(({ id }) => ({ id, forwardingUrl: null, forwardingType: null })),
    );
  });
}
