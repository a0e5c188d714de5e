import { MIN_DATE } from '@workout-meal-log/domain/dates';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { computeExerciseResult } from '@workout-meal-log/domain/records';
import { type Workout, WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import { z } from 'zod';

import type { UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { pastRangeShape, resolvePastRange } from '../inputs/dateInput';
import { exerciseFilterSchema, resolveExerciseName } from '../inputs/exerciseInput';
import { idInputSchema, requireEntry } from '../inputs/idInput';
import { createCursorSchema, fillPage } from '../pages';
import { searchWorkouts } from '../queries/workoutQueries';
import { formatWeight } from '../views/quantities';
import { createWorkoutView } from '../views/trainingViews';

const DEFAULT_WORKOUT_COUNT = 20;
const MAX_WORKOUT_COUNT = 100;

function createProgressView(workout: Workout, exercise: Exercise, log: UserLog): object {
  const sets = workout.sets.filter(({ exerciseId }) => exerciseId === exercise.id);
  const { oneRepMaxKg } = computeExerciseResult(sets, exercise);
  return {
    ...createWorkoutView({ ...workout, sets }, log),
    estimatedOneRepMax: formatWeight(oneRepMaxKg, log.units),
  };
}

export const listWorkoutsTool = defineReadTool({
  name: 'list_workouts',
  title: 'List workouts',
  description:
    'Lists completed workouts, newest first, with duration, distance, pace and sets. Without dates it searches the whole history. With exercise it returns only that exercise’s sets and estimated one-rep max: use that for progress on a lift. For heart rate and splits, pass an id to get_workout.',
  inputSchema: z.strictObject({
    ...pastRangeShape,
    type: z.enum(WORKOUT_TYPES).optional(),
    title: nameSchema.optional().describe('A part of the title, such as "jiu"'),
    exercise: exerciseFilterSchema,
    limit: z.int().min(1).max(MAX_WORKOUT_COUNT).default(DEFAULT_WORKOUT_COUNT),
    cursor: createCursorSchema(idInputSchema),
  }),
  async read({ firstDate = MIN_DATE, lastDate, type, title, limit, cursor, ...input }, log) {
    const exercise = input.exercise ? resolveExerciseName(input.exercise, log) : undefined;
    const filter = {
      ...resolvePastRange({ firstDate, lastDate }, log.today),
      type,
      title,
      exerciseId: exercise?.id,
      previousWorkout: cursor ? await requireEntry(log, 'workout', cursor) : undefined,
    };
    // The extra row shows whether there is another page.
    const workouts = await searchWorkouts(log, filter, limit + 1);
    const views = fillPage(workouts.slice(0, limit), (workout) =>
      exercise ? createProgressView(workout, exercise, log) : createWorkoutView(workout, log),
    );
    const hasMore = workouts.length > views.length;
    return { workouts: views, nextCursor: hasMore ? workouts[views.length - 1]?.id : null };
  },
});
