import type {Haptics} from '../../../src/services/device/haptics';

/** Dispatches each cue as a `haptic` event on `window`. */
export const browserHaptics: Haptics = {
  play: cue => window.dispatchEvent(new CustomEvent('haptic', {detail: cue})),
};
