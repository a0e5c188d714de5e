import type { Muscle } from '@workout-meal-log/domain/exercises';

import type { Body } from '../anatomy/Body';
import type { Palette } from '../drawing/palette';
import type { Camera } from '../math/camera';
import type { Side, Skeleton } from '../rig/Skeleton';

/** The solved figure at one phase of a loop. */
export interface PoseContext {
  phase: number;
  camera: Camera;
  skeleton: Skeleton;
  /** The skeletons at phase 0 and at the motion's peak phase. */
  startSkeleton: Skeleton;
  peakSkeleton: Skeleton;
}

export interface FigureContext extends PoseContext {
  body: Body;
  palette: Palette;
  primaryMuscles: readonly Muscle[];
  secondaryMuscles: readonly Muscle[];
  /** The sides of the body whose muscles are highlighted. */
  workingSides: readonly Side[];
  isBarefoot: boolean;
  isHairSwinging: boolean;
}
