import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, toneColors, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const backgroundStyles = useBackgroundStyles();
  const color = toneColors[tone].foreground;
  // The outer row keeps the badge at its content width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, backgroundStyles[tone]]}>
        {icon && <Icon icon={icon} color={color} size={12} />}
        <Text variant="badge" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** An unread or cart count. Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="compact" color="onAccent" weight="semibold">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useBackgroundStyles = createStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(toneColors).map(([tone, { background }]) => [
      tone,
      { backgroundColor: colors[background] },
    ]),
  ),
);

const useStyles = createStyles(({ colors }) => ({
  container: { flexDirection: 'row' },
  badge: {
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  count: {
    minWidth: 16,
    minHeight: 16,
    paddingHorizontal: 4,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
