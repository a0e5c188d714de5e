import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { MONDAY, planSessions } from '@workout-meal-log/test/support/planner';
import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../dates';
import { EQUIPMENT_TYPES, resolveExercise } from '../exercises';
import {
  estimateDurationSec,
  type PlannedWorkout,
  plannedWorkoutSchema,
  type Step,
} from '../plans';
import { UNIT_SYSTEMS } from '../units';
import { ENDURANCE_FOCUSES, sessionRequestSchema, STRENGTH_FOCUSES, WEEKDAYS } from './planRequest';
import { getWeekday } from './schedule';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const TARGET_FIELDS_BY_STEP_KIND = {
  reps: 'reps',
  time: 'durationSec',
  rest: 'durationSec',
  distance: 'distanceM',
} as const;
const RECENT_RUN = buildWorkout({
  type: 'run',
  date: '2026-06-01',
  durationSec: 1800,
  distanceM: 6000,
});

const sessionArbitrary = fc.record({
  type: fc.constantFrom(...sessionRequestSchema.shape.type.options),
  count: fc.integer({ min: 1, max: 4 }),
  weekdays: fc.subarray([...WEEKDAYS], { maxLength: 1 }),
  durationMin: fc.option(fc.integer({ min: 10, max: 240 })),
  focus: fc.option(fc.constantFrom(...STRENGTH_FOCUSES, ...ENDURANCE_FOCUSES)),
});
const liftArbitrary = fc
  .record({ weightKg: fc.integer({ min: 0, max: 300 }), reps: fc.integer({ min: 0, max: 30 }) })
  .map((values) => buildWorkout({ sets: [buildSet(values)] }));
const inputArbitrary = fc
  .record({
    sessions: fc.array(sessionArbitrary, { minLength: 1, maxLength: 3 }),
    options: fc.record({
      period: fc.constantFrom('next7Days', 'nextWeek'),
      excludedWeekdays: fc.subarray([...WEEKDAYS], { maxLength: 3 }),
      equipment: fc.subarray([...EQUIPMENT_TYPES]),
    }),
    context: fc.record({
      today: fc.nat(6).map((dayCount) => addDays(MONDAY, dayCount)),
      units: fc.constantFrom(...UNIT_SYSTEMS),
      workouts: fc.array(fc.oneof(liftArbitrary, fc.constant(RECENT_RUN)), { maxLength: 2 }),
    }),
  })
  .filter(({ sessions, options: { excludedWeekdays } }) => {
    const namedWeekdays = [...sessions.flatMap(({ weekdays }) => weekdays), ...excludedWeekdays];
    const dayCount = sumBy(sessions, ({ count }) => count) + excludedWeekdays.length;
    return dayCount <= 7 && uniq(namedWeekdays).length === namedWeekdays.length;
  });

function isCompleteStep({ exerciseId, kind, sets }: Step): boolean {
  const { origin, loadType } = resolveExercise(exerciseId ?? '', null);
  const hasTargets = sets.every((set) => set[TARGET_FIELDS_BY_STEP_KIND[kind]]);
  const hasLoads = loadType !== 'external' || sets.every((set) => set.weightKg);
  return origin === 'builtIn' && hasTargets && hasLoads;
}

function assertEveryPlan(checkPlan: (plan: PlannedWorkout) => void): void {
  const property = fc.property(inputArbitrary, ({ sessions, options, context }) => {
    for (const plan of planSessions(sessions, options, context)) checkPlan(plan);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('plans only valid workouts', () => {
  assertEveryPlan((plan) => {
    expect(plannedWorkoutSchema.safeParse(plan).error).toBeUndefined();
  });
});

test('plans only complete steps', () => {
  assertEveryPlan(({ steps }) => {
    expect(steps.filter((step) => !isCompleteStep(step))).toEqual([]);
  });
});

test('plans at least one step between a warm-up and a cool-down', () => {
  assertEveryPlan(({ steps }) => {
    expect(steps.length).toBeGreaterThanOrEqual(3);
    expect(steps[0]?.notes).toBe('Warm up');
    expect(steps.at(-1)?.notes).toBe('Cool down');
  });
});

test('plans every session on its own allowed day', () => {
  const property = fc.property(inputArbitrary, ({ sessions, options, context }) => {
    const allowedDates = planSessions(sessions, options, context)
      .map(({ date }) => date)
      .filter(
        (date) => date >= context.today && !options.excludedWeekdays.includes(getWeekday(date)),
      );
    expect(uniq(allowedDates)).toHaveLength(sumBy(sessions, ({ count }) => count));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('uses only the available equipment', () => {
  const property = fc.property(
    fc.constantFrom(...EQUIPMENT_TYPES),
    fc.constantFrom(...STRENGTH_FOCUSES),
    (equipment, focus) => {
      const plans = planSessions([{ focus, durationMin: 90 }], { equipment: [equipment] });
      for (const { exerciseId } of plans.flatMap(({ steps }) => steps)) {
        const exercise = resolveExercise(exerciseId ?? '', null);
        expect(exercise.equipment).toBeOneOf([equipment, 'bodyweight']);
      }
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('stays within six minutes of a requested duration of up to 50 minutes', () => {
  const property = fc.property(
    inputArbitrary,
    fc.integer({ min: 10, max: 50 }),
    ({ sessions, options, context }, durationMin) => {
      const timedSessions = sessions.map((session) => ({ ...session, durationMin }));
      for (const plan of planSessions(timedSessions, options, context)) {
        expect(Math.abs(estimateDurationSec(plan) / 60 - durationMin)).toBeLessThanOrEqual(6);
      }
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
