import {
  type AdjustmentLimit,
  type DeficitRestriction,
  MAX_FORMULA_DEVIATION_KCAL,
  MAX_WEEKLY_CHANGE_KCAL,
} from '@workout-meal-log/domain/targets';

import type { Formatter } from '../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../formatting/quantityFormatter';

const STEADY_RATE_KG_PER_WEEK = 0.005;

export const RESTRICTION_EXPLANATIONS: Record<DeficitRestriction, string> = {
  underage: 'Under 18 your body is still growing, so the app plans no calorie deficit.',
  underweight: 'The app plans no calorie deficit below a body mass index of 18.5.',
};

export const LIMIT_EXPLANATIONS: Record<AdjustmentLimit, string> = {
  ...RESTRICTION_EXPLANATIONS,
  weeklyChange: `Your target moves at most ${MAX_WEEKLY_CHANGE_KCAL}${NO_BREAK_SPACE}kcal a week, so that one unusual week can’t swing it.`,
  formulaRange: `Adjustments stay within ${MAX_FORMULA_DEVIATION_KCAL}${NO_BREAK_SPACE}kcal of the estimate for your body, activity and pace.`,
  floor: 'This is the lowest daily target that the app sets for you.',
};

export function describeObservedRate(rateKgPerWeek: number, { formatWeight }: Formatter): string {
  if (Math.abs(rateKgPerWeek) < STEADY_RATE_KG_PER_WEEK) return 'Weight held steady';
  const weightText = formatWeight(Math.abs(rateKgPerWeek), { fractionDigits: 2 });
  return `${rateKgPerWeek < 0 ? 'Lost' : 'Gained'} ${weightText} a week`;
}
