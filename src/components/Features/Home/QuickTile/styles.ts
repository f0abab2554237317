import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  tile: {flexGrow: 1, paddingVertical: spacing.lg},
  title: {marginTop: spacing.xs},
});
