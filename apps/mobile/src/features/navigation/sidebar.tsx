import { usePathname } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signOut, useSession } from '@/api/session';
import { COLLECTION_KINDS } from '@/features/collections/collection-queries';
import { useReplicaSummary } from '@/features/domains/replica/use-replica-summary';
import { Column, Row } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { LowPriority } from '@/ui/low-priority';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { paneWidths } from '@/ui/tokens';
import { ACCOUNT_SECTIONS, SIDEBAR_DESTINATIONS } from './destinations';
import { SidebarCollections } from './sidebar-collections';
import { SidebarItem } from './sidebar-item';
import { useOpenDestination } from './use-open-destination';
import { useUnreadCounts } from './use-unread-counts';

const MENU_DESTINATIONS = ACCOUNT_SECTIONS.flatMap((section) => section.destinations).filter(
  (destination) => !SIDEBAR_DESTINATIONS.includes(destination),
);

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <LowPriority>
        <SidebarContent />
      </LowPriority>
    </View>
  );
}

function SidebarContent(): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const email = useSession((session) => session.user?.email ?? '');
  const unreadCounts = useUnreadCounts();
  const summary = useReplicaSummary();
  const counts: Partial<Record<string, number>> = {
    '/domains': summary?.domainCount,
    '/sell': summary?.forSaleCount,
  };
  const openDestination = useOpenDestination();
  return (
    <>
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
              href={href}
              label={label}
              icon={icon}
              selected={`${pathname}/`.startsWith(`${href}/`)}
              count={counts[href] || undefined}
              unreadCount={unreadCounts[href]}
              onPress={() => openDestination(href)}
            />
          ))}
        </View>
        {COLLECTION_KINDS.map((kind) => (
          <SidebarCollections key={kind} kind={kind} />
        ))}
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
              label={email}
              accessibilityLabel={`Account, ${email}`}
              icon={CircleUser}
              trailingIcon={ChevronsUpDown}
              onPress={openMenu}
            />
          )}
        />
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: paneWidths.sidebar,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  productName: { fontSize: 15 },
  content: { paddingHorizontal: 8, gap: 16 },
}));
