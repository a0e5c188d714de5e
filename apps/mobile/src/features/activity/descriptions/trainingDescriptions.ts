import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import type { PlannedWorkout, Routine } from '@workout-meal-log/domain/plans';
import type { SetValues, Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';
import { groupBy, lowerCase, mapValues, upperFirst } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Route from 'lucide-react-native/icons/route';

import { WORKOUT_TYPE_ICONS, WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { describeSet, SET_KIND_LABELS } from '../../workouts';
import { type DescriptionContext, formatOptional, type RowDescription } from './RowDescription';

type ExerciseSet = SetValues & { exerciseId: string | null };

function formatSet(set: ExerciseSet, context: DescriptionContext): string {
  if (set.exerciseId === null) return context.formatDuration(set.durationSec ?? 0);
  const values = describeSet(set, context.getExercise(set.exerciseId), context);
  return set.kind === 'normal' ? values : `${values} (${SET_KIND_LABELS[set.kind].toLowerCase()})`;
}

/** Returns one field for each exercise, with a line for each of its sets. */
function listSetFields(sets: ExerciseSet[], context: DescriptionContext): RowDescription['fields'] {
  const setsByName = groupBy(sets, ({ exerciseId }) =>
    exerciseId === null ? 'Rest' : `${context.getExercise(exerciseId).name} sets`,
  );
  return mapValues(setsByName, (exerciseSets) =>
    exerciseSets.map((set) => formatSet(set, context)).join('\n'),
  );
}

export function describeWorkout(workout: Workout, context: DescriptionContext): RowDescription {
  return {
    icon: WORKOUT_TYPE_ICONS[workout.type],
    tone: 'training',
    name: workout.title,
    pluralName: 'workouts',
    summary: context.formatDuration(workout.durationSec),
    fields: {
      Name: workout.title,
      Type: WORKOUT_TYPE_LABELS[workout.type],
      Date: context.formatRelativeDate(workout.date),
      Start: context.formatTime(workout.startedAt),
      Duration: context.formatDuration(workout.durationSec),
      Distance: formatOptional(workout.distanceM, context.formatDistance),
      Calories: formatOptional(workout.kcal, context.formatKcal),
      Notes: workout.notes,
      ...listSetFields(
        workout.sets.filter((set) => set.done),
        context,
      ),
    },
  };
}

export function describeWorkoutSamples(
  { route, heartRates }: WorkoutSamples,
  { formatCount }: DescriptionContext,
): RowDescription {
  return {
    icon: Route,
    tone: 'training',
    name: 'workout recording',
    pluralName: 'workout recordings',
    summary: route.length > 0 ? 'Route' : 'Heart rate',
    fields: {
      Route: route.length > 0 ? formatCount(route.length, 'point') : null,
      'Heart rate': heartRates.length > 0 ? formatCount(heartRates.length, 'reading') : null,
    },
  };
}

export function describeRoutine(routine: Routine, context: DescriptionContext): RowDescription {
  const sets = routine.steps.flatMap(({ exerciseId, sets: targets }) =>
    targets.map((target) => ({ ...target, exerciseId })),
  );
  return {
    icon: ListChecks,
    tone: 'training',
    name: `routine ${routine.title}`,
    pluralName: 'routines',
    summary: context.formatCount(routine.steps.length, 'step'),
    fields: {
      Name: routine.title,
      Type: WORKOUT_TYPE_LABELS[routine.type],
      Notes: routine.notes,
      ...listSetFields(sets, context),
    },
  };
}

export function describePlannedWorkout(
  plannedWorkout: PlannedWorkout,
  context: DescriptionContext,
): RowDescription {
  const date = context.formatRelativeDate(plannedWorkout.date);
  return {
    icon: CalendarDays,
    tone: 'training',
    name: `planned ${plannedWorkout.title}`,
    pluralName: 'planned workouts',
    summary: date,
    fields: {
      Date: date,
      Status: upperFirst(plannedWorkout.status),
      ...describeRoutine(plannedWorkout, context).fields,
    },
  };
}

export function describeCustomExercise(exercise: CustomExercise): RowDescription {
  return {
    icon: WORKOUT_TYPE_ICONS[exercise.category],
    tone: 'training',
    name: `exercise ${exercise.name}`,
    pluralName: 'exercises',
    summary: upperFirst(exercise.equipment),
    fields: {
      Name: exercise.name,
      Type: WORKOUT_TYPE_LABELS[exercise.category],
      Equipment: upperFirst(exercise.equipment),
      Load: upperFirst(exercise.loadType),
      'Counted in': upperFirst(exercise.measure),
      Muscles: upperFirst(exercise.primaryMuscles.map(lowerCase).join(', ')),
    },
  };
}
