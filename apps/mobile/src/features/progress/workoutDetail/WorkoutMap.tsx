import { downsampleSeries } from '@workout-meal-log/domain/routes';
import type { RoutePoint } from '@workout-meal-log/domain/workouts';
import { type ReactNode, useMemo } from 'react';

import { useFormatter } from '../../../formatting/FormatterContext';
import { useServices } from '../../../services/ServicesContext';
import { size, spacing } from '../../../theme/tokens';
import { listDistanceMarkers } from './distanceMarkers';

const MAX_DRAWN_POINT_COUNT = 2000;
const EDGE_PADDING = spacing.xxxl;

interface WorkoutMapProps {
  route: RoutePoint[];
  /** The height of the status bar. The route stays below it and below the navigation bar. */
  topInset: number;
  isInteractive: boolean;
}

export function WorkoutMap({ route, topInset, isInteractive }: WorkoutMapProps): ReactNode {
  const { RouteMap } = useServices();
  const { units } = useFormatter();
  // A new array would make the map fit the route again, and so undo the user's zoom.
  const coordinates = useMemo(() => {
    const points = downsampleSeries(route, MAX_DRAWN_POINT_COUNT);
    return points.map(({ latitude, longitude }) => ({ latitude, longitude }));
  }, [route]);
  const top = topInset + size.navigationBar + spacing.md;

  return (
    <RouteMap
      coordinates={coordinates}
      markers={listDistanceMarkers(route, units.distance)}
      padding={{ top, right: EDGE_PADDING, bottom: EDGE_PADDING, left: EDGE_PADDING }}
      isInteractive={isInteractive}
    />
  );
}
