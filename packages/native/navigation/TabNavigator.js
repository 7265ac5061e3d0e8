import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { linksOf, screensOf } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabRoutes';

export const TAB_LINKS = linksOf(TABS);

const Tabs = createBottomTabNavigator();

export const TabNavigator = () => (
  <Tabs.Navigator
    backBehavior="fullHistory"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
    {screensOf(TABS, Tabs)}
  </Tabs.Navigator>
);
