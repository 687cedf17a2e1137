import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from './badge';
import { Icon, type IconComponent } from './icon';
import { createStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';
import { Touchable, type ControlProps } from './touchable';

interface IconButtonProps extends ControlProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'secondary' | 'primary';
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  badgeCount = 0,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.plain, styles[variant]]}>
        <Icon
          icon={icon}
          color={variant === 'primary' ? 'onAccent' : color}
          size={variant === 'plain' && !isDesktop ? 22 : 16}
        />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isDesktop }) => {
  const centered = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  } as const;
  return {
    target: { ...centered, width: sizes.control, height: sizes.control },
    plain: { ...centered, width: 32, height: 32 },
    secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    primary: { backgroundColor: colors.accent },
    badge: { position: 'absolute', top: isDesktop ? -2 : 2, right: isDesktop ? -4 : 0 },
  };
});
