import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  container: {gap: spacing.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
