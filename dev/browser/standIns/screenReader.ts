import type {ScreenReader} from '../../../src/services/device/screenReader';

/** A page cannot detect a screen reader. Opening the preview with `?screenReader=on` reports one. */
export const browserScreenReader: ScreenReader = {
  subscribe(listener) {
    listener(
      new URLSearchParams(window.location.search).get('screenReader') === 'on',
    );
    return () => {};
  },
};
