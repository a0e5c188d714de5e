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
import { computeSignedPaceKgPerWeek, convertRateToDailyKcal } from './targetFormula';

const OBSERVATION_WINDOW_DAYS = 14;

export interface AdjustmentInputs {
  monday: LocalDate;
  profile: Profile;
  /** In time order. It must cover the 14 days before `monday`. */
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
export function computeCorrectionKcal(
  rates: Pick<Adjustment, 'paceKgPerWeek' | 'observedKgPerWeek'>,
): number {
  return Math.round(convertRateToDailyKcal(rates.paceKgPerWeek - rates.observedKgPerWeek));
}

// The raw weights are fitted, because the trend lags and would push the target too low.
function computeObservedKgPerWeek(points: TrendPoint[]): number | null {
  if (!measureCoverage(points).isSufficient) return null;
  return computeSlope(
    points.map(({ date, weightKg }) => ({ x: toEpochDay(date) / DAYS_PER_WEEK, y: weightKg })),
  );
}

/** Returns the target from `monday` on, or `null` when there are too few weigh-ins. */
export function computeWeeklyAdjustment({
  monday,
  profile,
  trend,
  previousKcal,
  baseTarget,
}: AdjustmentInputs): DailyTarget | null {
  const points = selectObservedPoints(trend, monday);
  const observedKgPerWeek = computeObservedKgPerWeek(points);
  const lastPoint = points.at(-1);
  if (observedKgPerWeek === null || !lastPoint) return null;

  const inputs = { profile, weightKg: lastPoint.trendKg, date: monday };
  const rates = { paceKgPerWeek: computeSignedPaceKgPerWeek(inputs), observedKgPerWeek };
  const proposedKcal = previousKcal + computeCorrectionKcal(rates);
  const { kcal, limit } = applyAdjustmentLimits(proposedKcal, previousKcal, inputs);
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
