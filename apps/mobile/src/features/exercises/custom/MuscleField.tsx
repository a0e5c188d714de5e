import { MUSCLES } from '@workout-meal-log/domain/exercises';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MUSCLE_LABELS } from '../../../components/exerciseLabels';
import { Chip } from '../../../components/form/Chip';
import { Row } from '../../../components/Stack';
import type { CustomExerciseControl } from './useCustomExerciseForm';

export function MuscleField({ control }: { control: CustomExerciseControl }): ReactNode {
  const { field } = useController({ control, name: 'primaryMuscles' });
  return (
    <Row gap="sm" style={styles.chips}>
      {MUSCLES.map((muscle) => (
        <Chip
          key={muscle}
          role="checkbox"
          label={MUSCLE_LABELS[muscle]}
          isSelected={field.value.includes(muscle)}
          onPress={() => field.onChange(xor(field.value, [muscle]))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' } });
