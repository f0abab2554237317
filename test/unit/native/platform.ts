/**
 * Starts a fresh module registry for `platform`, with `nativeModules` in place of
 * native code. The libraries' own JavaScript, required afterwards, runs unchanged.
 */
export function setUpPlatform(platform, nativeModules) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
