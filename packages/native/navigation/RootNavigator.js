import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { SharingSheet } from '../components/MapSharing/SharingSheet';
import { afterPaint } from '../device/afterPaint';
import { setPageLanguage } from '../device/page';
import { useTheme } from '../hooks/useTheme';
import { useLocale } from '../hooks/useTranslator';
import { useProfile } from '../stores/profile';
import { navigationRef } from './incoming';
import { DIALOGS, FIRST_RUN, PAGES } from './rootRoutes';
import { linksOf, screensOf, Stack, useStackOptions } from './routes';

const LINKING = {
  prefixes: ['unocho://'],
  config: {
    initialRouteName: 'Tabs',
    screens: linksOf({ ...FIRST_RUN, ...PAGES, ...DIALOGS }),
  },
};

const AT_HOME = { routes: [{ name: 'Tabs' }] };

// Library is the slowest tab to draw, so that happens while Home is being read.
const preloadLibrary = async () => {
  await afterPaint();
  if (navigationRef.current?.getCurrentRoute()?.name === 'HomeTab')
    navigationRef.preload('LibraryTab');
};

/** After a crash it starts at Home, and draws nothing else that could crash again. */
export const RootNavigator = ({ hasCrashed, onReady }) => {
  const { mode, colors } = useTheme();
  const isOnboarded = useProfile(({ id }) => id !== null);
  const locale = useLocale();
  useEffect(() => setPageLanguage(locale), [locale]);
  const pageOptions = useStackOptions();
  const dialogOptions = useStackOptions({
    animation: 'slide_from_bottom',
    gestureEnabled: false,
  });
  const theme = {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      initialState={hasCrashed ? AT_HOME : undefined}
      // `Screen` names the page: an option would render every navigator again.
      documentTitle={{ enabled: false }}
      onReady={() => {
        onReady();
        if (!hasCrashed) preloadLibrary();
      }}>
      <Stack.Navigator screenOptions={pageOptions}>
        {screensOf(isOnboarded ? PAGES : FIRST_RUN)}
        {isOnboarded && (
          <Stack.Group screenOptions={dialogOptions}>
            {screensOf(DIALOGS)}
          </Stack.Group>
        )}
      </Stack.Navigator>
      <SharingSheet />
    </NavigationContainer>
  );
};
