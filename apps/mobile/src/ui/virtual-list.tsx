import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode, type RefObject } from 'react';
import { SCROLLER_TAB_INDEX } from './focus-management';
import { useRowOrdering } from './use-row-ordering';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onCommitLayoutEffect'> {
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A `FlashList` whose rows the Tab key and screen readers reach in their visual order. */
export function VirtualList<Item>({
  ref,
  keyExtractor,
  renderItem,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const scheduleRowOrdering = useRowOrdering(listRef);
  return (
    <FlashList
      tabIndex={SCROLLER_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      // When `data` shrinks on a covered screen, FlashList still asks for the indexes that it showed.
      keyExtractor={(item, index) =>
        item === undefined || !keyExtractor ? String(index) : keyExtractor(item, index)
      }
      renderItem={(info) => (info.item === undefined || !renderItem ? null : renderItem(info))}
      ref={listRef}
      onCommitLayoutEffect={scheduleRowOrdering}
    />
  );
}
