import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, type GradientName} from '../../../theme/tokens';
import {Gradient} from '../Gradient';
import {styles} from './styles';

interface ScreenProps {
  children: ReactNode;
  gradient?: GradientName;
}

/** The background, and a centred column inside the safe area. */
export function Screen({children, gradient}: ScreenProps) {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: isAboveTabBar ? 0 : Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.fill}>
      <Gradient name={gradient} />
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={styles.column}>{children}</View>
      </View>
    </View>
  );
}
