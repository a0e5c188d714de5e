import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays } from '@workout-meal-log/domain/dates';
import { range } from 'es-toolkit';

import { buildFoodEntry } from '../../builders/food';
import { buildPlannedWorkout } from '../../builders/plans';
import { buildRoute } from '../../builders/routes';
import { buildWorkout, buildWorkoutSamples } from '../../builders/workouts';
import { pushDrafts, type TestUser } from '../testUser';

const RUN_DURATION_SEC = 3600;

const LIFTS = ['Bench press', 'Deadlift', 'Overhead press'].map((exercise) => ({
  exercise,
  sets: [{ count: 3, reps: 5, weight: '60 kg' }],
}));

/** One workout of 20 sets on each of `workoutCount` days, before any other test data. */
export function buildSetsCsv(workoutCount: number): string {
  const rows = range(workoutCount).flatMap((dayIndex) => {
    const date = addDays('2015-12-31', -dayIndex);
    return range(20).map((setIndex) => `${date},Bench Press (Barbell),${60 + setIndex},5`);
  });
  return ['Date,Exercise,Weight (kg),Reps', ...rows].join('\n');
}

/** Logs the rows that they refer to, and returns typical arguments for every tool but `undo`. */
export async function prepareToolCalls(
  user: TestUser,
): Promise<Record<string, Record<string, unknown>>> {
  const runFields = { type: 'run', distanceM: 10_000, durationSec: RUN_DURATION_SEC } as const;
  const run = buildWorkout(runFields);
  const heartRates = range(RUN_DURATION_SEC).map((offsetSec) => ({ offsetSec, bpm: 150 }));
  const route = buildRoute(range(10).map(() => RUN_DURATION_SEC / 10));
  const entry = buildFoodEntry();
  const plan = buildPlannedWorkout({ date: '2026-06-12' });
  const drafts = [
    draftCreate('workout', buildWorkout({ ...runFields, date: '2026-06-03' })),
    draftCreate('workout', run),
    draftCreate('workoutSamples', buildWorkoutSamples({ id: run.id, heartRates, route })),
    draftCreate('foodEntry', entry),
    draftCreate('plannedWorkout', plan),
  ];
  await pushDrafts(user, drafts);

  return {
    get_overview: {},
    get_days: { firstDate: '2026-06-04' },
    list_workouts: { exercise: 'Bench press' },
    get_workout: { id: run.id, includeHeartRateSeries: true },
    compare_workouts: { id: run.id },
    get_records: {},
    get_weight_trend: {},
    get_sleep: {},
    get_plan: {},
    search_exercises: { query: 'row' },
    search_foods: { query: 'greek yogurt' },
    list_changes: {},
    log_food: { description: 'Eggs and toast', foods: [{ text: '2 eggs' }, { text: 'toast' }] },
    log_workout: { title: 'Full body', type: 'strength', exercises: LIFTS },
    log_body_metrics: { weight: '80 kg' },
    log_sleep: { bedtime: '22:00', wakeTime: '05:00' },
    generate_plan: { sessions: ['run', 'strength'].map((type) => ({ type, count: 2 })) },
    create_plan: { workouts: [{ date: 'sunday', title: 'Lifts', type: 'strength', steps: LIFTS }] },
    update_plan: { updates: [{ id: plan.id, adjustments: [{ action: 'harder' }] }] },
    create_exercise: {
      name: 'Atlas stone',
      equipment: 'other',
      loadType: 'external',
      primaryMuscles: ['glutes'],
    },
    edit_entry: { id: entry.id, food: { scaleBy: 0.5 } },
    delete_entries: { ids: [entry.id] },
    import_csv: { csv: buildSetsCsv(50) },
  };
}
