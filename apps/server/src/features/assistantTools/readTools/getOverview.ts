import { getWeekday } from '@workout-meal-log/domain/planner';
import type { Profile } from '@workout-meal-log/domain/profile';
import { selectOneNightPerDate } from '@workout-meal-log/domain/sleep';
import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';

import {
  readCurrentWeight,
  readNutritionBalance,
  readOpenPlans,
  readRowsOfDate,
  readWorkoutHeaders,
  type UserLog,
} from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { createNightView, createNutrientsView, createWorkoutHeaderView } from '../views/entryViews';
import { formatLength, formatWeight } from '../views/quantities';
import { createPlanHeaderView } from '../views/trainingViews';

const RECENT_WORKOUT_COUNT = 5;
const COMING_PLAN_COUNT = 7;

function createProfileView(profile: Profile): object {
  const { units, goal } = profile;
  return {
    ...pick(profile, ['units', 'sex', 'birthYear', 'activity', 'goal']),
    goalChangePerWeek: goal === 'maintain' ? null : formatWeight(profile.paceKgPerWeek, units),
    height: formatLength(profile.heightCm, units),
    startWeight: formatWeight(profile.startWeightKg, units),
  };
}

async function readWeightView(log: UserLog): Promise<object | null> {
  const weight = await readCurrentWeight(log);
  if (!weight) return null;
  return {
    lastWeighInDate: weight.date,
    lastWeighIn: formatWeight(weight.weightKg, log.units),
    trend: formatWeight(weight.trendKg, log.units),
    trendChangePerWeek: formatWeight(weight.rateKgPerWeek, log.units),
  };
}

export const getOverviewTool = defineReadTool({
  name: 'get_overview',
  title: 'Get profile and today',
  description:
    'Start here. Returns today’s date and time in the user’s time zone, their profile and units, today’s calorie and macro target with what is eaten and what remains (kcal and grams), the weight trend, last night’s sleep, and the latest and the next planned workouts with their ids.',
  inputSchema: z.strictObject({}),
  async read(_input, log) {
    const { today, localTime, timeZone, profile } = log;
    const [balance, weight, nights, workouts, plans] = await Promise.all([
      readNutritionBalance(log, today),
      readWeightView(log),
      readRowsOfDate(log, 'sleepNight', today),
      readWorkoutHeaders(log, today, RECENT_WORKOUT_COUNT),
      readOpenPlans(log),
    ]);
    const [lastNight] = selectOneNightPerDate(nights);
    const comingPlans = plans.slice(0, COMING_PLAN_COUNT);
    return {
      now: { date: today, weekday: getWeekday(today), time: localTime, timeZone },
      profile: profile && createProfileView(profile),
      nutritionToday: mapValues(balance, (values) => values && createNutrientsView(values)),
      weight,
      sleepLastNight: lastNight && createNightView(lastNight, log),
      latestWorkouts: workouts.map((workout) => createWorkoutHeaderView(workout, log)),
      nextPlannedWorkouts: comingPlans.map((plan) => createPlanHeaderView(plan, log)),
    };
  },
});
