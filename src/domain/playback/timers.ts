// Every timer is a function of the time between events, so a late event catches it up.
import {isAdvancing, isLoaded, isStalled} from './selectors';
import {getSleepTimerSec, type PlaybackState} from './state';
import {failPlayback, pausePlayback, startPlayback} from './transport';

const STALL_TIMEOUT_SEC = 30;

export function advanceClock(
  state: PlaybackState,
  nowMs: number,
): PlaybackState {
  const {phase, sleepTimerRemainingSec} = state;
  const wallSec = Math.max(0, nowMs - state.nowMs) / 1000;
  const mediaSec = wallSec * state.rate;
  return {
    ...state,
    nowMs,
    unsampledSec: state.unsampledSec + (isAdvancing(state) ? mediaSec : 0),
    stalledSec: isStalled(state) ? state.stalledSec + wallSec : 0,
    leadInRemainingSec: Math.max(0, state.leadInRemainingSec - wallSec),
    sleepTimerRemainingSec:
      sleepTimerRemainingSec !== null && phase === 'playing'
        ? sleepTimerRemainingSec - mediaSec
        : sleepTimerRemainingSec,
  };
}

/** Leaves the time spent paused or stalled out of the dating of later progress. */
export function resetSampleTime(state: PlaybackState): PlaybackState {
  const unsampledMs = (state.unsampledSec / state.rate) * 1000;
  return {...state, sampledAtMs: state.nowMs - unsampledMs};
}

export function applyStallTimeout(state: PlaybackState): PlaybackState {
  if (state.stalledSec < STALL_TIMEOUT_SEC) {
    return state;
  }
  // A player that has data and does not start was refused audio focus, as during a call.
  return isLoaded(state) && !state.isBuffering
    ? pausePlayback(state)
    : failPlayback(state, 'load');
}

export function applyExpiredTimers(state: PlaybackState): PlaybackState {
  const {phase, leadInRemainingSec, sleepTimerRemainingSec} = state;
  if (phase === 'leadIn' && Math.round(leadInRemainingSec) === 0) {
    return startPlayback(state);
  }
  if (
    phase !== 'ended' &&
    sleepTimerRemainingSec !== null &&
    sleepTimerRemainingSec <= 0
  ) {
    return {
      ...pausePlayback(state, 'sleepTimer'),
      sleepTimerRemainingSec: getSleepTimerSec(state.options),
    };
  }
  return state;
}
