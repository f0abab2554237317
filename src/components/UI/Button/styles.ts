import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.selected,
  },
  filled: {backgroundColor: colors.selected},
  outline: {backgroundColor: colors.transparent},
});
