import catalogModuleId from '../../../assets/generated/food-catalog.db';
import type { FoodServices } from '../../services/FoodServices';
import { barcodeCamera } from './barcodeCamera';
import { createCatalogOpener } from './bundledCatalog';
import { createCatalogFoodLookup } from './catalogFoodLookup';

export function createNativeFoodServices(): FoodServices {
  const openFoodCatalog = createCatalogOpener(catalogModuleId);
  return { openFoodCatalog, foodLookup: createCatalogFoodLookup(openFoodCatalog), barcodeCamera };
}
