import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { findLastSet, MONDAY, planSessions } from '@workout-meal-log/test/support/planner';
import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays } from '../dates';
import { EQUIPMENT_TYPES, resolveExercise } from '../exercises';
import { estimateDurationSec, plannedWorkoutSchema, type Step } from '../plans';
import { UNIT_SYSTEMS } from '../units';
import { ENDURANCE_FOCUSES, sessionRequestSchema, STRENGTH_FOCUSES, WEEKDAYS } from './planRequest';
import { getWeekday } from './schedule';

const RECENT_RUN = buildWorkout({
  type: 'run',
  date: '2026-06-01',
  durationSec: 1800,
  distanceM: 6000,
});

test('separates two runs with a strength day and rest days', () => {
  const plans = planSessions([{ type: 'run', count: 2 }, { type: 'strength' }]);

  expect(plans.map(({ date, type }) => `${date} ${type}`)).toEqual([
    '2026-06-08 run',
    '2026-06-10 strength',
    '2026-06-12 run',
  ]);
});

test('puts sessions on their named days of next week', () => {
  const plans = planSessions([{ count: 2, weekdays: ['saturday', 'tuesday'] }], {
    period: 'nextWeek',
  });

  expect(plans.map(({ date }) => date)).toEqual(['2026-06-16', '2026-06-20']);
});

test('avoids a day that already has a planned workout', () => {
  const existingPlans = [buildPlannedWorkout({ date: MONDAY })];

  const plans = planSessions([{ count: 6 }], {}, { existingPlans });

  expect(plans[0]?.date).toBe('2026-06-09');
});

test('refuses more sessions than the days that are left', () => {
  expect(() =>
    planSessions([{ count: 3 }], { period: 'thisWeek' }, { today: '2026-06-13' }),
  ).toThrow('That’s 3 sessions for 2 days');
});

test('starts a barbell lift without history at the empty bar', () => {
  expect(findLastSet(planSessions([{}]), 'bench-press')?.weightKg).toBe(20);
});

test('converts the last top set to the planned reps', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ weightKg: 80, reps: 5 })] })];

  expect(findLastSet(planSessions([{}], {}, { workouts }), 'bench-press')).toMatchObject({
    weightKg: 72.5,
    reps: 8,
  });
});

test('never plans less than the bar', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ weightKg: 20, reps: 5 })] })];

  expect(findLastSet(planSessions([{}], {}, { workouts }), 'bench-press')?.weightKg).toBe(20);
});

test('prefers the variant of a movement that the user trains', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ exerciseId: 'leg-press' })] })];

  const [plan] = planSessions([{}], {}, { workouts });

  expect(plan?.steps[1]?.exerciseId).toBe('leg-press');
});

test.for([
  ['barbell-row', 45],
  ['dumbbell-curl', 8],
] as const)('scales a first %s from the bench press', ([exerciseId, expectedKg]) => {
  const workouts = [buildWorkout({ sets: [buildSet({ weightKg: 80, reps: 5 })] })];

  const plans = planSessions([{ focus: 'upperBody' }], {}, { workouts });

  expect(findLastSet(plans, exerciseId)?.weightKg).toBe(expectedKg);
});

test('does not scale a first squat from the bench press', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ weightKg: 80, reps: 5 })] })];

  const plans = planSessions([{ focus: 'lowerBody' }], {}, { workouts });

  expect(findLastSet(plans, 'back-squat')?.weightKg).toBe(20);
});

test('uses an exercise once when it suits two movements', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ exerciseId: 'leg-press' })] })];

  const [plan] = planSessions([{ focus: 'lowerBody' }], {}, { workouts });

  expect(plan?.steps.filter(({ exerciseId }) => exerciseId === 'leg-press')).toHaveLength(1);
});

test('needs no fixed bar in a workout without equipment', () => {
  const plans = planSessions([{ focus: 'pull' }], { equipment: ['bodyweight'] });

  expect(plans[0]?.steps[1]?.exerciseId).toBe('superman');
});

test('plans a single session soon', () => {
  const existingPlans = [buildPlannedWorkout({ date: MONDAY })];

  expect(planSessions([{ type: 'yoga' }], {}, { existingPlans })[0]?.date).toBe('2026-06-09');
});

test('paces a tempo run a little faster than recent runs', () => {
  const [plan] = planSessions([{ type: 'run', focus: 'tempo' }], {}, { workouts: [RECENT_RUN] });

  expect(plan?.steps[1]).toMatchObject({ paceSecPerKm: 291, sets: [{ distanceM: 4000 }] });
});

test('gives a new runner easy runs only', () => {
  const plans = planSessions([{ type: 'run', count: 3 }]);

  expect(plans.map(({ title }) => title)).toEqual(['Easy run', 'Easy run', 'Easy run']);
});

test('uses a requested distance for the main part', () => {
  const [plan] = planSessions([{ type: 'run', distanceM: 10_000 }]);

  expect(plan?.steps[1]?.sets[0]?.distanceM).toBe(10_000);
});

describe('any valid request', () => {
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
  const SETTINGS = { seed: 1, numRuns: 300 };

  function isCompleteStep({ exerciseId, kind, sets }: Step): boolean {
    const { origin, loadType } = resolveExercise(exerciseId ?? '', null);
    const field = (
      { reps: 'reps', time: 'durationSec', rest: 'durationSec', distance: 'distanceM' } as const
    )[kind];
    return (
      origin === 'builtIn' &&
      sets.every((set) => set[field] && (loadType !== 'external' || set.weightKg))
    );
  }

  test('yields complete steps between a warm-up and a cool-down', () => {
    const property = fc.property(inputArbitrary, ({ sessions, options, context }) => {
      for (const plan of planSessions(sessions, options, context)) {
        const { steps } = plannedWorkoutSchema.parse(plan);
        expect(steps.filter((step) => !isCompleteStep(step))).toEqual([]);
        expect([steps[0]?.notes, steps.slice(2).at(-1)?.notes]).toEqual(['Warm up', 'Cool down']);
      }
    });

    fc.assert(property, SETTINGS);
  });

  test('yields every session on its own allowed day', () => {
    const property = fc.property(inputArbitrary, ({ sessions, options, context }) => {
      const allowedDates = planSessions(sessions, options, context)
        .map(({ date }) => date)
        .filter(
          (date) => date >= context.today && !options.excludedWeekdays.includes(getWeekday(date)),
        );
      expect(uniq(allowedDates)).toHaveLength(sumBy(sessions, ({ count }) => count));
    });

    fc.assert(property, SETTINGS);
  });

  test('uses only the available equipment', () => {
    const property = fc.property(
      fc.constantFrom(...EQUIPMENT_TYPES),
      fc.constantFrom(...STRENGTH_FOCUSES),
      (equipment, focus) => {
        const steps = planSessions([{ focus, durationMin: 90 }], {
          equipment: [equipment],
        }).flatMap((plan) => plan.steps);
        for (const { exerciseId } of steps) {
          expect([equipment, 'bodyweight']).toContain(
            resolveExercise(exerciseId ?? '', null).equipment,
          );
        }
      },
    );

    fc.assert(property, SETTINGS);
  });

  test('takes within six minutes of a duration up to 50 minutes', () => {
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

    fc.assert(property, SETTINGS);
  });
});
