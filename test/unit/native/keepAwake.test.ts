import {setUpPlatform} from './platform';

test('the screen stays on until the last holder releases it', () => {
  let isScreenKeptOn = false;
  setUpPlatform('ios', {
    ReactNativeKCKeepAwake: {
      activate: () => (isScreenKeptOn = true),
      deactivate: () => (isScreenKeptOn = false),
    },
  });
  const {keepAwake} = require('../../../src/native/keepAwake');

  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();
  releaseFirst();
  expect(isScreenKeptOn).toBe(true);
  releaseSecond();
  expect(isScreenKeptOn).toBe(false);
});
