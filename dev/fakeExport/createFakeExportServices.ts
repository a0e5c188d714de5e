// SCAFFOLD
import type { ExportServices } from '@workout-meal-log/mobile/src/services/ExportServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

export function createFakeExportServices(_core: FakeCoreServices): ExportServices {
  return {};
}
