import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar';
import { TABS } from './tabRoutes';

export const TAB_LINKS = Object.fromEntries(
  Object.entries(TABS).map(([name, { links }]) => [name, links]),
);

const Tabs = createBottomTabNavigator();

export const TabNavigator = () => (
  <Tabs.Navigator
    backBehavior="fullHistory"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
    {Object.entries(TABS).map(([name, { Navigator }]) => (
      <Tabs.Screen key={name} name={name} component={Navigator} />
    ))}
  </Tabs.Navigator>
);
