import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  selected: {backgroundColor: colors.selected},
  summary: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
});
