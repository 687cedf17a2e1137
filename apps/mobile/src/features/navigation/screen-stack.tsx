import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/ui/theme';

/** A stack without the native header: `Screen` draws its own. */
export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }}
    />
  );
}
