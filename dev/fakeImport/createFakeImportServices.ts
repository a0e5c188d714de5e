// SCAFFOLD
import type { ImportServices } from '@workout-meal-log/mobile/src/services/ImportServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

export function createFakeImportServices(_core: FakeCoreServices): ImportServices {
  return {};
}
