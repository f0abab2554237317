import {memo, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Video, type ReactVideoSource} from 'react-native-video';
import {CATEGORY_LABELS} from '../../../../constants/labels';
import {PROGRESS_INTERVAL_SEC} from '../../../../domain/playback/progress';
import {useLocalPosterUri} from '../../../../hooks/Catalogue/useLocalPosterUri';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {createMediaEventHandlers} from '../../../../services/playback/mediaEventHandlers';

function MediaPlayer({uri, loadId}: {uri: string; loadId: number}) {
  const controller = usePlaybackController();
  const {session, plan} = controller.getState();
  const hasStarted = usePlayback(({phase}) => phase !== 'ready');
  const imageUri = useLocalPosterUri(session.id);
  // Fixed at mount, because any change to the source reloads it on iOS.
  const [source] = useState<ReactVideoSource>({
    uri,
    // The native player stops here even if no JavaScript runs.
    cropEnd: plan.isCropped ? Math.round(plan.endSec * 1000) : undefined,
    metadata: {
      title: session.title,
      artist: CATEGORY_LABELS[session.category].singular,
      imageUri,
    },
  });
  const eventHandlers = useMemo(
    () => createMediaEventHandlers(controller, loadId),
    [controller, loadId],
  );

  return (
    <Video
      ref={controller.setMediaPlayer}
      source={source}
      // Only the initial state. The controller plays and pauses through the ref.
      paused
      playInBackground
      playWhenInactive
      showNotificationControls={hasStarted}
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_SEC * 1000}
      resizeMode="contain"
      focusable={false}
      style={StyleSheet.absoluteFill}
      {...eventHandlers}
    />
  );
}

/** Fills its parent. Unmounts the player, which releases it, after a failure and at the end. */
export const SessionMedia = memo(function CurrentMedia() {
  const uri = usePlayback(state => state.mediaUri);
  const loadId = usePlayback(state => state.loadId);
  return uri === null ? null : (
    <MediaPlayer key={loadId} uri={uri} loadId={loadId} />
  );
});
