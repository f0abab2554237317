import {createContext, useContext, useSyncExternalStore} from 'react';
import type {PlaybackState} from '../../domain/playback/state';
import type {ListedSession} from '../../domain/session';
import type {PlaybackController} from '../../services/playback/playbackController';

export const PlaybackContext = createContext<PlaybackController | null>(null);

export function usePlaybackController(): PlaybackController {
  const controller = useContext(PlaybackContext);
  if (!controller) {
    throw new Error(
      'usePlaybackController must be called inside PlaybackContext',
    );
  }
  return controller;
}

/** Renders again only when the selection changes, so `select` must not build a new object. */
export function usePlayback<Selection>(
  select: (state: PlaybackState) => Selection,
): Selection {
  const {subscribe, getState} = usePlaybackController();
  return useSyncExternalStore(subscribe, () => select(getState()));
}

export function usePlayerSession(): ListedSession {
  return usePlaybackController().getState().session;
}
