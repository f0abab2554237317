import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flexDirection: 'row'},
  body: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  reversed: {flexDirection: 'column-reverse'},
  group: {gap: spacing.sm},
  growing: {flexGrow: 1},
  ringArea: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', opacity: 0.8},
  controls: {paddingTop: 0},
  compactControls: {gap: spacing.sm, paddingBottom: spacing.xs},
  sideControls: {width: '52%', justifyContent: 'space-evenly'},
});
