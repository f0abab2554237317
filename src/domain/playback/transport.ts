// The transitions that play, pause, seek, load and end.
import {getLocalDate} from '../localDate';
import type {PlaybackOptions} from './options';
import {createPlan, findClosingRest, skipExcluded} from './plan';
import {
  getRewoundPosition,
  wasCreditedEarlier,
  type ResumePosition,
} from './resumePosition';
import {canResume, hasFadedOut} from './selectors';
import {
  getSleepTimerSec,
  NEW_PLAY_THROUGH,
  NO_MEDIA,
  type PauseCause,
  type PlaybackFailure,
  type PlaybackState,
} from './state';

const LEAD_IN_SEC = 10;
const MAX_PAUSE_ACROSS_DAYS_MS = 60 * 60_000;

export function endPlayback(
  state: PlaybackState,
  endedAtMs: number,
): PlaybackState {
  return {
    ...state,
    ...NO_MEDIA,
    phase: 'ended',
    pause: null,
    failure: null,
    positionSec: state.plan.endSec,
    completedAtMs: state.completedAtMs ?? endedAtMs,
  };
}

export function seekToPosition(
  state: PlaybackState,
  positionSec: number,
): PlaybackState {
  const {plan, nowMs} = state;
  const targetSec = skipExcluded(plan, positionSec);
  if (targetSec >= plan.endSec) {
    return state.phase === 'ready'
      ? {...state, positionSec}
      : endPlayback(state, nowMs);
  }
  return {
    ...state,
    positionSec: targetSec,
    pendingSeek: {targetSec, atMs: nowMs},
    commandedAtMs: nowMs,
    sampledAtMs: nowMs,
    unsampledSec: 0,
  };
}

/** Like `seekToPosition`, without a redundant seek, which would interrupt the sound. */
function ensurePosition(
  state: PlaybackState,
  positionSec: number,
): PlaybackState {
  const isAtTarget =
    skipExcluded(state.plan, positionSec) === state.positionSec &&
    !(state.plan.isCropped && positionSec >= state.plan.endSec);
  return isAtTarget ? state : seekToPosition(state, positionSec);
}

export function resetPlayThrough(state: PlaybackState): PlaybackState {
  return ensurePosition({...state, ...NEW_PLAY_THROUGH}, 0);
}

/** True for a Player left open overnight, and false for a short pause across midnight. */
function isPlayThroughExpired({
  completedAtMs,
  lastPlayedAtMs,
  nowMs,
}: PlaybackState): boolean {
  return (
    nowMs - lastPlayedAtMs > MAX_PAUSE_ACROSS_DAYS_MS &&
    wasCreditedEarlier(completedAtMs, nowMs)
  );
}

function preparePlayThrough(state: PlaybackState): PlaybackState {
  if (state.phase === 'ready' && !canResume(state)) {
    return resetPlayThrough(state);
  }
  return isPlayThroughExpired(state) ? {...state, ...NEW_PLAY_THROUGH} : state;
}

export function startPlayback(previous: PlaybackState): PlaybackState {
  if (previous.failure !== null) {
    return previous;
  }
  const isFirstStart = previous.phase === 'ready';
  const state = preparePlayThrough(previous);
  const hasLeadIn = isFirstStart && state.session.category === 'full';
  return {
    ...state,
    phase: hasLeadIn ? 'leadIn' : 'playing',
    leadInRemainingSec: hasLeadIn ? LEAD_IN_SEC : 0,
    pause: null,
    startedAtMs: state.startedAtMs ?? state.nowMs,
    commandedAtMs: state.nowMs,
  };
}

export function pausePlayback(
  state: PlaybackState,
  cause: PauseCause = 'request',
): PlaybackState {
  if (state.phase === 'ready' || hasFadedOut(state)) {
    return state;
  }
  return {
    ...state,
    phase: 'paused',
    pause: {cause, atMs: state.nowMs},
    commandedAtMs: state.nowMs,
  };
}

export function loadMedia(state: PlaybackState): PlaybackState {
  return {...state, ...NO_MEDIA, failure: null, loadId: state.loadId + 1};
}

export function failPlayback(
  state: PlaybackState,
  failure: PlaybackFailure,
): PlaybackState {
  return {
    ...pausePlayback(state),
    ...NO_MEDIA,
    failure,
    failedUri: state.mediaUri ?? state.failedUri,
  };
}

export function applyOptions(
  previous: PlaybackState,
  options: PlaybackOptions,
): PlaybackState {
  const state = {
    ...previous,
    options,
    plan: createPlan(previous.session, options),
    sleepTimerRemainingSec:
      options.sleepTimerMinutes === previous.options.sleepTimerMinutes
        ? previous.sleepTimerRemainingSec
        : getSleepTimerSec(options),
  };
  // The native player takes its stop position only when it loads.
  const needsReload =
    state.plan.endSec !== previous.plan.endSec && state.mediaUri !== null;
  return ensurePosition(
    needsReload ? loadMedia(state) : state,
    state.startedAtMs === null ? 0 : state.positionSec,
  );
}

export function playClosingRest(state: PlaybackState): PlaybackState {
  const rest = findClosingRest(state.plan, state.positionSec);
  if (!rest) {
    return state;
  }
  const excludedChapterKeys = state.options.excludedChapterKeys.filter(
    key => key !== rest.key,
  );
  const withRest = applyOptions(state, {...state.options, excludedChapterKeys});
  return startPlayback(seekToPosition(withRest, rest.startSec));
}

export function restorePlayThrough(
  state: PlaybackState,
  resumePosition: ResumePosition,
): PlaybackState {
  const {startedAtMs, lastPlayedAtMs, secondsPlayed, completedAtMs} =
    resumePosition;
  return seekToPosition(
    {
      ...state,
      startedAtMs,
      lastPlayedAtMs,
      secondsPlayed,
      completedAtMs,
      creditedDate: completedAtMs === null ? null : getLocalDate(completedAtMs),
    },
    getRewoundPosition(resumePosition),
  );
}
