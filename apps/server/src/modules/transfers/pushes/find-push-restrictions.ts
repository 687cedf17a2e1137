import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain } from '../../domains/domain';
import { findDepartureRestrictions } from '../../domains/find-departure-restrictions';
import { findReservations } from '../../domains/reservations';
import type { Refusal } from '../../domains/restrictions';

/** Returns, by domain id, why each name may not move to another account. The others may. */
export async function findPushRestrictions(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<Map<string, Refusal>> {
  const refusals = await findDepartureRestrictions(context, transaction, domains, 'account');
  const reservations = await findReservations(
    transaction,
    domains.map(({ id }) => id),
  );
  for (const [domainId, { kind }] of reservations) {
    refusals.set(domainId, {
      code: 'domain_busy',
      message: `A ${kind} of this name is in progress.`,
    });
  }
  return refusals;
}
