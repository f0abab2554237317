import {StyleSheet} from 'react-native';
import {radii} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flexDirection: 'row'},
  artwork: {borderRadius: radii.card},
  sideArtwork: {flex: 1, maxHeight: 280},
  sideFooter: {width: '45%', justifyContent: 'center'},
});
