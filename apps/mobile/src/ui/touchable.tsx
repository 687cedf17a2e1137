import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOffline } from '@/query/connectivity';
import { createStyles } from './theme';

export interface ControlProps {
  disabled?: boolean;
  /** Marks a control that writes or needs the API. It is disabled while the app is offline. */
  requiresNetwork?: boolean;
  testID?: string;
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'>, ControlProps {
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
  /** `highlight` changes the background on hover and press; `opacity` suits filled controls. */
  feedback?: 'highlight' | 'opacity';
}

/** The base of every control: hover, pressed, disabled and offline states. */
export function Touchable({
  disabled,
  requiresNetwork,
  feedback = 'highlight',
  style,
  hoverStyle,
  disabledStyle,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (requiresNetwork && isOffline));
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && !isDisabled && (hoverStyle || styles[`${feedback}Hovered`]),
        pressed && styles[`${feedback}Pressed`],
        isDisabled && (disabledStyle || styles.disabled),
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  highlightHovered: { backgroundColor: isDark ? colors.muted : colors.canvas },
  highlightPressed: { backgroundColor: isDark ? colors.border : colors.muted },
  opacityHovered: { opacity: 0.92 },
  opacityPressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
