import type { ReactNode } from 'react';

/** A covered native screen keeps its layout, so its lists need no pause. */
export function PauseWhenHidden({ children }: { children: ReactNode }): ReactNode {
  return children;
}
