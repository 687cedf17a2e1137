import type { MouseEvent } from 'react';

/** `href` makes the element an anchor, which Enter activates and which can open in a new tab. */
export function getLinkProps(href: string, onOpen: () => void): object {
  return {
    role: 'link',
    href,
    onPress(event: MouseEvent): void {
      if (event.ctrlKey || event.metaKey || event.shiftKey) return;
      event.preventDefault();
      onOpen();
    },
  };
}
