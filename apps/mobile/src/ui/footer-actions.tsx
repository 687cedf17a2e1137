import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';

/** The button of a screen's footer, after its caption: full width on a phone, right-aligned on a desktop. */
export function FooterActions({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.actions}>{children}</View>;
}

const useStyles = createStyles(({ isDesktop }) => ({
  actions: isDesktop
    ? { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 16 }
    : { gap: 8 },
}));
