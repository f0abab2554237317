import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `message` in VoiceOver when it changes. Pair it with `aria-live`, which iOS does not support. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    // A screen that is mounted under the Player must not speak over it.
    if (message && Platform.OS === 'ios' && navigation?.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
