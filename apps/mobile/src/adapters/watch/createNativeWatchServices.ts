import { Platform } from 'react-native';

import type { WatchServices } from '../../services/WatchServices';
import { watchConnection } from './watchConnection';

export function createNativeWatchServices(): WatchServices {
  return { watchConnection: Platform.OS === 'ios' ? watchConnection : null };
}
