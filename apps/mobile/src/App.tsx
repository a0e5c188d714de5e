import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AccountManagerContext } from './account/AccountContext';
import { FailureScreen } from './components/FailureScreen';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppRuntime } from './runtime/createAppRuntime';
import { ServicesContext } from './services/ServicesContext';
import { FONT_FILES } from './theme/typography';
import { useColors } from './theme/useColors';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you saved is still on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  const { services, accountManager } = runtime;
  const { SafeAreaProvider, hideSplashScreen } = services;
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isAccountLoading = useStore(accountManager.state, ({ status }) => status === 'loading');
  // After a font error the app continues with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && !isAccountLoading;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AccountManagerContext value={accountManager}>
              <ErrorBoundary FallbackComponent={RenderFailure} onError={services.reportError}>
                {isReady && <AppNavigation />}
              </ErrorBoundary>
            </AccountManagerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
