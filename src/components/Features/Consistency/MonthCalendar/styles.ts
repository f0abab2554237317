import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {paddingVertical: spacing.sm},
  column: {flex: 1},
});
