import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

export const ROUTE_LINE_WIDTH = 4;

export function StartMarker(): ReactNode {
  const { textPrimary, mapLand } = useColors();
  return <View style={[styles.start, { backgroundColor: textPrimary, borderColor: mapLand }]} />;
}

export function DistanceMarker({ label }: { label: string }): ReactNode {
  const { surface, training } = useColors();
  return (
    <View style={[styles.distance, { backgroundColor: surface, borderColor: training }]}>
      <Text variant="caption" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  start: { width: 16, height: 16, borderWidth: 2, borderRadius: radius.full },
  distance: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1.5,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: typography.footnoteStrong.fontFamily },
});
