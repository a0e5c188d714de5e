import type { Muscle } from '@workout-meal-log/domain/exercises';

import type { Equipment } from '../equipment/Equipment';
import type { CameraAngles } from '../math/camera';
import type { Motion } from '../motion/Motion';
import type { Pose } from '../pose/Pose';
import type { SideName } from '../rig/Skeleton';

export interface AnimationDefinition {
  camera: CameraAngles;
  equipment: Equipment[];
  isBarefoot?: boolean;
  /** Limits the muscle highlights to one side, for an exercise of one arm or leg. */
  workingSide?: SideName;
  /** A shared pose that `startPose` changes. The default is standing. */
  basePose?: Pose;
  startPose?: Pose;
  motion: Motion;
  /** The phase of the still image. The default is the motion's peak phase. */
  stillPhase?: number;
}

/** Definitions by the id of their built-in exercise. */
export type AnimationDefinitions = Record<string, AnimationDefinition>;

/** A definition joined with its exercise's muscles and tempo. */
export interface ExerciseAnimation extends AnimationDefinition {
  exerciseId: string;
  primaryMuscles: readonly Muscle[];
  secondaryMuscles: readonly Muscle[];
  /** The duration of one loop. */
  durationSec: number;
  stillPhase: number;
}
