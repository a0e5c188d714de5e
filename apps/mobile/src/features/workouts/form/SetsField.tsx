import type { Exercise } from '@workout-meal-log/domain/exercises';
import { groupSetsByExercise } from '@workout-meal-log/domain/workouts';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { ExercisePicker } from '../../exercises';
import { ExerciseSetsCard } from './ExerciseSetsCard';
import { addSet } from './setEdits';
import type { WorkoutControl } from './useWorkoutForm';

export function SetsField({ control }: { control: WorkoutControl }): ReactNode {
  const { value: sets, onChange } = useController({ control, name: 'sets' }).field;
  const type = useWatch({ control, name: 'type' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasSets = sets.length > 0;

  function addExercises(exercises: Exercise[]): void {
    onChange(exercises.reduce((nextSets, { id }) => addSet(nextSets, id), sets));
  }

  return (
    <>
      {groupSetsByExercise(sets).map((group) => (
        <ExerciseSetsCard
          key={group.exerciseId}
          group={group}
          workoutSets={sets}
          onChange={onChange}
        />
      ))}
      <ListCard>
        <ListRow
          leading={<Icon glyph={Plus} color="textSecondary" />}
          title={hasSets ? 'Add exercise' : 'Add sets'}
          value={hasSets ? undefined : 'Optional'}
          hasChevron={false}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <ExercisePicker
          selection="multiple"
          initialFilters={{ category: type === 'yoga' || type === 'hold' ? type : null }}
          onPick={addExercises}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
