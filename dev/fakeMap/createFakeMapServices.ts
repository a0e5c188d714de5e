import type { MapServices } from '@workout-meal-log/mobile/src/services/MapServices';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { FakeRouteMap } from './FakeRouteMap';

export const createFakeMapServices: (core: FakeCoreServices) => MapServices = () => ({
  RouteMap: FakeRouteMap,
});
