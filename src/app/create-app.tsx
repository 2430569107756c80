import './global.css';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/api/repositories/interfaces';
import { FONT_ASSETS, THEME_COLORS, ThemeColorsContext } from '@/components/ui/theme';
import { FeedbackProvider } from '@/context/feedback-context';
import { ServicesContext } from '@/context/services-context';
import { memoizeLastCall } from '@/lib/memoize';
import { startSessionManager } from '@/lib/session-manager';

import { ErrorBoundary } from './error-boundary';
import { SessionRouter } from './session-router';

/** Returns the root component. `createServices` runs inside the error boundary, which shows a settings error. */
export function createApp(createServices: () => Services): ComponentType {
  const getServices = memoizeLastCall(createServices);
  void preventAutoHideAsync();

  function ConnectedApp() {
    const services = getServices();
    const [sessionManager] = useState(() => startSessionManager(services));
    return (
      <ServicesContext value={services}>
        <FeedbackProvider>
          <SessionRouter sessionManager={sessionManager} />
        </FeedbackProvider>
      </ServicesContext>
    );
  }

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isReady = areFontsLoaded || fontError !== null;
    const colors = THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
    useEffect(() => {
      if (isReady) hideSplashScreen();
    }, [isReady]);

    return (
      <SafeAreaProvider>
        <ThemeColorsContext value={colors}>
          <StatusBar style="auto" />
          <View className="flex-1 bg-line">
            <View className="w-full max-w-xl flex-1 self-center bg-background">
              <ErrorBoundary>{isReady && <ConnectedApp />}</ErrorBoundary>
            </View>
          </View>
        </ThemeColorsContext>
      </SafeAreaProvider>
    );
  };
}
