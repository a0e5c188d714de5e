import type { ExerciseSets, SetLog } from '@workout-meal-log/domain/workouts';
import { without } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { ExerciseRow, useExercises } from '../../exercises';
import { listSetColumns } from '../setTable/setColumns';
import { getSetMarker } from '../setTable/setKinds';
import { SetTableHeader } from '../setTable/SetTableLayout';
import { ExerciseActions } from './ExerciseActions';
import { LoggedSetRow } from './LoggedSetRow';
import { addSet, replaceExercise, replaceSet } from './setEdits';

interface ExerciseSetsCardProps {
  group: ExerciseSets;
  /** The sets of every exercise. `onChange` receives the edited list. */
  workoutSets: SetLog[];
  onChange: (workoutSets: SetLog[]) => void;
}

export function ExerciseSetsCard({
  group: { exerciseId, sets },
  workoutSets,
  onChange,
}: ExerciseSetsCardProps): ReactNode {
  const exercise = useExercises().getExercise(exerciseId);
  // The columns follow the first render, so that clearing a cell does not remove its column.
  const [initialSets] = useState(sets);
  const columns = listSetColumns(exercise, useFormatter(), initialSets);

  return (
    <Card style={styles.card}>
      <ExerciseRow
        exercise={exercise}
        trailing={
          <ExerciseActions
            exercise={exercise}
            onSwap={({ id }) => onChange(replaceExercise(workoutSets, exerciseId, id))}
            onRemove={() => onChange(without(workoutSets, ...sets))}
          />
        }
      />
      <SetTableHeader columns={columns} trailingTitle="RPE" />
      {sets.map((set, index) => (
        <LoggedSetRow
          key={index}
          set={set}
          setName={`${exercise.name} set ${index + 1}`}
          marker={getSetMarker(sets, index)}
          columns={columns}
          onChange={(newSet) => onChange(replaceSet(workoutSets, set, newSet))}
          onRemove={() => onChange(without(workoutSets, set))}
        />
      ))}
      <Button
        variant="secondary"
        size="medium"
        icon={Plus}
        label="Add set"
        accessibilityLabel={`Add ${exercise.name} set`}
        onPress={() => onChange(addSet(workoutSets, exerciseId))}
        style={styles.addButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  addButton: { marginTop: spacing.md },
});
