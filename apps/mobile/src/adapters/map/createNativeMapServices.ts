import type { MapServices } from '../../services/MapServices';
import { NativeRouteMap } from './NativeRouteMap';

export function createNativeMapServices(): MapServices {
  return { RouteMap: NativeRouteMap };
}
