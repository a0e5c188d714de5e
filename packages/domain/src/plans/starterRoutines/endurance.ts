import { createSets, createStep } from '../createSteps';
import { COOL_DOWN_NOTE, WARM_UP_NOTE } from '../phases';
import type { Step } from '../step';
import type { WorkoutTemplate } from '../templates';
import { createEnduranceStep } from './stepFactories';

function createWarmUp(exerciseId: string, durationMin: number): Step {
  return createEnduranceStep(exerciseId, { durationMin, effort: 'easy', notes: WARM_UP_NOTE });
}

function createCoolDown(exerciseId: string): Step {
  return createEnduranceStep(exerciseId, { durationMin: 5, effort: 'easy', notes: COOL_DOWN_NOTE });
}

function createEasyRun(distanceM: number): Step {
  const sets = createSets(1, { distanceM });
  return createStep({ kind: 'distance', exerciseId: 'running', sets, effort: 'easy' });
}

/** Links `workStep` to an easy step that follows each of its sets. */
function createIntervals(workStep: Step, recoveryExerciseId: string, durationMin: number): Step[] {
  const setCount = workStep.sets.length;
  return [
    { ...workStep, isLinkedToNext: true },
    createEnduranceStep(recoveryExerciseId, {
      setCount,
      durationMin,
      effort: 'easy',
      notes: 'Recover',
    }),
  ];
}

export const ENDURANCE_TEMPLATES: WorkoutTemplate[] = [
  {
    title: 'Run and walk',
    type: 'run',
    notes: 'For your first weeks of running. Keep the runs slow enough to talk.',
    steps: [
      createWarmUp('walking', 5),
      ...createIntervals(
        createEnduranceStep('running', { setCount: 8, durationMin: 1, effort: 'moderate' }),
        'walking',
        1.5,
      ),
      createCoolDown('walking'),
    ],
  },
  {
    title: 'Easy 5K',
    type: 'run',
    notes: 'At a pace where you can speak in full sentences.',
    steps: [createEasyRun(5000)],
  },
  {
    title: 'Tempo run',
    type: 'run',
    notes: 'Comfortably hard: you can speak in short phrases, but not chat.',
    steps: [
      createWarmUp('running', 10),
      createEnduranceStep('running', { durationMin: 20, effort: 'moderate' }),
      createCoolDown('running'),
    ],
  },
  {
    title: 'Long run',
    type: 'run',
    notes: 'Relaxed from start to finish. Edit the distance to suit your week.',
    steps: [createEasyRun(12_000)],
  },
  {
    title: 'Track intervals',
    type: 'run',
    notes: 'Aim to run the last repeat as fast as the first.',
    steps: [
      createWarmUp('running', 8),
      ...createIntervals(
        createStep({
          kind: 'distance',
          exerciseId: 'running',
          sets: createSets(6, { distanceM: 400 }),
          effort: 'hard',
        }),
        'running',
        1.5,
      ),
      createCoolDown('running'),
    ],
  },
  {
    title: 'Endurance ride',
    type: 'ride',
    notes: 'An even effort that you could hold for much longer.',
    steps: [
      createWarmUp('cycling', 10),
      createEnduranceStep('cycling', { durationMin: 45, effort: 'moderate' }),
      createCoolDown('cycling'),
    ],
  },
  {
    title: 'Bike intervals',
    type: 'ride',
    notes: 'Works on a quiet road, a long hill or an indoor trainer.',
    steps: [
      createWarmUp('cycling', 12),
      ...createIntervals(
        createEnduranceStep('cycling', { setCount: 4, durationMin: 4, effort: 'hard' }),
        'cycling',
        3,
      ),
      createCoolDown('cycling'),
    ],
  },
];
