import { utc } from '@date-fns/utc';
import { endOfDay } from 'date-fns';
import { addUtcDays } from './lifecycle-dates';

interface Schedule<Item> {
  /** Each step's days before an item's `renewalDeadline`. */
  offsetDays: readonly number[];
  getDoneCount(item: Item): number;
  now: Date;
  /** True if the day's items are already being processed. */
  hasStarted?: boolean;
}

/**
 * Once any item has a step due, returns all that have one due by the end of that UTC day, so that
 * a day makes one charge or message. Storing `dueCount` as done skips the steps missed in downtime.
 */
export function selectDueItems<Item extends { renewalDeadline: Date }>(
  items: readonly Item[],
  { offsetDays, getDoneCount, now, hasStarted }: Schedule<Item>,
): { item: Item; dueCount: number }[] {
  function selectDueAt(time: Date): { item: Item; dueCount: number }[] {
    return items
      .map((item) => ({
        item,
        dueCount: offsetDays.filter((days) => addUtcDays(item.renewalDeadline, -days) <= time)
          .length,
      }))
      .filter(({ item, dueCount }) => dueCount > getDoneCount(item));
  }
  return hasStarted || selectDueAt(now).length > 0 ? selectDueAt(endOfDay(now, { in: utc })) : [];
}

/** Returns the date of the step after `completedStepCount` steps, or `null` when none is left. */
export function getNextStepDate(
  offsetDays: readonly number[],
  deadline: Date,
  completedStepCount: number,
): Date | null {
  const dayCount = [...offsetDays].sort((left, right) => right - left)[completedStepCount];
  return dayCount === undefined ? null : addUtcDays(deadline, -dayCount);
}
