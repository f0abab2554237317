import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  artwork: {width: '100%', aspectRatio: 2},
  sideArtwork: {width: '34%'},
  body: {
    flexGrow: 1,
    flexShrink: 1,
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
