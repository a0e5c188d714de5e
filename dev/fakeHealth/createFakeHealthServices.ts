// SCAFFOLD
import type { HealthServices } from '@workout-meal-log/mobile/src/services/HealthServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

export function createFakeHealthServices(_core: FakeCoreServices): HealthServices {
  return {};
}
