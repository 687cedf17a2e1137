import { Navigator, TabRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBarContext } from '@/ui/screen';
import { useTheme } from '@/ui/theme';
import { TabBar } from './tab-bar';
import { VisitedScreens } from './visited-screens';

/** A browser needs none of `Tabs`' headers and animations, which slow the first load. */
export function TabsLayout(): ReactNode {
  const { isDesktop } = useTheme();
  return (
    <TabBarContext value={!isDesktop}>
      <Navigator router={TabRouter} routerOptions={{ backBehavior: 'fullHistory' }}>
        <VisitedScreens />
        {!isDesktop && <NavigatorTabBar />}
      </Navigator>
    </TabBarContext>
  );
}

function NavigatorTabBar(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  return <TabBar state={state} navigation={navigation} />;
}
