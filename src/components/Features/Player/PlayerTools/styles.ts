import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  finishButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: 136,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
