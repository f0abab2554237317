import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: 14},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  days: {flexDirection: 'row'},
});
