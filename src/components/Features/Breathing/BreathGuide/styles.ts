import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  transparent: {opacity: 0},
  ringArea: {alignItems: 'center', justifyContent: 'center'},
  portraitRingArea: {justifyContent: 'flex-end'},
  body: {paddingTop: 0, paddingBottom: 0},
  centered: {justifyContent: 'center'},
  controls: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  time: {fontVariant: ['tabular-nums']},
  buttonRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  untouchable: {pointerEvents: 'none'},
});
