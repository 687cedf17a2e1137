import { utc } from '@date-fns/utc';
import { format } from 'date-fns';

export function formatUtcTime(time: Date): string {
  return format(time, "d MMM yyyy, HH:mm 'UTC'", { in: utc });
}

export function formatUtcDate(date: Date | string): string {
  return format(date, 'd MMM yyyy', { in: utc });
}
