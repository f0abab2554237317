import {createSelector} from '@reduxjs/toolkit';
import {getPainAreas} from '../../domain/answers';
import {
  DEFAULT_OPTIONS,
  type PlaybackOptions,
} from '../../domain/playback/options';
import type {ListedSession} from '../../domain/session';
import type {RootState} from '../store';

export const selectAreCaptionsOn = (state: RootState) =>
  state.player.areCaptionsOn;

export const selectPainAreas = createSelector(
  [(state: RootState) => state.account.profile?.answers],
  answers => (answers ? getPainAreas(answers) : []),
);

/** Returns a new object each time: compare it shallowly. */
export function selectPlaybackOptions(
  {player}: RootState,
  session: ListedSession,
): PlaybackOptions {
  return {
    ...(session.category === 'nidra' ? player.nidraOptions : DEFAULT_OPTIONS),
    excludedChapterKeys:
      player.excludedKeysBySessionId[session.id] ??
      DEFAULT_OPTIONS.excludedChapterKeys,
  };
}
