import { downsampleSeries } from '@workout-meal-log/domain/routes';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRow } from '../../../account/useLogQuery';
import { useServices } from '../../../services/ServicesContext';
import { radius, spacing } from '../../../theme/tokens';

const MAX_POINT_COUNT = 500;
const MAP_PADDING = {
  top: spacing.xxxl,
  right: spacing.xxxl,
  bottom: spacing.xxxl,
  left: spacing.xxxl,
};

/** Renders nothing for a workout without a route. */
export function RouteCard({ workoutId }: { workoutId: string }): ReactNode {
  const { RouteMap } = useServices();
  const route = useRow('workoutSamples', workoutId)?.route;
  const coordinates = useMemo(() => downsampleSeries(route ?? [], MAX_POINT_COUNT), [route]);
  if (coordinates.length === 0) return null;

  return (
    <View style={styles.card}>
      <RouteMap
        coordinates={coordinates}
        markers={[]}
        padding={MAP_PADDING}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 220, borderRadius: radius.card, overflow: 'hidden' },
});
