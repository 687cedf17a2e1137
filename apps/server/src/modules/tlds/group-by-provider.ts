import type { Registry } from '../../interfaces/registry';

/** Groups `items` by provider name, keeping their order. Items without a provider are omitted. */
export function groupByProvider<Item>(
  registry: Registry,
  items: readonly Item[],
  getTld: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const { provider } = registry.getCapabilities(getTld(item));
    if (provider === null) continue;
    const group = groups.get(provider) ?? [];
    group.push(item);
    groups.set(provider, group);
  }
  return groups;
}
