import type { WorkoutTemplate } from '../templates';
import { createHoldStep, createRepsStep } from './stepFactories';

const WEIGHT_ADVICE = 'Choose a weight that you could lift about two more times.';

export const STRENGTH_TEMPLATES: WorkoutTemplate[] = [
  {
    title: 'Full body',
    type: 'strength',
    notes: `Two or three times a week, with a day off in between. ${WEIGHT_ADVICE}`,
    steps: [
      createRepsStep('back-squat', { setCount: 3, reps: 8, restSec: 120 }),
      createRepsStep('bench-press', { setCount: 3, reps: 8, restSec: 120 }),
      createRepsStep('lat-pulldown', { setCount: 3, reps: 10, restSec: 90 }),
      createRepsStep('romanian-deadlift', { setCount: 3, reps: 10, restSec: 120 }),
      createHoldStep('plank', { setCount: 3, durationSec: 30, restSec: 45 }),
    ],
  },
  {
    title: 'Push',
    type: 'strength',
    notes: `Chest, shoulders and triceps. ${WEIGHT_ADVICE}`,
    steps: [
      createRepsStep('bench-press', { setCount: 4, reps: 6, restSec: 150 }),
      createRepsStep('overhead-press', { setCount: 3, reps: 8, restSec: 120 }),
      createRepsStep('incline-dumbbell-press', { setCount: 3, reps: 10, restSec: 90 }),
      {
        ...createRepsStep('lateral-raise', { setCount: 3, reps: 15, restSec: 0 }),
        isLinkedToNext: true,
      },
      createRepsStep('triceps-pushdown', { setCount: 3, reps: 12, restSec: 90 }),
    ],
  },
  {
    title: 'Pull',
    type: 'strength',
    notes: `Back and biceps. ${WEIGHT_ADVICE}`,
    steps: [
      createRepsStep('deadlift', { setCount: 3, reps: 5, restSec: 180 }),
      createRepsStep('lat-pulldown', { setCount: 3, reps: 10, restSec: 90 }),
      createRepsStep('seated-cable-row', { setCount: 3, reps: 10, restSec: 90 }),
      {
        ...createRepsStep('face-pull', { setCount: 3, reps: 15, restSec: 0 }),
        isLinkedToNext: true,
      },
      createRepsStep('dumbbell-curl', { setCount: 3, reps: 12, restSec: 90 }),
    ],
  },
  {
    title: 'Legs',
    type: 'strength',
    notes: `Quads, hamstrings, glutes and calves. ${WEIGHT_ADVICE}`,
    steps: [
      createRepsStep('back-squat', { setCount: 4, reps: 6, restSec: 150 }),
      createRepsStep('romanian-deadlift', { setCount: 3, reps: 8, restSec: 120 }),
      createRepsStep('leg-press', { setCount: 3, reps: 12, restSec: 90 }),
      createRepsStep('lying-leg-curl', { setCount: 3, reps: 12, restSec: 90 }),
      createRepsStep('seated-calf-raise', { setCount: 3, reps: 15, restSec: 60 }),
    ],
  },
  {
    title: 'No equipment',
    type: 'strength',
    notes: 'For home or a hotel room. Do the push-ups on your knees if you need to.',
    steps: [
      createRepsStep('air-squat', { setCount: 3, reps: 15, restSec: 45 }),
      createRepsStep('push-up', { setCount: 3, reps: 10, restSec: 45 }),
      createRepsStep('lunge', { setCount: 3, reps: 12, restSec: 45 }),
      createRepsStep('glute-bridge', { setCount: 3, reps: 15, restSec: 45 }),
      createHoldStep('plank', { setCount: 3, durationSec: 30, restSec: 45 }),
    ],
  },
];
