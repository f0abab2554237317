import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
