import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { homeStack } from './homeStack';
import { learnStack } from './learnStack';
import { libraryStack } from './libraryStack';
import { progressStack } from './progressStack';
import { settingsStack } from './settingsStack';
import { TabBar } from './TabBar';
import { trainStack } from './trainStack';

const TABS = {
  HomeTab: homeStack,
  LibraryTab: libraryStack,
  TrainTab: trainStack,
  LearnTab: learnStack,
  ProgressTab: progressStack,
  SettingsTab: settingsStack,
};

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
