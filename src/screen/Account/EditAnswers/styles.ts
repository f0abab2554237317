import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  body: {gap: spacing.xl},
  question: {gap: spacing.md},
});
