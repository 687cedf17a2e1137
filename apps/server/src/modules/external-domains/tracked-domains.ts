import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { discardDomains } from '../domains/discard-domains';
import type { Domain } from '../domains/domain';
import { lockDomains } from '../domains/read-domains';
import { findReservations } from '../domains/reservations';
import { resolveSelection, type Selection } from '../domains/resolve-selection';

/** The SQL counterpart of `isTracked`. */
export const isTrackedRow = sql<boolean>`(domains.registrar IS NOT NULL
  AND NOT domains.hidden AND domains.left_at IS NULL)`;

export function isTracked({ registrar, hidden, leftAt }: Domain): boolean {
  return registrar !== null && !hidden && leftAt === null;
}

/** Returns the selected domains that are at other registrars. */
export async function resolveTrackedSelection(
  transaction: Transaction,
  userId: string,
  selection: Selection,
): Promise<Domain[]> {
  return (await resolveSelection(transaction, userId, selection)).domains.filter(isTracked);
}

/** Locks `domains` and returns the current rows of those that are still tracked. */
export async function lockTrackedDomains(
  transaction: Transaction,
  domains: readonly Pick<Domain, 'id'>[],
): Promise<Domain[]> {
  const ids = domains.map(({ id }) => id);
  return (await lockDomains(transaction, ids)).filter(isTracked);
}

/** Removes tracked names from the list, except those that a sale has reserved. */
export function untrackDomains(
  context: Context,
  userId: string,
  selection: Selection,
): Promise<{ removedCount: number; reservedCount: number }> {
  return context.database.runAsUser(userId, async (transaction) => {
    const selected = await resolveTrackedSelection(transaction, userId, selection);
    const ids = (await lockTrackedDomains(transaction, selected)).map(({ id }) => id);
    const reservations = await findReservations(transaction, ids);
    const removedIds = ids.filter((id) => !reservations.has(id));
    await discardDomains(context, transaction, removedIds);
    return { removedCount: removedIds.length, reservedCount: reservations.size };
  });
}
