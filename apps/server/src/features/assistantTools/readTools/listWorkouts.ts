import { MIN_DATE } from '@workout-meal-log/domain/dates';
import type { Exercise } from '@workout-meal-log/domain/exercises';
import { nameSchema } from '@workout-meal-log/domain/fields';
import { computeExerciseResult } from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

import type { UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { pastRangeShape, resolvePastRange } from '../inputs/dateInput';
import { resolveTrainingFilter, trainingFilterShape } from '../inputs/exerciseInput';
import { idInputSchema, requireEntry } from '../inputs/idInput';
import { createCursorSchema, fillPage } from '../pages';
import { searchWorkouts, sumWorkouts, type WorkoutTotals } from '../queries/workoutQueries';
import { formatDistance, formatWeight } from '../views/quantities';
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

function createTotalsView({ distanceM, ...totals }: WorkoutTotals, { units }: UserLog): object {
  return { ...totals, distance: formatDistance(distanceM, units) };
}

export const listWorkoutsTool = defineReadTool({
  name: 'list_workouts',
  title: 'List workouts',
  description:
    'Lists completed workouts, newest first, with duration, distance, pace and sets. Without dates it searches the whole history. With firstDate it adds the total count, duration and distance of all matches. With exercise it returns only that exercise’s sets and estimated one-rep max: use that for progress on a lift. For heart rate and splits, pass an id to get_workout.',
  inputSchema: z.strictObject({
    ...pastRangeShape,
    ...trainingFilterShape,
    title: nameSchema.optional().describe('A part of the title, such as "jiu"'),
    limit: z.int().min(1).max(MAX_WORKOUT_COUNT).default(DEFAULT_WORKOUT_COUNT),
    cursor: createCursorSchema(idInputSchema),
  }),
  async read({ firstDate, lastDate, title, limit, cursor, ...input }, log) {
    const { exercise, type } = resolveTrainingFilter(input, log);
    const range = resolvePastRange({ firstDate: firstDate ?? MIN_DATE, lastDate }, log.today);
    const filter = { ...range, type, title, exerciseId: exercise?.id };
    const previousWorkout = cursor ? await requireEntry(log, 'workout', cursor) : undefined;
    // The extra row shows whether there is another page.
    const workouts = await searchWorkouts(log, { ...filter, previousWorkout }, limit + 1);
    const views = fillPage(workouts.slice(0, limit), (workout) =>
      exercise ? createProgressView(workout, exercise, log) : createWorkoutView(workout, log),
    );
    const hasMore = workouts.length > views.length;
    // Without a first date, the totals would read the whole history on every call.
    const totals = firstDate && !cursor ? await sumWorkouts(log, filter) : null;
    return {
      totals: totals && createTotalsView(totals, log),
      workouts: views,
      nextCursor: hasMore ? workouts[views.length - 1]?.id : null,
    };
  },
});
