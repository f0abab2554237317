import Captions from 'lucide-react-native/icons/captions';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import List from 'lucide-react-native/icons/list';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';
import {
  AMBIENT_SOUND_LABELS,
  formatSleepTimer,
  getChapterListTitle,
} from '../../../../constants/playerLabels';
import {findClosingRest} from '../../../../domain/playback/plan';
import type {SheetName} from '../../../../hooks/Player/useOpenSheet';
import {
  usePlayback,
  usePlaybackController,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAreCaptionsOn} from '../../../../redux/selectors/player';
import {captionsToggled} from '../../../../redux/slice/playerSlice';
import {Button} from '../../../UI/Button';
import {IconButton} from '../../../UI/IconButton';
import {styles} from './styles';

interface PlayerToolsProps {
  onOpenSheet(name: SheetName): void;
  onDim?: () => void;
}

function getVariant(isActive: boolean) {
  return isActive ? 'filled' : 'translucent';
}

export function PlayerTools({onOpenSheet, onDim}: PlayerToolsProps) {
  const dispatch = useAppDispatch();
  const {sendEvent} = usePlaybackController();
  const {category, hasCaptions} = usePlayerSession();
  const {ambientSound, sleepTimerMinutes} = usePlayback(state => state.options);
  const hasChapters = usePlayback(({plan}) => plan.chapters.length > 1);
  const canFinishGently = usePlayback(
    ({plan, positionSec, failure}) =>
      failure === null && findClosingRest(plan, positionSec) !== undefined,
  );
  const areCaptionsOn = useAppSelector(selectAreCaptionsOn);
  const isNidra = category === 'nidra';

  return (
    <View style={styles.row}>
      {hasChapters && (
        <IconButton
          icon={List}
          label={getChapterListTitle(category)}
          onPress={() => onOpenSheet('chapters')}
        />
      )}
      {canFinishGently && !isNidra && (
        <Button
          label="Finish gently"
          accessibilityHint="Goes to the closing rest. Your practice still counts."
          variant="outline"
          maxFontScale={1.3}
          onPress={() => sendEvent({type: 'finishGently'})}
          style={styles.finishButton}
        />
      )}
      {isNidra && (
        <>
          <IconButton
            icon={CloudRain}
            label={`Background sound, ${AMBIENT_SOUND_LABELS[ambientSound]}`}
            variant={getVariant(ambientSound !== 'none')}
            onPress={() => onOpenSheet('ambientSound')}
          />
          <IconButton
            icon={Timer}
            label={`Sleep timer, ${formatSleepTimer(sleepTimerMinutes)}`}
            variant={getVariant(sleepTimerMinutes > 0)}
            onPress={() => onOpenSheet('sleepTimer')}
          />
        </>
      )}
      {hasCaptions && (
        <IconButton
          icon={Captions}
          label="Captions"
          role="switch"
          aria-checked={areCaptionsOn}
          variant={getVariant(areCaptionsOn)}
          onPress={() => dispatch(captionsToggled())}
        />
      )}
      {isNidra && onDim && (
        <IconButton icon={SunDim} label="Dim the screen" onPress={onDim} />
      )}
    </View>
  );
}
