import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.lg},
});
