import { toStoredValue } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { radius } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const MIN_PLATE_HEIGHT = 24;
const MAX_PLATE_HEIGHT = 132;

interface BarbellDiagramProps {
  /** The plates of one side, in the display unit. */
  plates: number[];
  maxPlateWeight: number;
}

export function BarbellDiagram({ plates, maxPlateWeight }: BarbellDiagramProps): ReactNode {
  const colors = useColors();
  const { units, formatValue } = useFormatter();
  const steel = { backgroundColor: colors.outline };

  function formatPlate(weight: number): string {
    return formatValue(toStoredValue(weight, units.weight), units.weight);
  }

  function computePlateHeight(weight: number): number {
    return (
      MIN_PLATE_HEIGHT + (MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) * Math.sqrt(weight / maxPlateWeight)
    );
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={`Each side: ${plates.map(formatPlate).join(', ') || 'no plates'}`}
      gap="xxs"
      style={styles.diagram}
    >
      <View style={[styles.bar, steel]} />
      <View style={[styles.collar, steel]} />
      {plates.map((weight, index) => (
        <View
          key={index}
          style={[
            styles.plate,
            { height: computePlateHeight(weight), backgroundColor: colors.actionTraining },
          ]}
        >
          <Text
            variant="footnoteStrong"
            color="onActionTraining"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {formatPlate(weight)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  diagram: { height: MAX_PLATE_HEIGHT, justifyContent: 'center' },
  bar: { position: 'absolute', left: 0, right: 0, height: 12, borderRadius: radius.chartBar },
  collar: { width: 12, height: 36, borderRadius: radius.chartBar },
  plate: {
    width: 34,
    flexShrink: 1,
    borderRadius: radius.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
