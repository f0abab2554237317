import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme/tokens';

/** The padding that keeps a screen's content clear of the system bars and the tab bar. */
export function useSafeAreaPadding() {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: isAboveTabBar ? 0 : Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
}
