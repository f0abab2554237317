import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  header: {gap: spacing.md, marginBottom: spacing.sm},
  emptyState: {minHeight: 360},
});
