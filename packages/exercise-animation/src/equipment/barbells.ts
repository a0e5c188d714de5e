import type { PoseContext } from '../figure/FigureContext';
import { addScaled, getDirection, offsetPoint, type Vector, X_AXIS } from '../math/vector';
import type { Equipment, Part, PartStyle } from './Equipment';
import { createHeldBar, getBarOrder, getGripCenter, getGripOrder, listArms } from './grips';
import { createCylinder, createRod } from './primitives/cylinders';
import { createPlate, PLATE_RADIUS } from './primitives/machineParts';
import { createPost, createTube, FLOOR_TUBE_HEIGHT } from './primitives/tubes';

const BARBELL_SHAFT_LENGTH = 134;
const EZ_SHAFT_LENGTH = 82;
const EZ_BEND_DEPTH = 3.5;
const PLATE_THICKNESS = 6;
const SLEEVE = { radius: 2.3, length: 14, material: 'steel' } as const;
const SMITH_RAIL_OFFSET = 58;
const SMITH_HEIGHT = 195;
const SMITH_FRAME_DEPTH = 30;

interface BarbellOptions extends Pick<PartStyle, 'layer'> {
  plateRadius?: number;
}

function createLoad({ skeleton }: PoseContext, shaftLength: number, radius: number): Part[] {
  const axis = getDirection(skeleton.leftArm.grip, skeleton.rightArm.grip);
  const center = getGripCenter(skeleton);
  const plateOffset = (shaftLength + PLATE_THICKNESS) / 2;
  const sleeveOffset = plateOffset + (PLATE_THICKNESS + SLEEVE.length) / 2;
  const plate = { axis, radius, length: PLATE_THICKNESS };
  return [
    createCylinder(addScaled(center, axis, -sleeveOffset), { ...SLEEVE, axis }),
    createPlate(addScaled(center, axis, -plateOffset), plate),
    createPlate(addScaled(center, axis, plateOffset), { ...plate, layer: 'foreground' }),
    createCylinder(addScaled(center, axis, sleeveOffset), { ...SLEEVE, axis, layer: 'foreground' }),
  ];
}

/** A barbell through both hands. `layer` applies to the part of the bar between them. */
export function createBarbell({
  plateRadius = PLATE_RADIUS,
  layer,
}: BarbellOptions = {}): Equipment {
  return (context) => [
    ...createHeldBar(context, { length: BARBELL_SHAFT_LENGTH, layer }),
    ...createLoad(context, BARBELL_SHAFT_LENGTH, plateRadius),
  ];
}

/** A short cambered bar. The hands must be at most 25 cm from its centre. */
export function createEzBar({ plateRadius = 13, layer }: BarbellOptions = {}): Equipment {
  return (context) => {
    const center = getGripCenter(context.skeleton);
    const style = { diameter: 2.8, material: 'steel' } as const;
    const halves = listArms(context.skeleton).flatMap((arm) => {
      const getPoint = (from: Vector, offset: number, depth = 0): Vector =>
        addScaled(offsetPoint(from, { z: offset * arm.side }), arm.end.up, depth);
      const inner = getPoint(arm.grip, -7, EZ_BEND_DEPTH / 2);
      const outer = [
        inner,
        getPoint(arm.grip, 7, -EZ_BEND_DEPTH / 2),
        getPoint(arm.grip, 12),
        getPoint(center, EZ_SHAFT_LENGTH / 2),
      ];
      return [
        createTube(outer, { ...style, layer: getGripOrder(context, arm) }),
        createTube([getPoint(center, 0, -EZ_BEND_DEPTH / 2), inner], {
          ...style,
          layer: layer ?? getBarOrder(context),
        }),
      ];
    });
    return [...halves, ...createLoad(context, EZ_SHAFT_LENGTH, plateRadius)];
  };
}

/** A barbell on vertical rails, which stand where the hands start. Keep the hands' x constant. */
export function createSmithMachine({ plateRadius = 18, layer }: BarbellOptions = {}): Equipment {
  const createBarbellParts = createBarbell({ plateRadius, layer });
  return (context) => {
    const { x } = getGripCenter(context.startSkeleton);
    const { y } = getGripCenter(context.skeleton);
    const getTop = (z: number): Vector => ({ x, y: SMITH_HEIGHT, z });
    const createRail = (z: number, style: PartStyle): Part[] => [
      createRod({ x, y: 20, z }, getTop(z), style),
      ...createPost(
        { x, y: 20, z },
        { footAxis: X_AXIS, footWidth: 2 * SMITH_FRAME_DEPTH, ...style },
      ),
      createTube(
        [
          { x, y: y - 7, z },
          { x, y: y + 7, z },
        ],
        style,
      ),
    ];
    const createUpright = (z: number): Part =>
      createTube([
        getTop(z),
        { x: x - SMITH_FRAME_DEPTH, y: SMITH_HEIGHT, z },
        { x: x - SMITH_FRAME_DEPTH, y: FLOOR_TUBE_HEIGHT, z },
      ]);
    return [
      createUpright(-SMITH_RAIL_OFFSET),
      createUpright(SMITH_RAIL_OFFSET),
      ...createRail(SMITH_RAIL_OFFSET, { layer: 'foreground' }),
      createTube([getTop(-SMITH_RAIL_OFFSET), getTop(SMITH_RAIL_OFFSET)], { layer: 'foreground' }),
      ...createBarbellParts(context),
      ...createRail(-SMITH_RAIL_OFFSET, { layer: 'background' }),
    ];
  };
}
