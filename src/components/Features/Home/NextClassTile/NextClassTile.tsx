import {useNavigation} from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import {formatClassStart} from '../../../../domain/classSchedule';
import {canJoinClass} from '../../../../domain/liveClass';
import {useClockValue, useToday} from '../../../../hooks/General/useClock';
import {useLiveClasses} from '../../../../hooks/Live/useLiveClasses';
import {ListRow} from '../../../UI/ListRow';

export function NextClassTile() {
  const navigation = useNavigation();
  const today = useToday();
  const classes = useLiveClasses();
  const nextClass = classes?.upcoming.find(
    liveClass => liveClass.status !== 'cancelled',
  );
  const canJoin = useClockValue(
    'second',
    nowMs => nextClass && canJoinClass(nextClass, nowMs),
  );
  const openLiveTab = () => navigation.navigate('Tabs', {screen: 'Live'});

  if (!nextClass) {
    return (
      <ListRow
        icon={Radio}
        title="Live classes"
        description={classes ? 'None coming up' : 'See the schedule'}
        onPress={openLiveTab}
      />
    );
  }
  return (
    <ListRow
      icon={Radio}
      title={nextClass.title}
      description={
        canJoin
          ? 'Live class · Open now'
          : `Next live class · ${formatClassStart(nextClass, today)}`
      }
      onPress={openLiveTab}
    />
  );
}
