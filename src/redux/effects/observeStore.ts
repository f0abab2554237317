import {shallowEqual} from 'react-redux';
import type {AppStore, RootState} from '../store';

/** Calls `listener` now and whenever the selection changes (shallowly). Returns the unsubscribe function. */
export function observeStore<Selection>(
  store: AppStore,
  select: (state: RootState) => Selection,
  listener: (selection: Selection) => void,
): () => void {
  let previous = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (!shallowEqual(previous, next)) {
      previous = next;
      listener(next);
    }
  });
  listener(previous);
  return unsubscribe;
}
