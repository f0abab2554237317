// Follows changes that start outside the app: the lock screen, a headset button, a call.
import {isRunning} from './selectors';
import type {PlaybackState} from './state';
import {pausePlayback, startPlayback} from './transport';

const COMMAND_LATENCY_MS = 400;
const MAX_RESUMABLE_INTERRUPTION_MS = 20_000;

/** An event this soon after a command may predate it. Following it could toggle playback forever. */
function mayPredateCommand(state: PlaybackState): boolean {
  return Math.abs(state.nowMs - state.commandedAtMs) < COMMAND_LATENCY_MS;
}

export function applyMediaStart(previous: PlaybackState): PlaybackState {
  const state = {...previous, isMediaPlaying: true};
  const isExternal =
    (state.phase === 'paused' || state.phase === 'leadIn') &&
    !mayPredateCommand(state);
  return isExternal ? startPlayback(state) : state;
}

export function applyMediaStop(
  previous: PlaybackState,
  isPause: boolean,
): PlaybackState {
  const state = {...previous, isMediaPlaying: false};
  const isExternal =
    isPause && state.phase === 'playing' && !mayPredateCommand(state);
  return isExternal ? pausePlayback(state) : state;
}

export function applyAudioFocus(
  state: PlaybackState,
  hasFocus: boolean,
): PlaybackState {
  if (!hasFocus) {
    return isRunning(state) ? pausePlayback(state, 'focusLoss') : state;
  }
  const wasBrief =
    state.pause?.cause === 'focusLoss' &&
    state.nowMs - state.pause.atMs <= MAX_RESUMABLE_INTERRUPTION_MS;
  return wasBrief ? startPlayback(state) : state;
}
