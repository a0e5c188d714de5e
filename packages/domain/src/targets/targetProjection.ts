import type { WeighIn } from '../body';
import { addDays, DAYS_PER_WEEK } from '../dates';
import type { Adjustment, DailyTarget } from './dailyTarget';
import {
  computeMinDeficitWeightKg,
  type DeficitRestriction,
  findDeficitRestriction,
  predictRateKgPerWeek,
  type TargetInputs,
} from './targetFormula';

const PROJECTION_WEEK_COUNT = 6;

export interface TargetProjection {
  /** The current weight, then one weight for each week. */
  weights: WeighIn[];
  /** Set when a safety rule stopped a projected loss. */
  restriction: DeficitRestriction | null;
}

function computeFormulaErrorKgPerWeek(inputs: TargetInputs, adjustment: Adjustment | null): number {
  if (!adjustment) return 0;
  const { observedKgPerWeek, previousKcal } = adjustment;
  if (observedKgPerWeek === null) return 0;
  return observedKgPerWeek - predictRateKgPerWeek(inputs, previousKcal);
}

/**
 * Projects the weight when eating `kcal` a day. Maintenance follows the weight from week to week.
 * After an adjustment, the rate that it observed corrects the formula's estimate.
 */
export function projectWeightAtTarget(
  inputs: TargetInputs,
  { kcal, adjustment }: Pick<DailyTarget, 'kcal' | 'adjustment'>,
): TargetProjection {
  const formulaErrorKgPerWeek = computeFormulaErrorKgPerWeek(inputs, adjustment);
  const currentRestriction = findDeficitRestriction(inputs);
  const minWeightKg = currentRestriction
    ? inputs.weightKg
    : computeMinDeficitWeightKg(inputs.profile.heightCm);

  let { weightKg } = inputs;
  let restriction: DeficitRestriction | null = null;
  const weights = [{ date: inputs.date, weightKg }];
  for (let week = 1; week <= PROJECTION_WEEK_COUNT; week += 1) {
    weightKg += predictRateKgPerWeek({ ...inputs, weightKg }, kcal) + formulaErrorKgPerWeek;
    if (weightKg < minWeightKg) {
      weightKg = minWeightKg;
      restriction = currentRestriction ?? 'underweight';
    }
    weights.push({ date: addDays(inputs.date, week * DAYS_PER_WEEK), weightKg });
  }
  return { weights, restriction };
}
