import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, useState, type Ref } from 'react';
import { useTheme } from './theme';

/** Safari scrolls by keyboard only when the scroller, or an element in it, can take focus. */
export const SCROLLER_TAB_INDEX = 0;

const OVERLAY_SELECTOR = '[aria-modal]';
const FIELD_SELECTOR = 'input, textarea, [aria-haspopup], [role="radio"][tabindex="0"]';
const MENU_ITEM_SELECTOR = '[role="menuitem"]:not([aria-disabled="true"])';

const openersByOverlay = new WeakMap<Element, HTMLElement[]>();

/** Returns the focused element, followed by the elements that opened the overlays around it. */
function listOpeners(): HTMLElement[] {
  const opener = document.activeElement;
  if (!(opener instanceof HTMLElement)) return [];
  const overlay = opener.closest(OVERLAY_SELECTOR);
  return [opener, ...((overlay && openersByOverlay.get(overlay)) ?? [])];
}

function findInitialFocus(panel: HTMLElement, focusesField: boolean): HTMLElement | null {
  const findElement = (selector: string): HTMLElement | null => panel.querySelector(selector);
  if (panel.contains(document.activeElement)) return document.activeElement as HTMLElement;
  // The field comes first, because the focus trap of an overlay below reverts its `autoFocus`.
  return (
    (focusesField ? findElement(FIELD_SELECTOR) : null) ??
    findElement(`${MENU_ITEM_SELECTOR}[aria-current="true"]`) ??
    findElement(MENU_ITEM_SELECTOR)
  );
}

/**
 * A browser moves focus to `body` when the focused control is removed, as in a sheet's next step.
 * This moves it back into `overlay`. Returns the stop function.
 */
function watchRemovedControl(overlay: HTMLElement, focusesField: boolean): () => void {
  let lastControl = document.activeElement;
  function rememberControl({ target }: FocusEvent): void {
    lastControl = target as Element;
  }
  const observer = new MutationObserver(() => {
    if (lastControl?.isConnected || document.activeElement !== document.body) return;
    (
      findInitialFocus(overlay, focusesField) ??
      overlay.querySelector<HTMLElement>('button:enabled')
    )?.focus();
  });
  observer.observe(overlay, { childList: true, subtree: true });
  overlay.addEventListener('focusin', rememberControl);
  return () => {
    observer.disconnect();
    overlay.removeEventListener('focusin', rememberControl);
  };
}

/** `Modal` removes the role of a covered overlay, but leaves its content exposed to screen readers. */
function markCoveredOverlays(closingOverlay?: HTMLElement): void {
  const overlays = [...document.querySelectorAll<HTMLElement>(OVERLAY_SELECTOR)].filter(
    (overlay) => overlay !== closingOverlay,
  );
  for (const overlay of overlays) overlay.inert = overlay !== overlays.at(-1);
}

/**
 * Returns the ref of an overlay's panel. Focus enters it on mount and returns to the opener
 * afterwards. `Modal` alone loses the opener after `autoFocus`, or when it was a menu item.
 */
export function useOverlayFocus(): Ref<HTMLElement> {
  const panelRef = useRef<HTMLElement>(null);
  const initialFocusRef = useRef<HTMLElement>(null);
  const [openers] = useState(listOpeners);
  // On a phone, focus in a field would cover the sheet with the keyboard.
  const [focusesField] = useState(useTheme().isDesktop);
  // An overlay has no panel while another screen covers its own.
  const isScreenFocused = useIsFocused();
  useLayoutEffect(() => {
    const overlay = panelRef.current?.closest<HTMLElement>(OVERLAY_SELECTOR);
    if (!isScreenFocused || !overlay) return;
    openersByOverlay.set(overlay, openers);
    initialFocusRef.current = findInitialFocus(overlay, focusesField);
    markCoveredOverlays();
    const stopWatching = watchRemovedControl(overlay, focusesField);
    return () => {
      stopWatching();
      markCoveredOverlays(overlay);
    };
  }, [openers, focusesField, isScreenFocused]);
  // Microtasks run after `Modal`'s own effects, and a closing overlay's before an opening one's.
  useEffect(() => {
    queueMicrotask(() => initialFocusRef.current?.focus());
    return () =>
      queueMicrotask(() =>
        openers.find((opener) => opener.isConnected)?.focus({ preventScroll: true }),
      );
  }, [openers]);
  return panelRef;
}

/**
 * A browser takes focus from a button that is disabled during its request. This returns it when the
 * button is enabled again, unless the user has moved it. Returns the stop function.
 */
function watchDisabledControl(): () => void {
  const observer = new MutationObserver(([record]) => {
    if (document.activeElement === document.body)
      (record?.target as HTMLElement).focus({ preventScroll: true });
  });
  const stopObserving = (): void => observer.disconnect();
  function observeControl({ target }: FocusEvent): void {
    stopObserving();
    observer.observe(target as Node, { attributeFilter: ['disabled'] });
  }
  document.addEventListener('focusin', observeControl);
  document.addEventListener('pointerdown', stopObserving);
  return () => {
    document.removeEventListener('focusin', observeControl);
    document.removeEventListener('pointerdown', stopObserving);
    stopObserving();
  };
}

/**
 * Returns the ref of a screen's header, which takes focus when the user navigates to the screen.
 * On a return to the screen, the control that had focus gets it back.
 */
export function useScreenFocus(): Ref<HTMLElement> {
  const headerRef = useRef<HTMLElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    const header = headerRef.current;
    const screen = header?.parentElement;
    if (!isScreenFocused || !screen) return;
    const hasFocus =
      screen.contains(document.activeElement) || document.activeElement?.closest(OVERLAY_SELECTOR);
    if (navigator.userActivation.hasBeenActive && !hasFocus) {
      header.setAttribute('tabindex', '-1');
      const lastControl = lastControlRef.current;
      (lastControl?.isConnected ? lastControl : header).focus({ preventScroll: true });
    }
    function rememberControl({ target }: FocusEvent): void {
      // Returning focus to a field would open a phone's keyboard.
      const isControl = target instanceof HTMLElement && !target.matches('input, textarea');
      lastControlRef.current = isControl ? target : null;
    }
    screen.addEventListener('focusin', rememberControl);
    return () => screen.removeEventListener('focusin', rememberControl);
  }, [isScreenFocused]);
  useEffect(() => (isScreenFocused ? watchDisabledControl() : undefined), [isScreenFocused]);
  return headerRef;
}

/** A ref callback that focuses `control` if focus is elsewhere in the same table. */
export function moveFocusWithinTable(control: HTMLElement | null): void {
  if (control?.closest('[role="table"]')?.contains(document.activeElement))
    control.focus({ preventScroll: true });
}
