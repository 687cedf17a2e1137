import { addUtcDays } from './lifecycle-dates';

/**
 * Returns how many steps of a schedule have come due. `offsetDays` lists each step's days before
 * `deadline`. A caller that stores the count acts once after downtime, however many steps it missed.
 */
export function countDueSteps(offsetDays: readonly number[], deadline: Date, now: Date): number {
  return offsetDays.filter((dayCount) => addUtcDays(deadline, -dayCount) <= now).length;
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
