import {createKeepAwake} from '../../../src/services/device/keepAwake';

/** Sets `data-keep-awake` on the root element while the screen would stay on. */
export const browserKeepAwake = createKeepAwake(isAwake =>
  document.documentElement.toggleAttribute('data-keep-awake', isAwake),
);
