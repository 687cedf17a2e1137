import type { Money } from '@domain-manager/core/money/currency';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { readZones, type ZoneLookup } from '../../dns/read-zones';
import type { ChangeScope } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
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

/** The cost of a name is its acquisition price or, where that is unknown, the price of its extension. */
export async function readCosts(
  transaction: Transaction,
  domains: Domain[],
): Promise<ListingState['getCost']> {
  const codes = domains.filter((domain) => !domain.acquisitionPriceMinor).map(({ tld }) => tld);
  const tldByCode = codes.length > 0 ? await findTlds(transaction, codes) : undefined;
  return (domain) => {
    const tld = tldByCode?.get(domain.tld);
    const cost = domain.acquisitionPriceMinor
      ? { amountMinor: domain.acquisitionPriceMinor, currency: domain.acquisitionCurrency }
      : { amountMinor: tld?.registerPriceMinor, currency: tld?.currency };
    return cost.amountMinor && cost.currency ? (cost as Money) : null;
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
