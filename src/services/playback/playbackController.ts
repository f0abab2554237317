import type {PlaybackEvent} from '../../domain/playback/events';
import {reducePlayback} from '../../domain/playback/reducer';
import {
  getFadeGain,
  isLoaded,
  isProgressOverdue,
  isRunning,
  shouldMediaPlay,
} from '../../domain/playback/selectors';
import type {PlaybackState} from '../../domain/playback/state';
import {runInBackground} from '../logging';
import {
  createPlayerOutput,
  type NativePlayer,
  type PlayerOutput,
} from './playerOutput';

export const TICK_INTERVAL_MS = 1000;

export type PlaybackListener = (
  state: PlaybackState,
  previous: PlaybackState,
) => void;

export interface PlaybackController {
  getState(): PlaybackState;
  /** Calls `listener` synchronously after each event. Returns the unsubscribe function. */
  subscribe(listener: PlaybackListener): () => void;
  sendEvent(event: PlaybackEvent): void;
  setMediaPlayer(player: NativePlayer | null): void;
  setAmbientPlayer(player: NativePlayer | null): void;
  /** Reads the position from the player, for when progress events may have been dropped. */
  samplePosition(): void;
  /** Pauses a player that was started externally while the state machine refuses to play. */
  silenceMedia(): void;
}

/**
 * Runs the state machine, and drives the players with ref calls made inside the event
 * handler. Those still work in Android's background, where timers and prop updates do not.
 */
export function createPlaybackController(
  initialState: PlaybackState,
): PlaybackController {
  const listeners = new Set<PlaybackListener>();
  let state = initialState;
  let media: PlayerOutput | null = null;
  let ambient: PlayerOutput | null = null;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function updateOutputs() {
    const gain = getFadeGain(state);
    media?.update(shouldMediaPlay(state), gain);
    ambient?.update(
      state.phase === 'playing',
      gain * state.options.ambientVolume,
    );
  }

  async function readPosition(player: NativePlayer) {
    const {loadId, commandedAtMs} = state;
    const positionSec = await player.getCurrentPosition();
    if (loadId === state.loadId && commandedAtMs === state.commandedAtMs) {
      sendEvent({type: 'progressed', positionSec});
    }
  }

  function samplePosition() {
    if (media && isLoaded(state)) {
      runInBackground('Reading the position', readPosition(media.player));
    }
  }

  function handleTick() {
    sendEvent({type: 'tick'});
    if (isProgressOverdue(state)) {
      samplePosition();
    }
  }

  function sendEvent(event: PlaybackEvent) {
    const previous = state;
    const next = reducePlayback(previous, event, Date.now());
    state = next;

    const {pendingSeek} = next;
    if (isLoaded(next) && pendingSeek && pendingSeek !== previous.pendingSeek) {
      media?.player.seek(pendingSeek.targetSec);
    }
    updateOutputs();
    if (!isRunning(next)) {
      clearInterval(tickTimer);
    } else if (!isRunning(previous)) {
      tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
    }
    listeners.forEach(listener => listener(next, previous));
  }

  return {
    sendEvent,
    samplePosition,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setMediaPlayer(player) {
      media = player && createPlayerOutput(player);
      updateOutputs();
    },
    setAmbientPlayer(player) {
      ambient = player && createPlayerOutput(player);
      updateOutputs();
    },
    silenceMedia: () => media?.player.pause(),
  };
}
