import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {formatLongDate, type LocalDate} from '../../../../domain/localDate';
import {colors} from '../../../../theme/tokens';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

/** Seven cells must fit a row at any text size. */
export const DAY_CELL_MAX_FONT_SCALE = 1.25;

interface DayCellProps {
  date: LocalDate;
  label: string;
  isPractised: boolean;
  isToday: boolean;
}

export function DayCell({date, label, isPractised, isToday}: DayCellProps) {
  const description = [
    formatLongDate(date),
    isToday && 'today',
    isPractised && 'practised',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="img" aria-label={description} style={styles.cell}>
      {(isPractised || isToday) && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="-23 -23 46 46">
            {isPractised && (
              <Circle r={isToday ? 18 : 20} fill={colors.accent} />
            )}
            {isToday && (
              <Circle
                r={21.5}
                fill="none"
                stroke={colors.text}
                strokeWidth={2}
              />
            )}
          </Svg>
        </View>
      )}
      <AppText
        color={isPractised ? 'ink' : 'text'}
        maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
