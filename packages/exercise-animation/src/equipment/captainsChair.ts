import type { PoseContext } from '../figure/FigureContext';
import { offsetPoint } from '../math/vector';
import type { Arm } from '../rig/Skeleton';
import { BACK_CLEARANCE } from './benches';
import type { Equipment, Part } from './Equipment';
import { createHandle, getGripOrder, listArms } from './grips';
import { createPad, PAD_THICKNESS } from './primitives/machineParts';
import { createTube, projectToFloor } from './primitives/tubes';

const BACKREST_X = -BACK_CLEARANCE - PAD_THICKNESS / 2;
const FRAME_X = BACKREST_X - PAD_THICKNESS;
const FRAME_FOOT_X = 44;
/** The distance from the forearm's axis down to the centre line of its pad. */
const ARMREST_DROP = 7;

function createArmrest(context: PoseContext, arm: Arm): Part[] {
  const layer = getGripOrder(context, arm);
  const rear = offsetPoint(arm.lower.origin, { x: -6, y: -ARMREST_DROP });
  const front = offsetPoint(arm.end.origin, { y: -ARMREST_DROP });
  const handleBase = offsetPoint(arm.grip, { y: -ARMREST_DROP });
  return [
    createTube([{ ...rear, x: FRAME_X }, handleBase], { diameter: 4 }),
    createPad(rear, front, { width: 11, layer }),
    createHandle(context, arm),
  ];
}

/** A knee-raise station fitted to an upright figure at x = 0 with level forearms. */
export function createCaptainsChair(): Equipment {
  return (context) => {
    const { pelvis, chest } = context.startSkeleton;
    const arms = listArms(context.startSkeleton);
    const corners = arms.map(({ grip }) => ({ x: FRAME_X, y: chest.origin.y - 8, z: grip.z }));
    const uprights = corners.map((corner) => {
      const base = projectToFloor(corner);
      return createTube([corner, base, { ...base, x: FRAME_FOOT_X }]);
    });
    return [
      ...uprights,
      createTube(corners),
      createPad({ ...pelvis.origin, x: BACKREST_X }, { ...chest.origin, x: BACKREST_X }),
      ...arms.flatMap((arm) => createArmrest(context, arm)),
    ];
  };
}
