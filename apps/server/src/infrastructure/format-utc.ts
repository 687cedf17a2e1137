import { utc } from '@date-fns/utc';
import { format } from 'date-fns';

export function formatUtcTime(time: Date): string {
  return format(time, "d MMM yyyy, HH:mm 'UTC'", { in: utc });
}
