import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  compactRow: {gap: spacing.sm},
  seconds: {position: 'absolute', fontSize: 11, lineHeight: 14},
});
