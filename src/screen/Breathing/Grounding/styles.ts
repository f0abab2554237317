import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: {alignSelf: 'stretch', gap: spacing.md},
  step: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  // The actions stack in portrait, and share a row in landscape.
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  action: {flexGrow: 1, flexBasis: 240},
});
