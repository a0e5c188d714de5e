import type { SetLog } from '@workout-meal-log/domain/workouts';
import { range } from 'es-toolkit';

import type { DemoContext } from '../DemoContext';

const WEIGHT_STEP_KG = 2.5;
const SET_COUNT = 3;

interface Progression {
  exerciseId: string;
  reps: number;
  firstWeightKg: number;
  lastWeightKg: number;
}

/** The main lift, then the accessory lifts. */
type Program = [Progression, ...Progression[]];

const UPPER_BODY: Program = [
  { exerciseId: 'bench-press', reps: 5, firstWeightKg: 62.5, lastWeightKg: 80 },
  { exerciseId: 'overhead-press', reps: 8, firstWeightKg: 30, lastWeightKg: 40 },
  { exerciseId: 'triceps-pushdown', reps: 12, firstWeightKg: 27.5, lastWeightKg: 40 },
  { exerciseId: 'barbell-curl', reps: 10, firstWeightKg: 20, lastWeightKg: 25 },
];

const LOWER_BODY: Program = [
  { exerciseId: 'back-squat', reps: 5, firstWeightKg: 70, lastWeightKg: 100 },
  { exerciseId: 'romanian-deadlift', reps: 8, firstWeightKg: 60, lastWeightKg: 85 },
  { exerciseId: 'leg-press', reps: 12, firstWeightKg: 110, lastWeightKg: 160 },
  { exerciseId: 'lying-leg-curl', reps: 12, firstWeightKg: 27.5, lastWeightKg: 40 },
  { exerciseId: 'seated-calf-raise', reps: 15, firstWeightKg: 30, lastWeightKg: 45 },
];

function createSet(exerciseId: string, values: Partial<SetLog>): SetLog {
  const emptyValues = { reps: null, weightKg: null, durationSec: null, distanceM: null, rpe: null };
  return { exerciseId, kind: 'normal', notes: '', done: true, ...emptyValues, ...values };
}

function roundWeight(weightKg: number): number {
  return Math.round(weightKg / WEIGHT_STEP_KG) * WEIGHT_STEP_KG;
}

function computeWeight({ firstWeightKg, lastWeightKg }: Progression, progress: number): number {
  return roundWeight(firstWeightKg + progress * (lastWeightKg - firstWeightKg));
}

function buildMainSets(context: DemoContext, lift: Progression, progress: number): SetLog[] {
  const { exerciseId, reps } = lift;
  const weightKg = computeWeight(lift, progress);
  const topSetReps = reps + context.getRandomInteger(0, 1);
  return [
    createSet(exerciseId, { kind: 'warmUp', reps: 10, weightKg: roundWeight(weightKg / 2) }),
    createSet(exerciseId, { reps, weightKg: weightKg - 2 * WEIGHT_STEP_KG }),
    createSet(exerciseId, { reps, weightKg: weightKg - 2 * WEIGHT_STEP_KG }),
    createSet(exerciseId, { reps: topSetReps, weightKg, rpe: context.getRandomInteger(8, 9) }),
  ];
}

function buildAccessorySets(context: DemoContext, lift: Progression, progress: number): SetLog[] {
  const weightKg = computeWeight(lift, progress);
  const repCounts = [lift.reps, lift.reps, lift.reps - context.getRandomInteger(0, 1)];
  return repCounts.map((reps) => createSet(lift.exerciseId, { reps, weightKg }));
}

function buildProgramSets(context: DemoContext, program: Program, progress: number): SetLog[] {
  const [mainLift, ...accessoryLifts] = program;
  return [
    ...buildMainSets(context, mainLift, progress),
    ...accessoryLifts.flatMap((lift) => buildAccessorySets(context, lift, progress)),
  ];
}

/** `progress` runs from 0 on the first day of the history to 1 today. */
export function buildUpperBodySets(context: DemoContext, progress: number): SetLog[] {
  const pullUpReps = Math.round(5 + 5 * progress);
  const plankSec = 30 + 5 * Math.round(3 * progress);
  return [
    ...buildProgramSets(context, UPPER_BODY, progress),
    ...range(SET_COUNT).map((index) => createSet('pull-up', { reps: pullUpReps - index })),
    ...range(SET_COUNT).map(() => createSet('plank', { durationSec: plankSec })),
  ];
}

export function buildLowerBodySets(context: DemoContext, progress: number): SetLog[] {
  return buildProgramSets(context, LOWER_BODY, progress);
}
