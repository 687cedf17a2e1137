import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { streamCsv } from './stream-csv';

/** Afternic reads every amount as whole US dollars, so another currency's amount is left blank. */
function selectDollars(column: string): RawBuilder<unknown> {
  return sql`CASE WHEN currency = 'USD' THEN ceil(${sql.ref(column)} * 0.01) END`;
}

const IS_LEASE = sql`currency = 'USD' AND method = 'lease_to_own'`;

const COLUMNS = {
  Domain: sql`name`,
  // The price of a make-offer listing is only a guide, and nobody may buy at it.
  'Buy Now Price': sql`CASE WHEN method <> 'make_offer' THEN ${selectDollars('priceMinor')} END`,
  'Floor Price': selectDollars('floorPriceMinor'),
  'Min Offer': selectDollars('minOfferMinor'),
  'Lease to Own': sql`CASE WHEN ${IS_LEASE} THEN 'Y' ELSE 'N' END`,
  'Max Lease Period': sql`CASE WHEN ${IS_LEASE} THEN lease_month_count END`,
  'Sale Lander': sql`NULL`,
  'Show Buy Now Option': sql`NULL`,
  'Show Lease to Own Option': sql`NULL`,
  'Show Make Offer Option': sql`NULL`,
  Hidden: sql`'N'`,
};

/** The active listings in the columns of Afternic's bulk upload template. */
export function exportAfternicListings(context: Context, userId: string): AsyncIterable<string> {
  return streamCsv(context, userId, {
    columns: COLUMNS,
    sortKey: sql`name`,
    selectRows: (transaction) =>
      transaction.selectFrom('listings').where('userId', '=', userId).where('active', '=', true),
  });
}
