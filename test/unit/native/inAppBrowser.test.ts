import {flushPromises, setUpPlatform} from './platform';

const STREAM_URL = 'https://stream.example.com/class';

/** The native module, whose `open` resolves when the user closes the browser. */
function createBrowserModule() {
  let resolveOpen = null;
  return {
    isAvailable: jest.fn(async () => true),
    open: jest.fn(async () => {
      if (resolveOpen) {
        throw new Error('Another InAppBrowser is already being presented.');
      }
      return new Promise(resolve => (resolveOpen = resolve));
    }),
    close() {
      resolveOpen({type: 'cancel'});
      resolveOpen = null;
    },
  };
}

function setUpBrowser(native = createBrowserModule()) {
  const {Linking} = setUpPlatform('ios', {RNInAppBrowser: native});
  const browser =
    require('../../../src/native/inAppBrowser').createInAppBrowser();
  return {browser, native, Linking};
}

test('a double tap opens one browser, inside the app', async () => {
  const {browser, native, Linking} = setUpBrowser();
  browser.open(STREAM_URL);
  browser.open(STREAM_URL);
  await flushPromises();
  expect(native.open.mock.calls).toEqual([
    [expect.objectContaining({url: STREAM_URL})],
  ]);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a link opens again after the browser is closed', async () => {
  const {browser, native} = setUpBrowser();
  const firstOpening = browser.open(STREAM_URL);
  await flushPromises();
  native.close();
  await firstOpening;
  browser.open(STREAM_URL);
  await flushPromises();
  expect(native.open).toHaveBeenCalledTimes(2);
});

test('without Custom Tabs, the system browser opens', async () => {
  const {browser, native, Linking} = setUpBrowser();
  native.isAvailable.mockResolvedValue(false);
  await browser.open(STREAM_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(STREAM_URL);
});

test('if the native module is not registered, the system browser opens', async () => {
  const {browser, Linking} = setUpBrowser(null);
  await browser.open(STREAM_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(STREAM_URL);
});

test('rejects if neither browser opens', async () => {
  const {browser, native, Linking} = setUpBrowser();
  native.open.mockRejectedValue(new Error('Unable to open url.'));
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(browser.open(STREAM_URL)).rejects.toThrow('No Activity found');
});
