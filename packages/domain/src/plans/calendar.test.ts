import {
  buildPlannedWorkout,
  buildRoutine,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { buildCalendarDays, copyPlanToNextWeek, getPlanState, movePlan } from './calendar';

test.each([
  ['planned', '2026-06-09', 'missed'],
  ['planned', '2026-06-10', 'planned'],
  ['skipped', '2026-06-09', 'skipped'],
] as const)('on 2026-06-10, a %s workout of %s is %s', (status, date, expectedState) => {
  expect(getPlanState(buildPlannedWorkout({ status, date }), '2026-06-10')).toBe(expectedState);
});

test('lists a completed plan only as its logged workout', () => {
  const plan = buildPlannedWorkout({ status: 'done' });
  const workout = buildWorkout({ plannedId: plan.id });
  const range = { firstDate: '2026-06-10', lastDate: '2026-06-11' };

  expect(buildCalendarDays(range, [plan], [workout])).toEqual([
    { date: '2026-06-10', workouts: [workout], plans: [] },
    { date: '2026-06-11', workouts: [], plans: [] },
  ]);
});

test('reopens a skipped workout when it is moved', () => {
  const plan = buildPlannedWorkout({ status: 'skipped' });

  expect(movePlan(plan, '2026-06-12')).toMatchObject({ date: '2026-06-12', status: 'planned' });
});

test('copies a completed plan to the same weekday as an open plan of the user', () => {
  const plan = buildPlannedWorkout({ status: 'done', createdBy: 'coach' });

  expect(copyPlanToNextWeek(plan, [])).toMatchObject({
    date: '2026-06-17',
    status: 'planned',
    createdBy: 'user',
  });
});

test('gives two copies of one plan the same id', () => {
  const plan = buildPlannedWorkout();

  expect(copyPlanToNextWeek(plan, []).id).toBe(copyPlanToNextWeek(plan, []).id);
});

test.for([
  { type: 'strength', status: 'done', expectedNotes: 'routine' },
  { type: 'strength', status: 'planned', expectedNotes: 'plan' },
  { type: 'run', status: 'done', expectedNotes: 'plan' },
] as const)(
  'copies a $status $type plan with the steps of the $expectedNotes',
  ({ expectedNotes, ...overrides }) => {
    const routine = buildRoutine({ steps: [buildStep({ notes: 'routine' })] });
    const steps = [buildStep({ notes: 'plan' })];
    const plan = buildPlannedWorkout({ ...overrides, routineId: routine.id, steps });

    expect(copyPlanToNextWeek(plan, [routine]).steps).toMatchObject([{ notes: expectedNotes }]);
  },
);
