import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform } from 'react-native';
import type { ToastService } from './platform-services';

/** Phones truncate a toast: iOS at a width of 260 points, Android after two lines. */
const MAX_TOAST_LENGTH = Platform.select({ ios: 48, android: 64, default: Infinity });

const TOAST_OPTIONS = {
  success: { preset: 'done', haptic: 'success', duration: 3 },
  error: { preset: 'error', haptic: 'error', duration: 6 },
} as const;

function showMessage(message: string, kind: keyof typeof TOAST_OPTIONS): void {
  if (message.length > MAX_TOAST_LENGTH) return Alert.alert('', message);
  // Android shows only `title`, so the whole message goes there.
  void toast({ ...TOAST_OPTIONS[kind], title: message });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const toasts: ToastService = {
  showSuccess: (message) => showMessage(message, 'success'),
  showError: (message) => showMessage(message, 'error'),
};
