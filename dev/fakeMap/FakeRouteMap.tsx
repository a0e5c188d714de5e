import {
  DistanceMarker,
  ROUTE_LINE_WIDTH,
  StartMarker,
} from '@workout-meal-log/mobile/src/components/map/RouteMarkers';
import type { RouteMapProps } from '@workout-meal-log/mobile/src/services/MapServices';
import { useColors } from '@workout-meal-log/mobile/src/theme/useColors';
import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { FakeBaseMap } from './FakeBaseMap';
import { createProjection } from './projection';

const MARKER_BOX_SIZE = 40;

function MapDrawing({
  coordinates,
  markers,
  padding,
  layout,
}: RouteMapProps & { layout: LayoutRectangle }): ReactNode {
  const colors = useColors();
  const width = layout.width - padding.left - padding.right;
  const height = layout.height - padding.top - padding.bottom;
  const viewport = {
    centerX: padding.left + width / 2,
    centerY: padding.top + height / 2,
    width,
    height,
  };
  const projectCoordinate = createProjection(coordinates, viewport);
  const positions = coordinates.map(projectCoordinate);

  return (
    <>
      <Svg width={layout.width} height={layout.height}>
        <FakeBaseMap {...viewport} />
        <Polyline
          points={positions.map(({ left, top }) => `${left},${top}`).join(' ')}
          fill="none"
          stroke={colors.training}
          strokeWidth={ROUTE_LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {markers.map(({ coordinate, label }) => (
        <View key={label} style={[styles.markerBox, projectCoordinate(coordinate)]}>
          <DistanceMarker label={label} />
        </View>
      ))}
      <View style={[styles.markerBox, positions[0]]}>
        <StartMarker />
      </View>
    </>
  );
}

/** Draws the real route on an invented map. It does not pan or zoom. */
export function FakeRouteMap(props: RouteMapProps): ReactNode {
  const backgroundColor = useColors().mapLand;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && layout.width > 0 && <MapDrawing {...props} layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
