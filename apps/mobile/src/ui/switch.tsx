import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { getSpaceKeyProps } from './space-key-props';
import { Text } from './text';
import { createStyles } from './theme';
import { Touchable, type ControlProps } from './touchable';

export interface SwitchProps extends ControlProps {
  label: string;
  /** Renders the switch alone, with `label` as its accessible name. */
  hideLabel?: boolean;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({
  label,
  hideLabel,
  description,
  value,
  onChange,
  ...props
}: SwitchProps): ReactNode {
  const styles = useStyles();
  const toggleValue = (): void => onChange(!value);
  return (
    <Touchable
      {...props}
      {...getSpaceKeyProps(toggleValue)}
      role="switch"
      aria-label={label}
      aria-checked={value}
      feedback="opacity"
      onPress={toggleValue}
      style={styles.target}
    >
      {!hideLabel && (
        <Column fill gap={2}>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          )}
        </Column>
      )}
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop }) => {
  const thumbSize = isDesktop ? 14 : 22;
  return {
    target: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: 12 },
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
