import type { Exercise, ExerciseFilters } from '@workout-meal-log/domain/exercises';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { FullScreenModal } from '../../components/screen/FullScreenModal';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { useFormatter } from '../../formatting/FormatterContext';
import { NewExerciseModal } from './custom/NewExerciseModal';
import { CreateExerciseButton, CreateExerciseIconButton } from './list/CreateExerciseButtons';
import { ExerciseList } from './list/ExerciseList';
import { ExerciseRow } from './list/ExerciseRow';
import { SelectableExerciseRow } from './list/SelectableExerciseRow';
import { useExercises } from './useExercises';
import { useSuggestions } from './useSuggestions';

const DEFAULT_TITLES = { single: 'Choose exercise', multiple: 'Add exercises' };

interface ExercisePickerProps {
  selection: 'single' | 'multiple';
  title?: string;
  initialFilters?: ExerciseFilters;
  /** Exercises that are similar to this one are listed first. */
  replacedExerciseId?: string | null;
  /** Receives the exercises in the order of selection; exactly one for `single`. */
  onPick: (exercises: [Exercise, ...Exercise[]]) => void;
  /** Called after `onPick`, and when the user cancels. */
  onClose: () => void;
}

/** A full-screen dialog that is open while it is mounted. */
export function ExercisePicker({
  selection,
  title = DEFAULT_TITLES[selection],
  initialFilters = {},
  replacedExerciseId = null,
  onPick,
  onClose,
}: ExercisePickerProps): ReactNode {
  const { exercises, getExercise } = useExercises();
  const suggestions = useSuggestions(replacedExerciseId);
  const { formatCount } = useFormatter();
  const [filters, setFilters] = useState(initialFilters);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isCreating, setIsCreating] = useState(false);
  const [firstSelected, ...otherSelected] = selectedIds.map(getExercise);

  function pickExercises(pickedExercises: [Exercise, ...Exercise[]]): void {
    onPick(pickedExercises);
    onClose();
  }

  function showCreatedExercise({ id, name }: Pick<Exercise, 'id' | 'name'>): void {
    setIsCreating(false);
    setFilters({ query: name });
    if (selection === 'multiple') setSelectedIds([...selectedIds, id]);
  }

  function renderRow(exercise: Exercise): ReactNode {
    if (selection === 'single') {
      return (
        <ExerciseRow
          exercise={exercise}
          hasChevron={false}
          onPress={() => pickExercises([exercise])}
        />
      );
    }
    return (
      <SelectableExerciseRow
        exercise={exercise}
        isSelected={selectedIds.includes(exercise.id)}
        onPress={() => setSelectedIds((ids) => xor(ids, [exercise.id]))}
      />
    );
  }

  return (
    <FullScreenModal onClose={onClose}>
      <ExerciseList
        exercises={exercises}
        suggestions={suggestions}
        filters={filters}
        onFiltersChange={setFilters}
        renderRow={renderRow}
        navigationBar={
          <NavigationBar
            title={title}
            dismissIcon="close"
            onDismiss={onClose}
            trailing={<CreateExerciseIconButton onPress={() => setIsCreating(true)} />}
          />
        }
        emptyAction={<CreateExerciseButton onPress={() => setIsCreating(true)} />}
        footer={
          firstSelected && (
            <Button
              label={`Add ${formatCount(selectedIds.length, 'exercise')}`}
              onPress={() => pickExercises([firstSelected, ...otherSelected])}
            />
          )
        }
      />
      {isCreating && (
        <NewExerciseModal
          initialName={filters.query}
          onCreate={showCreatedExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
    </FullScreenModal>
  );
}
