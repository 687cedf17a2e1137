import type { KeyboardEvent } from 'react';
import type { ArrowKeyOptions } from './arrow-key-options';

function findTargetItem(items: HTMLElement[], event: KeyboardEvent): HTMLElement | undefined {
  const index = items.findIndex((item) => item === event.target);
  const followingItems = [...items.slice(index + 1), ...items.slice(0, Math.max(index, 0))];
  const { key } = event;
  if (key === 'ArrowDown') return followingItems[0];
  if (key === 'ArrowUp') return followingItems.at(-1);
  // Any other key belongs to the control that has focus, such as a menu's search field.
  if (index === -1) return undefined;
  if (key === 'ArrowRight') return followingItems[0];
  if (key === 'ArrowLeft') return followingItems.at(-1);
  if (key === 'Home') return items[0];
  if (key === 'End') return items.at(-1);
  if (key.length > 1 || items[index]?.role !== 'menuitem') return undefined;
  return followingItems.find((item) => item.innerText.toLowerCase().startsWith(key.toLowerCase()));
}

export function getArrowKeyProps({ itemRole, selectsOnFocus }: ArrowKeyOptions): object {
  return {
    // react-native-web stops the propagation of key events from a text field.
    onKeyDownCapture(event: KeyboardEvent): void {
      if (event.altKey || event.ctrlKey || event.metaKey) return;
      const items = event.currentTarget.querySelectorAll<HTMLElement>(
        `[role="${itemRole}"]:not([aria-disabled="true"])`,
      );
      const targetItem = findTargetItem([...items], event);
      if (!targetItem) return;
      event.preventDefault();
      targetItem.focus();
      if (selectsOnFocus) targetItem.click();
    },
  };
}

export function getTabStopProps(isTabStop: boolean): object {
  return isTabStop ? {} : { tabIndex: -1 };
}
