import {formatSleepTimer} from '../../../../constants/playerLabels';
import {formatMinutes} from '../../../../domain/duration';
import {listSleepTimerMinutes} from '../../../../domain/playback/options';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {useAppDispatch} from '../../../../redux/hooks';
import {nidraOptionsChanged} from '../../../../redux/slice/playerSlice';
import {AppText} from '../../../UI/AppText';
import {ChoiceList} from '../../../UI/ChoiceList';

export function SleepTimerOptions({onSelect}: {onSelect(): void}) {
  const dispatch = useAppDispatch();
  const {durationSec} = usePlayerSession();
  const selectedMinutes = usePlayback(({options}) => options.sleepTimerMinutes);
  const description = usePlayback(({sleepTimerRemainingSec}) =>
    sleepTimerRemainingSec === null
      ? 'The sound fades out, and the screen stays dark.'
      : `The sound fades out in ${formatMinutes(sleepTimerRemainingSec)}.`,
  );
  const values = listSleepTimerMinutes(durationSec, selectedMinutes);

  function selectMinutes(sleepTimerMinutes: number) {
    dispatch(nidraOptionsChanged({sleepTimerMinutes}));
    onSelect();
  }

  return (
    <>
      <AppText color="textSecondary">{description}</AppText>
      <ChoiceList
        groupLabel="Sleep timer"
        role="radio"
        values={values}
        labels={Object.fromEntries(
          values.map(minutes => [minutes, formatSleepTimer(minutes)]),
        )}
        selectedValues={[selectedMinutes]}
        onPress={selectMinutes}
      />
    </>
  );
}
