import type { Pose } from '../pose/Pose';
import type { Motion } from './Motion';

const STEP_COUNT = 3;
const SET_UP_END_PHASE = 0.16;
const PEAK_PHASE = 0.55;
const RETURN_PHASE = 0.6;

interface MotionOptions {
  /** Changes to the halfway pose, in both directions. */
  waypoint?: Pose;
}

/** Pauses in the start pose, moves to `endPose` and returns. */
export function createRepetition(endPose: Pose, { waypoint }: MotionOptions = {}): Motion {
  return {
    peakPhase: PEAK_PHASE,
    keyframes: [
      { phase: 0, stepIndex: 0 },
      { phase: SET_UP_END_PHASE, stepIndex: 1, waypoint },
      { phase: PEAK_PHASE, stepIndex: 1, pose: endPose },
      { phase: RETURN_PHASE, stepIndex: 2, pose: endPose, waypoint },
    ],
  };
}

/** One repetition, then its mirror image. The start pose must be symmetric. */
export function createAlternation(endPose: Pose, { waypoint }: MotionOptions = {}): Motion {
  const peakPhase = 0.31;
  return {
    peakPhase,
    repetitionCount: 2,
    keyframes: [
      { phase: 0, stepIndex: 0 },
      { phase: 0.08, stepIndex: 1, waypoint },
      { phase: peakPhase, stepIndex: 2, pose: endPose, waypoint },
      { phase: 0.54, stepIndex: 1, waypoint, isMirrored: true },
      { phase: 0.77, stepIndex: 2, pose: endPose, waypoint, isMirrored: true },
    ],
  };
}

/** Moves from an asymmetric start pose to its mirror image and returns. */
export function createSideSwitch({ waypoint }: MotionOptions = {}): Motion {
  return {
    peakPhase: 0.5,
    keyframes: [
      { phase: 0, stepIndex: 0 },
      { phase: 0.1, stepIndex: 1, waypoint },
      { phase: 0.5, stepIndex: 1, isMirrored: true },
      { phase: 0.6, stepIndex: 2, waypoint, isMirrored: true },
    ],
  };
}

/** One breath in a held pose: drifts to `exhaledPose` and back, with steps of equal length. */
export function createHold(exhaledPose: Pose): Motion {
  return {
    peakPhase: 2 / STEP_COUNT,
    keyframes: [
      { phase: 0, stepIndex: 0 },
      { phase: 1 / STEP_COUNT, stepIndex: 1 },
      { phase: 2 / STEP_COUNT, stepIndex: 2, pose: exhaledPose },
    ],
  };
}

/** Passes through `poses` without stopping. By default the left limbs are half a cycle apart. */
export function createCycle(poses: Pose[], { leftPhaseOffset = 0.5 } = {}): Motion {
  return {
    peakPhase: 0.375,
    isContinuous: true,
    leftPhaseOffset,
    keyframes: poses.map((pose, index) => ({
      phase: index / poses.length,
      stepIndex: Math.floor((index * STEP_COUNT) / poses.length),
      pose,
    })),
  };
}
