import {StyleSheet} from 'react-native';
import {playerColors} from '../../../../theme/player';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  // Three lines are reserved, so that nothing moves as captions come and go.
  inline: {minHeight: 72, flexShrink: 0},
  overPicture: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
    overflow: 'hidden',
    backgroundColor: playerColors.backing,
  },
});
