import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {startEffects} from '../redux/effects/startEffects';
import {createStore} from '../redux/store';
import {useServices} from './ServicesContext';

/** Renders its children once the stored state has been read. It waits for no network request. */
export function StoreProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [{store, persistor}] = useState(() => createStore(services));
  const isRehydrated = useSyncExternalStore(
    persistor.subscribe,
    () => persistor.getState().bootstrapped,
  );

  useEffect(
    () => (isRehydrated ? startEffects(store, services) : undefined),
    [isRehydrated, store, services],
  );

  return <Provider store={store}>{isRehydrated && children}</Provider>;
}
