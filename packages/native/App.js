import { GluestackUIProvider } from '@gluestack-ui/themed';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Dialogs } from './components/Dialogs';
import { gluestackConfig } from './config/gluestack';
import { keepForOffline } from './device/offline';
import { FONT_FILES } from './fonts';
import { ThemeProvider, useTheme } from './hooks/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { loadAllData } from './stores/allData';
import { followCatalogue } from './stores/catalogueSync';
import { verifyEntitlements } from './stores/entitlements';
import { feedWatch } from './stores/watch';

SplashScreen.preventAutoHideAsync();

const Unocho = ({ startsAtHome }) => {
  const { mode } = useTheme();
  const { showBoundary } = useErrorBoundary();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasData, setHasData] = useState(false);
  useEffect(() => {
    loadAllData().then(() => {
      setHasData(true);
      // The app never waits for the network to open.
      verifyEntitlements();
    }, showBoundary);
  }, [showBoundary]);
  useEffect(() => (hasData ? followCatalogue() : undefined), [hasData]);
  useEffect(feedWatch, []);
  useEffect(keepForOffline, []);

  if (!hasData || !(hasFonts || fontError)) return null;
  return (
    <GluestackUIProvider config={gluestackConfig} colorMode={mode}>
      <RootNavigator startsAtHome={startsAtHome} onReady={SplashScreen.hide} />
      <Dialogs />
    </GluestackUIProvider>
  );
};

export const App = () => {
  const [hasCrashed, setCrashed] = useState(false);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="light" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={() => SplashScreen.hide()}
            onReset={() => setCrashed(true)}>
            <Unocho startsAtHome={hasCrashed} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
