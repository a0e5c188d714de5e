import {
  EQUIPMENT_TYPES,
  EXERCISE_MEASURES,
  type ExerciseMeasure,
  LOAD_TYPES,
  type LoadType,
} from '@workout-meal-log/domain/exercises';
import { WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { EQUIPMENT_LABELS } from '../../../components/exerciseLabels';
import { FormTextField } from '../../../components/form/FormFields';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { type OptionProps, OptionSheet } from '../OptionSheet';
import { AnimationField } from './AnimationField';
import { MuscleField } from './MuscleField';
import type { CustomExerciseControl } from './useCustomExerciseForm';

const MEASURE_LABELS: Record<ExerciseMeasure, string> = {
  reps: 'Reps',
  time: 'Time',
  distance: 'Distance',
};

const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  external: 'Weight you lift',
  bodyweight: 'Your body weight',
  assisted: 'Assisted body weight',
};

interface OptionRowProps<Option extends string> extends OptionProps<Option> {
  field: { value: Option; onChange: (option: Option) => void };
}

function OptionRow<Option extends string>({ field, ...props }: OptionRowProps<Option>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={props.labels[field.value]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...props}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CustomExerciseFields({ control }: { control: CustomExerciseControl }): ReactNode {
  const category = useController({ control, name: 'category' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;
  const measure = useController({ control, name: 'measure' }).field;
  const loadType = useController({ control, name: 'loadType' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Exercise name"
        placeholder="Landmine press"
        returnKeyType="done"
      />
      <ListCard>
        <OptionRow
          title="Type"
          options={WORKOUT_TYPES}
          labels={WORKOUT_TYPE_LABELS}
          field={category}
        />
        <OptionRow
          title="Equipment"
          options={EQUIPMENT_TYPES}
          labels={EQUIPMENT_LABELS}
          field={equipment}
        />
        <OptionRow
          title="Counted in"
          options={EXERCISE_MEASURES}
          labels={MEASURE_LABELS}
          field={measure}
        />
        <OptionRow title="Load" options={LOAD_TYPES} labels={LOAD_TYPE_LABELS} field={loadType} />
      </ListCard>
      <AnimationField control={control} />
      <SectionHeader title="Muscles" detail="Optional" />
      <MuscleField control={control} />
    </>
  );
}
