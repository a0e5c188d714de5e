const EPLEY_DIVISOR = 30;
// Longer sets measure endurance, and the formula overestimates from them.
const MAX_ESTIMATE_REPS = 15;

/** Epley's formula, in kilograms. Returns `null` outside 1 to `MAX_ESTIMATE_REPS` reps. */
export function estimateOneRepMax(weightKg: number, reps: number): number | null {
  if (reps < 1 || reps > MAX_ESTIMATE_REPS) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / EPLEY_DIVISOR);
}
