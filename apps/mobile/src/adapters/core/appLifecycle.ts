import { AppState } from 'react-native';

import type { AppLifecycle } from '../../services/CoreServices';

export const appLifecycle: AppLifecycle = {
  // iOS reports `inactive` while the app is still visible, for example under a permission dialog.
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
