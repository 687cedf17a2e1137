import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { KeyboardShortcuts } from './keyboard-shortcuts';

function isHandledByTarget({ key, target }: KeyboardEvent): boolean {
  // Table rows are recycled, so focus inside a cell does not identify a row.
  if (!(target instanceof Element) || target.closest('[role="cell"]')) return false;
  const isActivationKey = key === 'Enter' || key === ' ';
  return target.matches(
    isActivationKey ? 'input, textarea, button, a, [tabindex="0"]' : 'input, textarea',
  );
}

/** Active while the screen is focused, no dialog is open and the user is not typing. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.altKey || isHandledByTarget(event) || document.querySelector('[aria-modal]')) return;
    const modifier = event.ctrlKey || event.metaKey ? 'Mod+' : '';
    const shift = event.shiftKey && event.key.length > 1 ? 'Shift+' : '';
    const handler = shortcuts[modifier + shift + event.key];
    if (!handler) return;
    event.preventDefault();
    event.stopPropagation();
    handler();
  });
  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
