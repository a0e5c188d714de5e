import type { AppServices } from '../services/AppServices';
import type { AppConfig } from '../services/CoreServices';
import { createNativeAssistantServices } from './assistant/createNativeAssistantServices';
import { createNativeCoreServices } from './core/createNativeCoreServices';
import { createNativeExportServices } from './export/createNativeExportServices';
import { createNativeFoodServices } from './food/createNativeFoodServices';
import { createNativeGarminServices } from './garmin/createNativeGarminServices';
import { createNativeHealthServices } from './health/createNativeHealthServices';
import { createNativeImportServices } from './import/createNativeImportServices';
import { createNativeMapServices } from './map/createNativeMapServices';
import { createNativePhotoServices } from './photo/createNativePhotoServices';
import { createNativePlayerServices } from './player/createNativePlayerServices';
import { createNativePurchaseServices } from './purchase/createNativePurchaseServices';
import { createNativeUiServices } from './ui/createNativeUiServices';
import { createNativeWatchServices } from './watch/createNativeWatchServices';

export function createNativeServices(config: AppConfig): AppServices {
  return {
    ...createNativeCoreServices(config),
    ...createNativeUiServices(),
    ...createNativeFoodServices(),
    ...createNativePlayerServices(),
    ...createNativeMapServices(),
    ...createNativePurchaseServices(),
    ...createNativePhotoServices(),
    ...createNativeHealthServices(),
    ...createNativeWatchServices(),
    ...createNativeGarminServices(),
    ...createNativeImportServices(),
    ...createNativeExportServices(),
    ...createNativeAssistantServices(),
  };
}
