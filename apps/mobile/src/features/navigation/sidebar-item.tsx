import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { CountBadge } from '@/ui/badge';
import { Icon, type IconComponent } from '@/ui/icon';
import { getLinkProps } from '@/ui/link-props';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface SidebarItemProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  /** Makes the item a link instead of a button. */
  href?: string;
  selected?: boolean;
  count?: number;
  unreadCount?: number;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
}

export function SidebarItem({
  label,
  icon,
  onPress,
  href,
  selected,
  count,
  unreadCount = 0,
  trailingIcon,
  accessibilityLabel,
}: SidebarItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...(href === undefined ? { onPress: () => onPress() } : getLinkProps(href, onPress))}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : accessibilityLabel}
      aria-current={selected ? 'page' : undefined}
      feedback="opacity"
      style={[styles.item, selected && styles.selected]}
      hoverStyle={!selected && styles.hovered}
    >
      <Icon icon={icon} color={selected ? 'accent' : 'secondary'} />
      <Text
        color={selected ? 'accent' : 'text'}
        weight={selected ? 'medium' : 'regular'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color="secondary">
          {formatCount(count)}
        </Text>
      )}
      <CountBadge count={unreadCount} />
      {trailingIcon && <Icon icon={trailingIcon} size={14} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    minHeight: 32,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accentTint },
  hovered: { backgroundColor: colors.muted },
  label: { flex: 1 },
}));
