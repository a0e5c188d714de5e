import { type Exercise, EXERCISE_MEASURES } from '@workout-meal-log/domain/exercises';
import {
  changeStepMeasure,
  MAX_SET_COUNT,
  resizeSets,
  type Step,
} from '@workout-meal-log/domain/plans';
import { without } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { useFormatter } from '../../../formatting/FormatterContext';
import { listSetColumns } from '../../workouts';
import { TargetTable } from './TargetTable';

const STEP_KIND_LABELS = { reps: 'Reps', time: 'Time', distance: 'Distance' };

interface StepTargetsProps {
  step: Step;
  exercise: Exercise;
  onChange: (values: Partial<Step>) => void;
}

/** Edits what an exercise step is counted in, and the target of each set. */
export function StepTargets({ step, exercise, onChange }: StepTargetsProps): ReactNode {
  const formatter = useFormatter();
  // The columns follow the first render, so that clearing a cell does not remove its column.
  const [initialSets] = useState(step.sets);
  const { kind, sets } = step;
  if (kind === 'rest') return null;

  const offersReps = exercise.measure !== 'distance' || kind === 'reps';
  // A distance step has a pace in place of a target time.
  const columns = listSetColumns({ ...exercise, measure: kind }, formatter, initialSets).filter(
    ({ field }) => kind !== 'distance' || field !== 'durationSec',
  );

  function changeMeasure(measure: Exercise['measure']): void {
    if (measure !== kind) onChange(changeStepMeasure(step, { ...exercise, measure }));
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Counted in"
        options={offersReps ? EXERCISE_MEASURES : without(EXERCISE_MEASURES, 'reps')}
        labels={STEP_KIND_LABELS}
        value={kind}
        onChange={changeMeasure}
      />
      <TargetTable
        sets={sets}
        columns={columns}
        onChange={(changedSets) => onChange({ sets: changedSets })}
      />
      <Button
        variant="secondary"
        size="medium"
        icon={Plus}
        label="Add set"
        isDisabled={sets.length >= MAX_SET_COUNT}
        onPress={() => onChange({ sets: resizeSets(sets, sets.length + 1) })}
      />
    </>
  );
}
