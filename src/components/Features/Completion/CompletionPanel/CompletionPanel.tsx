import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import {describeCreditedDay} from '../../../../domain/creditedDay';
import type {LocalDate} from '../../../../domain/localDate';
import {useAnnouncement} from '../../../../hooks/General/useAnnouncement';
import {useToday} from '../../../../hooks/General/useClock';
import {AppText} from '../../../UI/AppText';
import {GlowRing} from '../../../UI/GlowRing';
import {Icon} from '../../../UI/Icon';
import {TextButton} from '../../../UI/TextButton';
import {styles} from './styles';

const TITLE = 'Well done';

interface CompletionPanelProps {
  /** The day credited; null when nothing was recorded because nobody is signed in. */
  localDate: LocalDate | null;
}

/** The full "Well done" panel, shown when a practice has ended. */
export function CompletionPanel({localDate}: CompletionPanelProps) {
  const navigation = useNavigation();
  const today = useToday();
  useAnnouncement(TITLE);
  return (
    <View aria-live="polite" collapsable={false} style={styles.panel}>
      <GlowRing size={160} color="accent" glowColor="accent">
        <Icon source={Sparkles} size={44} color="accent" />
      </GlowRing>
      <AppText role="heading" variant="display" isCentered>
        {TITLE}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {localDate
          ? describeCreditedDay(localDate, today)
          : 'Take a moment before you move on.'}
      </AppText>
      {localDate !== null && (
        <TextButton
          label="See calendar"
          onPress={() => navigation.navigate('Consistency')}
        />
      )}
    </View>
  );
}
