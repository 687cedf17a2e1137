import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { applyExpiryWindow } from '@domain-manager/core/domains/expiry-window';
import { formatCount } from '@domain-manager/core/text/format-count';
import { formatUtcDay } from '@/ui/format-date';

/** Selects the names that expire within `dayCount` days, including those that already have. */
export function getExpiryRange(
  dayCount: number,
): Pick<DomainFilter, 'expiresAfter' | 'expiresBefore'> {
  return applyExpiryWindow({ expiresAfter: undefined }, dayCount, new Date());
}

/** True for an existing day in the form YYYY-MM-DD. */
export function isCalendarDate(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

export function describeExpiryRange(
  { expiresAfter, expiresBefore }: DomainFilter,
  expiresWithinDays?: number,
): string | undefined {
  const [start, end] = [expiresAfter, expiresBefore].map((bound) => bound && formatUtcDay(bound));
  if (expiresWithinDays !== undefined) {
    const windowLabel = `Expires within ${formatCount(expiresWithinDays, 'day')}`;
    return start ? `${windowLabel}, from ${start}` : windowLabel;
  }
  if (start && end) return `Expires ${start} to ${end}`;
  if (start) return `Expires from ${start}`;
  return end && `Expires by ${end}`;
}
