import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `message` in VoiceOver when it changes. Pair it with `aria-live`, which iOS does not support. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
