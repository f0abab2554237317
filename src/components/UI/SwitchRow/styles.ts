import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  track: {
    width: 52,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: {borderColor: colors.accent, backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: {alignSelf: 'flex-end', backgroundColor: colors.ink},
});
