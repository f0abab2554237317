import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  disc: {
    padding: spacing.gutter,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: {marginTop: spacing.md, minWidth: 160},
});
