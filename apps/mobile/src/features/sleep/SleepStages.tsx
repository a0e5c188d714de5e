import type { SleepNight } from '@workout-meal-log/domain/sleep';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LegendItem } from '../../components/charts/ChartLegend';
import { Metric } from '../../components/Metric';
import { Column, Row } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatMinutes, listSleepStages } from './describeNight';

// Above this scale four stages do not fit one line, so they form two columns.
const MAX_ONE_LINE_FONT_SCALE = 1.1;

export function SleepStages({ night }: { night: SleepNight }): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const hasTwoColumns = useWindowDimensions().fontScale > MAX_ONE_LINE_FONT_SCALE;
  return (
    <Row
      gap="sm"
      justify="space-between"
      style={[styles.stages, { borderColor: colors.separator }]}
    >
      {listSleepStages(night).map(({ label, color, durationMin }) => (
        <Column key={label} accessible gap="xxs" style={hasTwoColumns && styles.column}>
          <LegendItem kind="points" variant="footnote" label={label} color={color} />
          <Metric variant="bodyStrong">{formatMinutes(durationMin, formatter)}</Metric>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stages: { flexWrap: 'wrap', borderTopWidth: 1, marginTop: spacing.md, paddingTop: spacing.md },
  column: { minWidth: '46%' },
});
