import type { BodyMetric } from '@workout-meal-log/domain/body';
import { type Instant, type LocalTime, toLocalDateTime } from '@workout-meal-log/domain/dates';
import {
  createTotalLabel,
  type FoodEntry,
  getTotalWeightG,
  type Nutrients,
  pickNutrients,
  scaleNutrients,
} from '@workout-meal-log/domain/nutrition';
import { computePace } from '@workout-meal-log/domain/routes';
import { computeAsleepMin, hasSleepStages, type SleepNight } from '@workout-meal-log/domain/sleep';
import { mapValues, pick, round } from 'es-toolkit';

import { describeAttribution, type UserLog, type WorkoutHeader } from '../../logTools';
import { createPaceView, formatDistance, formatLength, formatWeight } from './quantities';

function getLocalTime(instant: Instant, { timeZone }: UserLog): LocalTime {
  return toLocalDateTime(instant, timeZone).time;
}

export function createNutrientsView(nutrients: Nutrients): Nutrients {
  const roundedValues = mapValues(pickNutrients(nutrients), (value) => round(value, 1));
  return { ...roundedValues, kcal: Math.round(nutrients.kcal) };
}

/** Stored items describe a portion factor of 1; the views describe what was eaten. */
function createItemViews({ items, portionFactor }: FoodEntry): object[] {
  return items.map((item) => ({
    name: item.name,
    portion: createTotalLabel({ ...item, portionFactor, portionWeightG: item.weightG }),
    grams: item.weightG && Math.round(item.weightG * portionFactor),
    ...createNutrientsView(scaleNutrients(item, portionFactor)),
  }));
}

export function createFoodView(entry: FoodEntry, log: UserLog): object {
  const weightG = getTotalWeightG(entry);
  return {
    ...pick(entry, ['id', 'date', 'meal', 'description']),
    time: getLocalTime(entry.eatenAt, log),
    portion: createTotalLabel(entry),
    grams: weightG && Math.round(weightG),
    ...createNutrientsView(entry),
    foods: entry.items.length > 0 ? createItemViews(entry) : null,
  };
}

export function createBodyMetricView(metric: BodyMetric, log: UserLog): object {
  return {
    ...pick(metric, ['id', 'date']),
    time: getLocalTime(metric.measuredAt, log),
    weight: formatWeight(metric.weightKg, log.units),
    waist: formatLength(metric.waistCm, log.units),
    bodyFatPct: metric.bodyFatPct && round(metric.bodyFatPct, 1),
  };
}

export function createNightView(night: SleepNight, log: UserLog): object {
  return {
    id: night.id,
    wakeDate: night.date,
    bedtime: getLocalTime(night.start, log),
    wakeTime: getLocalTime(night.end, log),
    asleepMin: computeAsleepMin(night),
    ...(hasSleepStages(night) && pick(night, ['deepMin', 'lightMin', 'remMin', 'awakeMin'])),
    sourceName: night.sourceName,
  };
}

export function createWorkoutHeaderView(workout: WorkoutHeader, log: UserLog): object {
  return {
    ...pick(workout, ['id', 'date', 'title', 'type']),
    startTime: getLocalTime(workout.startedAt, log),
    durationSec: workout.durationSec,
    distance: formatDistance(workout.distanceM, log.units),
    ...createPaceView(workout.type, computePace(workout.durationSec, workout.distanceM), log.units),
    kcal: workout.kcal && Math.round(workout.kcal),
    completedPlanId: workout.plannedId,
    sourceName: workout.sourceName,
    attribution: describeAttribution([workout]),
  };
}
