import {memo, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {Video, type VideoRef} from 'react-native-video';
import rain from '../../../../assets/sounds/rain.m4a';
import waves from '../../../../assets/sounds/waves.m4a';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {TICK_INTERVAL_MS} from '../../../../services/playback/playbackController';
import {styles} from './styles';

const SOURCES = {rain: {uri: rain}, waves: {uri: waves}};

function LoopPlayer({sound}: {sound: keyof typeof SOURCES}) {
  const {setAmbientPlayer, sendEvent} = usePlaybackController();
  const player = useRef<VideoRef>(null);
  useLayoutEffect(() => () => setAmbientPlayer(null), [setAmbientPlayer]);
  return (
    <View aria-hidden style={styles.hidden}>
      <Video
        ref={player}
        source={SOURCES[sound]}
        onLoad={() => setAmbientPlayer(player.current)}
        // When the voice stalls in Android's background, these are the only events that can stop the loop.
        onProgress={() => sendEvent({type: 'tick'})}
        progressUpdateInterval={TICK_INTERVAL_MS}
        paused
        repeat
        // On Android a second player would otherwise take audio focus from the voice.
        disableFocus
        playInBackground
        playWhenInactive
        ignoreSilentSwitch="ignore"
        preventsDisplaySleepDuringVideoPlayback={false}
        focusable={false}
      />
    </View>
  );
}

export const AmbientLoop = memo(function SelectedLoop() {
  const sound = usePlayback(({phase, options}) =>
    phase === 'ended' ? 'none' : options.ambientSound,
  );
  return sound === 'none' ? null : <LoopPlayer key={sound} sound={sound} />;
});
