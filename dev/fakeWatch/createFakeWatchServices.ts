// SCAFFOLD
import type { WatchServices } from '@workout-meal-log/mobile/src/services/WatchServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

export function createFakeWatchServices(_core: FakeCoreServices): WatchServices {
  return {};
}
