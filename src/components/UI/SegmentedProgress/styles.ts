import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  filled: {backgroundColor: colors.selected},
});
