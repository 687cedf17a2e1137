import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { Context } from '../../infrastructure/context';
import { findTlds } from '../tlds/read-tlds';
import { setAutoRenewAction } from './actions/set-auto-renew';
import { setLockAction } from './actions/set-lock';
import { setNameserversAction } from './actions/set-nameservers';
import type { DomainAction } from './changes/domain-action';
import { getActionRestriction, planChanges } from './changes/plan-changes';
import type { DomainDetail } from './domain-schemas';
import { usesOurNameservers } from './our-nameservers';
import { getDomain } from './read-domains';
import { findReservations } from './reservations';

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
    const scope = { context, transaction, userId, actor: 'user', jobId: null } as const;
    const {
      plans: [lockPlan],
    } = await planChanges(scope, setLockAction, { locked: !domain.locked }, [
      { domain, reservation },
    ]);
    const tld = domain.registrar
      ? undefined
      : (await findTlds(transaction, [domain.tld])).get(domain.tld);

    return {
      ...domain,
      renewalPriceMinor: domain.renewalPriceMinor ?? tld?.renewPriceMinor ?? null,
      renewalCurrency: tld?.currency ?? DEFAULT_CURRENCY,
      usesOurNameservers: usesOurNameservers(context, domain),
      pendingOperation: reservation?.kind ?? null,
      restrictions: {
        nameservers: getReason(setNameserversAction),
        autoRenew: getReason(setAutoRenewAction),
        locked: lockPlan?.outcome === 'refused' ? lockPlan.message : null,
      },
    };
  });
}
