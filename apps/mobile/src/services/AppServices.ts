import type { CoreServices } from './CoreServices';
import type { FoodServices } from './FoodServices';
import type { MapServices } from './MapServices';
import type { PhotoServices } from './PhotoServices';
import type { PlayerServices } from './PlayerServices';
import type { PurchaseServices } from './PurchaseServices';
import type { UiServices } from './UiServices';

/** Everything that needs a device. An entry point passes in native adapters or fakes. */
export type AppServices = CoreServices &
  UiServices &
  FoodServices &
  PlayerServices &
  MapServices &
  PhotoServices &
  PurchaseServices;
