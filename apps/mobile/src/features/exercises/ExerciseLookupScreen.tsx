import { useNavigation } from '@react-navigation/native';
import type { ExerciseFilters } from '@workout-meal-log/domain/exercises';
import { type ReactNode, useState } from 'react';

import { NavigationBar } from '../../components/screen/NavigationBar';
import { CreateExerciseButton, CreateExerciseIconButton } from './list/CreateExerciseButtons';
import { ExerciseList } from './list/ExerciseList';
import { ExerciseRow } from './list/ExerciseRow';
import { useExercises } from './useExercises';

export function ExerciseLookupScreen(): ReactNode {
  const navigation = useNavigation();
  const { exercises } = useExercises();
  const [filters, setFilters] = useState<ExerciseFilters>({});

  function openNewExercise(): void {
    navigation.navigate('CustomExercise', { initialName: filters.query });
  }

  return (
    <ExerciseList
      exercises={exercises}
      filters={filters}
      onFiltersChange={setFilters}
      navigationBar={
        <NavigationBar
          title="Exercises"
          trailing={<CreateExerciseIconButton onPress={openNewExercise} />}
        />
      }
      emptyAction={<CreateExerciseButton onPress={openNewExercise} />}
      renderRow={(exercise) => (
        <ExerciseRow
          exercise={exercise}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        />
      )}
    />
  );
}
