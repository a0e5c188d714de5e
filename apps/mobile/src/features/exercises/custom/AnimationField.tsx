import {
  BUILT_IN_EXERCISES,
  type ExerciseFilters,
  findBuiltInExercise,
} from '@workout-meal-log/domain/exercises';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { FullScreenModal } from '../../../components/screen/FullScreenModal';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { ExerciseList } from '../list/ExerciseList';
import { ExerciseRow } from '../list/ExerciseRow';
import type { CustomExerciseControl } from './useCustomExerciseForm';

export function AnimationField({ control }: { control: CustomExerciseControl }): ReactNode {
  const { field } = useController({ control, name: 'animationId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [filters, setFilters] = useState<ExerciseFilters>({});
  const animatedExercise = field.value === null ? undefined : findBuiltInExercise(field.value);

  function selectAnimation(animationId: string | null): void {
    field.onChange(animationId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListCard>
        {animatedExercise ? (
          <ExerciseRow
            exercise={animatedExercise}
            subtitle="Animation and steps"
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <ListRow
            leading={<IconBadge icon={Clapperboard} tone="training" />}
            title="Add an animation"
            subtitle="Borrow one from a similar exercise"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <FullScreenModal onClose={() => setIsPickerOpen(false)}>
          <ExerciseList
            exercises={BUILT_IN_EXERCISES}
            filters={filters}
            onFiltersChange={setFilters}
            navigationBar={
              <NavigationBar
                title="Choose animation"
                dismissIcon="close"
                onDismiss={() => setIsPickerOpen(false)}
              />
            }
            renderRow={(exercise) => (
              <ExerciseRow
                exercise={exercise}
                hasChevron={false}
                onPress={() => selectAnimation(exercise.id)}
              />
            )}
            footer={
              animatedExercise && (
                <Button
                  variant="secondary"
                  label="Remove animation"
                  onPress={() => selectAnimation(null)}
                />
              )
            }
          />
        </FullScreenModal>
      )}
    </>
  );
}
