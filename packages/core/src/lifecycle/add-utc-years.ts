import { utc } from '@date-fns/utc';
import { addYears } from 'date-fns/addYears';

/** Adds calendar years in UTC, so the result does not depend on the process's time zone. */
export function addUtcYears(date: Date, yearCount: number): Date {
  return new Date(addYears(date, yearCount, { in: utc }));
}
