import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  list: {gap: spacing.md},
  choice: {
    minHeight: 58,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  selected: {borderColor: colors.selected, backgroundColor: colors.selected},
});
