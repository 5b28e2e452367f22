import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from './features';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
