import {StyleSheet} from 'react-native';
import {playerColors} from '../../../../theme/player';

export const styles = StyleSheet.create({
  dimmer: {flex: 1, backgroundColor: playerColors.dimmer},
});
