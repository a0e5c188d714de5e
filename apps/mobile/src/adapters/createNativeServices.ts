import type { AppServices } from '../services/AppServices';
import type { AppConfig } from '../services/CoreServices';
import { createNativeCoreServices } from './core/createNativeCoreServices';
import { createNativeFoodServices } from './food/createNativeFoodServices';
import { createNativeMapServices } from './map/createNativeMapServices';
import { createNativePhotoServices } from './photo/createNativePhotoServices';
import { createNativePlayerServices } from './player/createNativePlayerServices';
import { createNativePurchaseServices } from './purchase/createNativePurchaseServices';
import { createNativeUiServices } from './ui/createNativeUiServices';

export function createNativeServices(config: AppConfig): AppServices {
  return {
    ...createNativeCoreServices(config),
    ...createNativeUiServices(),
    ...createNativeFoodServices(),
    ...createNativePlayerServices(),
    ...createNativeMapServices(),
    ...createNativePurchaseServices(),
    ...createNativePhotoServices(),
  };
}
