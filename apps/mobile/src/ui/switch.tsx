import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';
import { Toggle, type ToggleProps } from './toggle';

export function Switch(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Toggle
      {...props}
      role="switch"
      indicator={
        <View style={[styles.track, props.value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      style={styles.target}
      labelStyle={styles.label}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop }) => {
  const thumbSize = isDesktop ? 14 : 22;
  return {
    target: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: 12 },
    label: { flex: 1 },
    track: {
      width: isDesktop ? 32 : 44,
      padding: 2,
      borderRadius: thumbSize,
      backgroundColor: colors.control,
    },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: thumbSize,
      height: thumbSize,
      borderRadius: thumbSize,
      backgroundColor: colors.surface,
    },
  };
});
