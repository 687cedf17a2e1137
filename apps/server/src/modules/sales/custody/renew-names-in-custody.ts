import { utc } from '@date-fns/utc';
import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { renewDomains } from '../../domains/renew-domains';
import { quoteNames } from '../../tlds/quote-names';
import { isInCustody } from '../sale-rows';
import { billCustodyRenewals } from './bill-custody-renewals';

const RENEWAL_LEAD_DAYS = 30;

async function requestDueRenewals(context: Context): Promise<void> {
  const now = context.clock.now();
  const domains = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('sales')
      .innerJoin('domains', 'domains.id', 'deliveredDomainId')
      .select([
        'sales.id as saleId',
        'domains.id',
        'domains.name',
        'tld',
        'expiresAt',
        'renewalPriceMinor',
      ])
      .where(isInCustody)
      .where('domains.status', 'in', ['active', 'leased', 'expired'])
      // A lessee gets every chance to renew first; the seller's name is rescued only at expiry.
      .where(
        'expiresAt',
        '<=',
        sql<Date>`CASE WHEN claimed_at IS NULL OR disputed
          THEN ${addDays(now, RENEWAL_LEAD_DAYS, { in: utc })}::timestamptz ELSE ${now} END`,
      )
      .$narrowType<{ expiresAt: Date }>()
      .execute(),
  );
  for (const { saleId, id, name, tld, expiresAt, renewalPriceMinor } of domains) {
    const [quote] = await quoteNames(context, [
      { name, tld, kind: 'renew', years: 1, premiumRenewPriceMinor: renewalPriceMinor },
    ]);
    if (!quote?.ok) {
      context.reportError(new Error(`No renewal price for ${name}: ${quote?.code}`), { saleId });
      continue;
    }
    await context.database.runAsSystem((transaction) =>
      transaction
        .insertInto('custodyRenewals')
        .values({
          saleId,
          domainId: id,
          expectedExpiresAt: expiresAt,
          amountMinor: calculateItemTotal({ ...quote, years: 1 }),
          nextChargeAt: now,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
}

async function sendRequestedRenewals(context: Context): Promise<void> {
  const renewals = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('custodyRenewals')
      .selectAll()
      .where('status', '=', 'requested')
      .execute(),
  );
  for (const { id, saleId, domainId, expectedExpiresAt, amountMinor } of renewals) {
    const [result] = await renewDomains(
      context,
      [
        {
          domainId,
          ownerKey: `custody-renewal:${id}`,
          years: 1,
          expectedExpiresAt,
          maxTotalMinor: amountMinor,
        },
      ],
      { priority: 'background' },
    );
    if (!result || result.outcome === 'pending') continue;
    if (result.outcome === 'failed') {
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
  await requestDueRenewals(context);
  await sendRequestedRenewals(context);
  await billCustodyRenewals(context);
}
