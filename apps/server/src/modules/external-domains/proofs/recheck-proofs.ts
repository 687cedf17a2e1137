import { addHours, subHours } from 'date-fns';
import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Domain } from '../../domains/domain';
import { findDomains } from '../../domains/read-domains';
import { checkProofRecords, type ProofCheck } from './proof-record';
import { revokeProofs, revokeSupersededProofs } from './revoke-proofs';

export const RECHECK_INTERVAL_HOURS = 24;
const FAILURE_RETRY_HOURS = 1;
/** A DNS outage revokes no proof that was confirmed within this period. */
const MAX_UNCONFIRMED_HOURS = 72;
const BATCH_SIZE = 1000;

/** Confirms or revokes the existing proofs of `domains`. */
export async function recheckProofs(context: Context, domains: Domain[]): Promise<ProofCheck[]> {
  const checks = await checkProofRecords(context, domains);
  function hasOutcome(outcome: ProofCheck['outcome']): RawBuilder<boolean> {
    const ids = checks.filter((check) => check.outcome === outcome).map(({ domain }) => domain.id);
    return sql<boolean>`domain_id = ANY(${ids}::uuid[])`;
  }
  const now = context.clock.now();
  const isInvalid = sql<boolean>`(${hasOutcome('missing')} OR (${hasOutcome('lookup_failed')}
    AND confirmed_at < ${subHours(now, MAX_UNCONFIRMED_HOURS)}))`;
  await context.database.runAsSystem(async (transaction) => {
    await revokeProofs(context, transaction, isInvalid, 'record_missing');
    await transaction
      .updateTable('ownershipProofs')
      .set({ confirmedAt: now, nextCheckAt: addHours(now, RECHECK_INTERVAL_HOURS) })
      .where(hasOutcome('verified'))
      .execute();
    await transaction
      .updateTable('ownershipProofs')
      .set({ nextCheckAt: addHours(now, FAILURE_RETRY_HOURS) })
      .where(hasOutcome('lookup_failed'))
      .execute();
  });
  return checks;
}

export async function recheckDueProofs(context: Context): Promise<void> {
  const { runAsSystem } = context.database;
  await runAsSystem((transaction) => revokeSupersededProofs(context, transaction));
  const proofs = await runAsSystem((transaction) =>
    transaction
      .selectFrom('ownershipProofs')
      .select('domainId')
      .where('nextCheckAt', '<=', context.clock.now())
      .execute(),
  );
  for (const batch of chunk(proofs, BATCH_SIZE)) {
    const ids = batch.map(({ domainId }) => domainId);
    await recheckProofs(context, await runAsSystem((transaction) => findDomains(transaction, ids)));
  }
}
