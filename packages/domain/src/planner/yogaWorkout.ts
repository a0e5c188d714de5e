import { clamp, range } from 'es-toolkit';

import { SECONDS_PER_MINUTE } from '../dates';
import {
  COOL_DOWN_NOTE,
  createHoldStep,
  createTwoSidedHold,
  estimateDurationSec,
  type Step,
  WARM_UP_NOTE,
  type WorkoutTemplate,
} from '../plans';
import type { UnitSystem } from '../units';
import type { Session } from './planRequest';
import { resizeWorkout } from './resizeWorkout';

const DEFAULT_DURATION_MIN = 20;
const PHASE_DURATION_SEC = 90;
const MAX_ROUND_COUNT = 12;
const TWO_SIDED_POSE_IDS = [
  'low-lunge',
  'warrior-two',
  'triangle-pose',
  'tree-pose',
  'pigeon-pose',
  'seated-twist',
];

const ACTIVE_SEQUENCE = {
  title: 'Yoga flow',
  holdSec: 40,
  poseIds: [
    'downward-dog',
    'low-lunge',
    'warrior-two',
    'triangle-pose',
    'chair-pose',
    'tree-pose',
    'forward-fold',
    'cobra-pose',
  ],
};
const GENTLE_SEQUENCE = {
  title: 'Gentle yoga',
  holdSec: 75,
  poseIds: [
    'childs-pose',
    'low-lunge',
    'pigeon-pose',
    'butterfly-stretch',
    'seated-twist',
    'seated-forward-fold',
  ],
};

function createPoseStep(poseId: string, durationSec: number): Step {
  return TWO_SIDED_POSE_IDS.includes(poseId)
    ? createTwoSidedHold(poseId, { durationSec })
    : createHoldStep(poseId, { durationSec });
}

/** A longer session repeats the sequence, so that no pose is held for much longer. */
export function createYogaWorkout(session: Session, units: UnitSystem): WorkoutTemplate {
  const { title, holdSec, poseIds } = session.focus === 'easy' ? GENTLE_SEQUENCE : ACTIVE_SEQUENCE;
  const durationMin = session.durationMin ?? DEFAULT_DURATION_MIN;
  const roundSteps = poseIds.map((poseId) => createPoseStep(poseId, holdSec));
  const roundSec = estimateDurationSec({ type: 'yoga', steps: roundSteps });
  const mainSec = durationMin * SECONDS_PER_MINUTE - 2 * PHASE_DURATION_SEC;
  const roundCount = clamp(Math.round(mainSec / roundSec), 1, MAX_ROUND_COUNT);
  const steps = [
    createHoldStep('cat-cow', { durationSec: PHASE_DURATION_SEC, notes: WARM_UP_NOTE }),
    ...range(roundCount).flatMap(() => roundSteps),
    createHoldStep('corpse-pose', { durationSec: PHASE_DURATION_SEC, notes: COOL_DOWN_NOTE }),
  ];
  return {
    title,
    type: 'yoga',
    notes: 'Breathe slowly, and ease off if anything pinches.',
    steps: resizeWorkout({ type: 'yoga', steps }, durationMin, units),
  };
}
