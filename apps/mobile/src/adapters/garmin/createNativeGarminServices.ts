// SCAFFOLD
import type { GarminServices } from '../../services/GarminServices';

export function createNativeGarminServices(): GarminServices {
  return {};
}
