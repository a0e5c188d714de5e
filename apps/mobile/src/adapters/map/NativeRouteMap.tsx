import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { DistanceMarker, ROUTE_LINE_WIDTH, StartMarker } from '../../components/map/RouteMarkers';
import type { RouteMapProps } from '../../services/MapServices';
import { useColors, useThemeName } from '../../theme/useColors';
import { createGoogleMapStyle } from './googleMapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeRouteMap({
  coordinates,
  markers,
  padding: { top, right, bottom, left },
  isInteractive,
}: RouteMapProps): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const [start] = coordinates;

  useEffect(() => {
    // Google Maps throws when it fits bounds before it has a size.
    if (!isReady || !hasLayout) return;
    const edgePadding = { top, right, bottom, left };
    mapRef.current?.fitToCoordinates(coordinates, { edgePadding, animated: false });
  }, [isReady, hasLayout, coordinates, top, right, bottom, left]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={themeName}
      customMapStyle={createGoogleMapStyle(colors)}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      onMapReady={() => setIsReady(true)}
      onLayout={() => setHasLayout(true)}
    >
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.training}
        strokeWidth={ROUTE_LINE_WIDTH}
        lineCap="round"
        lineJoin="round"
      />
      {markers.map(({ coordinate, label }) => (
        <Marker key={label} coordinate={coordinate} anchor={CENTER_ANCHOR}>
          <DistanceMarker label={label} />
        </Marker>
      ))}
      {start && (
        <Marker coordinate={start} anchor={CENTER_ANCHOR}>
          <StartMarker />
        </Marker>
      )}
    </MapView>
  );
}
