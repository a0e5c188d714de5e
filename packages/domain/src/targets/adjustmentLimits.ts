import { clamp } from 'es-toolkit';

import type { ValueRange } from '../units';
import type { AdjustmentLimit } from './dailyTarget';
import {
  CALORIE_FLOOR_KCAL,
  computeFormulaTarget,
  findDeficitRestriction,
  type TargetInputs,
} from './targetFormula';

export const MAX_WEEKLY_CHANGE_KCAL = 150;
export const MAX_FORMULA_DEVIATION_KCAL = 750;

interface LimitRule extends ValueRange {
  limit: AdjustmentLimit;
}

interface LimitedKcal {
  kcal: number;
  limit?: AdjustmentLimit;
}

/** Returns the rules in the order in which they apply; a later rule overrides an earlier one. */
function listLimitRules(previousKcal: number, inputs: TargetInputs): LimitRule[] {
  const { profile } = inputs;
  const formulaKcal = computeFormulaTarget(inputs).kcal;
  const maintenanceKcal = computeFormulaTarget({
    ...inputs,
    profile: { ...profile, goal: 'maintain' },
  }).kcal;
  const restriction = findDeficitRestriction(inputs);
  return [
    {
      limit: 'weeklyChange',
      min: previousKcal - MAX_WEEKLY_CHANGE_KCAL,
      max: previousKcal + MAX_WEEKLY_CHANGE_KCAL,
    },
    {
      // A target that is already outside the range may stay there, but moves no further out.
      limit: 'formulaRange',
      min: Math.min(previousKcal, formulaKcal - MAX_FORMULA_DEVIATION_KCAL),
      max: Math.max(previousKcal, formulaKcal + MAX_FORMULA_DEVIATION_KCAL),
    },
    ...(restriction ? [{ limit: restriction, min: maintenanceKcal, max: Infinity }] : []),
    { limit: 'floor', min: CALORIE_FLOOR_KCAL[profile.sex], max: Infinity },
  ];
}

/** Applies the safety rules to `proposedKcal`, and names the last rule that changed the value. */
export function applyAdjustmentLimits(
  proposedKcal: number,
  previousKcal: number,
  inputs: TargetInputs,
): LimitedKcal {
  let result: LimitedKcal = { kcal: proposedKcal };
  for (const { limit, min, max } of listLimitRules(previousKcal, inputs)) {
    const kcal = clamp(result.kcal, min, max);
    if (kcal !== result.kcal) result = { kcal, limit };
  }
  return result;
}
