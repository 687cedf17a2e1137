import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB, Listings } from '../../infrastructure/database/schema.generated';
import { ProblemError } from '../../infrastructure/http/problem';
import { findDepartureRestrictions } from '../domains/find-departure-restrictions';
import { findDomains } from '../domains/read-domains';
import type { Refusal } from '../domains/restrictions';
import { findExternalSaleRestriction } from '../external-domains/sale-restrictions';
import { isPublicListing } from '../listings/listing';

/** Includes the private floor price, so it must not be passed to a buyer's page or response. */
export type Listing = Selectable<Listings> & {
  /** True if the name is at another registrar, and so is delivered by a transfer in. */
  isExternal: boolean;
};

const NOT_FOR_SALE: Refusal = { code: 'not_for_sale', message: 'This name is no longer for sale.' };

export const NOT_PURCHASABLE: Refusal = {
  code: 'not_purchasable',
  message: "This name can't be bought right now. Try again later.",
};

export function selectListings(
  transaction: Transaction,
): SelectQueryBuilder<DB, 'listings', Listing> {
  const isExternal = sql<boolean>`(SELECT registrar IS NOT NULL FROM domains WHERE id = domain_id)`;
  return transaction
    .selectFrom('listings')
    .selectAll('listings')
    .select(isExternal.as('isExternal'));
}

export function getListing(transaction: Transaction, listingId: string): Promise<Listing> {
  return selectListings(transaction).where('id', '=', listingId).executeTakeFirstOrThrow();
}

export function findActiveListing(
  transaction: Transaction,
  name: string,
): Promise<Listing | undefined> {
  return selectListings(transaction)
    .where('name', '=', name)
    .where(isPublicListing)
    .executeTakeFirst();
}

export async function getActiveListing(transaction: Transaction, name: string): Promise<Listing> {
  const listing = await findActiveListing(transaction, name);
  if (!listing) throw new ProblemError(404, 'not_found', "This name isn't for sale.");
  return listing;
}

/** Returns why the name cannot be sold now. The message can describe the seller's account. */
export async function findSaleRestriction(
  context: Context,
  transaction: Transaction,
  listing: Listing,
): Promise<Refusal | undefined> {
  if (!listing.active) return NOT_FOR_SALE;
  const domains = await findDomains(transaction, [listing.domainId]);
  if (domains[0]?.registrar) return findExternalSaleRestriction(context, transaction, domains[0]);
  const restrictions = await findDepartureRestrictions(context, transaction, domains, 'account');
  return restrictions.get(listing.domainId);
}

/** `findSaleRestriction` with a message that a buyer may read. */
export async function findPurchaseRestriction(
  context: Context,
  transaction: Transaction,
  listing: Listing,
): Promise<Refusal | undefined> {
  const restriction = await findSaleRestriction(context, transaction, listing);
  if (!restriction || restriction === NOT_FOR_SALE) return restriction;
  return NOT_PURCHASABLE;
}
