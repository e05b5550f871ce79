import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

/** Each tab is `{ name, component, title, icon, selectedIcon, tabBarBadge? }`. */
const ScreenTabs = ({ tabs }) => (
  <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
    {tabs.map(({ name, component, ...options }) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        options={options}
      />
    ))}
  </Tabs.Navigator>
);

export default ScreenTabs;
