import {AccessibilityInfo} from 'react-native';
import {screenReader} from '../../../src/native/screenReader';
import {flushPromises} from './platform';

const changeHandlers = new Set();
const listener = jest.fn();

function emitChange(isEnabled) {
  changeHandlers.forEach(handler => handler(isEnabled));
}

beforeEach(() => {
  listener.mockClear();
  changeHandlers.clear();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  AccessibilityInfo.addEventListener.mockImplementation(
    (eventName, handler) => {
      if (eventName === 'screenReaderChanged') {
        changeHandlers.add(handler);
      }
      return {remove: () => changeHandlers.delete(handler)};
    },
  );
});

test('reports the current state and then each change', async () => {
  screenReader.subscribe(listener);
  await flushPromises();
  emitChange(false);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('a slow initial read does not overwrite a later change', async () => {
  screenReader.subscribe(listener);
  emitChange(false);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = screenReader.subscribe(listener);
  unsubscribe();
  await flushPromises();
  emitChange(false);
  expect(listener).not.toHaveBeenCalled();
});
