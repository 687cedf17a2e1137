import type { ReactNode } from 'react';
import { ButtonFillContext } from './button';
import { AdaptiveRow } from './layout';
import { useTheme } from './theme';

/** Buttons in a screen's body. They share a phone's width, and keep their own width on a desktop. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { isDesktop } = useTheme();
  return (
    <ButtonFillContext value={!isDesktop}>
      <AdaptiveRow wrap={isDesktop}>{children}</AdaptiveRow>
    </ButtonFillContext>
  );
}
