interface EnergyBalance {
  /** Never negative. */
  kcal: number;
  label: 'left' | 'over';
}

/** Rounds first, so that the three displayed numbers add up. */
export function computeEnergyBalance(eatenKcal: number, targetKcal: number): EnergyBalance {
  const remainingKcal = Math.round(targetKcal) - Math.round(eatenKcal);
  return { kcal: Math.abs(remainingKcal), label: remainingKcal < 0 ? 'over' : 'left' };
}

/** Returns the share of `target` that was eaten. Any amount reaches a target of 0. */
export function computeProgress(eaten: number, target: number): number {
  if (target > 0) return eaten / target;
  return eaten > 0 ? 1 : 0;
}
