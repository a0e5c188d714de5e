import { PACE_RANGE_KG_PER_WEEK } from '@workout-meal-log/domain/profile';
import { toStoredValue, UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Slider } from '../../components/form/Slider';
import { Column, Row } from '../../components/Stack';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';

const METRIC_STEP_KG = 0.1;
const IMPERIAL_STEP_KG = toStoredValue(0.5, UNITS.pound);

interface PaceSliderProps {
  paceKgPerWeek: number;
  onChange: (paceKgPerWeek: number) => void;
}

export function PaceSlider({ paceKgPerWeek, onChange }: PaceSliderProps): ReactNode {
  const { units, formatWeight, formatValue } = useFormatter();
  const stepKg = units.weight === UNITS.pound ? IMPERIAL_STEP_KG : METRIC_STEP_KG;
  const maxStepIndex = Math.floor(PACE_RANGE_KG_PER_WEEK.max / stepKg);
  const paceText = `${formatWeight(paceKgPerWeek, { fractionDigits: 1 })} a week`;

  return (
    <Column>
      <Statistic variant="metricLarge" tone="body" label="Your pace" value={paceText} />
      <Slider
        accessibilityLabel="Pace"
        valueText={paceText}
        color="body"
        stepIndex={Math.min(Math.round(paceKgPerWeek / stepKg), maxStepIndex)}
        maxStepIndex={maxStepIndex}
        onChange={(stepIndex) => onChange(stepIndex * stepKg)}
      />
      <Row aria-hidden justify="space-between">
        {[0, maxStepIndex / 2, maxStepIndex].map((stepIndex) => (
          <Text
            key={stepIndex}
            variant="caption"
            color="textTertiary"
            align="center"
            style={styles.scaleLabel}
          >
            {formatValue(stepIndex * stepKg, units.weight)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ scaleLabel: { minWidth: 28, marginTop: 4 } });
