/**
 * Splits `items`, in order, into consecutive groups whose totals are at most `maxTotalMinor`. An
 * item above the maximum forms a group of its own.
 */
export function splitByAmount<Item>(
  items: readonly Item[],
  getAmountMinor: (item: Item) => number,
  maxTotalMinor: number,
): Item[][] {
  const groups: Item[][] = [];
  let totalMinor = 0;
  for (const item of items) {
    const amountMinor = getAmountMinor(item);
    const group = groups.at(-1);
    if (group && totalMinor + amountMinor <= maxTotalMinor) {
      group.push(item);
      totalMinor += amountMinor;
    } else {
      groups.push([item]);
      totalMinor = amountMinor;
    }
  }
  return groups;
}
