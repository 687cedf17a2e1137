import {
  DEFAULT_LEASE_MONTH_COUNT,
  type ListingTerms,
} from '@domain-manager/core/listings/listing';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';
import { createJsonRowFetcher } from '../../infrastructure/database/json-row';
import { matchAnyId } from '../../infrastructure/match-any';
import type { Domain } from '../domains/domain';

/** The columns that the seller controls. */
export interface ListingFields extends ListingTerms {
  active: boolean;
  showsLandingPage: boolean;
  publishesForSaleRecord: boolean;
}

export interface StoredListing extends ListingFields {
  /** Null for a domain that has never been listed. */
  id: string | null;
  purchasableAt: Date | null;
}

/** Matches the rows of `listings` that a buyer may see. Requires the system scope. */
export const isPublicListing = sql<boolean>`(listings.active AND NOT EXISTS (
  SELECT FROM users WHERE users.id = listings.user_id AND users.suspended_at IS NOT NULL))`;

/** Matches the rows of `listings` whose name contains `text`, in punycode or Unicode. */
export function matchListingName(text: string): RawBuilder<boolean> {
  return sql`(strpos(name, ${text}) > 0 OR (strpos(name, 'xn--') > 0
    AND (SELECT strpos(unicode_name, ${text}) FROM domains WHERE id = domain_id) > 0))`;
}

export const DELISTED_FIELDS = {
  active: false,
  showsLandingPage: false,
  publishesForSaleRecord: false,
};

const INITIAL_FIELDS: ListingFields = {
  ...DELISTED_FIELDS,
  method: 'make_offer',
  currency: DEFAULT_CURRENCY,
  priceMinor: null,
  minOfferMinor: null,
  leaseMonthCount: DEFAULT_LEASE_MONTH_COUNT,
  headline: null,
  theme: null,
  floorPriceMinor: null,
  autoAccept: false,
  autoCounterMinor: null,
};

export const LISTING_FIELD_NAMES = Object.keys(INITIAL_FIELDS) as (keyof ListingFields)[];

const fetchListings = createJsonRowFetcher(
  'listings',
  (reader): StoredListing & { domainId: string } => ({
    id: reader.readValue(),
    domainId: reader.readValue(),
    active: reader.readValue(),
    showsLandingPage: reader.readValue(),
    publishesForSaleRecord: reader.readValue(),
    method: reader.readValue(),
    currency: reader.readValue(),
    priceMinor: reader.readValue(),
    minOfferMinor: reader.readValue(),
    leaseMonthCount: reader.readValue(),
    headline: reader.readValue(),
    theme: reader.readValue(),
    floorPriceMinor: reader.readValue(),
    autoAccept: reader.readValue(),
    autoCounterMinor: reader.readValue(),
    purchasableAt: reader.readTimestamp(),
  }),
);

const NEVER_LISTED: StoredListing = { ...INITIAL_FIELDS, id: null, purchasableAt: null };

export function getListingPageUrl(context: Context, name: string): string {
  return `${context.configuration.publicUrl}/market/${name}`;
}

/** Reads the listings of `domains`, active or not, and returns a lookup by domain. */
export async function readStoredListings(
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<(domain: Domain) => StoredListing> {
  const listings = await fetchListings(
    transaction,
    transaction
      .selectFrom('listings')
      .where('domainId', '=', matchAnyId(domains.map(({ id }) => id)))
      .withPlugin(CACHED_PLAN),
  );
  const listingByDomainId = new Map(listings.map((listing) => [listing.domainId, listing]));
  return ({ id }) => listingByDomainId.get(id) ?? NEVER_LISTED;
}
