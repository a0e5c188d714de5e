// SCAFFOLD
import type { GarminServices } from '@workout-meal-log/mobile/src/services/GarminServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

export function createFakeGarminServices(_core: FakeCoreServices): GarminServices {
  return {};
}
