import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { formatUtcDay } from '@/ui/format-date';

/** Selects the names that expire within `dayCount` days, including those that already have. */
export function getExpiryRange(
  dayCount: number,
): Pick<DomainFilter, 'expiresAfter' | 'expiresBefore'> {
  return {
    expiresAfter: undefined,
    expiresBefore: formatIsoDate(addUtcDays(new Date(), dayCount)),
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
  const [start, end] = [expiresAfter, expiresBefore].map((bound) => bound && formatUtcDay(bound));
  if (start && end) return `Expires ${start} to ${end}`;
  if (start) return `Expires from ${start}`;
  return end && `Expires by ${end}`;
}
