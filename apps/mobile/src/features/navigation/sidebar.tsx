import { usePathname } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signOut, useSession } from '@/api/session';
import { Column, Row } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { ACCOUNT_SECTIONS, SIDEBAR_DESTINATIONS } from './destinations';
import { SidebarItem } from './sidebar-item';
import { useOpenDestination } from './use-open-destination';
import { useUnreadCounts } from './use-unread-counts';

const MENU_DESTINATIONS = ACCOUNT_SECTIONS.flatMap((section) => section.destinations).filter(
  (destination) => !SIDEBAR_DESTINATIONS.includes(destination),
);

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const email = useSession((session) => session.user?.email ?? '');
  const unreadCounts = useUnreadCounts();
  const openDestination = useOpenDestination();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row padding={16}>
        <Logo />
        <Text weight="semibold" style={styles.productName}>
          Domain Manager
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          {SIDEBAR_DESTINATIONS.map(({ href, label, icon }) => (
            <SidebarItem
              key={href}
              label={label}
              icon={icon}
              selected={`${pathname}/`.startsWith(`${href}/`)}
              unreadCount={unreadCounts[href]}
              onPress={() => openDestination(href)}
            />
          ))}
        </View>
      </ScrollView>
      <Column padding={8}>
        <Menu
          label="Account"
          items={[
            ...MENU_DESTINATIONS.map(({ href, label, icon }) => ({
              label,
              icon,
              onPress: () => openDestination(href),
            })),
            { label: 'Sign out', icon: LogOut, onPress: signOut },
          ]}
          renderTrigger={(openMenu) => (
            <SidebarItem
              role="button"
              label={email}
              accessibilityLabel={`Account, ${email}`}
              icon={CircleUser}
              trailingIcon={ChevronsUpDown}
              onPress={openMenu}
            />
          )}
        />
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: 224,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  productName: { fontSize: 15 },
  content: { paddingHorizontal: 8, gap: 16 },
}));
