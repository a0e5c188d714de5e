import { WORKOUT_TYPES, type WorkoutType } from '@workout-meal-log/domain/workouts';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';

import { OptionCard } from '../../components/form/OptionCard';
import { Column, Row } from '../../components/Stack';
import { WORKOUT_TYPE_ICONS, WORKOUT_TYPE_LABELS } from '../../components/workoutTypes';

const COLUMN_COUNT = 3;

interface WorkoutTypeOptionsProps {
  value: WorkoutType;
  onChange: (type: WorkoutType) => void;
}

export function WorkoutTypeOptions({ value, onChange }: WorkoutTypeOptionsProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Workout type" gap="sm">
      {chunk(WORKOUT_TYPES, COLUMN_COUNT).map((types, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {types.map((type) => (
            <OptionCard
              key={type}
              label={WORKOUT_TYPE_LABELS[type]}
              icon={WORKOUT_TYPE_ICONS[type]}
              selectedIconColor="training"
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
