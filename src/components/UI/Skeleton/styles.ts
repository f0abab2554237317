import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  list: {gap: spacing.md},
  row: {
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  line: {
    width: '35%',
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  longLine: {width: '70%'},
});
