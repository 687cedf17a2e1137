import { formatIsoDate } from '../lifecycle/format-iso-date';
import { addUtcDays } from '../lifecycle/lifecycle-dates';
import type { DomainFilter } from './domain-filter';

export const MAX_EXPIRY_WINDOW_DAYS = 3650;

/** Sets `expiresBefore` to the UTC date `dayCount` days after `now`, if `dayCount` is defined. */
export function applyExpiryWindow(
  filter: DomainFilter,
  dayCount: number | undefined,
  now: Date,
): DomainFilter {
  if (dayCount === undefined) return filter;
  return { ...filter, expiresBefore: formatIsoDate(addUtcDays(now, dayCount)) };
}
