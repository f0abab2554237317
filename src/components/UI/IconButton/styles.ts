import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  translucent: {backgroundColor: colors.control},
  filled: {backgroundColor: colors.selected},
  plain: {backgroundColor: colors.transparent},
});
