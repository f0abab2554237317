import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
