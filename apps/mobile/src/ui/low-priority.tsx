import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that the rest of the screen is painted first. */
export function LowPriority({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
