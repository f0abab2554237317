import {useState} from 'react';
import {View} from 'react-native';
import {formatSpokenDuration} from '../../../../constants/playerLabels';
import {formatClock} from '../../../../domain/duration';
import {
  convertToPosition,
  SEEK_STEP_SEC,
} from '../../../../domain/playback/plan';
import {getElapsedSec} from '../../../../domain/playback/selectors';
import {useIsScreenReaderEnabled} from '../../../../hooks/General/useIsScreenReaderEnabled';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {AppText} from '../../../UI/AppText';
import {AccessibleSlider} from '../AccessibleSlider';
import {BufferingLabel} from '../BufferingLabel';
import {ChapterTrack} from './ChapterTrack';
import {styles} from './styles';

export function SeekBar({hasTimes = true}: {hasTimes?: boolean}) {
  const {sendEvent} = usePlaybackController();
  const plan = usePlayback(state => state.plan);
  const playedSec = usePlayback(getElapsedSec);
  const [drag, setDrag] = useState<{fromSec: number; toSec: number} | null>(
    null,
  );
  const elapsedSec = Math.floor(drag?.toSec ?? playedSec);
  // A focused slider speaks every change of value, which would talk over the instructor.
  const resolutionSec = useIsScreenReaderEnabled() ? SEEK_STEP_SEC : 1;
  const valueSec = playedSec - (playedSec % resolutionSec);

  function finishDrag(toSec: number) {
    setDrag(null);
    sendEvent({type: 'seekTo', positionSec: convertToPosition(plan, toSec)});
  }

  return (
    <View>
      <AccessibleSlider
        label="Position"
        // Held still during a drag, or playback would pull the thumb from under the finger.
        value={drag?.fromSec ?? valueSec}
        maximumValue={plan.lengthSec}
        valueText={`${formatSpokenDuration(valueSec)} of ${formatSpokenDuration(Math.round(plan.lengthSec))}`}
        track={<ChapterTrack plan={plan} elapsedSec={elapsedSec} />}
        onAdjust={direction =>
          sendEvent({type: 'seekBy', offsetSec: direction * SEEK_STEP_SEC})
        }
        onSlidingStart={() => setDrag({fromSec: valueSec, toSec: playedSec})}
        onValueChange={toSec =>
          setDrag(current => current && {...current, toSec})
        }
        onSlidingComplete={finishDrag}
      />
      {hasTimes && (
        <View style={styles.times}>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.time}>
            {formatClock(elapsedSec)}
          </AppText>
          <BufferingLabel />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.time}>
            {formatClock(plan.lengthSec - elapsedSec)} left
          </AppText>
        </View>
      )}
    </View>
  );
}
