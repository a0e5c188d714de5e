import { createCatalogFoodLookup } from '@workout-meal-log/mobile/src/adapters/food/catalogFoodLookup';
import type { FoodServices } from '@workout-meal-log/mobile/src/services/FoodServices';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { requestPermission } from '../fakeDevice';
import { FakeBarcodeView } from './FakeBarcodeView';
import { createFakeFoodLookup } from './fakeFoodLookup';

/** The catalog is the real file, which each host opens with its own SQLite driver. */
export function createFakeFoodServices(
  { device }: FakeCoreServices,
  openFoodCatalog: FoodServices['openFoodCatalog'],
): FoodServices {
  return {
    openFoodCatalog,
    foodLookup: createFakeFoodLookup(createCatalogFoodLookup(openFoodCatalog)),
    barcodeCamera: {
      getPermission: async () => device.getState().permissions.camera,
      requestPermission: () => requestPermission(device, 'camera'),
      View: FakeBarcodeView,
    },
  };
}
