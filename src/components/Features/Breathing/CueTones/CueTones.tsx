import {memo, useEffect, useRef} from 'react';
import {View} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';
import exhaleTone from '../../../../assets/sounds/exhale.m4a';
import finishTone from '../../../../assets/sounds/finish.m4a';
import holdTone from '../../../../assets/sounds/hold.m4a';
import inhaleTone from '../../../../assets/sounds/inhale.m4a';
import {BREATH_CUES, type BreathCue} from '../../../../domain/breathing/run';
import type {BreathingRunner} from '../../../../services/breathing/breathingRunner';
import {styles} from './styles';

const TONE_SOURCES: Record<BreathCue, {uri: string}> = {
  inhale: {uri: inhaleTone},
  hold: {uri: holdTone},
  exhale: {uri: exhaleTone},
  finish: {uri: finishTone},
};

function CueTone({cue, runner}: {cue: BreathCue; runner: BreathingRunner}) {
  const playerRef = useRef<VideoRef>(null);

  useEffect(
    () =>
      runner.subscribeToCues(dueCue => {
        if (dueCue === cue) {
          playerRef.current?.resume();
        }
      }),
    [cue, runner],
  );

  // Seeking is asynchronous, so it is done after a tone and not before the next.
  function rewindTone() {
    playerRef.current?.pause();
    playerRef.current?.seek(0);
  }

  return (
    <Video
      ref={playerRef}
      source={TONE_SOURCES[cue]}
      paused
      // These two leave other apps' audio playing, on Android and iOS respectively.
      disableFocus
      mixWithOthers="mix"
      // The user has switched the tones on, and may have closed their eyes.
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      onEnd={rewindTone}
      onAudioBecomingNoisy={runner.pause}
      style={styles.hidden}
    />
  );
}

/** One player for each cue. They load during the lead-in. */
export const CueTones = memo(function CueTonePlayers({
  runner,
}: {
  runner: BreathingRunner;
}) {
  return (
    <View aria-hidden style={styles.hidden}>
      {BREATH_CUES.map(cue => (
        <CueTone key={cue} cue={cue} runner={runner} />
      ))}
    </View>
  );
});
