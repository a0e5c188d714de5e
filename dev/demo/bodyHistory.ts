import { draftCreate } from '@workout-meal-log/domain/changes';
import { countDaysBetween, getWeekdayIndex, type LocalDate } from '@workout-meal-log/domain/dates';
import { deriveId } from '@workout-meal-log/domain/fields';
import { type Profile, PROFILE_ID } from '@workout-meal-log/domain/profile';
import { computeFormulaTarget, deriveDailyTargetId } from '@workout-meal-log/domain/targets';
import { round } from 'es-toolkit';

import type { DemoBatch, DemoContext } from './DemoContext';

const START_WEIGHT_KG = 91;
const LOSS_KG_PER_DAY = 0.064;

function buildOnboarding({ firstDate: date, timeZone, getInstantNear }: DemoContext): DemoBatch {
  const createdAt = getInstantNear(date, '06:00', 0);
  const profile: Profile = {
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
  const targetDraft = draftCreate('dailyTarget', {
    ...computeFormulaTarget({ profile, weightKg: START_WEIGHT_KG, date }),
    id: deriveDailyTargetId(date, 'formula'),
    date,
    setAt: createdAt,
    reason: 'formula',
    adjustment: null,
  });
  return { createdAt, actor: 'user', drafts: [draftCreate('profile', profile), targetDraft] };
}

function buildWeighIn(context: DemoContext, date: LocalDate): DemoBatch {
  const lossKg = countDaysBetween(context.firstDate, date) * LOSS_KG_PER_DAY;
  const noiseKg = context.getRandomInteger(-5, 5) / 10;
  const isMonday = getWeekdayIndex(date) === 0;
  const measuredAt = context.getInstantNear(date, '07:35', 10);
  const draft = draftCreate('bodyMetric', {
    id: deriveId('demoWeighIn', date),
    date,
    measuredAt,
    weightKg: round(START_WEIGHT_KG - lossKg + noiseKg, 1),
    waistCm: isMonday ? round(97 - 0.9 * lossKg, 1) : null,
    bodyFatPct: isMonday ? round(26 - 0.6 * lossKg, 1) : null,
    source: 'app',
  });
  return { createdAt: measuredAt, actor: 'user', drafts: [draft] };
}

export function buildBodyHistory(context: DemoContext): DemoBatch[] {
  // About one morning in seven has no weigh-in.
  const weighInDates = context.dates.filter(() => context.getRandomInteger(1, 7) > 1);
  return [buildOnboarding(context), ...weighInDates.map((date) => buildWeighIn(context, date))];
}
