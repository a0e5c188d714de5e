import { offsetPoint, X_AXIS } from '../math/vector';
import type { Equipment } from './Equipment';
import { createHeldBar, getGripCenter } from './grips';
import { createPost } from './primitives/tubes';

const BAR_LENGTH = 116;
const POST_OVERHANG = 6;
const POST_STYLE = { diameter: 4.5, footWidth: 36, footAxis: X_AXIS };

/** A bar between two uprights, through both hands, which must not move. */
export function createLowBar(): Equipment {
  return (context) => {
    const top = offsetPoint(getGripCenter(context.startSkeleton), { y: POST_OVERHANG });
    const farTop = offsetPoint(top, { z: -BAR_LENGTH / 2 });
    const nearTop = offsetPoint(top, { z: BAR_LENGTH / 2 });
    return [
      ...createPost(farTop, POST_STYLE),
      ...createHeldBar(context, { length: BAR_LENGTH, layer: 'overLegs' }),
      ...createPost(nearTop, { ...POST_STYLE, layer: 'foreground' }),
    ];
  };
}
