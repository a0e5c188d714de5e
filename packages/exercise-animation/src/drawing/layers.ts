import type { Shape } from './Shape';

/** Draw orders from back to front. The gaps leave room for parts that attach to a limb. */
export const LAYER_ORDERS = {
  floor: 0,
  shadow: 5,
  background: 10,
  farArm: 20,
  seat: 25,
  farLeg: 30,
  support: 40,
  behindTorso: 44,
  torso: 50,
  head: 55,
  overTorso: 60,
  betweenLegs: 65,
  nearLeg: 70,
  overLegs: 80,
  nearArm: 90,
  foreground: 100,
};

export type LayerName = keyof typeof LAYER_ORDERS;

/** Layers of equal `order` are drawn in the order in which they were listed. */
export interface Layer {
  order: number;
  shapes: Shape[];
}
