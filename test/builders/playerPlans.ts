import { createSets, type PlannedWorkout, type Step } from '@workout-meal-log/domain/plans';
import type { SetValues } from '@workout-meal-log/domain/workouts';

import { buildSetTarget, buildStep } from './plans';
import { buildHoldStep, buildRunStep } from './player';

type SamplePlan = Pick<PlannedWorkout, 'title' | 'type' | 'steps'>;

export function buildSetTargets(...sets: [weightKg: number, reps: number][]): SetValues[] {
  return sets.map(([weightKg, reps]) => buildSetTarget({ weightKg, reps }));
}

function buildEasyRun(setCount: number, durationSec: number, notes: string): Step {
  return buildRunStep(1, {
    kind: 'time',
    sets: createSets(setCount, { durationSec }),
    effort: 'easy',
    notes,
  });
}

export const UPPER_BODY_PLAN: SamplePlan = {
  title: 'Upper body',
  type: 'strength',
  steps: [
    buildStep({ sets: buildSetTargets([60, 8], [75, 5], [82.5, 5], [75, 6]) }),
    buildStep({ exerciseId: 'overhead-press', sets: createSets(3, { reps: 8, weightKg: 40 }) }),
    buildStep({
      exerciseId: 'triceps-pushdown',
      sets: createSets(3, { reps: 12, weightKg: 40 }),
      isLinkedToNext: true,
    }),
    buildStep({ exerciseId: 'barbell-curl', sets: createSets(3, { reps: 10, weightKg: 25 }) }),
    buildHoldStep(3),
  ],
};

export const CORE_PLAN: SamplePlan = {
  title: 'Core',
  type: 'hold',
  steps: [buildHoldStep(3, { restSec: 90 }), buildHoldStep(2, { exerciseId: 'side-plank' })],
};

export const TRACK_PLAN: SamplePlan = {
  title: 'Track intervals',
  type: 'run',
  steps: [
    buildEasyRun(1, 480, 'Warm up'),
    buildRunStep(6, { effort: 'hard', isLinkedToNext: true }),
    buildEasyRun(6, 90, 'Recover'),
    buildEasyRun(1, 300, 'Cool down'),
  ],
};
