import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {borderColor: colors.selected, backgroundColor: colors.selected},
});
