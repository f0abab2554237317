import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
});
