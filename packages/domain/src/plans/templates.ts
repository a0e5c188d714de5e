import { pick } from 'es-toolkit';

import type { Workout } from '../workouts';
import type { PlannedWorkout, Routine } from './plannedWorkout';
import { createStepsFromWorkout } from './stepsFromWorkout';

/** The fields that a routine and a planned workout have in common. */
export type WorkoutTemplate = Omit<Routine, 'id'>;

export function createTemplateFromWorkout(workout: Workout): WorkoutTemplate {
  // The notes of a finished workout describe that day, so they are not copied.
  const { title, type } = workout;
  return { title, type, notes: '', steps: createStepsFromWorkout(workout) };
}

export function createRoutine(template: WorkoutTemplate, id: string): Routine {
  return { id, ...pick(template, ['title', 'type', 'notes', 'steps']) };
}

export function createPlannedWorkout(
  template: WorkoutTemplate,
  { id, date, routineId }: Pick<PlannedWorkout, 'id' | 'date' | 'routineId'>,
): PlannedWorkout {
  return { ...createRoutine(template, id), date, routineId, status: 'planned', createdBy: 'user' };
}
