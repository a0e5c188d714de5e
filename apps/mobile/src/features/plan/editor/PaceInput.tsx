import type { Exercise } from '@workout-meal-log/domain/exercises';
import { toDisplayValue, UNITS } from '@workout-meal-log/domain/units';
import { invariant } from 'es-toolkit';
import type { ReactNode } from 'react';

import { CompactText } from '../../../components/largeText';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { listSetColumns, SetValueInput } from '../../workouts';

interface PaceInputProps {
  exercise: Exercise;
  paceSecPerKm: number | null;
  onChange: (paceSecPerKm: number | null) => void;
}

/** A pace is typed like the time of a set, in whole seconds per kilometre or mile. */
export function PaceInput({ exercise, paceSecPerKm, onChange }: PaceInputProps): ReactNode {
  const formatter = useFormatter();
  const distanceUnit = formatter.units.distance;
  const kilometresPerUnit = toDisplayValue(distanceUnit.storedValuePerUnit, UNITS.kilometre);
  const columns = listSetColumns({ ...exercise, measure: 'time' }, formatter);
  const timeColumn = columns.find(({ field }) => field === 'durationSec');
  invariant(timeColumn, 'The measure time must have a durationSec column');

  return (
    <CompactText>
      <SetValueInput
        column={{ ...timeColumn, valueName: 'pace' }}
        setName="Target"
        value={paceSecPerKm === null ? null : Math.round(paceSecPerKm * kilometresPerUnit)}
        onChange={(secPerUnit) => onChange(secPerUnit ? secPerUnit / kilometresPerUnit : null)}
      />
      <Text color="textSecondary">/{distanceUnit.symbol}</Text>
    </CompactText>
  );
}
