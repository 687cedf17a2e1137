import { addHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain } from '../../domains/domain';
import { updateDomains } from '../../domains/update-domains';
import { lockTrackedDomains, resolveTrackedSelection } from '../tracked-domains';
import { checkProofRecords } from './proof-record';
import { RECHECK_INTERVAL_HOURS } from './recheck-proofs';
import { isRegisteredHere, revokeProofs } from './revoke-proofs';

export const VERIFICATION_OUTCOMES = [
  'verified',
  'missing',
  'lookup_failed',
  'registered_here',
] as const;

interface Verification {
  name: string;
  outcome: (typeof VERIFICATION_OUTCOMES)[number];
}

/** The latest proof of a name replaces any other, so a former owner cannot block the current one. */
async function grantProofs(
  context: Context,
  transaction: Transaction,
  domains: Domain[],
): Promise<void> {
  if (domains.length === 0) return;
  const isCompeting = sql<boolean>`name = ANY(${domains.map(({ name }) => name)}::text[])
    AND domain_id <> ALL(${domains.map(({ id }) => id)}::uuid[])`;
  await revokeProofs(context, transaction, isCompeting, 'proven_by_other');
  const now = context.clock.now();
  const times = { confirmedAt: now, nextCheckAt: addHours(now, RECHECK_INTERVAL_HOURS) };
  await transaction
    .insertInto('ownershipProofs')
    .values(domains.map(({ id, userId, name }) => ({ ...times, domainId: id, userId, name })))
    .onConflict((conflict) => conflict.column('domainId').doUpdateSet(times))
    .execute();
  const updates = domains
    .filter(({ ownershipVerified }) => !ownershipVerified)
    .map(({ id }) => ({ id, ownershipVerified: true }));
  await updateDomains(context, transaction, updates);
}

/** Checks the TXT record of each of `names` that the user tracks, and stores the proofs. */
export async function verifyOwnership(
  context: Context,
  userId: string,
  names: string[],
): Promise<Verification[]> {
  const domains = await context.database.runAsUser(userId, (transaction) =>
    resolveTrackedSelection(transaction, userId, { names }),
  );
  const checks = await checkProofRecords(context, domains);
  const proven = checks.filter(({ outcome }) => outcome === 'verified').map(({ domain }) => domain);
  return context.database.runAsSystem(async (transaction) => {
    // Two accounts can prove one name at once, and neither locks a row that the other reads.
    await sql`SELECT pg_advisory_xact_lock(hashtext('ownership_proofs'))`.execute(transaction);
    const { rows } = await sql<{ name: string }>`
      SELECT name FROM unnest(${proven.map(({ name }) => name)}::text[]) AS candidate(name)
      WHERE ${isRegisteredHere('candidate.name')}
    `.execute(transaction);
    const heldNames = new Set(rows.map(({ name }) => name));
    const eligible = proven.filter(({ name }) => !heldNames.has(name));
    await grantProofs(context, transaction, await lockTrackedDomains(transaction, eligible));
    return checks.map(({ domain: { name }, outcome }) => ({
      name,
      outcome: heldNames.has(name) ? 'registered_here' : outcome,
    }));
  });
}
