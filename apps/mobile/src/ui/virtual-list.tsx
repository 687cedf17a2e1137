import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode, type RefObject } from 'react';
import { SCROLLER_TAB_INDEX } from './focus-management';
import { useRowOrdering } from './use-row-ordering';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onCommitLayoutEffect'> {
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A `FlashList` whose rows the Tab key and screen readers reach in their visual order. */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const scheduleRowOrdering = useRowOrdering(listRef);
  return (
    <FlashList
      tabIndex={SCROLLER_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      ref={listRef}
      onCommitLayoutEffect={scheduleRowOrdering}
    />
  );
}
