import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

/** VoiceOver and TalkBack order views by their position on the screen. */
export const useRowOrdering: <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
) => (() => void) | undefined = () => undefined;
