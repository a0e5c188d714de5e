import { randomUUID } from 'node:crypto';

import { listDraftedRows } from '@workout-meal-log/domain/changes';
import { toInstant } from '@workout-meal-log/domain/dates';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import { draftWorkoutCreation } from '@workout-meal-log/domain/planCompletion';
import {
  createStepsFromWorkout,
  estimateDurationSec,
  type PlannedWorkout,
} from '@workout-meal-log/domain/plans';
import {
  type SetLog,
  type Workout,
  workoutSchema,
  type WorkoutType,
} from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

import {
  estimateStart,
  readRowsOfDate,
  resolveLoggedDay,
  ToolInputError,
  type UserLog,
} from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { loggedDateSchema, timeSchema } from '../inputs/dateInput';
import { workoutTypeSchema } from '../inputs/exerciseInput';
import { idInputSchema, requireEntry } from '../inputs/idInput';
import { distanceSchema } from '../inputs/quantityInput';
import { durationSecSchema, loggedExercisesSchema, resolveSetLogs } from '../inputs/setInput';
import { createWorkoutHeaderView } from '../views/entryViews';
import { createWorkoutView } from '../views/trainingViews';
import { assertNotLogged, assertPlausibleWorkout } from './workoutChecks';

const inputSchema = z.strictObject({
  title: nameSchema.describe('Such as "Morning run" or "Jiu-jitsu"'),
  type: workoutTypeSchema,
  date: loggedDateSchema.default('today'),
  startTime: timeSchema.optional(),
  durationSec: durationSecSchema.optional().describe('Default: estimated from exercises'),
  distance: distanceSchema.optional(),
  kcal: workoutSchema.shape.kcal.unwrap().optional().describe('Only if the user states it'),
  exercises: loggedExercisesSchema.optional().describe('Not needed for a run, ride or sport'),
  notes: textSchema.optional(),
  completedPlanId: idInputSchema
    .optional()
    .describe('The planned workout that this was. Default: that day’s one of the same type'),
});

function estimateSetsDurationSec(type: WorkoutType, sets: SetLog[]): number {
  const steps = createStepsFromWorkout({ type, sets, durationSec: 0, distanceM: null });
  const durationSec = estimateDurationSec({ type, steps });
  if (durationSec > 0) return durationSec;
  throw new ToolInputError(
    'durationSec is required for this workout. Ask the user how long it took.',
  );
}

function createWorkout(input: z.infer<typeof inputSchema>, log: UserLog): Workout {
  const { title, type, notes = '', startTime, exercises = [] } = input;
  const date = resolveLoggedDay(input.date, log.today);
  const sets = resolveSetLogs(exercises, log);
  const durationSec = input.durationSec ?? estimateSetsDurationSec(type, sets);
  return {
    id: randomUUID(),
    plannedId: input.completedPlanId ?? null,
    title,
    type,
    notes,
    date,
    startedAt: startTime
      ? toInstant({ date, time: startTime }, log.timeZone)
      : estimateStart(date, durationSec, log),
    durationSec,
    distanceM: input.distance ?? null,
    kcal: input.kcal ?? null,
    sets,
    source: 'assistant',
    sourceName: null,
  };
}

async function readCandidatePlans(log: UserLog, workout: Workout): Promise<PlannedWorkout[]> {
  if (workout.plannedId === null) return readRowsOfDate(log, 'plannedWorkout', workout.date);

  const plan = await requireEntry(log, 'plannedWorkout', workout.plannedId);
  if (plan.status === 'done') {
    throw new ToolInputError('completedPlanId is already done. list_workouts shows its workout.');
  }
  return [plan];
}

export const logWorkoutTool = defineWriteTool({
  name: 'log_workout',
  title: 'Log a workout',
  description:
    'Logs a workout or sport that the user has done, and marks the matching planned workout as done. For one that was done as planned, pass the exercise and sets of its steps from get_plan as exercises. Workouts from a watch arrive by themselves, so do not log those again. For a future workout, use create_plan.',
  isDestructive: false,
  inputSchema,
  async draft(input, log) {
    const workout = createWorkout(input, log);
    const sameDayWorkouts = await readRowsOfDate(log, 'workout', workout.date);
    assertPlausibleWorkout(workout, log);
    assertNotLogged(workout, sameDayWorkouts);

    const drafts = draftWorkoutCreation(workout, await readCandidatePlans(log, workout));
    const [draftedWorkout = workout] = listDraftedRows(drafts, 'workout');
    return {
      drafts,
      result: {
        workout: createWorkoutView(draftedWorkout, log),
        otherWorkoutsThatDay: sameDayWorkouts.map((other) => createWorkoutHeaderView(other, log)),
      },
    };
  },
});
