import { formatCount } from '@domain-manager/core/text/format-count';

type DateInput = Date | string | number;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// A fixed table: engines disagree on Intl's abbreviations ("Sep" and "Sept").
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "14 Mar", in the device's time zone. */
export function formatShortDate(input: DateInput): string {
  const date = new Date(input);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
}

/** "14 Mar 2027" */
export function formatDate(input: DateInput): string {
  return `${formatShortDate(input)} ${new Date(input).getFullYear()}`;
}

/** "9:05" */
export function formatTime(input: DateInput): string {
  const date = new Date(input);
  return `${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}

/** "Today, 9:20", "5 Jan, 14:12", or with the year when it is not the current one. */
export function formatDateTime(input: DateInput, now: DateInput = Date.now()): string {
  if (countDaysUntil(input, now) === 0) return `Today, ${formatTime(input)}`;
  const isCurrentYear = new Date(input).getFullYear() === new Date(now).getFullYear();
  return `${isCurrentYear ? formatShortDate(input) : formatDate(input)}, ${formatTime(input)}`;
}

/** Calendar days from `now` to `input`; negative for the past. */
export function countDaysUntil(input: DateInput, now: DateInput = Date.now()): number {
  return Math.round(
    (new Date(input).setHours(0, 0, 0, 0) - new Date(now).setHours(0, 0, 0, 0)) / DAY_MS,
  );
}

/** "today", "in 4 days" or "3 days ago" */
export function formatRelativeDays(input: DateInput, now: DateInput = Date.now()): string {
  const dayCount = countDaysUntil(input, now);
  if (dayCount === 0) return 'today';
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

/** "just now", "5 min ago", "2 hours ago" or "3 days ago" */
export function formatAge(input: DateInput, now: DateInput = Date.now()): string {
  const minuteCount = Math.floor((new Date(now).getTime() - new Date(input).getTime()) / MINUTE_MS);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return formatRelativeDays(input, now);
}

/** Formats the date part of an ISO 8601 string, whatever the device's time zone. */
export function formatUtcDay(isoDate: string): string {
  return formatDate(`${isoDate.slice(0, 10)}T12:00:00`);
}
