import type { Body } from '../anatomy/Body';
import { samplePose } from '../motion/samplePose';
import type { Timeline } from '../motion/timeline';
import { LEFT, RIGHT, type Skeleton } from './Skeleton';
import { solveArm } from './solveArm';
import { solveLeg } from './solveLeg';
import { solveTrunk } from './solveTrunk';

export function solveSkeleton(timeline: Timeline, body: Body, phase: number): Skeleton {
  const pose = samplePose(timeline, phase);
  const trunk = solveTrunk(pose, body);
  return {
    ...trunk,
    rightArm: solveArm(trunk, pose.rightArm, RIGHT, body),
    leftArm: solveArm(trunk, pose.leftArm, LEFT, body),
    rightLeg: solveLeg(trunk.pelvis, pose.rightLeg, RIGHT, body),
    leftLeg: solveLeg(trunk.pelvis, pose.leftLeg, LEFT, body),
  };
}
