import { toDisplayName } from '@domain-manager/core/names/display-name';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { defineExtensionPoint } from '../../../infrastructure/extensions';
import type { Domain } from '../../domains/domain';
import { lockDomains } from '../../domains/read-domains';
import { updateDomains } from '../../domains/update-domains';
import { createNotifications } from '../../notifications/create-notifications';

const REVOCATION_MESSAGES = {
  record_missing:
    "We can't find its ownership record any more. Add the record again, verify it, and list the name again.",
  proven_by_other: 'Another account has proven that it controls this name.',
  registered_here:
    'It is now registered here, so the listing from its old registrar has ended. If it is yours, you can list it again.',
};

/** A hook runs in the system scope, in the transaction that revokes the proofs. */
export const proofRevocationHooks =
  defineExtensionPoint<
    (context: Context, transaction: Transaction, revocations: { domain: Domain }[]) => Promise<void>
  >();

/** Tells whether any account holds the name in `nameColumn` with us as its registrar. */
export function isRegisteredHere(nameColumn: string): Expression<boolean> {
  return sql<boolean>`EXISTS (
    SELECT FROM domains AS holder
    WHERE holder.name = ${sql.ref(nameColumn)} AND holder.registrar IS NULL
      AND holder.status IN ('active', 'leased', 'expired', 'redemption'))`;
}

/** Ends the proofs that match `condition`, and the listings that depend on them. */
export async function revokeProofs(
  context: Context,
  transaction: Transaction,
  condition: Expression<boolean>,
  reason: keyof typeof REVOCATION_MESSAGES,
): Promise<void> {
  const proofs = await transaction
    .selectFrom('ownershipProofs')
    .select('domainId')
    .where(condition)
    .execute();
  if (proofs.length === 0) return;
  const ids = proofs.map(({ domainId }) => domainId);
  const domains = await lockDomains(transaction, ids);
  await sql`DELETE FROM ownership_proofs WHERE domain_id = ANY(${ids})`.execute(transaction);
  const updates = ids.map((id) => ({ id, ownershipVerified: false }));
  await updateDomains(context, transaction, updates);
  const revocations = domains.map((domain) => ({ domain }));
  for (const runHook of context.getExtensions(proofRevocationHooks))
    await runHook(context, transaction, revocations);
  await createNotifications(
    context,
    transaction,
    domains
      .filter(({ forSale }) => forSale)
      .map(({ userId, name }) => ({
        userId,
        category: 'sales',
        title: `${toDisplayName(name)} is no longer for sale`,
        body: REVOCATION_MESSAGES[reason],
        link: `/domains/${name}`,
        domainName: name,
        digest: { title: '{count} names are no longer for sale', link: '/sell' },
      })),
  );
}

/**
 * Revokes the proofs of names that are now registered here, among `names` or among all, so that
 * their listings cannot block the holder's. Requires the system scope.
 */
export function revokeSupersededProofs(
  context: Context,
  transaction: Transaction,
  names?: readonly string[],
): Promise<void> {
  const isSelected = names ? sql`name = ANY(${names}::text[])` : sql`true`;
  const condition = sql<boolean>`${isSelected} AND ${isRegisteredHere('ownershipProofs.name')}`;
  return revokeProofs(context, transaction, condition, 'registered_here');
}
