import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBarContext } from '@/ui/screen';
import { useTheme } from '@/ui/theme';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { colors, isDesktop } = useTheme();
  return (
    <TabBarContext value={!isDesktop}>
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.surface } }}
        tabBar={(props) => !isDesktop && <TabBar {...props} />}
      />
    </TabBarContext>
  );
}
