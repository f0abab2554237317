// Turns reported positions into time played, and applies the completion rule.
import {skipExcluded} from './plan';
import {isAdvancing, isProgressOverdue} from './selectors';
import type {PlaybackState} from './state';
import {endPlayback, failPlayback, seekToPosition} from './transport';

export const PROGRESS_INTERVAL_SEC = 0.5;

const COMPLETION_RATIO = 0.8;
const MIN_END_RATIO = 0.9;
/** Allows for progress events that are delivered in a burst. */
const JITTER_TOLERANCE_SEC = 2 * PROGRESS_INTERVAL_SEC;
const SEEK_TOLERANCE_SEC = 0.5;
const SEEK_TIMEOUT_MS = 5000;

/** When the media had played `offsetSec` past `state.positionSec`. A late event makes this earlier than now. */
function estimateTimeAt(state: PlaybackState, offsetSec: number): number {
  return Math.min(
    state.nowMs,
    Math.round(state.sampledAtMs + (offsetSec / state.rate) * 1000),
  );
}

function getMaxAdvanceSec(state: PlaybackState): number {
  const isSteady = isAdvancing(state) && state.pendingSeek === null;
  return (
    state.unsampledSec + (isSteady ? JITTER_TOLERANCE_SEC * state.rate : 0)
  );
}

function creditAdvance(
  state: PlaybackState,
  advanceSec: number,
): PlaybackState {
  // A larger advance includes a seek from the lock screen, which iOS does not report.
  const creditSec =
    advanceSec <= getMaxAdvanceSec(state) ? advanceSec : state.unsampledSec;
  if (creditSec <= 0) {
    return state;
  }
  const missingSec =
    state.session.durationSec * COMPLETION_RATIO - state.secondsPlayed;
  return {
    ...state,
    secondsPlayed: state.secondsPlayed + creditSec,
    lastPlayedAtMs: estimateTimeAt(state, creditSec),
    completedAtMs:
      state.completedAtMs ??
      (creditSec >= missingSec ? estimateTimeAt(state, missingSec) : null),
  };
}

/** False for a position that the player read before it carried out the pending seek. */
function isAfterSeek(state: PlaybackState, advanceSec: number): boolean {
  const sinceSeekSec = (state.nowMs - (state.pendingSeek?.atMs ?? 0)) / 1000;
  return (
    advanceSec >= -SEEK_TOLERANCE_SEC &&
    advanceSec <= sinceSeekSec * state.rate + SEEK_TOLERANCE_SEC
  );
}

export function applyProgress(
  state: PlaybackState,
  reportedSec: number,
): PlaybackState {
  const {plan, pendingSeek, nowMs} = state;
  // At a cropped end, iOS reports the duration of the whole file.
  const croppedSec = plan.isCropped
    ? Math.min(reportedSec, plan.endSec)
    : reportedSec;
  const advanceSec = croppedSec - state.positionSec;
  const hasMissedSeek = pendingSeek !== null && !isAfterSeek(state, advanceSec);
  if (hasMissedSeek && nowMs - pendingSeek.atMs < SEEK_TIMEOUT_MS) {
    return state;
  }

  const credited = hasMissedSeek ? state : creditAdvance(state, advanceSec);
  if (plan.isCropped && croppedSec === plan.endSec) {
    return endPlayback(credited, estimateTimeAt(state, advanceSec));
  }

  // A seek can land just short of a chapter's start, which must not start another skip.
  const isUndershoot = advanceSec < 0 && advanceSec >= -SEEK_TOLERANCE_SEC;
  const positionSec = isUndershoot ? state.positionSec : croppedSec;
  const sampled = {
    ...credited,
    positionSec,
    pendingSeek: null,
    sampledAtMs: nowMs,
    unsampledSec: 0,
    // iOS can omit the start or the end of a stall, so the position decides too.
    isBuffering:
      advanceSec > 0 && state.isMediaPlaying
        ? false
        : state.isBuffering || (isAdvancing(state) && isProgressOverdue(state)),
  };
  // Looks one progress event ahead, or the first word of an excluded chapter would be heard.
  const upcomingSec = positionSec + PROGRESS_INTERVAL_SEC;
  const isOnPlan = [positionSec, upcomingSec].every(
    sec => skipExcluded(plan, sec) === sec,
  );
  return isOnPlan ? sampled : seekToPosition(sampled, upcomingSec);
}

/** The end event carries no position, and may be the first event for hours. */
export function applyMediaEnd(state: PlaybackState): PlaybackState {
  const reachedSec = Math.min(
    state.positionSec + getMaxAdvanceSec(state),
    state.mediaDurationSec ?? Infinity,
    state.plan.endSec,
  );
  if (reachedSec < state.plan.endSec * MIN_END_RATIO) {
    return failPlayback(state, 'load');
  }
  const advanceSec = reachedSec - state.positionSec;
  return endPlayback(
    creditAdvance(state, advanceSec),
    estimateTimeAt(state, advanceSec),
  );
}
