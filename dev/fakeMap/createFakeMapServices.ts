import type { MapServices } from '@workout-meal-log/mobile/src/services/MapServices';

import { FakeRouteMap } from './FakeRouteMap';

export function createFakeMapServices(): MapServices {
  return { RouteMap: FakeRouteMap };
}
