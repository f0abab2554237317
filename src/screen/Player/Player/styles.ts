import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {marginBottom: spacing.xs},
  column: {alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth},
});
