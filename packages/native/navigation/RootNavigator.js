import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';
import { useProfile } from '../stores/profile';
import { DIALOGS, FIRST_RUN, PAGES } from './rootRoutes';
import { linksOf, screensOf, Stack, STACK_OPTIONS } from './routes';

const LINKING = {
  prefixes: ['unocho://'],
  config: {
    initialRouteName: 'Tabs',
    screens: linksOf({ ...FIRST_RUN, ...PAGES, ...DIALOGS }),
  },
};

const AT_HOME = { routes: [{ name: 'Tabs' }] };

const WINDOW_TITLE = {
  formatter: ({ title = 'Unocho' } = {}) =>
    title === 'Unocho' ? title : `${title} · Unocho`,
};

export const RootNavigator = ({ startsAtHome, onReady }) => {
  const { mode, colors } = useTheme();
  const isOnboarded = useProfile(({ id }) => id !== null);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [mode, colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      initialState={startsAtHome ? AT_HOME : undefined}
      documentTitle={WINDOW_TITLE}
      onReady={onReady}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {screensOf(isOnboarded ? PAGES : FIRST_RUN)}
        {isOnboarded && (
          <Stack.Group
            screenOptions={{
              animation: 'slide_from_bottom',
              gestureEnabled: false,
            }}>
            {screensOf(DIALOGS)}
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
