import { MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import type { Currency } from '@domain-manager/core/money/currency';
import {
  calculateLifetimeCost,
  type CostComponents,
} from '@domain-manager/core/reports/domain-cost';
import { suggestRenewal } from '@domain-manager/core/reports/suggest-renewal';
import { subYears } from 'date-fns';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { COST_COMPONENT_COLUMNS } from '../domains/domain-costs';
import { compileDomainFilter } from '../domains/select-matching-domains';
import type { QueueItem, QueueQuery } from './report-schemas';
import { selectRecentViewCount } from './views/view-snapshots';

interface QueueRow
  extends CostComponents, Omit<QueueItem, 'bestOffer' | 'lifetimeCost' | 'suggestion'> {
  totalCount: number;
  bestOfferMinor: number | null;
  currency: Currency | null;
  measuredDayCount: number;
}

/** Returns the undecided names that expire soonest, up to the size of one bulk job. */
export async function readRenewalQueue(
  transaction: Transaction,
  userId: string,
  { dayCount, ...filter }: QueueQuery,
  now: Date,
): Promise<{ items: QueueItem[]; totalCount: number }> {
  const expiresBefore = formatIsoDate(addUtcDays(now, dayCount));
  const { rows } = await sql<QueueRow>`
    SELECT domains.name, registrar, expires_at, total_count, ${COST_COMPONENT_COLUMNS},
      coalesce(renewal_price_minor, tlds.renew_price_minor) AS renewal_price_minor,
      coalesce(${selectRecentViewCount(now)}, 0) AS view_count, offer_count,
      best_offer_minor, listings.currency,
      CASE WHEN listings.active AND shows_landing_page
        THEN date_part('day', ${now}::timestamptz - listings.created_at) ELSE 0 END AS measured_day_count
    FROM (
      SELECT *, count(*) OVER () AS total_count FROM domains
      WHERE user_id = ${userId} AND NOT hidden
        AND ${compileDomainFilter({ ...filter, status: ['active'], expiresBefore })}
        AND NOT EXISTS (
          SELECT FROM renewal_decisions
          WHERE (user_id, domain_id, expires_at) = (domains.user_id, domains.id, domains.expires_at) OFFSET 0)
      ORDER BY expires_at, name LIMIT ${MAX_BULK_DOMAIN_COUNT}) AS domains
    LEFT JOIN LATERAL (SELECT * FROM tlds WHERE code = domains.tld OFFSET 0) AS tlds ON true
    LEFT JOIN LATERAL (SELECT * FROM listings WHERE domain_id = domains.id OFFSET 0) AS listings ON true
    CROSS JOIN LATERAL (
      SELECT count(*) AS offer_count,
        max(offer_minor) FILTER (WHERE inquiries.currency = listings.currency) AS best_offer_minor
      FROM inquiries
      WHERE listing_id = listings.id AND kind = 'offer' AND created_at >= ${subYears(now, 1)}) AS offers
    ORDER BY expires_at, domains.name
  `.execute(transaction);
  const items = rows.map(({ bestOfferMinor, currency, ...row }) => {
    const bestOffer = bestOfferMinor && currency ? { amountMinor: bestOfferMinor, currency } : null;
    const item = { ...row, bestOffer, lifetimeCost: calculateLifetimeCost(row) };
    return { ...item, suggestion: suggestRenewal(item) };
  });
  return { items, totalCount: rows[0]?.totalCount ?? 0 };
}
