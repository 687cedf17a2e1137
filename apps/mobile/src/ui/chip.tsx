import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { gutter, radii } from './tokens';
import { Touchable, type ControlProps } from './touchable';

interface ChipProps extends ControlProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  count,
  icon,
  trailingIcon,
  accessibilityLabel,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'accent' : 'text';
  const detailColor = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      {...props}
      aria-label={
        accessibilityLabel ?? (count === undefined ? label : `${label} ${formatCount(count)}`)
      }
      aria-pressed={selected}
      accessibilityState={{ selected }}
      feedback="opacity"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} />}
        <Text variant="base" weight="medium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="base" color={detailColor} style={styles.count}>
            {formatCount(count)}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} color={detailColor} size={14} />}
      </View>
    </Touchable>
  );
}

/** A line of chips with the screen's gutter. It scrolls on a phone and wraps on a desktop. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useTheme().isDesktop)
    return <View style={[styles.barContent, styles.wrappingBar]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  target: {
    minHeight: sizes.control,
    minWidth: sizes.control,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  chip: {
    minHeight: 32,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  count: { flexShrink: 0 },
  wrappingBar: { flexDirection: 'row', flexWrap: 'wrap' },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { paddingHorizontal: gutter, gap: 6, alignItems: 'center' },
}));
