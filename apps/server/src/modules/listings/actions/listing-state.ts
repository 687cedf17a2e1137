import type { Money } from '@domain-manager/core/money/currency';
import { calculateLifetimeCost } from '@domain-manager/core/reports/domain-cost';
import { maxBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { CACHED_PLAN } from '../../../infrastructure/database/cached-plan';
import type { Transaction } from '../../../infrastructure/database/database';
import { readZones, type ZoneLookup } from '../../dns/read-zones';
import type { ChangeScope } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { createOwnershipRelation, ORDERED_RENEWALS_MINOR } from '../../domains/domain-costs';
import { readStoredListings, type StoredListing } from '../listing';

export interface ListingState {
  context: Context;
  getListing(domain: Domain): StoredListing;
  getZone: ZoneLookup;
  getCost(domain: Domain): Money | null;
  /** Whether the action can list a name and the seller's address is verified. */
  mayList: boolean;
}

/**
 * Returns the cost that price warnings use: the lifetime cost, its largest part if it spans
 * currencies or, where it is unknown, the price of the extension.
 */
export async function readCosts(
  transaction: Transaction,
  userId: string,
  domains: Domain[],
): Promise<ListingState['getCost']> {
  const costs = sql`(
    SELECT name, ${ORDERED_RENEWALS_MINOR} AS ordered_renewals_minor
    FROM ${createOwnershipRelation(userId, domains)} AS domains)`;
  const { rows } = await sql<{
    renewalsMinorByName: Record<string, number> | null;
    priceByTld: Record<string, Money> | null;
  }>`
    WITH costs AS MATERIALIZED ${costs}
    SELECT
      (SELECT json_object_agg(name, ordered_renewals_minor) FROM costs
        WHERE ordered_renewals_minor > 0) AS renewals_minor_by_name,
      (SELECT json_object_agg(code, json_build_object('amountMinor', register_price_minor, 'currency', currency))
        FROM tlds WHERE code = ANY(${uniq(domains.map(({ tld }) => tld))})) AS price_by_tld
  `
    .withPlugin(CACHED_PLAN)
    .execute(transaction);
  const { renewalsMinorByName, priceByTld } = rows[0] ?? {};
  return ({ name, tld, acquisitionCurrency, acquisitionPriceMinor, externalRenewalsMinor }) => {
    const costs = calculateLifetimeCost({
      acquisitionCurrency,
      acquisitionPriceMinor,
      externalRenewalsMinor,
      orderedRenewalsMinor: renewalsMinorByName?.[name] ?? 0,
    });
    return maxBy(costs, ({ amountMinor }) => amountMinor) ?? priceByTld?.[tld] ?? null;
  };
}

async function isEmailVerified(transaction: Transaction, userId: string): Promise<boolean> {
  const user = await transaction
    .selectFrom('users')
    .select('emailVerifiedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.emailVerifiedAt !== null;
}

/** An action that changes only prices cannot start publishing records, so it reads fewer zones. */
export async function loadListingState(
  { context, transaction, userId }: ChangeScope,
  domains: Domain[],
  changesOnlyPrices: boolean,
): Promise<ListingState> {
  const [getListing, getCost, mayList] = await Promise.all([
    readStoredListings(transaction, domains),
    readCosts(transaction, userId, domains),
    !changesOnlyPrices && isEmailVerified(transaction, userId),
  ]);
  const zoneDomains = domains.filter((domain) => {
    const listing = getListing(domain);
    return !changesOnlyPrices || listing.showsLandingPage || listing.publishesForSaleRecord;
  });
  return {
    context,
    getListing,
    getCost,
    mayList,
    getZone: await readZones(transaction, zoneDomains),
  };
}
