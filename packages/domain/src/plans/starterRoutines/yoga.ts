import type { WorkoutTemplate } from '../templates';
import { createHoldStep, createTwoSidedHold } from './stepFactories';

export const YOGA_TEMPLATES: WorkoutTemplate[] = [
  {
    title: 'Morning flow',
    type: 'yoga',
    notes: 'Breathe slowly through your nose. Each pose follows by itself.',
    steps: [
      createHoldStep('cat-cow', { durationSec: 60 }),
      createHoldStep('cobra-pose', { durationSec: 30 }),
      createHoldStep('downward-dog', { durationSec: 60 }),
      createTwoSidedHold('low-lunge', { durationSec: 45 }),
      createTwoSidedHold('warrior-two', { durationSec: 45 }),
      createTwoSidedHold('triangle-pose', { durationSec: 45 }),
      createHoldStep('forward-fold', { durationSec: 45 }),
      createTwoSidedHold('tree-pose', { durationSec: 45 }),
      createHoldStep('mountain-pose', { durationSec: 45 }),
    ],
  },
  {
    title: 'Hips and back',
    type: 'yoga',
    notes: 'Long, gentle holds for a rest day. Ease off if anything pinches.',
    steps: [
      createHoldStep('childs-pose', { durationSec: 120 }),
      createHoldStep('cat-cow', { durationSec: 120 }),
      createHoldStep('downward-dog', { durationSec: 60 }),
      createTwoSidedHold('low-lunge', { durationSec: 60 }),
      createTwoSidedHold('pigeon-pose', { durationSec: 120 }),
      createHoldStep('butterfly-stretch', { durationSec: 120 }),
      createTwoSidedHold('seated-twist', { durationSec: 60 }),
      createHoldStep('seated-forward-fold', { durationSec: 120 }),
      createHoldStep('corpse-pose', { durationSec: 180 }),
    ],
  },
];
