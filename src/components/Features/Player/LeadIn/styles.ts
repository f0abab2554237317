import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  topAligned: {alignItems: 'flex-start', gap: spacing.xs},
  buttonFirst: {flexDirection: 'column-reverse'},
  count: {fontSize: 48, lineHeight: 58},
  text: {flexShrink: 1, gap: spacing.sm},
});
