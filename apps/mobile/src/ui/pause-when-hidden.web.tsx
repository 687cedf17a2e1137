import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/**
 * Suspends the effects of `children` while their screen has `display: none`. FlashList would
 * otherwise measure each row as 0 px high, and render all of them.
 */
export function PauseWhenHidden({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
