import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';
import { gutter, radii } from './tokens';

const LINE_WIDTHS = ['46%', '62%', '38%', '54%'] as const;

interface SkeletonProps {
  rowCount?: number;
  /** Adds a margin, for a parent without padding. */
  inset?: boolean;
}

/** Placeholder rows while data loads. */
export function Skeleton({ rowCount = 5, inset }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, inset && styles.inset]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  container: { flexShrink: 1, overflow: 'hidden' },
  inset: { paddingHorizontal: gutter },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  line: { width: 56, height: 12, borderRadius: radii.small, backgroundColor: colors.muted },
}));
