import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { Domain } from '../../domains/domain';
import { lockDomains } from '../../domains/read-domains';
import { renewDomains } from '../../domains/renew-domains';
import { restoreDomains } from '../../domains/restore-domains';
import { updateDomains } from '../../domains/update-domains';
import { quoteNames } from '../../tlds/quote-names';
import { isInCustody, type Sale } from '../sale-rows';
import { billCustodyRenewals } from './bill-custody-renewals';

const RENEWAL_LEAD_HOURS = 30 * 24;
/** Later than the lessee's last auto-renewal attempt, which is at least a day before the deadline. */
const LEASED_RENEWAL_LEAD_HOURS = 12;
const CALL_OPTIONS = { priority: 'background' } as const;

interface CustodyDomain
  extends
    Pick<Domain, 'id' | 'name' | 'tld' | 'status' | 'renewalPriceMinor'>,
    Pick<Sale, 'claimedAt' | 'disputed'> {
  saleId: string;
  expiresAt: Date;
}

function listCustodyDomains(transaction: Transaction): Promise<CustodyDomain[]> {
  return transaction
    .selectFrom('sales')
    .innerJoin('domains', 'domains.id', 'deliveredDomainId')
    .select(['sales.id as saleId', 'claimedAt', 'disputed'])
    .select([
      'domains.id',
      'domains.name',
      'domains.status',
      'tld',
      'expiresAt',
      'renewalPriceMinor',
    ])
    .where(isInCustody)
    .where('domains.status', 'in', ['active', 'leased', 'expired', 'redemption'])
    .$narrowType<{ expiresAt: Date }>()
    .execute();
}

function isRenewalDue(context: Context, domain: CustodyDomain): boolean {
  const { renewalLeadDays } = context.registry.getCapabilities(domain.tld);
  const leadHours =
    domain.claimedAt && !domain.disputed ? LEASED_RENEWAL_LEAD_HOURS : RENEWAL_LEAD_HOURS;
  return subHours(domain.expiresAt, renewalLeadDays * 24 + leadHours) <= context.clock.now();
}

/** Stores a redemption that the registry began during downtime. Returns the resulting status. */
async function syncRedemption(context: Context, domain: CustodyDomain): Promise<Domain['status']> {
  const { id, name, status, expiresAt } = domain;
  if (status === 'redemption' || expiresAt > context.clock.now()) return status;
  const info = await context.registry.getDomainInfo(name, CALL_OPTIONS);
  if (!info.ok || info.domain.phase !== 'redemption') return status;
  return context.database.runAsSystem(async (transaction) => {
    const [current] = await lockDomains(transaction, [id]);
    if (current?.leftAt || current?.expiresAt?.getTime() !== expiresAt.getTime()) return status;
    await updateDomains(context, transaction, [{ id, status: 'redemption' }]);
    return 'redemption';
  });
}

async function requestRenewal(context: Context, domain: CustodyDomain): Promise<void> {
  const { saleId, id, name, tld, expiresAt, renewalPriceMinor } = domain;
  const kind = (await syncRedemption(context, domain)) === 'redemption' ? 'restore' : 'renew';
  const [quote] = await quoteNames(context, [
    { name, tld, kind, years: 1, premiumRenewPriceMinor: renewalPriceMinor },
  ]);
  if (!quote?.ok) {
    const error = new Error(`No ${kind} price for ${name}: ${quote?.code}`);
    return context.reportError(error, { saleId });
  }
  const request = { domainId: id, amountMinor: calculateItemTotal({ ...quote, years: 1 }) };
  await context.database.runAsSystem((transaction) =>
    transaction
      .insertInto('custodyRenewals')
      .values({
        ...request,
        saleId,
        expectedExpiresAt: expiresAt,
        nextChargeAt: context.clock.now(),
      })
      .onConflict((conflict) =>
        conflict
          .columns(['saleId', 'expectedExpiresAt'])
          .doUpdateSet(request)
          .where('custodyRenewals.status', '=', 'requested'),
      )
      .execute(),
  );
}

async function sendRequestedRenewals(context: Context): Promise<void> {
  const renewals = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('custodyRenewals')
      .leftJoin('domains', 'domains.id', 'domainId')
      .selectAll('custodyRenewals')
      .select('domains.status as domainStatus')
      .where('custodyRenewals.status', '=', 'requested')
      .execute(),
  );
  for (const { id, saleId, domainId, domainStatus, expectedExpiresAt, amountMinor } of renewals) {
    const item = {
      domainId,
      ownerKey: `custody-renewal:${id}`,
      years: 1,
      expectedExpiresAt,
      maxTotalMinor: amountMinor,
    };
    const extendDomains = domainStatus === 'redemption' ? restoreDomains : renewDomains;
    const [result] = await extendDomains(context, [item], CALL_OPTIONS);
    if (!result || result.outcome === 'pending') continue;
    if (result.outcome === 'failed' && result.code !== 'already_renewed') {
      context.reportError(new Error(`Renewal of domain ${domainId} failed: ${result.code}`), {
        saleId,
      });
    }
    await context.database.runAsSystem(async (transaction) => {
      const isRequested = sql<boolean>`id = ${id} AND status = 'requested'`;
      // Deleting a failed renewal lets the next run quote and try again.
      if (result.outcome === 'failed')
        await transaction.deleteFrom('custodyRenewals').where(isRequested).execute();
      else
        await transaction
          .updateTable('custodyRenewals')
          .set({ status: 'unbilled' })
          .where(isRequested)
          .execute();
    });
  }
}

/** Keeps unclaimed, frozen and leased names from lapsing, and bills their eventual holders. */
export async function renewNamesInCustody(context: Context): Promise<void> {
  for (const domain of await context.database.runAsSystem(listCustodyDomains)) {
    if (isRenewalDue(context, domain)) await requestRenewal(context, domain);
  }
  await sendRequestedRenewals(context);
  await billCustodyRenewals(context);
}
