import {StyleSheet} from 'react-native';
import {sizes} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  centered: {alignSelf: 'center'},
  label: {textDecorationLine: 'underline'},
});
