import type { ReactNode } from 'react';
import { Column } from './layout';
import { useTheme } from './theme';

/** Several lines as a `ListRow`'s `trailing`, which large text moves below the title. */
export function TrailingColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={2} align={useTheme().hasLargeText ? 'flex-start' : 'flex-end'}>
      {children}
    </Column>
  );
}
