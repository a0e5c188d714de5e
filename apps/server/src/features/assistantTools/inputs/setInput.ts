import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import { createSets, MAX_SET_COUNT } from '@workout-meal-log/domain/plans';
import {
  DURATION_RANGE_SEC,
  REPS_RANGE,
  SET_KINDS,
  type SetLog,
  setLogSchema,
  type SetValues,
} from '@workout-meal-log/domain/workouts';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { resolveExerciseName } from './exerciseInput';
import { distanceSchema, loadSchema } from './quantityInput';
import { resolveEach } from './resolveEach';

const MAX_EXERCISE_COUNT = 50;

export const durationSecSchema = z.int().min(1).max(DURATION_RANGE_SEC.max);

export const setSchema = z.strictObject({
  count: z.int().min(1).max(MAX_SET_COUNT).default(1).describe('The number of such sets'),
  reps: z.int().min(REPS_RANGE.min).max(REPS_RANGE.max).optional(),
  weight: loadSchema.optional(),
  durationSec: durationSecSchema.optional(),
  distance: distanceSchema.optional(),
  kind: z.enum(SET_KINDS).default('normal'),
});

type SetInput = z.infer<typeof setSchema>;

export function createSetListSchema<Item extends SetInput>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .min(1)
    .refine(
      (sets) => sumBy(sets, ({ count }) => count) <= MAX_SET_COUNT,
      `Expected at most ${MAX_SET_COUNT} sets in total`,
    )
    .describe('3 sets of 5 at 80 kg is [{"count":3,"reps":5,"weight":"80 kg"}]');
}

export function expandSet({ count, kind, ...set }: SetInput): SetValues[] {
  return createSets(count, {
    kind,
    reps: set.reps ?? null,
    weightKg: set.weight ?? null,
    durationSec: set.durationSec ?? null,
    distanceM: set.distance ?? null,
  });
}

const loggedSetSchema = setSchema
  .extend({
    rpe: setLogSchema.shape.rpe.unwrap().optional(),
    notes: textSchema.optional(),
    skipped: z.boolean().optional(),
  })
  .refine(
    ({ reps, durationSec, distance, skipped }) =>
      skipped === true || (reps ?? durationSec ?? distance) !== undefined,
    'Expected reps, durationSec or distance',
  );

export const loggedExercisesSchema = z
  .array(
    z.strictObject({
      exercise: nameSchema.describe('The usual English name, such as "Bench press"'),
      sets: createSetListSchema(loggedSetSchema),
    }),
  )
  .max(MAX_EXERCISE_COUNT);

function expandLoggedSet(exerciseId: string, set: z.infer<typeof loggedSetSchema>): SetLog[] {
  const { rpe = null, notes = '', skipped } = set;
  return expandSet(set).map((values) => ({ ...values, exerciseId, rpe, notes, done: !skipped }));
}

export function resolveSetLogs(
  exercises: z.infer<typeof loggedExercisesSchema>,
  catalog: ExerciseCatalog,
): SetLog[] {
  const setLogs = resolveEach('exercises', exercises, ({ exercise, sets }) => {
    const { id } = resolveExerciseName(exercise, catalog);
    return sets.flatMap((set) => expandLoggedSet(id, set));
  });
  return setLogs.flat();
}
