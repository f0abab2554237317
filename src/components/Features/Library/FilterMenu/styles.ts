import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
