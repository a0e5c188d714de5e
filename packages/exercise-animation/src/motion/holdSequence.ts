import { toMerged } from 'es-toolkit';

import type { Pose } from '../pose/Pose';
import type { Motion, PhaseInterval } from './Motion';

/** The catalog's tempo of a hold is the duration of one breath. */
const BREATH_COUNT = 2;
const HOLD_INTERVAL: PhaseInterval = { startPhase: 0.34, endPhase: 0.85 };
const EXHALED_PHASE = 0.6;

interface HoldSequenceOptions {
  /** Changes to the held pose in the middle of the hold. */
  exhaledPose?: Pose;
  /** Changes to the halfway pose, when entering and when leaving. */
  waypoint?: Pose;
}

/** Pauses in the start pose (step 0), enters `heldPose` (step 1), holds and leaves it (step 2). */
export function createHoldSequence(
  heldPose: Pose,
  { exhaledPose = {}, waypoint }: HoldSequenceOptions = {},
): Motion {
  return {
    peakPhase: EXHALED_PHASE,
    holdInterval: HOLD_INTERVAL,
    repetitionCount: BREATH_COUNT,
    keyframes: [
      { phase: 0, stepIndex: 0 },
      { phase: 0.13, stepIndex: 1, waypoint },
      { phase: HOLD_INTERVAL.startPhase, stepIndex: 2, pose: heldPose },
      { phase: EXHALED_PHASE, stepIndex: 2, pose: toMerged(heldPose, exhaledPose) },
      { phase: HOLD_INTERVAL.endPhase, stepIndex: 2, pose: heldPose, waypoint },
    ],
  };
}
