import {
  createOptionalNumberInputSchema,
  formatNumberInput,
  type Unit,
} from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';

import { CompactText } from '../../../components/largeText';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import {
  convertPaceToKmPerHour,
  convertSpeedToSecPerKm,
} from '../../../formatting/quantityFormatter';
import { type SetColumn, SetValueInput } from '../../workouts';

const SPEED_RANGE_KM_PER_HOUR = { min: 0, max: 100 };

interface SpeedInputProps {
  paceSecPerKm: number | null;
  onChange: (paceSecPerKm: number | null) => void;
}

/** The cell's value is the duration of one kilometre, and its text is the speed. */
function createSpeedColumn(unit: Unit): SetColumn {
  const speedSchema = createOptionalNumberInputSchema({ unit, range: SPEED_RANGE_KM_PER_HOUR });
  return {
    field: 'durationSec',
    title: unit.symbol,
    valueName: 'speed',
    width: 76,
    inputMode: 'decimal',
    formatInput: (paceSecPerKm) => formatNumberInput(convertPaceToKmPerHour(paceSecPerKm), unit),
    maskInput: (text) => text,
    inputSchema: speedSchema.transform((speed) => (speed ? convertSpeedToSecPerKm(speed) : null)),
  };
}

/** Edits the target pace of a ride as a speed. */
export function SpeedInput({ paceSecPerKm, onChange }: SpeedInputProps): ReactNode {
  const { speedUnit } = useFormatter();
  return (
    <CompactText>
      <SetValueInput
        column={createSpeedColumn(speedUnit)}
        setName="Target"
        value={paceSecPerKm}
        onChange={onChange}
      />
      <Text color="textSecondary">{speedUnit.symbol}</Text>
    </CompactText>
  );
}
