import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    backgroundColor: colors.accent,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  buttonFirst: {flexDirection: 'column-reverse'},
  text: {flex: 1},
  skipButton: {
    minHeight: sizes.seekButton,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
