import type {PlaybackEvent} from './events';
import {
  applyAudioFocus,
  applyMediaStart,
  applyMediaStop,
} from './interruptions';
import {convertToElapsed, convertToPosition} from './plan';
import {applyMediaEnd, applyProgress} from './progress';
import {isAdvancing, isLoaded} from './selectors';
import type {PlaybackState} from './state';
import {
  advanceClock,
  applyExpiredTimers,
  applyStallTimeout,
  resetSampleTime,
} from './timers';
import {
  applyOptions,
  failPlayback,
  loadMedia,
  pausePlayback,
  playClosingRest,
  resetPlayThrough,
  restorePlayThrough,
  seekToPosition,
  startPlayback,
} from './transport';

function applyLoad(
  previous: PlaybackState,
  mediaDurationSec: number,
): PlaybackState {
  const state = {...previous, mediaDurationSec, commandedAtMs: previous.nowMs};
  return !isLoaded(previous) && state.positionSec > 0
    ? seekToPosition(state, state.positionSec)
    : state;
}

function applyEvent(state: PlaybackState, event: PlaybackEvent): PlaybackState {
  const {plan, phase} = state;
  const isTrackingMedia = isLoaded(state) && phase !== 'ready';
  switch (event.type) {
    case 'play':
      return startPlayback(state);
    case 'pause':
      return pausePlayback(state);
    case 'restart':
      return startPlayback(resetPlayThrough(state));
    case 'retry':
      return phase === 'ready'
        ? loadMedia(state)
        : startPlayback(loadMedia(state));
    case 'finishGently':
      return playClosingRest(state);
    case 'seekTo':
      return seekToPosition(state, event.positionSec);
    case 'seekBy': {
      const elapsedSec =
        convertToElapsed(plan, state.positionSec) + event.offsetSec;
      return seekToPosition(state, convertToPosition(plan, elapsedSec));
    }
    case 'optionsChanged':
      return applyOptions(state, event.options);

    case 'loaded':
      return state.failure === null
        ? applyLoad(state, event.durationSec)
        : state;
    case 'progressed':
      return isTrackingMedia ? applyProgress(state, event.positionSec) : state;
    case 'bufferingChanged':
      return {...state, isBuffering: event.isBuffering};
    case 'rateChanged':
      // Both phones report a rate of 0 for a pause.
      return event.rate > 0 ? {...state, rate: event.rate} : state;
    case 'mediaStarted':
      return applyMediaStart(state);
    case 'mediaStopped':
      return applyMediaStop(state, event.isPause && isTrackingMedia);
    case 'audioFocusChanged':
      return applyAudioFocus(state, event.hasFocus);
    case 'mediaEnded':
      return isTrackingMedia ? applyMediaEnd(state) : state;
    case 'failed':
      return failPlayback(state, event.failure);

    case 'tick':
      return state;
    case 'load':
      return loadMedia(state);
    case 'backgrounded':
      // Android would freeze the countdown, and then start unannounced on return.
      return phase === 'leadIn' ? pausePlayback(state) : state;
    case 'uriResolved':
      return state.failure === null ? {...state, mediaUri: event.uri} : state;
    case 'resumePositionRead':
      return phase === 'ready'
        ? restorePlayThrough(state, event.resumePosition)
        : state;
    case 'completionStored':
      return {...state, creditedDate: event.localDate};
  }
}

/** The Player's state machine. `ended` is final. */
export function reducePlayback(
  previous: PlaybackState,
  event: PlaybackEvent,
  nowMs: number,
): PlaybackState {
  if (previous.phase === 'ended' && event.type !== 'completionStored') {
    return previous;
  }
  // The timeout comes first, so that a stream that recovers after a long silence stays stopped.
  const current = applyStallTimeout(advanceClock(previous, nowMs));
  const next = applyExpiredTimers(applyEvent(current, event));
  return isAdvancing(next) && !isAdvancing(current)
    ? resetSampleTime(next)
    : next;
}
