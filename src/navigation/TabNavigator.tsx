import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {TabParamList} from '../constants/routes';
import {Home} from '../screen/Main/Home';
import {Journey} from '../screen/Main/Journey';
import {Library} from '../screen/Main/Library';
import {Live} from '../screen/Main/Live';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Library" component={Library} />
      <Tab.Screen name="Journey" component={Journey} />
      <Tab.Screen name="Live" component={Live} />
    </Tab.Navigator>
  );
}
