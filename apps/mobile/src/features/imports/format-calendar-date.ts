import { formatDate } from '@/ui/format-date';

/** Formats YYYY-MM-DD as that same day in any time zone. */
export function formatCalendarDate(date: string): string {
  return formatDate(`${date}T12:00:00`);
}
