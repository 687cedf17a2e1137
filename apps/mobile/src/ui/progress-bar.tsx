import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';

interface ProgressBarProps {
  label: string;
  /** The completed amount, including `failedValue`. */
  value: number;
  max: number;
  failedValue?: number;
}

export function ProgressBar({ label, value, max, failedValue = 0 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.succeeded, { flexGrow: value - failedValue }]} />
      {failedValue > 0 && <View style={[styles.failed, { flexGrow: failedValue }]} />}
      <View style={{ flexGrow: Math.max(0, max - value) }} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.muted,
  },
  succeeded: { backgroundColor: colors.accent },
  failed: { minWidth: 2, backgroundColor: colors.danger },
}));
