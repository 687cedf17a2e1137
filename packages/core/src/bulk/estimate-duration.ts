/** A provider's rate limit, expressed in items of one job. */
export interface ItemRateLimit {
  itemCount: number;
  intervalSeconds: number;
}

/** Returns the time that the limits impose on `itemCount` items, starting with a full allowance. */
export function getMinimumDurationSeconds(
  itemCount: number,
  rateLimits: readonly ItemRateLimit[],
): number {
  const durations = rateLimits.map(
    (limit) => (Math.ceil(itemCount / limit.itemCount) - 1) * limit.intervalSeconds,
  );
  return Math.max(0, ...durations);
}

interface JobProgress {
  totalCount: number;
  processedCount: number;
  elapsedSeconds: number;
  rateLimits: readonly ItemRateLimit[];
}

/**
 * Extrapolates the observed rate, but never below what the limits allow: a job runs fast until it
 * has used up an hourly allowance. Returns null while there is nothing to go by.
 */
export function estimateSecondsLeft({
  totalCount,
  processedCount,
  elapsedSeconds,
  rateLimits,
}: JobProgress): number | null {
  const remainingCount = totalCount - processedCount;
  const minimumSeconds = Math.max(
    getMinimumDurationSeconds(totalCount, rateLimits) - elapsedSeconds,
    getMinimumDurationSeconds(remainingCount, rateLimits),
  );
  if (processedCount === 0) return minimumSeconds > 0 ? Math.ceil(minimumSeconds) : null;
  return Math.ceil(Math.max(minimumSeconds, (elapsedSeconds * remainingCount) / processedCount));
}
