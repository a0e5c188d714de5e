import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import { getGarminAttribution } from '@workout-meal-log/domain/garmin';
import type { PlannedWorkout, Routine } from '@workout-meal-log/domain/plans';
import type { Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';
import { capitalize, upperFirst } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Route from 'lucide-react-native/icons/route';

import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../../../components/exerciseLabels';
import { WORKOUT_TYPE_ICONS, WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { joinDetails } from '../../../formatting/joinDetails';
import { listSetDetails, listSetFields, listStepDetails } from './exerciseFields';
import {
  type DescriptionContext,
  formatBoolean,
  formatOptional,
  type RowDescription,
} from './RowDescription';

export function describeWorkoutRow(workout: Workout, context: DescriptionContext): RowDescription {
  return {
    icon: WORKOUT_TYPE_ICONS[workout.type],
    tone: 'training',
    name: workout.title,
    summary: joinDetails([
      context.formatDuration(workout.durationSec),
      getGarminAttribution(workout),
    ]),
    fields: {
      Name: workout.title,
      Type: WORKOUT_TYPE_LABELS[workout.type],
      Date: context.formatRelativeDate(workout.date),
      Start: context.formatTime(workout.startedAt),
      Duration: context.formatStopwatch(workout.durationSec),
      Distance: formatOptional(workout.distanceM, context.formatDistance),
      Calories: formatOptional(workout.kcal, context.formatKcal),
      Notes: workout.notes,
      ...listSetFields(
        workout.sets.filter((set) => set.done),
        context,
      ),
    },
    details: listSetDetails(workout.sets, context),
  };
}

export function describeWorkoutSamples(
  samples: WorkoutSamples,
  { formatCount }: DescriptionContext,
): RowDescription {
  const { route, heartRates } = samples;
  return {
    icon: Route,
    tone: 'training',
    name: 'workout recording',
    summary: joinDetails([
      route.length > 0 ? 'Route' : 'Heart rate',
      getGarminAttribution(samples),
    ]),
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
    summary: context.formatCount(routine.steps.length, 'step'),
    fields: {
      Name: routine.title,
      Type: WORKOUT_TYPE_LABELS[routine.type],
      Notes: routine.notes,
      ...listSetFields(sets, context),
    },
    details: listStepDetails(routine, context),
  };
}

export function describePlannedWorkout(
  plannedWorkout: PlannedWorkout,
  context: DescriptionContext,
): RowDescription {
  const date = context.formatRelativeDate(plannedWorkout.date);
  const { fields, details } = describeRoutine(plannedWorkout, context);
  return {
    icon: CalendarDays,
    tone: 'training',
    name: `planned ${plannedWorkout.title}`,
    summary: date,
    fields: {
      Date: date,
      Status: upperFirst(plannedWorkout.status),
      ...fields,
    },
    details,
  };
}

export function describeCustomExercise(
  exercise: CustomExercise,
  { getExercise }: DescriptionContext,
): RowDescription {
  return {
    icon: WORKOUT_TYPE_ICONS[exercise.category],
    tone: 'training',
    name: `exercise ${exercise.name}`,
    summary: EQUIPMENT_LABELS[exercise.equipment],
    fields: {
      Name: exercise.name,
      Type: WORKOUT_TYPE_LABELS[exercise.category],
      Equipment: EQUIPMENT_LABELS[exercise.equipment],
      Load: upperFirst(exercise.loadType),
      'Counted in': upperFirst(exercise.measure),
      Muscles: capitalize(
        exercise.primaryMuscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', '),
      ),
    },
    details: {
      Animation: formatOptional(exercise.animationId, (id) => getExercise(id).name),
      Archived: formatBoolean(exercise.isArchived),
    },
  };
}
