import { REGISTERED_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { subHours } from 'date-fns';
import type { Context } from '../../../infrastructure/context';
import type { Domain } from '../../domains/domain';
import { isInCustody } from '../sale-rows';

const RENEWAL_LEAD_HOURS = 30 * 24;
/** Later than the lessee's last auto-renewal attempt, which is at least a day before the deadline. */
const LEASED_RENEWAL_LEAD_HOURS = 12;
/** Three hourly attempts. */
const OVERDUE_HOURS = 3;

export interface CustodyDomain extends Pick<
  Domain,
  'id' | 'name' | 'tld' | 'status' | 'renewalPriceMinor'
> {
  saleId: string;
  expiresAt: Date;
  /** Null if the extension is not offered. */
  minYears: number | null;
}

/** Lists the unclaimed, frozen and leased names whose renewal was due at `time`. */
export async function listDueDomains(context: Context, time: Date): Promise<CustodyDomain[]> {
  const domains = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('sales')
      .innerJoin('domains', 'domains.id', 'deliveredDomainId')
      .leftJoin('tlds', 'tlds.code', 'tld')
      .select(['sales.id as saleId', 'claimedAt', 'disputed', 'minYears'])
      .select(['domains.id', 'domains.name', 'domains.status'])
      .select(['tld', 'expiresAt', 'renewalPriceMinor'])
      .where(isInCustody)
      .where('domains.status', 'in', REGISTERED_DOMAIN_STATUSES)
      .$narrowType<{ expiresAt: Date }>()
      .execute(),
  );
  return domains.filter(({ tld, expiresAt, claimedAt, disputed }) => {
    const { renewalLeadDays } = context.registry.getCapabilities(tld);
    const leadHours = claimedAt && !disputed ? LEASED_RENEWAL_LEAD_HOURS : RENEWAL_LEAD_HOURS;
    return subHours(expiresAt, renewalLeadDays * 24 + leadHours) <= time;
  });
}

/** Lists the names in custody that lapse unless an operator acts, each with a line that says so. */
export async function listOverdueRenewals(
  context: Context,
): Promise<{ saleId: string; description: string }[]> {
  const domains = await listDueDomains(context, subHours(context.clock.now(), OVERDUE_HOURS));
  return domains.map(({ saleId, name, expiresAt }) => ({
    saleId,
    description: `${name} is in custody, expires at ${expiresAt.toISOString()} and is still not renewed`,
  }));
}
