import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  trailing: {minWidth: sizes.touchTarget},
});
