import { randomUUID } from 'node:crypto';

import { describeDuration } from '@workout-meal-log/domain/coach';
import {
  type Instant,
  type LocalDate,
  MINUTES_PER_HOUR,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
  toInstant,
} from '@workout-meal-log/domain/dates';
import { nameSchema } from '@workout-meal-log/domain/fields';
import {
  createSets,
  createStep,
  DEFAULT_REST_SEC,
  estimateDurationSec,
  MAX_SET_COUNT,
  type Step,
} from '@workout-meal-log/domain/plans';
import { type SetLog, type Workout, WORKOUT_TYPES } from '@workout-meal-log/domain/workouts';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

import { daySchema, resolveLoggedDay } from '../dayInput';
import { createReply, defineTool, type ToolContext } from '../logTool';
import { requireExercise } from '../nameInput';
import { createQuantitySchema, resolveQuantity } from '../quantityInput';
import type { UserLog } from '../userLog';

const MAX_DURATION_MIN = 24 * MINUTES_PER_HOUR;
const MAX_EXERCISE_COUNT = 30;
const ASSUMED_START_TIME = '12:00';

const exerciseSchema = z.object({
  name: nameSchema,
  sets: z.int().min(1).max(MAX_SET_COUNT),
  reps: z.int().min(1).describe('Seconds, for a hold'),
  weight: createQuantitySchema('80 kg'),
});

function resolveExerciseSets(input: z.infer<typeof exerciseSchema>, context: ToolContext): Step {
  const weightKg = resolveQuantity(input.weight, 'weight', context.units);
  const exercise = requireExercise(context.exercises, input.name);
  const isHold = exercise.measure === 'time';
  const amount = isHold ? { durationSec: input.reps } : { reps: input.reps };
  return createStep({
    kind: isHold ? 'time' : 'reps',
    exerciseId: exercise.id,
    sets: createSets(input.sets, { ...amount, weightKg }),
    restSec: DEFAULT_REST_SEC,
  });
}

function listSetLogs({ exerciseId, sets }: Step): SetLog[] {
  if (exerciseId === null) return [];
  return sets.map((set) => ({ ...set, exerciseId, rpe: null, notes: '', done: true }));
}

/** A workout of today has just ended, but did not start before midnight. */
export function estimateStart(
  date: LocalDate,
  durationSec: number,
  { today, now, timeZone }: UserLog,
): Instant {
  if (date !== today) return toInstant({ date, time: ASSUMED_START_TIME }, timeZone);
  const midnightMs = Date.parse(toInstant({ date, time: '00:00' }, timeZone));
  return new Date(
    Math.max(midnightMs, Date.parse(now) - durationSec * MS_PER_SECOND),
  ).toISOString();
}

export const logWorkoutTool = defineTool({
  name: 'logWorkout',
  description: 'Propose an entry for a workout or sport that was done.',
  inputSchema: z.object({
    title: nameSchema.describe('Such as "Jiu-jitsu"'),
    type: z.enum(WORKOUT_TYPES),
    durationMin: z.number().positive().max(MAX_DURATION_MIN).nullable().default(null),
    distance: createQuantitySchema('5 km'),
    exercises: z.array(exerciseSchema).max(MAX_EXERCISE_COUNT).default([]),
    day: daySchema,
  }),
  run(input, context) {
    const steps = input.exercises.map((exercise) => resolveExerciseSets(exercise, context));
    const durationSec =
      input.durationMin === null
        ? estimateDurationSec({ type: input.type, steps })
        : Math.round(input.durationMin * SECONDS_PER_MINUTE);
    if (durationSec === 0) return createReply('How long did it take?');

    const date = resolveLoggedDay(input.day, context.today);
    const workout: Workout = {
      id: randomUUID(),
      plannedId: null,
      type: input.type,
      title: upperFirst(input.title),
      notes: '',
      date,
      startedAt: estimateStart(date, durationSec, context),
      durationSec,
      distanceM: resolveQuantity(input.distance, 'distance', context.units) || null,
      kcal: null,
      sets: steps.flatMap(listSetLogs),
      source: 'app',
      sourceName: null,
    };
    const text =
      input.durationMin === null
        ? `Here’s your workout. I estimated ${describeDuration(durationSec)} from the sets.`
        : 'Here’s your workout, ready to add.';
    return createReply(text, { id: randomUUID(), kind: 'workout', workout });
  },
});
