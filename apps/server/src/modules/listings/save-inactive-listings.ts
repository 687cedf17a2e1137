import {
  DEFAULT_LEASE_MONTH_COUNT,
  type ListingTerms,
} from '@domain-manager/core/listings/listing';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';

export interface InactiveListing extends Pick<
  ListingTerms,
  'currency' | 'priceMinor' | 'minOfferMinor' | 'floorPriceMinor'
> {
  domainId: string;
  method: ListingTerms['method'] | null;
  leaseMonthCount: number | null;
}

/**
 * Stores terms for the owner to publish later. It never changes an active listing. A null field
 * keeps its stored value, unless `currency` changes.
 */
export async function saveInactiveListings(
  context: Context,
  transaction: Transaction,
  listings: readonly InactiveListing[],
): Promise<void> {
  if (listings.length === 0) return;
  const now = context.clock.now();
  await sql`
    INSERT INTO listings (user_id, domain_id, name, tld, created_at, updated_at, active,
      method, currency, price_minor, min_offer_minor, floor_price_minor, lease_month_count)
    SELECT domains.user_id, domains.id, domains.name, domains.tld, ${now}, ${now}, false,
      CASE WHEN stored.price_minor IS NOT NULL THEN coalesce(source.method, stored.method)
        WHEN "priceMinor" IS NOT NULL THEN coalesce(source.method, 'buy_now')
        ELSE 'make_offer' END,
      source.currency, coalesce("priceMinor", stored.price_minor),
      coalesce("minOfferMinor", stored.min_offer_minor),
      coalesce("floorPriceMinor", stored.floor_price_minor),
      coalesce("leaseMonthCount", stored.lease_month_count, ${DEFAULT_LEASE_MONTH_COUNT})
    FROM jsonb_to_recordset(${JSON.stringify(listings)}) AS source("domainId" uuid, method text,
      currency text, "priceMinor" bigint, "minOfferMinor" bigint, "floorPriceMinor" bigint,
      "leaseMonthCount" integer)
    JOIN domains ON domains.id = "domainId"
    LEFT JOIN listings AS stored ON stored.user_id = domains.user_id
      AND stored.domain_id = domains.id AND stored.currency = source.currency
    ON CONFLICT (user_id, domain_id) DO UPDATE
    SET updated_at = excluded.updated_at, method = excluded.method, currency = excluded.currency,
      price_minor = excluded.price_minor, min_offer_minor = excluded.min_offer_minor,
      floor_price_minor = excluded.floor_price_minor, lease_month_count = excluded.lease_month_count,
      auto_accept = false, auto_counter_minor = NULL
    WHERE NOT listings.active
  `.execute(transaction);
}
