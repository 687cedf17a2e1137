import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

const ORDERING_DELAY_MS = 200;

/** Sorts the absolutely positioned rows by their offset, without moving the focused one. */
function orderRows<Item>(list: FlashListRef<Item> | null): void {
  const scroller = list?.getScrollableNode() as HTMLElement | undefined;
  const container = scroller?.querySelector('[style*="position: absolute"]')?.parentElement;
  if (!container) return;
  const rows = ([...container.children] as HTMLElement[]).sort(
    (first, second) => parseFloat(first.style.top) - parseFloat(second.style.top),
  );
  if (rows.every((row, index) => row === container.children[index])) return;
  // A moved element loses its focus and any click in progress.
  const fixedIndex = rows.findIndex((row) => row.matches(':focus-within, :active'));
  container.prepend(...rows.slice(0, Math.max(fixedIndex, 0)));
  container.append(...rows.slice(fixedIndex + 1));
}

/**
 * FlashList repositions a recycled row without moving its element. This restores the document order
 * before Tab moves focus, and after the last of a series of calls to the returned function.
 */
export function useRowOrdering<Item>(listRef: RefObject<FlashListRef<Item> | null>): () => void {
  const timerRef = useRef<number>(undefined);
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key === 'Tab') orderRows(listRef.current);
    }
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [listRef]);
  return () => {
    clearTimeout(timerRef.current);
    timerRef.current = window.setTimeout(() => orderRows(listRef.current), ORDERING_DELAY_MS);
  };
}
