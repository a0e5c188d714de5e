import { type BodyMetric, computeWeightTrend, type WeighIn } from '@workout-meal-log/domain/body';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { DAYS_PER_WEEK, getWeekdayIndex, type LocalDate } from '@workout-meal-log/domain/dates';
import { deriveId } from '@workout-meal-log/domain/fields';
import { type Profile, PROFILE_ID } from '@workout-meal-log/domain/profile';
import {
  computeFormulaTarget,
  computeWeeklyAdjustment,
  type DailyTarget,
  deriveDailyTargetId,
  predictRateKgPerWeek,
} from '@workout-meal-log/domain/targets';
import { round } from 'es-toolkit';

import type { DemoBatch, DemoContext } from './DemoContext';

const START_WEIGHT_KG = 92.4;

function buildProfile(timeZone: string): Profile {
  return {
    id: PROFILE_ID,
    units: 'metric',
    sex: 'male',
    figure: 'male',
    heightCm: 180,
    birthYear: 1993,
    startWeightKg: START_WEIGHT_KG,
    goal: 'lose',
    paceKgPerWeek: 0.5,
    activity: 'moderate',
    targetMode: 'followWeight',
    timeZone,
  };
}

function buildFirstTarget(
  { firstDate: date, getInstantNear }: DemoContext,
  profile: Profile,
): DailyTarget {
  return {
    ...computeFormulaTarget({ profile, weightKg: START_WEIGHT_KG, date }),
    id: deriveDailyTargetId(date, 'formula'),
    date,
    setAt: getInstantNear(date, '06:00', 0),
    reason: 'formula',
    adjustment: null,
  };
}

function buildWeighIn(
  context: DemoContext,
  date: LocalDate,
  trueWeightKg: number,
): BodyMetric & WeighIn {
  const lossKg = START_WEIGHT_KG - trueWeightKg;
  const noiseKg = context.getRandomInteger(-32, 32) / 100;
  const isMonday = getWeekdayIndex(date) === 0;
  return {
    id: deriveId('demoWeighIn', date),
    date,
    measuredAt: context.getInstantNear(date, '07:35', 10),
    weightKg: round(trueWeightKg + noiseKg, 1),
    waistCm: isMonday ? round(98 - 0.9 * lossKg + noiseKg, 1) : null,
    bodyFatPct: isMonday ? round(26.5 - 0.6 * (lossKg - noiseKg), 1) : null,
    source: 'app',
  };
}

/** Simulates a user who eats at the target, which the real rule adjusts each Monday. */
export function buildBodyHistory(context: DemoContext): DemoBatch[] {
  const profile = buildProfile(context.timeZone);
  const baseTarget = buildFirstTarget(context, profile);
  const onboardingDrafts = [
    draftCreate('profile', profile),
    draftCreate('dailyTarget', baseTarget),
  ];
  const batches: DemoBatch[] = [
    { createdAt: baseTarget.setAt, actor: 'user', drafts: onboardingDrafts },
  ];
  const weighIns: WeighIn[] = [];
  let targetKcal = baseTarget.kcal;
  let weightKg = START_WEIGHT_KG;

  function adjustTarget(monday: LocalDate): void {
    const trend = computeWeightTrend(weighIns);
    const target = computeWeeklyAdjustment({
      monday,
      profile,
      trend,
      previousKcal: targetKcal,
      baseTarget,
    });
    if (!target) return;
    targetKcal = target.kcal;
    const createdAt = context.getInstantNear(monday, '07:20', 0);
    batches.push({ createdAt, actor: 'coach', drafts: [draftCreate('dailyTarget', target)] });
  }

  function addWeighIn(date: LocalDate): void {
    const metric = buildWeighIn(context, date, weightKg);
    weighIns.push(metric);
    batches.push({
      createdAt: metric.measuredAt,
      actor: 'user',
      drafts: [draftCreate('bodyMetric', metric)],
    });
  }

  for (const date of context.dates) {
    if (getWeekdayIndex(date) === 0) adjustTarget(date);
    // About one morning in seven has no weigh-in.
    if (context.getRandomInteger(1, 7) > 1) addWeighIn(date);
    weightKg += predictRateKgPerWeek({ profile, weightKg, date }, targetKcal) / DAYS_PER_WEEK;
  }
  return batches;
}
