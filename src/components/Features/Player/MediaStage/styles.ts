import {StyleSheet} from 'react-native';
import {playerColors} from '../../../../theme/player';

export const styles = StyleSheet.create({
  fullScreen: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: playerColors.letterbox,
  },
  // Not empty, so that Android keeps a surface and decodes the first frame ahead of Play.
  hidden: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
  },
});
