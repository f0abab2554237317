import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {View} from 'react-native';
import {ENDING_LABELS} from '../../../../constants/playerLabels';
import {ENDINGS} from '../../../../domain/playback/options';
import {findSleepStop} from '../../../../domain/playback/plan';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {useAppDispatch} from '../../../../redux/hooks';
import {nidraOptionsChanged} from '../../../../redux/slice/playerSlice';
import {Chip} from '../../../UI/Chip';
import {styles} from './styles';

const ENDING_ICONS = {return: Sunrise, sleep: Moon};

export function EndingChoice() {
  const dispatch = useAppDispatch();
  const session = usePlayerSession();
  const selectedEnding = usePlayback(({options}) => options.ending);
  if (findSleepStop(session) === null) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label="Ending" style={styles.row}>
      {ENDINGS.map(ending => (
        <Chip
          key={ending}
          icon={ENDING_ICONS[ending]}
          label={ENDING_LABELS[ending]}
          isSelected={ending === selectedEnding}
          onPress={() => dispatch(nidraOptionsChanged({ending}))}
          style={styles.chip}
        />
      ))}
    </View>
  );
}
