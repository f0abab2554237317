import {startEffects} from '../../../src/redux/effects/startEffects';
import {createStore} from '../../../src/redux/store';
import {signIn} from '../../../src/redux/thunks/account';

const runningStops: (() => void)[] = [];

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  runningStops.splice(0).forEach(stop => stop());
  jest.clearAllTimers();
});

/** Runs pending promises, and timers that are due within `delayMs`. */
export function advanceTime(delayMs = 0) {
  return jest.advanceTimersByTimeAsync(delayMs);
}

/** The store and its effects, with no screens. A second call with the same services is a restart. */
export async function startStore(services) {
  const {store, persistor} = createStore(services);
  await advanceTime();
  const stopEffects = startEffects(store, services);
  runningStops.push(stopEffects);
  await advanceTime();

  return {
    ...store,
    async signInAs(uid = 'first') {
      await store.dispatch(
        signIn({email: `${uid}@example.com`, password: 'password'}),
      );
      await advanceTime();
    },
    async stop() {
      await persistor.flush();
      stopEffects();
    },
  };
}

export async function startSignedInStore(services) {
  const store = await startStore(services);
  await store.signInAs();
  return store;
}
