import type { AppServices } from '@workout-meal-log/mobile/src/services/AppServices';

import type { FakeCoreServices } from './createFakeCoreServices';
import { createFakeFoodServices } from './fakeFood/createFakeFoodServices';
import { createFakeMapServices } from './fakeMap/createFakeMapServices';
import { createFakePhotoServices } from './fakePhoto/createFakePhotoServices';
import { createFakePlayerServices } from './fakePlayer/createFakePlayerServices';
import { createFakePurchaseServices } from './fakePurchase/createFakePurchaseServices';
import { createFakeUiServices } from './fakeUi/createFakeUiServices';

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
    ...createFakeMapServices(core),
    ...createFakePurchaseServices(core),
    ...createFakePhotoServices(core),
  };
}
