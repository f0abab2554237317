import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import {View} from 'react-native';
import {AppText} from '../../components/UI/AppText';
import {Icon} from '../../components/UI/Icon';
import {Touchable} from '../../components/UI/Touchable';
import type {TabParamList} from '../../constants/routes';
import {styles} from './styles';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Library,
  Journey: Route,
  Live: Radio,
};

/** Unlike the navigator's own bar, this one grows with the system's text size. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const focusedName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {Object.entries(TAB_ICONS).map(([name, icon]) => {
          const color = name === focusedName ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === focusedName}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <Icon source={icon} color={color} />
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.5}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
