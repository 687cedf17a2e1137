import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';
import { Touchable, type ControlProps } from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
} satisfies Record<string, ColorName>;

/** The default of `fill`. */
export const ButtonFillContext = createContext(false);

export interface ButtonProps extends ControlProps {
  label: string;
  onPress: () => void;
  /** Defaults to `secondary`. A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  loading,
  fill,
  disabled,
  accessibilityLabel,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const defaultFill = use(ButtonFillContext);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      feedback={variant === 'primary' || variant === 'link' ? 'opacity' : 'highlight'}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], (fill ?? defaultFill) && styles.fill]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        variant={variant === 'link' ? 'base' : 'body'}
        color={color}
        weight="medium"
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop }) => {
  const outlined = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
  return {
    button: {
      minHeight: sizes.control,
      minWidth: sizes.control,
      maxWidth: '100%',
      paddingHorizontal: isDesktop ? 12 : 16,
      paddingVertical: 4,
      borderRadius: radii.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    // An inset focus ring would be invisible on the fill, and would cover a link's text.
    primary: { backgroundColor: colors.accent, outlineOffset: 2 },
    secondary: outlined,
    danger: outlined,
    link: { paddingHorizontal: 0, outlineOffset: 2 },
    fill: { flex: 1, paddingHorizontal: 8 },
    spinner: { width: 16, height: 16, transform: [{ scale: 0.8 }] },
  };
});
