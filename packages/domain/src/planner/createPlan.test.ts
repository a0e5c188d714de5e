import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { findLastSet, MONDAY, planSessions } from '@workout-meal-log/test/support/planner';
import { expect, test } from 'vitest';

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
  expect(findLastSet(planSessions([{ type: 'strength' }]), 'bench-press')?.weightKg).toBe(20);
});

test('converts the last top set to the planned reps', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ weightKg: 80, reps: 5 })] })];

  expect(
    findLastSet(planSessions([{ type: 'strength' }], {}, { workouts }), 'bench-press'),
  ).toMatchObject({
    weightKg: 72.5,
    reps: 8,
  });
});

test('never plans less than the bar', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ weightKg: 20, reps: 5 })] })];

  expect(
    findLastSet(planSessions([{ type: 'strength' }], {}, { workouts }), 'bench-press')?.weightKg,
  ).toBe(20);
});

test('prefers the variant of a movement that the user trains', () => {
  const workouts = [buildWorkout({ sets: [buildSet({ exerciseId: 'leg-press' })] })];

  const [plan] = planSessions([{ type: 'strength' }], {}, { workouts });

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

test('plans a single session on the first free day', () => {
  const existingPlans = [buildPlannedWorkout({ date: MONDAY })];

  expect(planSessions([{ type: 'yoga' }], {}, { existingPlans })[0]?.date).toBe('2026-06-09');
});

test('paces a tempo run 3% faster than recent runs', () => {
  const run = buildWorkout({ type: 'run', date: '2026-06-01', durationSec: 1800, distanceM: 6000 });

  const [plan] = planSessions([{ type: 'run', focus: 'tempo' }], {}, { workouts: [run] });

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
