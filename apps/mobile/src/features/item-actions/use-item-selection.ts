import { useState } from 'react';

export interface ItemSelection<Item> {
  isActive: boolean;
  selectedItems: Item[];
  /** Starts selecting if necessary. */
  setItems: (items: readonly Item[]) => void;
  endSelection: () => void;
  /** Undefined while the list is not selecting. */
  isSelected: (item: Item) => boolean | undefined;
  toggleItem: (item: Item) => void;
}

/**
 * Holds the items themselves, because a selection can include pages that the list has not loaded.
 * Each stays as it was when selected, unless `loadedItems` has a newer version.
 * A change of `filterKey` ends the selection, so that no action reaches a hidden row.
 */
export function useItemSelection<Item extends { id: string }>({
  loadedItems,
  filterKey,
}: {
  loadedItems?: readonly Item[];
  filterKey?: string;
}): ItemSelection<Item> {
  const [itemsById, setItemsById] = useState<ReadonlyMap<string, Item>>();
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setItemsById(undefined);
  }
  const loadedItemsById = new Map(loadedItems?.map((item) => [item.id, item]));
  return {
    isActive: itemsById !== undefined,
    selectedItems: [...(itemsById ?? [])].map(([id, item]) => loadedItemsById.get(id) ?? item),
    setItems: (items) => setItemsById(new Map(items.map((item) => [item.id, item]))),
    endSelection: () => setItemsById(undefined),
    isSelected: (item) => itemsById?.has(item.id),
    toggleItem: (item) =>
      setItemsById((previous) => {
        const next = new Map(previous);
        return next.delete(item.id) ? next : next.set(item.id, item);
      }),
  };
}
