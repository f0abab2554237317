import {StyleSheet} from 'react-native';
import {colors, gradients, sizes, spacing} from '../../theme/tokens';

export const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: gradients.day[2],
  },
  tabs: {width: '100%', maxWidth: sizes.contentMaxWidth, flexDirection: 'row'},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
});
