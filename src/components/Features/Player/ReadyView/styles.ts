import {StyleSheet} from 'react-native';
import {radii} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  artwork: {borderRadius: radii.card},
  footer: {gap: 0},
});
