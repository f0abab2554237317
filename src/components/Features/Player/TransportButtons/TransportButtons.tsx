import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {View} from 'react-native';
import {SEEK_STEP_SEC} from '../../../../domain/playback/plan';
import {isRunning} from '../../../../domain/playback/selectors';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {sizes} from '../../../../theme/tokens';
import {AppText} from '../../../UI/AppText';
import {IconButton} from '../../../UI/IconButton';
import {styles} from './styles';

function SeekButton({direction}: {direction: 1 | -1}) {
  const {sendEvent} = usePlaybackController();
  return (
    <IconButton
      icon={direction > 0 ? RotateCw : RotateCcw}
      label={`${direction > 0 ? 'Forward' : 'Back'} ${SEEK_STEP_SEC} seconds`}
      size={sizes.seekButton}
      onPress={() =>
        sendEvent({type: 'seekBy', offsetSec: direction * SEEK_STEP_SEC})
      }>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={styles.seconds}>
        {SEEK_STEP_SEC}
      </AppText>
    </IconButton>
  );
}

export function TransportButtons({isCompact}: {isCompact?: boolean}) {
  const {sendEvent} = usePlaybackController();
  const isActive = usePlayback(isRunning);
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <SeekButton direction={-1} />
      <IconButton
        icon={isActive ? Pause : Play}
        label={isActive ? 'Pause' : 'Play'}
        size={isCompact ? sizes.seekButton : sizes.playButton}
        variant="filled"
        isIconFilled
        onPress={() => sendEvent({type: isActive ? 'pause' : 'play'})}
      />
      <SeekButton direction={1} />
    </View>
  );
}
