import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { formatDate } from '@/ui/format-date';

const DAY_MS = 86_400_000;

/** Selects the names that expire within `dayCount` days, including those that already have. */
export function getExpiryRange(
  dayCount: number,
): Pick<DomainFilter, 'expiresAfter' | 'expiresBefore'> {
  return {
    expiresAfter: undefined,
    expiresBefore: new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10),
  };
}

/** True for an existing day in the form YYYY-MM-DD. */
export function isCalendarDate(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

export function describeExpiryRange({
  expiresAfter,
  expiresBefore,
}: DomainFilter): string | undefined {
  const [start, end] = [expiresAfter, expiresBefore].map(
    (bound) => bound && formatDate(`${bound.slice(0, 10)}T00:00:00`),
  );
  if (start && end) return `Expires ${start} to ${end}`;
  if (start) return `Expires from ${start}`;
  return end && `Expires by ${end}`;
}
