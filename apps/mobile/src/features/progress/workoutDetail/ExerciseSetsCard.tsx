import { useNavigation } from '@react-navigation/native';
import type { NewRecord } from '@workout-meal-log/domain/records';
import { type ExerciseSets, isWorkingSet } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/list/ListCard';
import { useFormatter } from '../../../formatting/FormatterContext';
import { ExerciseRow, useExercises } from '../../exercises';
import { describeSets } from '../../workouts';
import { SetList } from '../SetList';

export function ExerciseSetsCard({
  exerciseId,
  sets,
  newRecords,
}: ExerciseSets & { newRecords: NewRecord[] }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const exercise = useExercises().getExercise(exerciseId);
  return (
    <ListCard>
      <ExerciseRow
        exercise={exercise}
        subtitle={describeSets(sets.filter(isWorkingSet), exercise, formatter)}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
      />
      <SetList exercise={exercise} sets={sets} newRecords={newRecords} />
    </ListCard>
  );
}
