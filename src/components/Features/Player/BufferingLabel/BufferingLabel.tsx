import {ActivityIndicator, View} from 'react-native';
import {isStalled} from '../../../../domain/playback/selectors';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import {colors} from '../../../../theme/tokens';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

/** Keeps the label from flashing at each seek. */
const MIN_STALL_SEC = 0.5;

export function BufferingLabel() {
  const isVisible = usePlayback(
    state => isStalled(state) && state.stalledSec >= MIN_STALL_SEC,
  );
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="secondary" color="accent">
        Loading…
      </AppText>
    </View>
  );
}
