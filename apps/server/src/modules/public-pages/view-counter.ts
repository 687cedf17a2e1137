import { isbot } from 'isbot';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../infrastructure/context';

interface ViewCounter {
  /** Ignores known crawlers and requests without a user agent. */
  countView(listingId: string, userAgent: string | undefined): void;
  /** Adds the counted views to their listings. What it cannot write stays for the next call. */
  flushViews(): Promise<void>;
}

/** Returns the ids that were written or no longer exist. It skips rows that a bulk job has locked. */
async function writeViewCounts(context: Context, counts: Map<string, number>): Promise<string[]> {
  const { rows } = await context.database.runAsSystem((transaction) =>
    sql<{ id: string }>`
      WITH counts AS (
        SELECT * FROM unnest(${[...counts.keys()]}::uuid[], ${[...counts.values()]}::bigint[])
          AS counts(id, added_count)),
      updated AS (
        UPDATE listings SET view_count = view_count + unlocked.added_count
        FROM (
          SELECT id, added_count FROM counts JOIN listings USING (id)
          FOR NO KEY UPDATE OF listings SKIP LOCKED) AS unlocked
        WHERE listings.id = unlocked.id
        RETURNING listings.id)
      SELECT id FROM updated
      UNION ALL
      SELECT id FROM counts WHERE NOT EXISTS (SELECT FROM listings WHERE listings.id = counts.id)
    `.execute(transaction),
  );
  return rows.map(({ id }) => id);
}

export function createViewCounter(context: Context): ViewCounter {
  // isbot's regular expression costs more than the rest of a cached response.
  const isCrawlerByUserAgent = new LRUCache<string, boolean>({
    max: 1000,
    memoMethod: (userAgent) => isbot(userAgent),
  });
  let pendingCounts = new Map<string, number>();

  function addViews(listingId: string, count: number): void {
    pendingCounts.set(listingId, (pendingCounts.get(listingId) ?? 0) + count);
  }

  return {
    countView(listingId, userAgent) {
      if (userAgent && !isCrawlerByUserAgent.memo(userAgent)) addViews(listingId, 1);
    },
    async flushViews() {
      if (pendingCounts.size === 0) return;
      const counts = pendingCounts;
      pendingCounts = new Map();
      try {
        for (const id of await writeViewCounts(context, counts)) counts.delete(id);
      } catch (error) {
        context.logger.warn({ err: error }, 'Writing listing view counts failed');
      }
      for (const [listingId, count] of counts) addViews(listingId, count);
    },
  };
}
