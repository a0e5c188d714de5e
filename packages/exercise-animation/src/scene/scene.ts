import { BODIES, type Figure } from '../anatomy/bodies';
import type { Body } from '../anatomy/Body';
import type { Palette } from '../drawing/palette';
import type { Part } from '../equipment/Equipment';
import type { FigureContext } from '../figure/FigureContext';
import { type Camera, createCamera } from '../math/camera';
import { createTimeline, type Timeline } from '../motion/timeline';
import { applyPose } from '../pose/applyPose';
import { STANDING_POSE } from '../pose/standingPose';
import { LEFT, RIGHT, SIDES_BY_NAME, type Skeleton } from '../rig/Skeleton';
import { solveSkeleton } from '../rig/solveSkeleton';
import type { ExerciseAnimation } from './AnimationDefinition';

/** Everything about one figure's loop that does not depend on the phase. */
export interface Scene {
  animation: ExerciseAnimation;
  body: Body;
  palette: Palette;
  camera: Camera;
  timeline: Timeline;
  startSkeleton: Skeleton;
  peakSkeleton: Skeleton;
}

export function createScene(animation: ExerciseAnimation, figure: Figure, palette: Palette): Scene {
  const { basePose, startPose, motion } = animation;
  const body = BODIES[figure];
  const timeline = createTimeline(applyPose(applyPose(STANDING_POSE, basePose), startPose), motion);
  return {
    animation,
    body,
    palette,
    camera: createCamera(animation.camera),
    timeline,
    startSkeleton: solveSkeleton(timeline, body, 0),
    peakSkeleton: solveSkeleton(timeline, body, motion.peakPhase),
  };
}

export function solveScene(scene: Scene, phase: number): FigureContext {
  const { animation, body, palette, camera, timeline, startSkeleton, peakSkeleton } = scene;
  return {
    phase,
    camera,
    skeleton: solveSkeleton(timeline, body, phase),
    startSkeleton,
    peakSkeleton,
    body,
    palette,
    primaryMuscles: animation.primaryMuscles,
    secondaryMuscles: animation.secondaryMuscles,
    workingSides: animation.workingSide ? [SIDES_BY_NAME[animation.workingSide]] : [RIGHT, LEFT],
    isBarefoot: animation.isBarefoot ?? false,
    isHairSwinging: animation.motion.isContinuous ?? false,
  };
}

export function listEquipmentParts({ animation }: Scene, context: FigureContext): Part[] {
  return animation.equipment.flatMap((createParts) => createParts(context));
}
