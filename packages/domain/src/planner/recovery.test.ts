import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { findLastSet, MONDAY, planSessions } from '@workout-meal-log/test/support/planner';
import { expect, test } from 'vitest';

test('keeps deadlifts out of a pull day', () => {
  const plans = planSessions([{ focus: 'pull', durationMin: 90 }]);

  expect(findLastSet(plans, 'romanian-deadlift')).toBeUndefined();
});

test('splits two adjacent strength days into upper and lower body', () => {
  const plans = planSessions([{ count: 2, weekdays: ['monday', 'tuesday'] }]);

  expect(plans.map(({ title }) => title)).toEqual(['Upper body', 'Lower body']);
});

test('trains the legs on the day after a planned bench press', () => {
  const existingPlans = [buildPlannedWorkout({ date: MONDAY })];

  const [plan] = planSessions([{ weekdays: ['tuesday'] }], {}, { existingPlans });

  expect(plan?.title).toBe('Lower body');
});

test('trains the upper body on the day after logged squats', () => {
  const workouts = [
    buildWorkout({ date: '2026-06-07', sets: [buildSet({ exerciseId: 'back-squat' })] }),
  ];

  const [plan] = planSessions([{ weekdays: ['monday'] }], {}, { workouts });

  expect(plan?.title).toBe('Upper body');
});

test('reorders sessions to separate intervals from a leg day', () => {
  const plans = planSessions(
    [{ type: 'run', focus: 'intervals' }, { focus: 'lowerBody' }, { type: 'yoga' }],
    { period: 'thisWeek' },
    { today: '2026-06-12' },
  );

  expect(plans[1]?.type).toBe('yoga');
});
