import {Platform} from 'react-native';
import type {ReactVideoEvents} from 'react-native-video';
import type {PlaybackEvent} from '../../domain/playback/events';
import {shouldMediaPlay} from '../../domain/playback/selectors';
import type {PlaybackController} from './playbackController';

/** Translates the events of the `Video` that was mounted for `loadId`. */
export function createMediaEventHandlers(
  controller: PlaybackController,
  loadId: number,
): ReactVideoEvents {
  const isAndroid = Platform.OS === 'android';

  function sendEvent(event: PlaybackEvent) {
    const state = controller.getState();
    if (state.loadId === loadId && state.mediaUri !== null) {
      // Android's lock screen starts the player without audio focus, and resume() requests it only when paused.
      if (
        isAndroid &&
        event.type === 'mediaStarted' &&
        !shouldMediaPlay(state)
      ) {
        controller.silenceMedia();
      }
      controller.sendEvent(event);
    }
    // In Android's background, a finished player keeps its lock-screen controls until React unmounts it.
    if (
      event.type === 'mediaStarted' &&
      !shouldMediaPlay(controller.getState())
    ) {
      controller.silenceMedia();
    }
  }

  return {
    onLoad: ({duration}) => sendEvent({type: 'loaded', durationSec: duration}),
    onProgress: ({currentTime}) =>
      sendEvent({type: 'progressed', positionSec: currentTime}),
    onBuffer: ({isBuffering}) =>
      sendEvent({type: 'bufferingChanged', isBuffering}),
    onPlaybackRateChange: ({playbackRate}) =>
      sendEvent({type: 'rateChanged', rate: playbackRate}),
    // Android reports buffering and a pause alike here.
    onPlaybackStateChanged: ({isPlaying, isSeeking}) =>
      sendEvent(
        isPlaying
          ? {type: 'mediaStarted'}
          : {type: 'mediaStopped', isPause: !isAndroid && !isSeeking},
      ),
    // Android then sends this only if the player has data, which identifies a pause.
    onReadyForDisplay() {
      if (isAndroid && !controller.getState().isMediaPlaying) {
        sendEvent({type: 'mediaStopped', isPause: true});
      }
    },
    onAudioFocusChanged: ({hasAudioFocus}) =>
      sendEvent({type: 'audioFocusChanged', hasFocus: hasAudioFocus}),
    onAudioBecomingNoisy: () => sendEvent({type: 'pause'}),
    onEnd: () => sendEvent({type: 'mediaEnded'}),
    onError: () => sendEvent({type: 'failed', failure: 'load'}),
  };
}
