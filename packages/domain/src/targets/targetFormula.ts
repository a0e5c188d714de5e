import { DAYS_PER_WEEK, type LocalDate } from '../dates';
import { KCAL_PER_GRAM, type Nutrients } from '../nutrition';
import type { Profile } from '../profile';

export const CALORIE_FLOOR_KCAL = { male: 1500, female: 1200 };

const KCAL_PER_KG = 7700;
const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  veryActive: 1.9,
};
const MIN_DEFICIT_AGE_YEARS = 18;
const MIN_DEFICIT_BMI = 18.5;
const CM_PER_M = 100;
const PROTEIN_G_PER_KG = 1.8;
const FAT_ENERGY_SHARE = 0.3;

export interface TargetInputs {
  profile: Pick<Profile, 'sex' | 'heightCm' | 'birthYear' | 'goal' | 'paceKgPerWeek' | 'activity'>;
  /** The trend weight, or `startWeightKg` before the first weigh-in. */
  weightKg: number;
  date: LocalDate;
}

export type DeficitRestriction = 'underage' | 'underweight';

function computeAgeYears({ profile, date }: TargetInputs): number {
  return new Date(date).getUTCFullYear() - profile.birthYear;
}

/** Returns the weight below which no calorie deficit is computed. */
export function computeMinDeficitWeightKg(heightCm: number): number {
  return MIN_DEFICIT_BMI * (heightCm / CM_PER_M) ** 2;
}

/** Returns the daily energy that changes weight by `rateKgPerWeek`. Both are signed. */
export function convertRateToDailyKcal(rateKgPerWeek: number): number {
  return (rateKgPerWeek * KCAL_PER_KG) / DAYS_PER_WEEK;
}

/** Returns the reason why no calorie deficit is computed, if there is one. */
export function findDeficitRestriction(inputs: TargetInputs): DeficitRestriction | null {
  if (computeAgeYears(inputs) < MIN_DEFICIT_AGE_YEARS) return 'underage';
  const minWeightKg = computeMinDeficitWeightKg(inputs.profile.heightCm);
  return inputs.weightKg < minWeightKg ? 'underweight' : null;
}

/** Returns the pace that targets aim for. A loss is negative. */
export function computeSignedPaceKgPerWeek(inputs: TargetInputs): number {
  const { goal, paceKgPerWeek } = inputs.profile;
  if (goal === 'gain') return paceKgPerWeek;
  if (goal === 'lose' && findDeficitRestriction(inputs) === null) return -paceKgPerWeek;
  return 0;
}

/** Multiplies the Mifflin-St Jeor resting energy by the activity factor. */
function computeMaintenanceKcal(inputs: TargetInputs): number {
  const { profile, weightKg } = inputs;
  const sexOffsetKcal = profile.sex === 'male' ? 5 : -161;
  const restingKcal =
    10 * weightKg + 6.25 * profile.heightCm - 5 * computeAgeYears(inputs) + sexOffsetKcal;
  return restingKcal * ACTIVITY_FACTORS[profile.activity];
}

/** Returns the signed weight change that the formula predicts for a daily intake of `kcal`. */
export function predictRateKgPerWeek(inputs: TargetInputs, kcal: number): number {
  return ((kcal - computeMaintenanceKcal(inputs)) * DAYS_PER_WEEK) / KCAL_PER_KG;
}

/** Splits `kcal` into macros. Protein shrinks when protein and fat alone would exceed `kcal`. */
export function computeDefaultMacros(kcal: number, weightKg: number): Nutrients {
  const fatG = Math.round((kcal * FAT_ENERGY_SHARE) / KCAL_PER_GRAM.fat);
  const nonFatKcal = kcal - fatG * KCAL_PER_GRAM.fat;
  const maxProteinG = Math.floor(nonFatKcal / KCAL_PER_GRAM.protein);
  const proteinG = Math.round(weightKg * PROTEIN_G_PER_KG);
  if (proteinG >= maxProteinG) return { kcal, proteinG: maxProteinG, carbsG: 0, fatG };

  const carbsG = Math.round((nonFatKcal - proteinG * KCAL_PER_GRAM.protein) / KCAL_PER_GRAM.carbs);
  return { kcal, proteinG, carbsG, fatG };
}

export function computeFormulaTarget(inputs: TargetInputs): Nutrients {
  const paceKcal = convertRateToDailyKcal(computeSignedPaceKgPerWeek(inputs));
  const formulaKcal = Math.round(computeMaintenanceKcal(inputs) + paceKcal);
  const kcal = Math.max(formulaKcal, CALORIE_FLOOR_KCAL[inputs.profile.sex]);
  return computeDefaultMacros(kcal, inputs.weightKg);
}
