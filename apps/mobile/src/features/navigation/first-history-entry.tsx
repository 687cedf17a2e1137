import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

/**
 * The router stores the first browser history entry without route keys, so Back would remount its
 * screen and lose the scroll position. Any state change stores the entry again, with keys.
 */
export function FirstHistoryEntry(): ReactNode {
  useEffect(() => router.setParams({}), []);
  return null;
}
