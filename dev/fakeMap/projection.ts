import type { Coordinate } from '@workout-meal-log/domain/routes';
import { computeInterval } from '@workout-meal-log/mobile/src/components/charts/valueAxis';

// Keeps the scale finite for a route that runs exactly north or east.
const MIN_SPAN_DEGREES = 0.0001;

export interface Viewport {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

type Projection = (coordinate: Coordinate) => { left: number; top: number };

/** Returns the equirectangular projection that fits `coordinates` into `viewport`. */
export function createProjection(coordinates: Coordinate[], viewport: Viewport): Projection {
  const latitudes = computeInterval(coordinates.map(({ latitude }) => latitude));
  const longitudes = computeInterval(coordinates.map(({ longitude }) => longitude));
  const centerLatitude = (latitudes.min + latitudes.max) / 2;
  const centerLongitude = (longitudes.min + longitudes.max) / 2;
  const longitudeFactor = Math.cos((centerLatitude * Math.PI) / 180);
  const spanX = Math.max((longitudes.max - longitudes.min) * longitudeFactor, MIN_SPAN_DEGREES);
  const spanY = Math.max(latitudes.max - latitudes.min, MIN_SPAN_DEGREES);
  const scale = Math.min(viewport.width / spanX, viewport.height / spanY);

  return ({ latitude, longitude }) => ({
    left: viewport.centerX + (longitude - centerLongitude) * longitudeFactor * scale,
    top: viewport.centerY - (latitude - centerLatitude) * scale,
  });
}
