import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  inactiveCard: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.transparent,
  },
  joinButton: {marginVertical: spacing.sm},
});
