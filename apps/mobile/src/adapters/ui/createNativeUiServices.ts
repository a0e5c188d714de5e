import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { UiServices } from '../../services/UiServices';
import { reportError } from '../reportError';
import { appleSignIn } from './appleSignIn';
import { playHaptic } from './haptics';
import { NativeDatePicker, NativeTimePicker } from './NativePickers';
import { NativeSheetContainer } from './NativeSheetContainer';

export function createNativeUiServices(): UiServices {
  preventAutoHideAsync().catch(reportError);
  const [{ languageTag, measurementSystem }] = getLocales();
  return {
    localization: {
      locale: languageTag,
      defaultUnits: measurementSystem === 'us' ? 'imperial' : 'metric',
    },
    playHaptic,
    openUrl: (url) => void Linking.openURL(url).catch(reportError),
    openSettings: () => void Linking.openSettings().catch(reportError),
    hideSplashScreen: hide,
    appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
    SafeAreaProvider,
    SheetContainer: NativeSheetContainer,
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
  };
}
