/** Card networks penalize merchants that repeat declined charges, so a run's attempts are bounded. */
const MAX_DECLINE_COUNT = 5;
export const MAX_SPLIT_CHARGE_COUNT = 20;

/**
 * Returns the size of the charges that follow the `declineCount`th decline, which was for
 * `itemCount` names, or 0 to stop. Sizes shrink so that the last attempt is for a single name.
 */
export function getSplitItemCount(itemCount: number, declineCount: number): number {
  const remainingCount = MAX_DECLINE_COUNT - declineCount;
  if (remainingCount <= 0) return 0;
  return Math.min(Math.floor(itemCount / 2), Math.round(itemCount ** (1 - 1 / remainingCount)));
}
