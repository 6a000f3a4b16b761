import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLORS } from '@/constants/theme';
import { hasTranslations } from '@/lib/i18n/initializeI18n';
import { queryClient } from '@/lib/queryClient';

import { LINKING } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';

export interface AppProps {
  /** Wraps the navigators, inside the app's providers. */
  RootWrapper?: ComponentType<{ children: ReactNode }>;
}

const FONT_ASSETS = { Inter_500Medium, Inter_800ExtraBold, Inter_900Black, ...Ionicons.font };
const DOCUMENT_TITLE = { formatter: (): string => 'Hopcade' };
const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: COLORS.accent, background: COLORS.background, card: COLORS.card },
};

export function App({ RootWrapper = Fragment }: AppProps): ReactElement | null {
  const { i18n } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && hasTranslations(i18n.language);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: COLORS.background }}>
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <RootWrapper>
          <ErrorBoundary>
            <NavigationContainer linking={LINKING} theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
              <RootNavigator />
            </NavigationContainer>
          </ErrorBoundary>
        </RootWrapper>
      </QueryClientProvider>
      <ConfirmationHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
