import { GluestackUIProvider } from '@gluestack-ui/themed';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Dialogs, UnderDialogs } from './components/Dialogs';
import { gluestackConfig } from './config/gluestack';
import { logError } from './device/errorLog';
import { keepForOffline } from './device/offline';
import { FONT_FILES } from './fonts';
import { ThemeProvider, useTheme } from './hooks/useTheme';
import { receiveShares } from './navigation/incoming';
import { RootNavigator } from './navigation/RootNavigator';
import { silenceAll } from './playback';
import { CrashScreen } from './screens/CrashScreen';
import { loadAllData } from './stores/allData';
import { followCatalogue } from './stores/catalogueSync';
import { verifyEntitlements } from './stores/entitlements';
import { moveLateMaps } from './stores/lateMaps';
import { useProfile } from './stores/profile';
import { sweepStrayAudio } from './stores/strayAudio';
import { feedWatch } from './stores/watch';

SplashScreen.preventAutoHideAsync();

const Unocho = ({ hasCrashed }) => {
  const { mode } = useTheme();
  const { showBoundary } = useErrorBoundary();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasData, setHasData] = useState(false);
  useEffect(() => {
    loadAllData().then(() => setHasData(true), showBoundary);
  }, [showBoundary]);
  // Nothing is stored before onboarding, and the first screen waits for neither.
  const isInUse = useProfile(({ id }) => id !== null) && hasData;
  useEffect(() => {
    if (isInUse)
      Promise.all([
        verifyEntitlements(),
        sweepStrayAudio(),
        moveLateMaps(),
      ]).catch(logError);
  }, [isInUse]);
  useEffect(() => (hasData ? followCatalogue() : undefined), [hasData]);
  useEffect(feedWatch, []);
  useEffect(keepForOffline, []);

  if (!hasData || !(hasFonts || fontError)) return null;
  return (
    <GluestackUIProvider config={gluestackConfig} colorMode={mode}>
      <UnderDialogs>
        <RootNavigator hasCrashed={hasCrashed} onReady={SplashScreen.hide} />
      </UnderDialogs>
      <Dialogs />
    </GluestackUIProvider>
  );
};

const onCrash = (error) => {
  logError(error);
  SplashScreen.hide();
  // The screen that follows has nothing to pause a song with.
  silenceAll();
};

export const App = () => {
  const [hasCrashed, setCrashed] = useState(false);
  useEffect(receiveShares, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="light" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={onCrash}
            onReset={() => setCrashed(true)}>
            <Unocho hasCrashed={hasCrashed} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
