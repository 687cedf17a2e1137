import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` in VoiceOver and TalkBack, which do not announce `role="alert"` as browsers do. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
