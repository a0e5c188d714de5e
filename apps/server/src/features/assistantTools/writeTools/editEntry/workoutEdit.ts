import { listDraftedRows } from '@workout-meal-log/domain/changes';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import { draftWorkoutUpdate } from '@workout-meal-log/domain/planCompletion';
import { type Workout, WORKOUT_TYPES, workoutSchema } from '@workout-meal-log/domain/workouts';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { readCompletedPlan, readRowsOfDate, type UserLog } from '../../../logTools';
import type { Write } from '../../assistantTool';
import { loggedDateSchema, timeSchema } from '../../inputs/dateInput';
import { includeExercisesOf } from '../../inputs/exerciseInput';
import { requireEntry } from '../../inputs/idInput';
import { distanceSchema } from '../../inputs/quantityInput';
import { durationSecSchema, loggedExercisesSchema, resolveSetLogs } from '../../inputs/setInput';
import { createWorkoutView } from '../../views/trainingViews';
import { moveEntry } from './moveEntry';

export const workoutEditSchema = z
  .strictObject({
    title: nameSchema,
    type: z.enum(WORKOUT_TYPES),
    date: loggedDateSchema,
    startTime: timeSchema,
    durationSec: durationSecSchema,
    distance: distanceSchema.nullable(),
    kcal: workoutSchema.shape.kcal,
    exercises: loggedExercisesSchema.describe('Replaces all exercises: include the unchanged ones'),
    notes: textSchema,
  })
  .partial();

type WorkoutEdit = z.infer<typeof workoutEditSchema>;

function applyEdit(workout: Workout, edit: WorkoutEdit, log: UserLog): Workout {
  const { date, instant } = moveEntry(
    { date: workout.date, instant: workout.startedAt },
    { date: edit.date, time: edit.startTime },
    log,
  );
  const { distance = workout.distanceM, exercises } = edit;
  const catalog = includeExercisesOf(workout.sets, log);
  return {
    ...workout,
    ...pick(edit, ['title', 'type', 'durationSec', 'kcal', 'notes']),
    date,
    startedAt: instant,
    distanceM: distance,
    sets: exercises ? resolveSetLogs(exercises, catalog) : workout.sets,
  };
}

export async function draftWorkoutEdit(
  log: UserLog,
  id: string,
  edit: WorkoutEdit,
): Promise<Write> {
  const before = await requireEntry(log, 'workout', id);
  const after = applyEdit(before, edit, log);
  const completedPlan = await readCompletedPlan(log, before);
  const plannedWorkouts = await readRowsOfDate(log, 'plannedWorkout', after.date);
  const drafts = draftWorkoutUpdate(before, after, completedPlan, plannedWorkouts);
  const [draftedWorkout = after] = listDraftedRows(drafts, 'workout');
  return { drafts, result: { workout: createWorkoutView(draftedWorkout, log) } };
}
