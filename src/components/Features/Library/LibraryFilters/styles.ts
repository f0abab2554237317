import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  segments: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  menus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
