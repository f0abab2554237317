import {useNavigation} from '@react-navigation/native';
import {
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {createPlaybackState} from '../../domain/playback/state';
import type {ListedSession} from '../../domain/session';
import {startPlaybackSync} from '../../redux/effects/playbackSync';
import {useAppStore} from '../../redux/hooks';
import {selectPlaybackOptions} from '../../redux/selectors/player';
import {
  createPlaybackController,
  type PlaybackController,
} from '../../services/playback/playbackController';

/**
 * The controller keeps the session that it was created with. New media replaces it only
 * before the start or after a failure, so a change in the catalogue never interrupts.
 */
export function useSessionController(
  session: ListedSession,
): PlaybackController {
  const store = useAppStore();
  const navigation = useNavigation();

  function createController() {
    const options = selectPlaybackOptions(store.getState(), session);
    return createPlaybackController(
      createPlaybackState(session, options, Date.now()),
    );
  }

  const [controller, setController] = useState(createController);
  const isOutdated = useSyncExternalStore(controller.subscribe, () => {
    const state = controller.getState();
    return (
      state.session.mediaVersion !== session.mediaVersion &&
      (state.phase === 'ready' || state.failure !== null)
    );
  });
  if (isOutdated) {
    setController(createController());
  }

  // A layout effect, so that loading starts before the first paint.
  useLayoutEffect(
    () => startPlaybackSync(store, controller),
    [store, controller],
  );
  // The screen stays mounted until its closing transition ends.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        controller.sendEvent({type: 'pause'}),
      ),
    [navigation, controller],
  );

  return controller;
}
