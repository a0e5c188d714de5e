import { Platform } from 'react-native';

import type { HealthServices } from '../../services/HealthServices';
import { healthConnectStore } from './healthConnect/healthConnectStore';
import { healthKitStore } from './healthKit/healthKitStore';

// Each library can be imported on the other platform, and fails there only when it is called.
export function createNativeHealthServices(): HealthServices {
  return { healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore };
}
