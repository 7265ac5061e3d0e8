import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MARGIN } from '../config/theme';
import { RouteFrame } from './RouteFrame';

/*
 * A route is { path, screen }. `path` is its address on web, and `screen` is a
 * function, so that a screen's code runs only once somebody opens it.
 */

const STACK_OPTIONS = {
  // Screens draw their own headers, and scroll within the window on web.
  headerShown: false,
  cardStyle: { flex: 1 },
  // Any further in, iOS's swipe back would take drags from timelines and pads.
  gestureResponseDistance: MARGIN,
};

// As React Navigation has it on web, except that RouteFrame does the hiding.
const IN_PLACE = { animation: 'none', detachPreviousScreen: false };

/** A stack's screen options, with no slide for those who ask for less motion. */
export const useStackOptions = (options) => ({
  ...STACK_OPTIONS,
  ...options,
  ...(Platform.OS === 'web' && IN_PLACE),
  ...(useReducedMotion() && { animation: 'none' }),
});

export const Stack = createStackNavigator();

const framed = ({ children }) => <RouteFrame>{children}</RouteFrame>;

export const screensOf = (routes, { Screen } = Stack) =>
  Object.entries(routes).map(([name, { screen, getId }]) => (
    <Screen
      key={name}
      name={name}
      getComponent={screen}
      getId={getId}
      layout={framed}
    />
  ));

export const linksOf = (routes) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { screen, getId, icon, ...link }]) => [
      name,
      link,
    ]),
  );

/** A route for a tab's own short stack. Its first is the one under the tab bar. */
export const stackOf = (routes) => {
  const TabStack = () => (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {screensOf(routes)}
    </Stack.Navigator>
  );
  return {
    initialRouteName: Object.keys(routes)[0],
    screens: linksOf(routes),
    screen: () => TabStack,
  };
};
