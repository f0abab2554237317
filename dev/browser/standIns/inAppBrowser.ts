import type {InAppBrowser} from '../../../src/services/device/inAppBrowser';

export const newTabBrowser: InAppBrowser = {
  async open(url) {
    window.open(url, '_blank', 'noopener');
  },
};
