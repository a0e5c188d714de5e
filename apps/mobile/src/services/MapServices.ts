import type { Coordinate } from '@workout-meal-log/domain/routes';
import type { ComponentType } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export interface MapMarker {
  coordinate: Coordinate;
  label: string;
}

export interface RouteMapProps {
  /** At least two. The first is marked as the start. */
  coordinates: Coordinate[];
  markers: MapMarker[];
  /** The space between the route and the edges of the map. */
  padding: EdgeInsets;
  /** Whether the user can pan and zoom. */
  isInteractive: boolean;
}

export interface MapServices {
  /** Fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
}
