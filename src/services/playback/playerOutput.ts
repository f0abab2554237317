import type {VideoRef} from 'react-native-video';

export type NativePlayer = Pick<
  VideoRef,
  'pause' | 'resume' | 'seek' | 'setVolume' | 'getCurrentPosition'
>;

export interface PlayerOutput {
  player: NativePlayer;
  /** Issues the ref calls that take the player to this state, if it differs from the last one. */
  update(shouldPlay: boolean, volume: number): void;
}

/** `player` must be paused and at full volume, as a newly mounted one is. */
export function createPlayerOutput(player: NativePlayer): PlayerOutput {
  let isPlaying = false;
  let currentVolume = 1;
  return {
    player,
    update(shouldPlay, volume) {
      // On iOS `setVolume` can restart a player that the lock screen paused.
      if (shouldPlay && volume !== currentVolume) {
        currentVolume = volume;
        player.setVolume(volume);
      }
      if (shouldPlay === isPlaying) {
        return;
      }
      isPlaying = shouldPlay;
      if (shouldPlay) {
        player.resume();
      } else {
        player.pause();
      }
    },
  };
}
