import type { Section } from '../anatomy/Body';
import { createRing, type Loft } from '../contour/loft';
import { type Camera, projectTransform } from '../math/camera';
import { smoothstep } from '../math/scalar';
import { mixTransforms, setOrigin, type Transform } from '../math/transform';
import { addScaled, getDotProduct, getMidpoint, subtractVectors } from '../math/vector';
import { SPINE_HEIGHTS } from '../rig/dimensions';
import type { Arm, Skeleton } from '../rig/Skeleton';
import type { FigureContext } from './FigureContext';

/** The heights between which the cross-sections blend from the previous bone to the named one. */
const BLEND_HEIGHTS = {
  lumbar: { start: 2, end: 21 },
  chest: { start: 19, end: 40 },
  head: { start: 54, end: 68 },
};

/** The fraction of the shoulder joints' lift that the shoulder line follows. */
const SHOULDER_LINE_LIFT = 0.6;
const RAISED_ARM_WIDENING = 1.4;

/** Returns `bone` in view space, with its origin moved down to where the hips would be. */
function createBindTransform(camera: Camera, bone: Transform, height: number): Transform {
  return projectTransform(camera, setOrigin(bone, addScaled(bone.origin, bone.up, -height)));
}

/** Raised arms lift and widen the shoulder girdle, and flexed hips flatten the seat. */
function deformProfile(profile: Section[], skeleton: Skeleton): Section[] {
  const { pelvis, chest, rightArm, leftArm, rightLeg, leftLeg } = skeleton;
  const shoulders = getMidpoint(rightArm.upper.origin, leftArm.upper.origin);
  const lift =
    SHOULDER_LINE_LIFT * getDotProduct(subtractVectors(shoulders, chest.origin), chest.up);
  const getWidening = (arm: Arm): number =>
    RAISED_ARM_WIDENING * smoothstep(-0.6, 0.7, getDotProduct(arm.upper.up, chest.up));
  const rightWidening = getWidening(rightArm);
  const leftWidening = getWidening(leftArm);
  const thighAxis = getMidpoint(rightLeg.upper.up, leftLeg.upper.up);
  const hipFlexion = smoothstep(-0.9, -0.2, getDotProduct(thighAxis, pelvis.up));

  return profile.map((section) => {
    const { distance, front, back, lateral, medial } = section;
    if (distance < 0) {
      return {
        distance: distance * (1 - 0.2 * hipFlexion),
        front,
        back: back * (1 - 0.1 * hipFlexion),
        lateral,
        medial,
      };
    }
    const girdleWeight = smoothstep(34, 47, distance) * smoothstep(59, 53, distance);
    if (girdleWeight === 0) return section;
    return {
      distance: distance + lift * girdleWeight,
      front,
      back,
      lateral: lateral + rightWidening * girdleWeight,
      medial: medial + leftWidening * girdleWeight,
    };
  });
}

export function createTorsoLoft({ body, camera, skeleton }: FigureContext): Loft {
  const pelvis = projectTransform(camera, skeleton.pelvis);
  const lumbar = createBindTransform(camera, skeleton.lumbar, SPINE_HEIGHTS.lumbar);
  const chest = createBindTransform(camera, skeleton.chest, SPINE_HEIGHTS.shoulders);
  const head = createBindTransform(camera, skeleton.head, SPINE_HEIGHTS.chin);

  function blendBones(height: number): Transform {
    const getWeight = ({ start, end }: typeof BLEND_HEIGHTS.head): number =>
      smoothstep(start, end, height);
    if (height <= BLEND_HEIGHTS.lumbar.end)
      return mixTransforms(pelvis, lumbar, getWeight(BLEND_HEIGHTS.lumbar));
    if (height <= BLEND_HEIGHTS.chest.end)
      return mixTransforms(lumbar, chest, getWeight(BLEND_HEIGHTS.chest));
    return mixTransforms(chest, head, getWeight(BLEND_HEIGHTS.head));
  }

  return deformProfile(body.profiles.torso, skeleton).map((section) =>
    createRing(section, blendBones(section.distance)),
  );
}
