import type { AssistantServices } from './AssistantServices';
import type { CoreServices } from './CoreServices';
import type { ExportServices } from './ExportServices';
import type { FoodServices } from './FoodServices';
import type { GarminServices } from './GarminServices';
import type { HealthServices } from './HealthServices';
import type { ImportServices } from './ImportServices';
import type { MapServices } from './MapServices';
import type { PhotoServices } from './PhotoServices';
import type { PlayerServices } from './PlayerServices';
import type { PurchaseServices } from './PurchaseServices';
import type { UiServices } from './UiServices';
import type { WatchServices } from './WatchServices';

/** Everything that needs a device. An entry point passes in native adapters or fakes. */
export type AppServices = CoreServices &
  UiServices &
  FoodServices &
  PlayerServices &
  MapServices &
  PhotoServices &
  PurchaseServices &
  HealthServices &
  WatchServices &
  GarminServices &
  ImportServices &
  ExportServices &
  AssistantServices;
