import type {LocalDate} from '../localDate';
import type {ListedSession} from '../session';
import type {PlaybackOptions} from './options';
import {createPlan, type PlaybackPlan} from './plan';

export type PlaybackPhase = 'ready' | 'leadIn' | 'playing' | 'paused' | 'ended';
export type PlaybackFailure = 'load' | 'offline';
export type PauseCause = 'request' | 'focusLoss' | 'sleepTimer';

export interface PlaybackState {
  session: ListedSession;
  options: PlaybackOptions;
  plan: PlaybackPlan;
  /** The time of the latest event. */
  nowMs: number;

  phase: PlaybackPhase;
  pause: {cause: PauseCause; atMs: number} | null;
  positionSec: number;
  /** A seek whose target the player has not reported yet. */
  pendingSeek: {targetSec: number; atMs: number} | null;
  /** When the player was last told to play, pause or seek. */
  commandedAtMs: number;

  /** Incremented to request a new media URI and a new player. */
  loadId: number;
  mediaUri: string | null;
  failure: PlaybackFailure | null;
  failedUri: string | null;
  /** Null until the media has loaded. */
  mediaDurationSec: number | null;
  isMediaPlaying: boolean;
  isBuffering: boolean;
  rate: number;

  /** When `positionSec` was current. */
  sampledAtMs: number;
  /** The most media time that can have played since `positionSec` was current. */
  unsampledSec: number;

  startedAtMs: number | null;
  lastPlayedAtMs: number;
  secondsPlayed: number;
  completedAtMs: number | null;
  /** Set once the completion is in storage. */
  creditedDate: LocalDate | null;

  leadInRemainingSec: number;
  sleepTimerRemainingSec: number | null;
  stalledSec: number;
}

export const NO_MEDIA = {
  mediaUri: null,
  mediaDurationSec: null,
  isMediaPlaying: false,
  isBuffering: false,
  rate: 1,
  pendingSeek: null,
  unsampledSec: 0,
  stalledSec: 0,
} satisfies Partial<PlaybackState>;

export const NEW_PLAY_THROUGH = {
  startedAtMs: null,
  lastPlayedAtMs: 0,
  secondsPlayed: 0,
  completedAtMs: null,
  creditedDate: null,
} satisfies Partial<PlaybackState>;

export function getSleepTimerSec(options: PlaybackOptions): number | null {
  return options.sleepTimerMinutes > 0 ? options.sleepTimerMinutes * 60 : null;
}

export function createPlaybackState(
  session: ListedSession,
  options: PlaybackOptions,
  nowMs: number,
): PlaybackState {
  return {
    ...NO_MEDIA,
    ...NEW_PLAY_THROUGH,
    session,
    options,
    plan: createPlan(session, options),
    nowMs,
    phase: 'ready',
    pause: null,
    positionSec: 0,
    commandedAtMs: 0,
    loadId: 0,
    failure: null,
    failedUri: null,
    sampledAtMs: nowMs,
    leadInRemainingSec: 0,
    sleepTimerRemainingSec: getSleepTimerSec(options),
  };
}
