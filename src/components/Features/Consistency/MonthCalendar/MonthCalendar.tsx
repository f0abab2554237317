import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import {listMonthWeeks, listWeekDates} from '../../../../domain/calendar';
import {
  addMonths,
  createDateFormatter,
  formatWeekdayInitial,
  getMonthStart,
  type LocalDate,
} from '../../../../domain/localDate';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {IconButton} from '../../../UI/IconButton';
import {DAY_CELL_MAX_FONT_SCALE, DayCell} from '../DayCell';
import {styles} from './styles';

const formatMonth = createDateFormatter({month: 'long', year: 'numeric'});

interface MonthCalendarProps {
  today: LocalDate;
  practisedDays: ReadonlySet<LocalDate>;
}

function formatDayOfMonth(date: LocalDate): string {
  return String(new Date(date).getUTCDate());
}

export function MonthCalendar({today, practisedDays}: MonthCalendarProps) {
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addMonths(getMonthStart(today), monthOffset);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <View aria-live="polite" collapsable={false} style={styles.column}>
          <AppText role="heading" variant="heading" isCentered>
            {formatMonth(monthStart)}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekDates(today).map(date => (
          <AppText
            key={date}
            variant="secondary"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
            style={styles.column}>
            {formatWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                label={formatDayOfMonth(date)}
                isPractised={practisedDays.has(date)}
                isToday={date === today}
              />
            ) : (
              <View key={dayIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
