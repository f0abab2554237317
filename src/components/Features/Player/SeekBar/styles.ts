import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme/tokens';

const SEGMENT_MARGIN = 1.5;

export const styles = StyleSheet.create({
  track: {flexDirection: 'row', marginHorizontal: -SEGMENT_MARGIN},
  segment: {
    marginHorizontal: SEGMENT_MARGIN,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: {height: 6, backgroundColor: colors.selected},
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -8,
    pointerEvents: 'none',
  },
  time: {fontVariant: ['tabular-nums']},
});
