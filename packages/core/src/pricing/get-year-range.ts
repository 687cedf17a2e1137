import { utc } from '@date-fns/utc';
import { addYears } from 'date-fns/addYears';

/** No registration may extend more than this many years past the current date. */
export const MAX_TERM_YEARS = 10;

/** Inclusive bounds. The range is empty when `maxYears < minYears`. */
export interface YearRange {
  minYears: number;
  maxYears: number;
}

/**
 * Returns the terms that may be bought, given the extension's `limits`. For a renewal, the time
 * until `expiresAt` counts against the extension's maximum and against `MAX_TERM_YEARS`.
 */
export function getYearRange(
  limits: YearRange,
  renewal?: { expiresAt: Date; now: Date },
): YearRange {
  let maxYears = Math.min(limits.maxYears, MAX_TERM_YEARS);
  if (renewal) {
    // An extension with a single term, such as 1 year, renews while the current term still runs.
    const remainingYears = limits.minYears === limits.maxYears ? maxYears + 1 : maxYears;
    const latestExpiry = addYears(renewal.now, Math.min(remainingYears, MAX_TERM_YEARS), {
      in: utc,
    });
    while (maxYears > 0 && addYears(renewal.expiresAt, maxYears, { in: utc }) > latestExpiry) {
      maxYears -= 1;
    }
  }
  return { minYears: limits.minYears, maxYears };
}
