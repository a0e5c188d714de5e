import {
  createNavigationContainerRef,
  createStaticNavigation,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createContext, type ReactNode, use, useMemo } from 'react';

import { ToastProvider } from '../components/toast/ToastContext';
import { OnboardingScreen } from '../features/onboarding';
import { signInRoutes } from '../features/signIn';
import { FirstSyncScreen } from '../features/today';
import { useColors, useThemeName } from '../theme/useColors';
import { mainRoutes } from './mainRoutes';

type AppStage = 'signIn' | 'firstSync' | 'onboarding' | 'main';

const AppStageContext = createContext<AppStage>('signIn');

function createStageHook(stage: AppStage): () => boolean {
  return function useIsStage() {
    return use(AppStageContext) === stage;
  };
}

const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignIn: { if: createStageHook('signIn'), screens: signInRoutes },
    FirstSync: { if: createStageHook('firstSync'), screens: { FirstSync: FirstSyncScreen } },
    Onboarding: { if: createStageHook('onboarding'), screens: { Onboarding: OnboardingScreen } },
    Main: { if: createStageHook('main'), screens: mainRoutes },
  },
});

type RootStackType = typeof rootStack;

// Gives useNavigation the name and parameters of every route, without an import in the features.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface RootNavigator extends RootStackType {}
}

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef();

const Navigation = createStaticNavigation(rootStack);

export function RootStack({ stage }: { stage: AppStage }): ReactNode {
  const isDark = useThemeName() === 'dark';
  const { background } = useColors();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
  return (
    <AppStageContext value={stage}>
      <ToastProvider>
        <Navigation ref={navigationRef} theme={theme} />
      </ToastProvider>
    </AppStageContext>
  );
}
