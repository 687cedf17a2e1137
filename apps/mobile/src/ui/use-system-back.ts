import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Replaces the action of Android's back button with `onBack` while the screen is focused. The back
 * swipe of iOS can only close the whole screen, so `disablesSwipe` turns it off.
 */
export function useSystemBack(onBack: (() => void) | undefined, disablesSwipe = false): void {
  const navigation = useNavigation();
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);

  useEffect(() => {
    if (!disablesSwipe) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [disablesSwipe, navigation]);
}
