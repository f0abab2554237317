import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {describeCreditedDay} from '../../../../domain/creditedDay';
import type {LocalDate} from '../../../../domain/localDate';
import {useToday} from '../../../../hooks/General/useClock';
import {Notice} from '../../../UI/Notice';

/** The small "Well done" panel, shown while the practice goes on. */
export function CompletionNotice({localDate}: {localDate: LocalDate}) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Notice
      icon={Sparkles}
      title="Well done"
      description={describeCreditedDay(localDate, today)}
      action={{
        label: 'See calendar',
        onPress: () => navigation.navigate('Consistency'),
      }}
    />
  );
}
