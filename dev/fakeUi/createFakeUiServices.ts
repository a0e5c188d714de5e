import type { CoreServices } from '@workout-meal-log/mobile/src/services/CoreServices';
import type { UiServices } from '@workout-meal-log/mobile/src/services/UiServices';
import { noop } from 'es-toolkit';
import { Linking } from 'react-native';

import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { FakeSheetContainer } from './FakeSheetContainer';
import { FakeTimePicker } from './FakeTimePicker';

export function createFakeUiServices(coreServices: CoreServices, locale: string): UiServices {
  return {
    localization: { locale, defaultUnits: locale === 'en-US' ? 'imperial' : 'metric' },
    playHaptic: noop,
    openUrl: (url) => void Linking.openURL(url),
    openSettings: noop,
    hideSplashScreen: noop,
    appleSignIn: createFakeAppleSignIn(coreServices),
    SafeAreaProvider: FakeSafeAreaProvider,
    SheetContainer: FakeSheetContainer,
    DatePicker: FakeDatePicker,
    TimePicker: FakeTimePicker,
  };
}
