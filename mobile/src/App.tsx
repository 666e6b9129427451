import './theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from './components/ui/RenderErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './platform/services';
import { startApp } from './startApp';
import { useAppearanceStore } from './store/appearanceStore';
import { queryClient } from './store/queryClient';
import { useSessionStore } from './store/sessionStore';
import { ColorSchemeContext, ThemeView } from './theme/theme';
import { FONT_FILES } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  useEffect(() => startApp(services), [services]);

  const preference = useAppearanceStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  useEffect(() => services.device.setAppearance(preference), [services, preference]);

  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ColorSchemeContext value={colorScheme}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <ThemeView>
              <RenderErrorBoundary onRecover={() => queryClient.clear()}>
                <RootNavigator />
              </RenderErrorBoundary>
            </ThemeView>
          </ColorSchemeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
