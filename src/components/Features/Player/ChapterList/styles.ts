import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {paddingLeft: 6, paddingTop: spacing.lg, paddingBottom: spacing.sm},
  hint: {paddingLeft: spacing.md, paddingBottom: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  fill: {flex: 1},
  checkbox: {width: sizes.touchTarget, alignItems: 'center'},
  summary: {flex: 1, paddingVertical: 6},
  inlineSummary: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {flexGrow: 1, flexShrink: 1},
  length: {flexShrink: 0},
});
