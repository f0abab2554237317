import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  body: {gap: spacing.lg, paddingTop: spacing.gutter},
  question: {gap: spacing.sm, marginTop: spacing.sm},
  buttons: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});
