import { getAngleDeg, type Vector } from '../math/vector';
import { listLandmarks } from '../rig/landmarks';
import type { Limb } from '../rig/Skeleton';
import { type Scene, solveScene } from '../scene/scene';

export function formatPosition({ x, y, z }: Vector): string {
  return `(${Math.round(x)}, ${Math.round(y)}, ${Math.round(z)})`;
}

export function getFlexionDeg({ upper, lower }: Limb): number {
  return getAngleDeg(upper.up, lower.up);
}

/** Lists the world position of every landmark, and the flexion of the elbows and knees. */
export function describeJoints(scene: Scene, phase: number): string {
  const { skeleton } = solveScene(scene, phase);
  const positions = listLandmarks(skeleton).map(
    ({ name, center }) => `${name} ${formatPosition(center)}`,
  );
  const flexions = (['rightArm', 'leftArm', 'rightLeg', 'leftLeg'] as const).map(
    (name) => `${name} flexion ${Math.round(getFlexionDeg(skeleton[name]))}°`,
  );
  return [...positions, ...flexions].join(', ');
}
