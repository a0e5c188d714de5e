import type { Pose } from '../pose/Pose';

export interface Keyframe {
  /** A fraction of the loop. The first keyframe is at 0, and the last one leads back to it. */
  phase: number;
  /** The index of the catalog step that is shown from this keyframe to the next. */
  stepIndex: number;
  /** Changes to the start pose. */
  pose?: Pose;
  /** Changes to the pose halfway to the next keyframe, which is passed without stopping. */
  waypoint?: Pose;
  /** Exchanges left and right in the resulting pose and in the waypoint. */
  isMirrored?: boolean;
}

export interface PhaseInterval {
  startPhase: number;
  endPhase: number;
}

export interface Motion {
  keyframes: Keyframe[];
  /** The phase of the pose that differs most from the start pose. */
  peakPhase: number;
  /** The part of the loop in the held pose, for a motion that enters and leaves that pose. */
  holdInterval?: PhaseInterval;
  /** The number of repetitions in one loop. The default is 1. */
  repetitionCount?: number;
  /** Passes through evenly spaced keyframes on a spline, without stopping at them. */
  isContinuous?: boolean;
  /** The fraction of the loop by which the left limbs lead the right limbs. */
  leftPhaseOffset?: number;
}
