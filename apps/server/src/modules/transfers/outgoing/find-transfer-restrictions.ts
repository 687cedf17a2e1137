import { getTransferLockEnd } from '@domain-manager/core/lifecycle/transfer-lock';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import type { Domain } from '../../domains/domain';
import { findDepartureRestrictions } from '../../domains/find-departure-restrictions';
import { findReservations } from '../../domains/reservations';
import type { Refusal } from '../../domains/restrictions';
import { domainSettings } from '../../domains/settings';

/** Returns, by domain id, why each name may not move to another registrar. The others may. */
export async function findTransferRestrictions(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<Map<string, Refusal>> {
  const { TRANSFER_LOCK_DAYS } = context.getSettings(domainSettings);
  const refusals = await findDepartureRestrictions(context, transaction, domains, 'registrar');
  const reservations = await findReservations(
    transaction,
    domains.map(({ id }) => id),
  );
  for (const domain of domains) {
    // Nobody is asked to unlock a name that could not leave anyway.
    if ((refusals.get(domain.id)?.code ?? 'domain_locked') !== 'domain_locked') continue;
    const lockEnd = getTransferLockEnd(domain, TRANSFER_LOCK_DAYS, context.clock.now());
    if (lockEnd) {
      refusals.set(domain.id, {
        code: 'transfer_ineligible',
        message: `A name can't change registrar within ${TRANSFER_LOCK_DAYS} days of its registration or last transfer. This one can from ${formatUtcDate(lockEnd)}.`,
      });
    } else if (reservations.get(domain.id)?.kind === 'sale') {
      refusals.set(domain.id, { code: 'domain_busy', message: 'This name is being sold.' });
    }
  }
  return refusals;
}
