import {
  clamp,
  convertToElapsed,
  getChapterIndex,
  type PlannedChapter,
} from './plan';
import type {PlaybackState} from './state';

const FADE_OUT_SEC = 20;
/** A fade reaches silence this early, since the last progress event precedes the stop. */
const FADE_MARGIN_SEC = 1;
const PROGRESS_TIMEOUT_MS = 2000;

export function isLoaded(state: PlaybackState): boolean {
  return state.mediaDurationSec !== null;
}

export function isRunning({phase}: PlaybackState): boolean {
  return phase === 'playing' || phase === 'leadIn';
}

export function shouldMediaPlay(state: PlaybackState): boolean {
  return state.phase === 'playing' && isLoaded(state);
}

export function isAdvancing(state: PlaybackState): boolean {
  return shouldMediaPlay(state) && state.isMediaPlaying && !state.isBuffering;
}

export function isStalled(state: PlaybackState): boolean {
  return state.phase === 'playing' && !isAdvancing(state);
}

export function isProgressOverdue(state: PlaybackState): boolean {
  return (
    shouldMediaPlay(state) &&
    state.nowMs - state.sampledAtMs >= PROGRESS_TIMEOUT_MS
  );
}

/** True once "Let me sleep" or the sleep timer has stopped playback. */
export function hasFadedOut({phase, plan, pause}: PlaybackState): boolean {
  return phase === 'ended' ? plan.endsInSleep : pause?.cause === 'sleepTimer';
}

export function canResume({
  startedAtMs,
  positionSec,
  plan,
}: PlaybackState): boolean {
  return startedAtMs !== null && positionSec < plan.endSec;
}

/** In whole seconds. */
export function getElapsedSec({plan, positionSec}: PlaybackState): number {
  return Math.floor(convertToElapsed(plan, positionSec));
}

export function getRemainingSec(state: PlaybackState): number {
  return state.plan.lengthSec - getElapsedSec(state);
}

export function getCurrentChapter({
  plan,
  positionSec,
}: PlaybackState): PlannedChapter | undefined {
  return plan.includedChapters[getChapterIndex(plan, positionSec)];
}

export function getNextChapter({
  plan,
  positionSec,
}: PlaybackState): PlannedChapter | undefined {
  return plan.includedChapters[getChapterIndex(plan, positionSec) + 1];
}

/** The gain of the voice and the ambient sound, from 0 to 1. */
export function getFadeGain(state: PlaybackState): number {
  const secondsToStop = Math.min(
    state.plan.endsInSleep
      ? state.plan.lengthSec - convertToElapsed(state.plan, state.positionSec)
      : Infinity,
    state.sleepTimerRemainingSec ?? Infinity,
  );
  // Squared, because a linear ramp sounds like a sudden drop at its end.
  return clamp((secondsToStop - FADE_MARGIN_SEC) / FADE_OUT_SEC, 0, 1) ** 2;
}
