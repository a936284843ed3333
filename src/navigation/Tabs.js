import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { StateScope } from '../components/StateScope.js';
import { BarScreen } from '../screens/bar/BarScreen.js';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen.js';
import { IngredientsScreen } from '../screens/ingredients/IngredientsScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { TipsScreen } from '../screens/tips/TipsScreen.js';
import { ScreenLayout } from './ScreenLayout.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => (
  <StateScope>
    <TabBar {...props} />
  </StateScope>
);
const renderScreenLayout = ({ route, children }) => (
  <ScreenLayout route={route}>{children}</ScreenLayout>
);

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Discover" getComponent={() => DiscoverScreen} />
      <Tab.Screen name="Bar" getComponent={() => BarScreen} />
      <Tab.Screen name="Ingredients" getComponent={() => IngredientsScreen} />
      <Tab.Screen name="Tips" getComponent={() => TipsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
