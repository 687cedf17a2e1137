import type { Money } from '@domain-manager/core/money/currency';
import { maxBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { readZones, type ZoneLookup } from '../../dns/read-zones';
import type { ChangeScope } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { readLifetimeCosts } from '../../domains/domain-costs';
import { findTlds } from '../../tlds/read-tlds';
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
  domains: Domain[],
): Promise<ListingState['getCost']> {
  const costsById = await readLifetimeCosts(
    transaction,
    domains.map(({ id }) => id),
  );
  const codes = domains.filter(({ id }) => !costsById.get(id)?.length).map(({ tld }) => tld);
  const tldByCode = codes.length > 0 ? await findTlds(transaction, codes) : undefined;
  return (domain) => {
    const tld = tldByCode?.get(domain.tld);
    const cost = maxBy(costsById.get(domain.id) ?? [], ({ amountMinor }) => amountMinor);
    return cost ?? (tld ? { amountMinor: tld.registerPriceMinor, currency: tld.currency } : null);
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
  const getListing = await readStoredListings(transaction, domains);
  const zoneDomains = domains.filter((domain) => {
    const listing = getListing(domain);
    return !changesOnlyPrices || listing.showsLandingPage || listing.publishesForSaleRecord;
  });
  return {
    context,
    getListing,
    getZone: await readZones(transaction, zoneDomains),
    getCost: await readCosts(transaction, domains),
    mayList: !changesOnlyPrices && (await isEmailVerified(transaction, userId)),
  };
}
