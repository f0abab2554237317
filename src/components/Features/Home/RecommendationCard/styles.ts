import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  artwork: {width: '100%', aspectRatio: 2},
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: 14,
  },
  text: {flex: 1},
  playDisc: {
    padding: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
