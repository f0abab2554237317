import {useNavigation} from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {View} from 'react-native';
import {COMFORT_TITLE} from '../../../../constants/breathingText';
import {getRemainingSec} from '../../../../domain/breathing/guidance';
import type {BreathingRun} from '../../../../domain/breathing/run';
import {formatClock} from '../../../../domain/duration';
import {sizes} from '../../../../theme/tokens';
import {AppText} from '../../../UI/AppText';
import {IconButton} from '../../../UI/IconButton';
import {TextButton} from '../../../UI/TextButton';
import {styles} from './styles';

interface GuideControlsProps {
  run: BreathingRun;
  onTogglePause(): void;
  onReset(): void;
  onComfortPress(): void;
}

export function GuideControls({
  run,
  onTogglePause,
  onReset,
  onComfortPress,
}: GuideControlsProps) {
  const navigation = useNavigation();
  const isPaused = run.status === 'paused';
  const isStarting = !isPaused && run.elapsedMs === 0;
  const remainingSec = getRemainingSec(run.timeline, run.elapsedMs);
  return (
    <View style={styles.controls}>
      <AppText variant="secondary" color="textSecondary" style={styles.time}>
        {remainingSec > 0 ? `${formatClock(remainingSec)} left` : 'Last breath'}
      </AppText>
      <View style={styles.buttonRow}>
        {isPaused && (
          <IconButton icon={List} label="Change technique" onPress={onReset} />
        )}
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          variant={isPaused ? 'filled' : 'translucent'}
          size={sizes.seekButton}
          isIconFilled
          onPress={onTogglePause}
        />
        {isPaused && (
          <IconButton
            icon={SlidersHorizontal}
            label={COMFORT_TITLE}
            onPress={onComfortPress}
          />
        )}
      </View>
      {/* It appears where "Begin" was, so it ignores the second half of a double tap. */}
      <TextButton
        label="This isn't helping"
        isCentered
        onPress={() => navigation.navigate('Grounding')}
        style={isStarting && styles.untouchable}
      />
    </View>
  );
}
