import {Linking} from 'react-native';
import NativeBrowser, {
  type InAppBrowserOptions,
} from 'react-native-inappbrowser-reborn';
import type {InAppBrowser} from '../services/device/inAppBrowser';
import {logFailure} from '../services/logging';
import {colors, gradients} from '../theme/tokens';

const IOS_OPTIONS: InAppBrowserOptions = {
  animated: true,
  modalEnabled: true,
  modalPresentationStyle: 'fullScreen',
  dismissButtonStyle: 'close',
  preferredBarTintColor: gradients.day[0],
  preferredControlTintColor: colors.text,
};

const ANDROID_OPTIONS: InAppBrowserOptions = {
  toolbarColor: gradients.day[0],
  navigationBarColor: gradients.day[0],
  // Otherwise Android closes the class when the user switches to another app.
  showInRecents: true,
};

/** Resolves to whether the in-app browser showed `url`, once the user has closed it. */
async function openInApp(url: string): Promise<boolean> {
  try {
    if (!(await NativeBrowser.isAvailable())) {
      return false;
    }
    await NativeBrowser.open(url, {...IOS_OPTIONS, ...ANDROID_OPTIONS});
    return true;
  } catch (error) {
    logFailure('Opening the in-app browser', error);
    return false;
  }
}

export function createInAppBrowser(): InAppBrowser {
  let isOpen = false;
  return {
    async open(url) {
      // A second call to the library rejects on iOS, and never settles on Android.
      if (isOpen) {
        return;
      }
      isOpen = true;
      const wasShown = await openInApp(url);
      isOpen = false;
      if (!wasShown) {
        await Linking.openURL(url);
      }
    },
  };
}
