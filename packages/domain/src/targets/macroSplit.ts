import { KCAL_PER_GRAM, type Nutrients } from '../nutrition';
import type { DailyTarget } from './dailyTarget';
import { computeDefaultMacros } from './targetFormula';

/**
 * Splits `kcal` into macros. `baseTarget` is the latest target that is not an adjustment. When the
 * user entered it, its protein and its ratio of carbs to fat are kept.
 */
export function computeMacroSplit(
  kcal: number,
  weightKg: number,
  baseTarget: DailyTarget | null,
): Nutrients {
  if (baseTarget?.reason !== 'manual') return computeDefaultMacros(kcal, weightKg);

  const { proteinG, carbsG, fatG } = baseTarget;
  const nonProteinKcal = kcal - proteinG * KCAL_PER_GRAM.protein;
  const baseNonProteinKcal = carbsG * KCAL_PER_GRAM.carbs + fatG * KCAL_PER_GRAM.fat;
  if (nonProteinKcal <= 0 || baseNonProteinKcal === 0) return computeDefaultMacros(kcal, weightKg);

  const factor = nonProteinKcal / baseNonProteinKcal;
  return { kcal, proteinG, carbsG: Math.round(carbsG * factor), fatG: Math.round(fatG * factor) };
}
