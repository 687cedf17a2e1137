import { SALE_METHODS } from '@domain-manager/core/listings/listing';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import type { MarketFilter } from '@domain-manager/core/sales/market-filter-schema';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { fetchPage, type Page, type PageQuery } from '../../../infrastructure/http/pagination';
import type { Listing } from '../../inquiries/listing-rows';
import { marketSettings } from '../../inquiries/settings';
import { getListingPageUrl, isPublicListing, matchListingName } from '../../listings/listing';
import { getCartRestriction } from '../checkout/cart-purchases';
import { findTermsRestriction, getListedTerms } from '../checkout/checkout';

/** What any buyer may know about a listing. */
export const marketItemSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  method: z.enum(SALE_METHODS),
  priceMinor: z.number().nullable(),
  minOfferMinor: z.number().nullable(),
  currency: currencySchema,
  leaseMonthCount: z.number(),
});

export const marketListingSchema = marketItemSchema.extend({
  headline: z.string().nullable(),
  pageUrl: z.string(),
  expiresAt: z.date().nullable(),
  renewPriceMinor: z.number().nullable().describe('Per year, in USD'),
  own: z.boolean(),
  canAddToCart: z.boolean(),
  purchaseRestriction: z.string().nullable().describe('Why the price cannot be paid now'),
  cardTransferHoldDays: z.number(),
});

const ORDER_EXPRESSIONS = {
  '-createdAt': sql`created_at DESC, name`,
  name: sql`name`,
  nameLength: sql`length(name) - length(tld), name`,
  priceMinor: sql`price_minor, name`,
  '-priceMinor': sql`price_minor DESC NULLS LAST, name`,
};

export function listMarket(
  transaction: Transaction,
  {
    nameContains,
    tld,
    method,
    currency,
    minPriceMinor,
    maxPriceMinor,
    sort = '-createdAt',
    ...page
  }: MarketFilter & PageQuery,
): Promise<Page<z.output<typeof marketItemSchema>>> {
  let query = transaction
    .selectFrom('listings')
    .select(marketItemSchema.keyof().options)
    .where(isPublicListing)
    .where((builder) => builder.and({ tld, method, currency }))
    .orderBy(ORDER_EXPRESSIONS[sort]);
  if (nameContains) query = query.where(matchListingName(nameContains));
  if (minPriceMinor) query = query.where('priceMinor', '>=', minPriceMinor);
  if (maxPriceMinor) query = query.where('priceMinor', '<=', maxPriceMinor);
  return fetchPage(transaction, query, page);
}

export async function getMarketListing(
  context: Context,
  transaction: Transaction,
  userId: string,
  listing: Listing,
): Promise<z.output<typeof marketListingSchema>> {
  const registration = await transaction
    .selectFrom('domains')
    .leftJoin('tlds', 'tlds.code', 'domains.tld')
    .leftJoin('saleDefaults', 'saleDefaults.userId', 'domains.userId')
    .select(['expiresAt', 'headline'])
    .select((builder) =>
      builder.fn.coalesce('renewalPriceMinor', 'renewPriceMinor').as('renewPriceMinor'),
    )
    .where('domains.id', '=', listing.domainId)
    .executeTakeFirstOrThrow();
  const terms = getListedTerms(listing, false);
  const restriction = terms && (await findTermsRestriction(context, transaction, listing, terms));
  return {
    ...marketItemSchema.parse(listing),
    ...registration,
    headline: listing.headline ?? registration.headline,
    pageUrl: getListingPageUrl(context, listing.name),
    own: listing.userId === userId,
    canAddToCart: !getCartRestriction(context, listing, userId),
    purchaseRestriction: restriction?.message ?? null,
    cardTransferHoldDays: context.getSettings(marketSettings).cardTransferHoldDays,
  };
}
