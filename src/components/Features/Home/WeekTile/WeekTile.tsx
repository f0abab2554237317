import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {listWeekDates} from '../../../../domain/calendar';
import {formatWeekdayInitial} from '../../../../domain/localDate';
import {formatCount} from '../../../../domain/quantity';
import {useToday} from '../../../../hooks/General/useClock';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectConsistency,
  selectPractisedDays,
} from '../../../../redux/selectors/history';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {DayCell} from '../../Consistency/DayCell';
import {styles} from './styles';

export function WeekTile() {
  const navigation = useNavigation();
  const today = useToday();
  const practisedDays = useAppSelector(selectPractisedDays);
  const {daysThisWeek} = useAppSelector(state =>
    selectConsistency(state, today),
  );
  const summary =
    daysThisWeek > 0 ? formatCount(daysThisWeek, 'day') : 'At your own pace';

  return (
    <Card
      aria-label={`This week: ${summary}. Open calendar`}
      onPress={() => navigation.navigate('Consistency')}
      style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">This week</AppText>
        <AppText variant="secondary" color="textSecondary">
          {summary}
        </AppText>
      </View>
      <View aria-hidden style={styles.days}>
        {listWeekDates(today).map(date => (
          <DayCell
            key={date}
            date={date}
            label={formatWeekdayInitial(date)}
            isPractised={practisedDays.has(date)}
            isToday={date === today}
          />
        ))}
      </View>
    </Card>
  );
}
