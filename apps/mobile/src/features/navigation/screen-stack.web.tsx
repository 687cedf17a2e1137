import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';
import { VisitedScreens } from './visited-screens';

/** A browser needs none of `Stack`'s headers, gestures and animations, which slow the first load. */
export function ScreenStack(): ReactNode {
  return (
    <Navigator>
      <VisitedScreens />
    </Navigator>
  );
}
