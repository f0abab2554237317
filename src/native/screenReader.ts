import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from '../services/device/screenReader';
import {runInBackground} from '../services/logging';

export const screenReader: ScreenReader = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      isEnabled => {
        isInitialStateNeeded = false;
        listener(isEnabled);
      },
    );
    runInBackground(
      'Reading the screen reader state',
      AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
        if (isInitialStateNeeded) {
          listener(isEnabled);
        }
      }),
    );
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
