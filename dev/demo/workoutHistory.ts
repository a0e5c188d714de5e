import { type Actor, type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import {
  addDays,
  countDaysBetween,
  type LocalDate,
  type LocalTime,
  MS_PER_SECOND,
} from '@workout-meal-log/domain/dates';
import { deriveId } from '@workout-meal-log/domain/fields';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { partition } from 'es-toolkit';

import type { DemoBatch, DemoContext } from './DemoContext';
import { buildHeartRates, buildRoute } from './workouts/cardioSamples';
import { buildLowerBodySets, buildUpperBodySets } from './workouts/strengthSets';

const IMPORTED_DAY_COUNT = 56;
const SAMPLED_DAY_COUNT = 28;
/** No workout is missed in this many days before today. */
const CONSISTENT_DAY_COUNT = 14;

const ACTORS_BY_SOURCE: Record<Workout['source'], Actor> = {
  app: 'user',
  health: 'health',
  watch: 'health',
  garmin: 'health',
  import: 'import',
  assistant: 'assistant',
};

type Session = Partial<Workout> &
  Pick<Workout, 'type' | 'title' | 'durationSec'> & { time: LocalTime };

/** `progress` runs from 0 on the first day of the history to 1 today. */
type SessionBuilder = (context: DemoContext, progress: number) => Session;

const buildUpperBody: SessionBuilder = (context, progress) => ({
  type: 'strength',
  title: 'Upper body',
  time: '18:00',
  durationSec: context.getRandomInteger(2600, 3200),
  sets: buildUpperBodySets(context, progress),
});

const buildLowerBody: SessionBuilder = (context, progress) => ({
  type: 'strength',
  title: 'Lower body',
  time: '18:10',
  durationSec: context.getRandomInteger(2900, 3500),
  notes: progress > 0.97 ? 'Depth felt solid with the wider stance.' : '',
  sets: buildLowerBodySets(context, progress),
});

const buildShortRun: SessionBuilder = (context, progress) => ({
  type: 'run',
  title: 'Riverside 5K',
  time: '07:20',
  source: 'health',
  distanceM: 5000,
  durationSec: Math.round(1790 - 260 * progress ** 3) + context.getRandomInteger(0, 20),
});

const buildLongRun: SessionBuilder = (context, progress) => {
  const distanceM = Math.round(6500 + 4000 * progress) + context.getRandomInteger(-600, 600);
  const paceSecPerKm = 385 - 35 * progress + context.getRandomInteger(-6, 6);
  const durationSec = Math.round((distanceM / 1000) * paceSecPerKm);
  return { type: 'run', title: 'Long run', time: '09:00', distanceM, durationSec };
};

const buildRide: SessionBuilder = (context, progress) => {
  const distanceM = context.getRandomInteger(21_000, 43_000);
  const durationSec = Math.round(distanceM / (6.4 + progress)) + context.getRandomInteger(0, 300);
  const kcal = Math.round(distanceM / 45);
  return {
    type: 'ride',
    title: 'River loop',
    time: '10:00',
    source: 'watch',
    distanceM,
    durationSec,
    kcal,
  };
};

const buildYoga: SessionBuilder = (context) => ({
  type: 'yoga',
  title: 'Evening yoga',
  time: '20:00',
  source: 'assistant',
  durationSec: 300 * context.getRandomInteger(4, 7),
});

/** Indexed by the number of days before today, modulo a week. The demo plan continues it. */
const WEEKLY_SCHEDULE = [
  buildUpperBody,
  buildYoga,
  buildShortRun,
  buildLowerBody,
  buildRide,
  buildLongRun,
  null,
];

function buildWorkout(context: DemoContext, date: LocalDate): Workout | null {
  const ageDays = countDaysBetween(date, context.today);
  const buildSession = WEEKLY_SCHEDULE[ageDays % WEEKLY_SCHEDULE.length];
  const isMissed = ageDays > CONSISTENT_DAY_COUNT && context.getRandomInteger(1, 5) === 1;
  if (!buildSession || isMissed) return null;

  const { time, ...session } = buildSession(context, 1 - ageDays / context.dates.length);
  return {
    id: deriveId('demoWorkout', date),
    plannedId: null,
    sourceName: null,
    date,
    startedAt: context.getInstantNear(date, time, 10),
    notes: '',
    distanceM: null,
    kcal: null,
    sets: [],
    source: 'app',
    ...session,
  };
}

function draftSamples(context: DemoContext, workout: Workout): ChangeDraft[] {
  const { id, type, date, distanceM, durationSec } = workout;
  if (distanceM === null || countDaysBetween(date, context.today) > SAMPLED_DAY_COUNT) return [];
  const route = buildRoute(distanceM, durationSec);
  const heartRates = buildHeartRates(context, durationSec, type === 'run' ? 149 : 130);
  return [
    draftCreate('workoutSamples', {
      source: workout.source,
      sourceName: workout.sourceName,
      id,
      route,
      heartRates,
    }),
  ];
}

function buildWorkoutBatch(context: DemoContext, workout: Workout): DemoBatch {
  const endMs = Date.parse(workout.startedAt) + workout.durationSec * MS_PER_SECOND;
  return {
    createdAt: new Date(endMs).toISOString(),
    actor: ACTORS_BY_SOURCE[workout.source],
    drafts: [draftCreate('workout', workout), ...draftSamples(context, workout)],
  };
}

export function buildWorkoutHistory(context: DemoContext): DemoBatch[] {
  const pastDates = context.dates.filter((date) => date < context.today);
  const workouts = pastDates.flatMap((date) => buildWorkout(context, date) ?? []);
  const importDate = addDays(context.firstDate, IMPORTED_DAY_COUNT);
  const [importedWorkouts, loggedWorkouts] = partition(workouts, ({ date }) => date < importDate);
  const importBatch: DemoBatch = {
    createdAt: context.getInstantNear(importDate, '06:30', 10),
    actor: 'import',
    drafts: importedWorkouts.map((workout) =>
      draftCreate('workout', { ...workout, source: 'import' }),
    ),
  };
  return [importBatch, ...loggedWorkouts.map((workout) => buildWorkoutBatch(context, workout))];
}
