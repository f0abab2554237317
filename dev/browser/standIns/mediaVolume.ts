const WEB_VOLUME_SCALE = 100;

/**
 * react-native-video takes a volume from 0 to 1 on phones, but its web build divides
 * the value by 100. This undoes the division, so that fades are audible in the preview.
 */
export function correctMediaVolumeScale(): void {
  Object.defineProperty(HTMLVideoElement.prototype, 'volume', {
    configurable: true,
    get() {
      return Reflect.get(HTMLMediaElement.prototype, 'volume', this);
    },
    set(volume: number) {
      const corrected = Math.min(1, volume * WEB_VOLUME_SCALE);
      Reflect.set(HTMLMediaElement.prototype, 'volume', corrected, this);
    },
  });
}
