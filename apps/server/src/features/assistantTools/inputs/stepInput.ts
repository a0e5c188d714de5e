import type { Exercise, ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import {
  createDefaultStep,
  createStep,
  EFFORTS,
  MAX_REST_SEC,
  MAX_STEP_COUNT,
  type Step,
} from '@workout-meal-log/domain/plans';
import type { SetValues } from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

import { ToolInputError } from '../../logTools';
import { REST_EXERCISE } from '../views/trainingViews';
import { resolveExerciseName } from './exerciseInput';
import { paceSchema } from './quantityInput';
import { resolveEach } from './resolveEach';
import { createSetListSchema, expandSet, setSchema } from './setInput';

const TARGET_FIELDS = [
  { measure: 'reps', field: 'reps' },
  { measure: 'time', field: 'durationSec' },
  { measure: 'distance', field: 'distanceM' },
] as const;

const stepSchema = z.strictObject({
  exercise: nameSchema.describe(
    `The usual English name, such as "Bench press" or "Downward dog", of one specific exercise. Each part of a run or ride is "Running", "Walking" or "Cycling". "${REST_EXERCISE}" is a timed pause`,
  ),
  sets: createSetListSchema(setSchema),
  restSec: z
    .int()
    .min(0)
    .max(MAX_REST_SEC)
    .optional()
    .describe('After each set. Default: usual for the exercise'),
  pace: paceSchema.optional(),
  effort: z.enum(EFFORTS).optional(),
  alternatesWithNext: z
    .boolean()
    .optional()
    .describe(
      'Alternates set by set with the next step: a superset, or intervals (6 sets of 400 m, then a step with 6 sets of recovery)',
    ),
  notes: textSchema.optional().describe('A short cue. Exactly "Warm up" or "Cool down" for those'),
});

export const stepsSchema = z.array(stepSchema).min(1).max(MAX_STEP_COUNT);

type StepInput = z.infer<typeof stepSchema>;

function requireCommonMeasure(sets: SetValues[]): Exercise['measure'] {
  const [target, otherTarget] = TARGET_FIELDS.filter(({ field }) => sets.some((set) => set[field]));
  if (!target || otherTarget || !sets.every((set) => set[target.field])) {
    throw new ToolInputError(
      'sets must all have the same one of reps, durationSec and distance, above zero. For a distance in a given time, use distance and pace.',
    );
  }
  return target.measure;
}

function assertFilledSets(exercise: Exercise, measure: Step['kind'], sets: SetValues[]): void {
  const name = JSON.stringify(exercise.name);
  // Any exercise can be done for time.
  if (measure !== 'time' && measure !== exercise.measure) {
    throw new ToolInputError(
      `sets must not have ${measure}: ${name} is counted in ${exercise.measure}.`,
    );
  }
  if (exercise.loadType === 'external' && sets.some(({ weightKg }) => weightKg === null)) {
    throw new ToolInputError(
      `sets must all have a weight for ${name}. list_workouts shows what the user lifted; without history, choose a light one.`,
    );
  }
}

/** Returns the step with the app's default rest and count-in for its exercise. */
function createFilledStep(name: string, sets: SetValues[], catalog: ExerciseCatalog): Step {
  const measure = requireCommonMeasure(sets);
  if (name.toLowerCase() === REST_EXERCISE) {
    if (measure !== 'time') throw new ToolInputError('sets of a rest must have durationSec.');
    return createStep({ kind: 'rest', exerciseId: null, sets });
  }
  const exercise = resolveExerciseName(name, catalog);
  assertFilledSets(exercise, measure, sets);
  return { ...createDefaultStep({ ...exercise, measure }), sets };
}

function resolveStep(input: StepInput, catalog: ExerciseCatalog): Step {
  const step = createFilledStep(input.exercise, input.sets.flatMap(expandSet), catalog);
  const { alternatesWithNext = false, pace = null, effort = null, notes = '' } = input;
  const defaultRestSec = alternatesWithNext ? 0 : step.restSec;
  return {
    ...step,
    restSec: input.restSec ?? defaultRestSec,
    isLinkedToNext: alternatesWithNext,
    paceSecPerKm: pace,
    effort,
    notes,
  };
}

/** @throws ToolInputError for every step that the player could not run as it is. */
export function resolveSteps(inputs: StepInput[], catalog: ExerciseCatalog): Step[] {
  const steps = resolveEach('steps', inputs, (input) => resolveStep(input, catalog));
  if (steps.every(({ kind }) => kind === 'rest')) {
    throw new ToolInputError('steps must include an exercise. Plan nothing for a rest day.');
  }
  if (steps.at(-1)?.isLinkedToNext) {
    throw new ToolInputError('steps must not end with a step that has alternatesWithNext.');
  }
  return steps;
}
