import { LANDING_THEMES } from '@domain-manager/core/listings/landing-themes';
import { SALE_METHODS } from '@domain-manager/core/listings/listing';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Listings } from '../../infrastructure/database/schema.generated';
import { fetchPage, pageQuerySchema, type Page } from '../../infrastructure/http/pagination';
import type { ChangeScope } from '../domains/changes/domain-action';
import type { Domain } from '../domains/domain';
import { getListingPageUrl, matchListingName } from './listing';

export const listingSchema = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  method: z.enum(SALE_METHODS),
  currency: currencySchema,
  priceMinor: z.number().nullable(),
  minOfferMinor: z.number().nullable(),
  leaseMonthCount: z.number(),
  headline: z.string().nullable(),
  theme: z.enum(LANDING_THEMES).nullable(),
  floorPriceMinor: z.number().nullable(),
  autoAccept: z.boolean(),
  autoCounterMinor: z.number().nullable(),
  showsLandingPage: z.boolean(),
  publishesForSaleRecord: z.boolean(),
  purchasableAt: z.date().nullable().describe('The end of a price hold that is in effect.'),
  viewCount: z.number(),
  offerCount: z.number(),
  highestOfferMinor: z.number().nullable(),
  pageUrl: z.string(),
  updatedAt: z.date(),
});

export const listingQuerySchema = pageQuerySchema.extend({
  nameContains: z
    .string()
    .trim()
    .toLowerCase()
    .max(253)
    .regex(/^\P{Cc}*$/u)
    .optional(),
  method: z.enum(SALE_METHODS).optional(),
  sort: z
    .enum([
      'name',
      '-name',
      'priceMinor',
      '-priceMinor',
      'viewCount',
      '-viewCount',
      'updatedAt',
      '-updatedAt',
    ])
    .default('name'),
});

type Listing = z.output<typeof listingSchema>;
type ReadScope = Pick<ChangeScope, 'context' | 'transaction' | 'userId'>;

async function completeListings(
  { context, transaction }: ReadScope,
  listings: Selectable<Listings>[],
): Promise<Listing[]> {
  const { rows } = await sql<Pick<Listing, 'id' | 'offerCount' | 'highestOfferMinor'>>`
    SELECT listings.id, count(*) AS offer_count,
      max(offer_minor) FILTER (WHERE inquiries.currency = listings.currency) AS highest_offer_minor
    FROM inquiries JOIN listings ON listings.id = inquiries.listing_id
    WHERE inquiries.kind = 'offer'
      AND inquiries.listing_id = ANY(${listings.map(({ id }) => id)}::uuid[])
    GROUP BY listings.id
  `.execute(transaction);
  const offersById = new Map(rows.map((row) => [row.id, row]));
  const now = context.clock.now();
  return listings.map((listing) => ({
    ...listing,
    ...(offersById.get(listing.id) ?? { offerCount: 0, highestOfferMinor: null }),
    purchasableAt:
      listing.purchasableAt && listing.purchasableAt > now ? listing.purchasableAt : null,
    pageUrl: getListingPageUrl(context, listing.name),
  }));
}

/** Returns the domain's listing, active or not. */
export async function findListing(scope: ReadScope, domain: Domain): Promise<Listing | null> {
  const listings = await scope.transaction
    .selectFrom('listings')
    .selectAll()
    .where('domainId', '=', domain.id)
    .execute();
  return (await completeListings(scope, listings))[0] ?? null;
}

export async function listActiveListings(
  scope: ReadScope,
  { nameContains, method, sort, ...pageQuery }: z.output<typeof listingQuerySchema>,
): Promise<Page<Listing>> {
  const { transaction, userId } = scope;
  const direction = sort.startsWith('-') ? sql`DESC NULLS LAST` : sql`ASC`;
  let query = transaction
    .selectFrom('listings')
    .selectAll()
    .where('userId', '=', userId)
    .where('active', '=', true)
    .orderBy(sql`${sql.ref(sort.replace('-', ''))} ${direction}`)
    .orderBy('name');
  if (method) query = query.where('method', '=', method);
  if (nameContains) query = query.where(matchListingName(nameContains));
  const page = await fetchPage(transaction, query, pageQuery);
  return { ...page, items: await completeListings(scope, page.items) };
}
