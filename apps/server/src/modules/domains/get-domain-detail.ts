import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { Context } from '../../infrastructure/context';
import { setAutoRenewAction } from './actions/set-auto-renew';
import { setLockAction } from './actions/set-lock';
import { setNameserversAction } from './actions/set-nameservers';
import type { DomainAction } from './changes/domain-action';
import { getActionRestriction } from './changes/plan-changes';
import type { DomainDetail } from './domain-schemas';
import { getDomain } from './read-domains';
import { findReservations } from './reservations';
import { getOwnershipRestriction } from './restrictions';
import { usesOurNameservers } from './settings';

export function getDomainDetail(
  context: Context,
  userId: string,
  name: string,
): Promise<DomainDetail> {
  return context.database.runAsUser(userId, async (transaction) => {
    const domain = await getDomain(transaction, userId, name);
    const reservation = (await findReservations(transaction, [domain.id])).get(domain.id);
    const getReason = (action: DomainAction): string | null =>
      getActionRestriction(context, action, { domain, reservation })?.message ?? null;
    const unlockRestriction = domain.locked ? getOwnershipRestriction(domain) : undefined;

    return {
      ...domain,
      renewalCurrency: DEFAULT_CURRENCY,
      usesOurNameservers: usesOurNameservers(context, domain),
      pendingOperation: reservation?.kind ?? null,
      restrictions: {
        nameservers: getReason(setNameserversAction),
        autoRenew: getReason(setAutoRenewAction),
        locked: getReason(setLockAction) ?? unlockRestriction?.message ?? null,
      },
    };
  });
}
