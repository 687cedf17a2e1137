import { utc } from '@date-fns/utc';
import { format } from 'date-fns';

export function formatUtcDate(date: Date | string): string {
  return format(date, 'd MMM yyyy', { in: utc });
}
