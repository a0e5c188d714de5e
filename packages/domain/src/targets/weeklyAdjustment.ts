import { computeSlope, measureCoverage, type TrendPoint } from '../body';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
  toEpochDay,
  toInstant,
} from '../dates';
import type { Profile } from '../profile';
import { applyAdjustmentLimits } from './adjustmentLimits';
import { type Adjustment, type DailyTarget, deriveDailyTargetId } from './dailyTarget';
import { computeMacroSplit } from './macroSplit';
import {
  computeSignedPaceKgPerWeek,
  convertRateToDailyKcal,
  findDeficitRestriction,
} from './targetFormula';

const OBSERVATION_WINDOW_DAYS = 14;

export interface AdjustmentInputs {
  monday: LocalDate;
  profile: Profile;
  /** In time order. It must cover the 14 days before `monday`, and the last weigh-in before it. */
  trend: TrendPoint[];
  previousKcal: number;
  /** The latest target that is not an adjustment. */
  baseTarget: DailyTarget | null;
}

export function getNextMonday(date: LocalDate): LocalDate {
  return addDays(getWeekRange(date).firstDate, DAYS_PER_WEEK);
}

/** Returns the points of the 14 days before `monday`. */
export function selectObservedPoints(trend: TrendPoint[], monday: LocalDate): TrendPoint[] {
  const firstDate = addDays(monday, -OBSERVATION_WINDOW_DAYS);
  return trend.filter(({ date }) => date >= firstDate && date < monday);
}

/** Returns the change that would bring the observed rate to the pace, before any limit. */
export function computeCorrectionKcal({
  paceKgPerWeek,
  observedKgPerWeek,
}: Pick<Adjustment, 'paceKgPerWeek' | 'observedKgPerWeek'>): number {
  if (observedKgPerWeek === null) return 0;
  return Math.round(convertRateToDailyKcal(paceKgPerWeek - observedKgPerWeek));
}

// The raw weights are fitted, because the trend lags and would push the target too low.
function computeObservedKgPerWeek(points: TrendPoint[]): number | null {
  if (!measureCoverage(points).isSufficient) return null;
  return computeSlope(
    points.map(({ date, weightKg }) => ({ x: toEpochDay(date) / DAYS_PER_WEEK, y: weightKg })),
  );
}

/**
 * Returns the target from `monday` on. With too few weigh-ins it returns `null`, unless a deficit
 * restriction raises the target.
 */
export function computeWeeklyAdjustment({
  monday,
  profile,
  trend,
  previousKcal,
  baseTarget,
}: AdjustmentInputs): DailyTarget | null {
  const observedKgPerWeek = computeObservedKgPerWeek(selectObservedPoints(trend, monday));
  const lastPoint = trend.filter(({ date }) => date < monday).at(-1);
  const inputs = { profile, weightKg: lastPoint?.trendKg ?? profile.startWeightKg, date: monday };
  const rates = { paceKgPerWeek: computeSignedPaceKgPerWeek(inputs), observedKgPerWeek };
  const proposedKcal = previousKcal + computeCorrectionKcal(rates);
  const { kcal, limit } = applyAdjustmentLimits(proposedKcal, previousKcal, inputs);
  const isRaisedByRestriction = limit === findDeficitRestriction(inputs);
  if (observedKgPerWeek === null && !isRaisedByRestriction) return null;

  return {
    ...computeMacroSplit(kcal, inputs.weightKg, baseTarget),
    id: deriveDailyTargetId(monday, 'weeklyAdjust'),
    date: monday,
    // The start of the day, so that a target that the user sets on that day wins on every device.
    setAt: toInstant({ date: monday, time: '00:00' }, profile.timeZone),
    reason: 'weeklyAdjust',
    adjustment: { previousKcal, ...rates, ...(limit && { limit }) },
  };
}
