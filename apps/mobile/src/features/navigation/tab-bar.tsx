import { router, usePathname } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getArrowKeyProps } from '@/ui/arrow-key-props';
import { CountBadge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { TAB_DESTINATIONS } from './destinations';
import { useUnreadCounts } from './use-unread-counts';

interface TabBarProps {
  state: Pick<BottomTabBarProps['state'], 'index' | 'routes'>;
  navigation: Pick<BottomTabBarProps['navigation'], 'emit' | 'navigate'>;
}

export function TabBar({ state, navigation }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const unreadCounts = useUnreadCounts();
  return (
    <View
      {...getArrowKeyProps({ itemRole: 'tab' })}
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TAB_DESTINATIONS.map(({ href, label, icon }) => {
        const route = state.routes.find(({ name }) => `/${name}` === href);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'accent' : 'secondary';
        const unreadCount = unreadCounts[href] ?? 0;
        const selectTab = (): void => {
          if (isSelected && pathname !== href) return router.dismissTo(href);
          // A list scrolls to its top on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={href}
            role="tab"
            aria-selected={isSelected}
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            feedback="opacity"
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon icon={icon} color={color} size={22} />
              <View style={styles.badge}>
                <CountBadge count={unreadCount} />
              </View>
            </View>
            <Text variant="compact" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: -4, left: 15, width: 40, alignItems: 'flex-start' },
}));
