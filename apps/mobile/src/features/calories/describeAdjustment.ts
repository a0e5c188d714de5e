import {
  type Adjustment,
  type AdjustmentLimit,
  MAX_FORMULA_DEVIATION_KCAL,
  MAX_WEEKLY_CHANGE_KCAL,
} from '@workout-meal-log/domain/targets';

import type { Formatter } from '../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../formatting/quantityFormatter';

const STEADY_RATE_KG_PER_WEEK = 0.005;

/** Why a safety rule overrides the user's pace. */
export const LIMIT_EXPLANATIONS: Record<AdjustmentLimit, string> = {
  underage: 'Under 18 your body is still growing, so the app plans no calorie deficit.',
  underweight: 'The app plans no calorie deficit below a body mass index of 18.5.',
  weeklyChange: `Your target moves at most ${MAX_WEEKLY_CHANGE_KCAL}${NO_BREAK_SPACE}kcal a week, so that one unusual week can’t swing it.`,
  formulaRange: `Adjustments stay within ${MAX_FORMULA_DEVIATION_KCAL}${NO_BREAK_SPACE}kcal of the estimate for your body, activity and pace.`,
  floor: 'The app sets no lower target, so you may lose weight more slowly than your pace.',
};

export function describeAdjustment(
  { observedKgPerWeek: rateKgPerWeek }: Adjustment,
  { formatWeight }: Formatter,
): string {
  if (rateKgPerWeek === null) return 'Raised to maintenance';
  if (Math.abs(rateKgPerWeek) < STEADY_RATE_KG_PER_WEEK) return 'Weight held steady';
  const weightText = formatWeight(Math.abs(rateKgPerWeek), { fractionDigits: 2 });
  return `${rateKgPerWeek < 0 ? 'Lost' : 'Gained'} ${weightText} a week`;
}
