import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays } from '@workout-meal-log/domain/dates';
import { deriveId } from '@workout-meal-log/domain/fields';
import {
  createHoldStep,
  createPlannedWorkout,
  createRepsStep,
  createSets,
  createStep,
  type PlannedWorkout,
  type Routine,
  STARTER_ROUTINES,
  type Step,
} from '@workout-meal-log/domain/plans';
import { invariant } from 'es-toolkit';

import type { DemoBatch, DemoContext } from './DemoContext';

function buildRoutine(title: string, type: Routine['type'], steps: Step[]): Routine {
  return { id: deriveId('demoRoutine', title), title, type, notes: '', steps };
}

function getStarterRoutine(title: string): Routine {
  const routine = STARTER_ROUTINES.find((starterRoutine) => starterRoutine.title === title);
  invariant(routine, `No starter routine has the title ${title}`);
  return routine;
}

const UPPER_BODY = buildRoutine('Upper body', 'strength', [
  createStep({
    kind: 'reps',
    exerciseId: 'bench-press',
    restSec: 90,
    sets: [
      ...createSets(1, { kind: 'warmUp', reps: 10, weightKg: 40 }),
      ...createSets(2, { reps: 5, weightKg: 75 }),
      ...createSets(1, { reps: 5, weightKg: 82.5 }),
    ],
  }),
  createRepsStep('overhead-press', { setCount: 3, reps: 8, weightKg: 40, restSec: 180 }),
  createRepsStep('triceps-pushdown', { setCount: 3, reps: 12, weightKg: 40, restSec: 90 }),
  createRepsStep('barbell-curl', { setCount: 3, reps: 10, weightKg: 25, restSec: 90 }),
  createHoldStep('plank', { setCount: 3, durationSec: 45, restSec: 90 }),
]);

const LOWER_BODY = buildRoutine('Lower body', 'strength', [
  createRepsStep('back-squat', { setCount: 4, reps: 5, weightKg: 100, restSec: 180 }),
  createRepsStep('romanian-deadlift', { setCount: 3, reps: 8, weightKg: 85, restSec: 120 }),
  createRepsStep('leg-press', { setCount: 3, reps: 12, weightKg: 160, restSec: 120 }),
  {
    ...createRepsStep('lying-leg-curl', { setCount: 3, reps: 12, weightKg: 40, restSec: 0 }),
    isLinkedToNext: true,
  },
  createRepsStep('seated-calf-raise', { setCount: 3, reps: 15, weightKg: 45, restSec: 90 }),
]);

const HIPS_AND_BACK = getStarterRoutine('Hips and back');
const TRACK_INTERVALS = getStarterRoutine('Track intervals');

interface DemoPlan extends Pick<PlannedWorkout, 'createdBy'> {
  /** Days after today. */
  dayOffset: number;
  routine: Routine;
  notes?: string;
}

const PLANS: DemoPlan[] = [
  {
    dayOffset: 0,
    routine: UPPER_BODY,
    createdBy: 'coach',
    notes: 'Your top bench set goes up to 82.5 kg. You finished every rep last week.',
  },
  { dayOffset: 1, routine: HIPS_AND_BACK, createdBy: 'user' },
  { dayOffset: 2, routine: TRACK_INTERVALS, createdBy: 'assistant' },
  { dayOffset: 4, routine: LOWER_BODY, createdBy: 'coach' },
  { dayOffset: 5, routine: getStarterRoutine('Easy 5K'), createdBy: 'assistant' },
  { dayOffset: 7, routine: UPPER_BODY, createdBy: 'user' },
];

function buildPlanBatch({ today, getInstantNear }: DemoContext, demoPlan: DemoPlan): DemoBatch {
  const { dayOffset, routine, ...overrides } = demoPlan;
  const date = addDays(today, dayOffset);
  const id = deriveId('demoPlan', date);
  const plan = createPlannedWorkout(routine, { id, date, routineId: routine.id });
  return {
    createdAt: getInstantNear(addDays(today, -1), '20:30', 60),
    actor: demoPlan.createdBy,
    drafts: [draftCreate('plannedWorkout', { ...plan, ...overrides })],
  };
}

export function buildPlanHistory(context: DemoContext): DemoBatch[] {
  const routineBatches = [UPPER_BODY, LOWER_BODY, HIPS_AND_BACK, TRACK_INTERVALS].map(
    (routine): DemoBatch => ({
      createdAt: context.getInstantNear(context.firstDate, '20:00', 30),
      actor: 'user',
      drafts: [draftCreate('routine', routine)],
    }),
  );
  return [...routineBatches, ...PLANS.map((plan) => buildPlanBatch(context, plan))];
}
