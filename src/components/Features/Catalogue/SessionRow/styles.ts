import {StyleSheet} from 'react-native';
import {opacities, radii, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  thumbnail: {
    width: '34%',
    maxWidth: 132,
    height: 84,
    borderRadius: radii.thumbnail,
  },
  lockedThumbnail: {opacity: opacities.disabled},
  text: {flexShrink: 1, gap: 2},
});
