import type { Ref } from 'react';
import type { View } from 'react-native';

// Phones move the accessibility focus themselves when a screen or modal opens and closes.

export const SCROLLER_TAB_INDEX: 0 | undefined = undefined;

export const useOverlayFocus: () => Ref<View> = () => null;

export const useScreenFocus: () => Ref<View> = () => null;

export const moveFocusWithinTable: (control: View | null) => void = () => undefined;
