import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  section: {gap: spacing.md},
  headingRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
