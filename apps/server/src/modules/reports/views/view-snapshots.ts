import { utc } from '@date-fns/utc';
import { format, startOfMonth, subMonths } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../infrastructure/context';

export const VIEW_MONTH_COUNT = 12;

/** Returns the UTC month `monthCount` months before `time`, as "2027-03". */
export function formatPastMonth(time: Date, monthCount: number): string {
  return format(subMonths(time, monthCount, { in: utc }), 'yyyy-MM');
}

/** Stores the current month's missing snapshots. A listing created in this month started at 0 and needs none. */
export async function recordViewSnapshots(context: Context): Promise<void> {
  const now = context.clock.now();
  const month = formatPastMonth(now, 0);
  await context.database.runAsSystem((transaction) =>
    sql`
      WITH deleted AS (
        DELETE FROM listing_view_snapshots WHERE month < ${formatPastMonth(now, VIEW_MONTH_COUNT)})
      INSERT INTO listing_view_snapshots (user_id, listing_id, view_count, month)
      SELECT user_id, id, view_count, ${month} FROM listings
      WHERE created_at < ${startOfMonth(now, { in: utc }).toISOString()} AND NOT EXISTS (
        SELECT FROM listing_view_snapshots
        WHERE (user_id, listing_id, month) = (listings.user_id, listings.id, ${month}))
      ON CONFLICT DO NOTHING
    `.execute(transaction),
  );
}

/** The views of a `listings` row in the last 12 months. Views from before any snapshot count as recent. */
export function selectRecentViewCount(now: Date): RawBuilder<number> {
  return sql`listings.view_count - coalesce((
    SELECT view_count FROM listing_view_snapshots
    WHERE (user_id, listing_id, month) = (listings.user_id, listings.id, ${formatPastMonth(now, VIEW_MONTH_COUNT)})), 0)`;
}
