import type { AppServices } from '@workout-meal-log/mobile/src/services/AppServices';

import type { FakeCoreServices } from './createFakeCoreServices';
import { createFakeAssistantServices } from './fakeAssistant/createFakeAssistantServices';
import { createFakeExportServices } from './fakeExport/createFakeExportServices';
import { createFakeFoodServices } from './fakeFood/createFakeFoodServices';
import { createFakeGarminServices } from './fakeGarmin/createFakeGarminServices';
import { createFakeHealthServices } from './fakeHealth/createFakeHealthServices';
import { createFakeImportServices } from './fakeImport/createFakeImportServices';
import { createFakeMapServices } from './fakeMap/createFakeMapServices';
import { createFakePhotoServices } from './fakePhoto/createFakePhotoServices';
import { createFakePlayerServices } from './fakePlayer/createFakePlayerServices';
import { createFakePurchaseServices } from './fakePurchase/createFakePurchaseServices';
import { createFakeUiServices } from './fakeUi/createFakeUiServices';
import { createFakeWatchServices } from './fakeWatch/createFakeWatchServices';

export function createFakeServices(
  core: FakeCoreServices,
  locale: string,
  openFoodCatalog: AppServices['openFoodCatalog'],
): AppServices {
  return {
    ...core,
    ...createFakeUiServices(core, locale),
    ...createFakeFoodServices(core, openFoodCatalog),
    ...createFakePlayerServices(core),
    ...createFakeMapServices(),
    ...createFakePurchaseServices(core),
    ...createFakePhotoServices(core),
    ...createFakeHealthServices(core),
    ...createFakeWatchServices(core),
    ...createFakeGarminServices(core),
    ...createFakeImportServices(),
    ...createFakeExportServices(core),
    ...createFakeAssistantServices(),
  };
}
