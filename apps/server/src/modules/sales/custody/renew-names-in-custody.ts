import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import type { Context } from '../../../infrastructure/context';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import type { Domain } from '../../domains/domain';
import { lockDomains } from '../../domains/read-domains';
import { updateDomains } from '../../domains/update-domains';
import { quoteNames } from '../../tlds/quote-names';
import { billCustodyRenewals } from './bill-custody-renewals';
import { listDueDomains, listOverdueRenewals, type CustodyDomain } from './list-due-domains';
import { sendCustodyRenewals } from './send-custody-renewals';

/** Stores a redemption that the registry began during downtime. Returns the resulting status. */
async function syncRedemption(context: Context, domain: CustodyDomain): Promise<Domain['status']> {
  const { id, name, status, expiresAt } = domain;
  if (status === 'redemption' || expiresAt > context.clock.now()) return status;
  const info = await context.registry.getDomainInfo(name, BACKGROUND_CALL);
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
  const years = kind === 'restore' ? 1 : (domain.minYears ?? 1);
  const [quote] = await quoteNames(context, [
    { name, tld, kind, years, premiumRenewPriceMinor: renewalPriceMinor },
  ]);
  if (!quote?.ok) {
    const error = new Error(`No ${kind} price for ${name}: ${quote?.code}`);
    return context.reportError(error, { saleId });
  }
  const request = { domainId: id, years, amountMinor: calculateItemTotal({ ...quote, years }) };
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

/** Keeps unclaimed, frozen and leased names from lapsing, and bills their eventual holders. */
export async function renewNamesInCustody(context: Context): Promise<void> {
  for (const domain of await listDueDomains(context, context.clock.now()))
    await requestRenewal(context, domain);
  await sendCustodyRenewals(context);
  for (const { saleId, description } of await listOverdueRenewals(context))
    context.reportError(new Error(description), { saleId });
  await billCustodyRenewals(context);
}
