import {View} from 'react-native';
import {AMBIENT_SOUND_LABELS} from '../../../../constants/playerLabels';
import {AMBIENT_SOUNDS} from '../../../../domain/playback/options';
import {clamp} from '../../../../domain/playback/plan';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import {useAppDispatch} from '../../../../redux/hooks';
import {nidraOptionsChanged} from '../../../../redux/slice/playerSlice';
import {AppText} from '../../../UI/AppText';
import {ChoiceList} from '../../../UI/ChoiceList';
import {AccessibleSlider} from '../AccessibleSlider';

export function AmbientSoundOptions() {
  const dispatch = useAppDispatch();
  const options = usePlayback(state => state.options);
  const volumePercent = Math.round(options.ambientVolume * 100);

  function setVolume(percent: number) {
    dispatch(nidraOptionsChanged({ambientVolume: clamp(percent / 100, 0, 1)}));
  }

  return (
    <>
      <AppText color="textSecondary">
        It plays under the voice, and stops when the voice does.
      </AppText>
      <ChoiceList
        groupLabel="Background sound"
        role="radio"
        values={AMBIENT_SOUNDS}
        labels={AMBIENT_SOUND_LABELS}
        selectedValues={[options.ambientSound]}
        onPress={ambientSound => dispatch(nidraOptionsChanged({ambientSound}))}
      />
      <View>
        <AppText variant="bodyStrong">Volume</AppText>
        <AccessibleSlider
          label="Background volume"
          value={volumePercent}
          maximumValue={100}
          step={5}
          valueText={`${volumePercent}%`}
          onAdjust={direction => setVolume(volumePercent + direction * 10)}
          onValueChange={setVolume}
        />
      </View>
    </>
  );
}
