import {StyleSheet} from 'react-native';
import {sizes} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
});
