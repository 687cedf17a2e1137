import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';
import { gutter } from './tokens';

interface ToolbarProps {
  /** Content within the screen's gutter, above `children`. */
  header?: ReactNode;
  children?: ReactNode;
}

/** A `Screen` toolbar with a bottom line, usually around a `ChipBar`. */
export function Toolbar({ header, children }: ToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  toolbar: {
    paddingTop: isDesktop ? 12 : 0,
    paddingBottom: isDesktop ? 12 : 6,
    gap: isDesktop ? 8 : 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { paddingHorizontal: gutter },
}));
