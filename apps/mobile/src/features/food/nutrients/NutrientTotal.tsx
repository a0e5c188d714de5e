import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Metric } from '../../../components/Metric';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { MacroLine } from './MacroLine';

export function NutrientTotal({ nutrients }: { nutrients: Nutrients }): ReactNode {
  const { formatKcal } = useFormatter();
  return (
    <Row gap="sm" justify="space-between" style={styles.row}>
      <Metric>{formatKcal(nutrients.kcal)}</Metric>
      <MacroLine nutrients={nutrients} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs } });
