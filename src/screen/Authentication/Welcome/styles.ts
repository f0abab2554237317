import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  disc: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  tagline: {maxWidth: 250},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
