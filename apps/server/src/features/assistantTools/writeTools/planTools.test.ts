import { createSets, createStep } from '@workout-meal-log/domain/plans';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { describe, expect } from 'vitest';
import { z } from 'zod';

const benchStep = { exercise: 'Bench press', sets: [{ count: 2, reps: 5, weight: '60 kg' }] };

function buildWorkoutInput(steps: object[]) {
  return { date: 'friday', title: 'Session', type: 'strength', steps };
}

function buildIntervalRun({ id }: { id: string }) {
  const running = { kind: 'distance', exerciseId: 'running' } as const;
  const steps = [
    createStep({ ...running, sets: createSets(1, { distanceM: 1000 }), notes: 'Warm up' }),
    createStep({ ...running, sets: createSets(6, { distanceM: 400 }), isLinkedToNext: true }),
    createStep({ kind: 'rest', exerciseId: null, sets: createSets(6, { durationSec: 90 }) }),
  ];
  return buildPlannedWorkout({ id, type: 'run', date: '2026-06-12', steps });
}

describe('create_plan', () => {
  test('saves explicit steps with the app’s default rest', async ({ callTool, log }) => {
    await callTool('create_plan', { workouts: [buildWorkoutInput([benchStep])] });

    const set = { reps: 5, weightKg: 60 };
    expect(await log.readRows('plannedWorkout')).toMatchObject([
      {
        date: '2026-06-12',
        createdBy: 'assistant',
        steps: [{ kind: 'reps', exerciseId: 'bench-press', sets: [set, set], restSec: 90 }],
      },
    ]);
  });

  test('links paced repeats to their rest', async ({ callTool, log }) => {
    const steps = [
      {
        exercise: 'Running',
        sets: [{ count: 6, distance: '400 m' }],
        pace: '4:30/km',
        alternatesWithNext: true,
      },
      { exercise: 'rest', sets: [{ count: 6, durationSec: 90 }] },
    ];

    await callTool('create_plan', { workouts: [buildWorkoutInput(steps)] });

    const [plan] = await log.readRows('plannedWorkout');
    expect(plan?.steps).toMatchObject([
      { kind: 'distance', paceSecPerKm: 270, isLinkedToNext: true },
      { kind: 'rest', exerciseId: null },
    ]);
  });

  test.for([
    ['no target', { sets: [{ weight: '60 kg' }] }, 'sets must all have the same one of reps'],
    ['no weight', { sets: [{ reps: 5 }] }, 'sets must all have a weight for "Bench press"'],
    [
      'reps of a hold',
      { exercise: 'Plank' },
      'sets must not have reps: "Plank" is counted in time',
    ],
    ['an unknown exercise', { exercise: 'TBD' }, 'exercise "TBD" is not in the catalog'],
  ] as const)('refuses a step with %s', async ([, fields, expectedMessage], { callTool }) => {
    const workouts = [buildWorkoutInput([benchStep, { ...benchStep, ...fields }])];

    await expect(callTool('create_plan', { workouts })).rejects.toThrow(
      `workouts.0.steps.1.${expectedMessage}`,
    );
  });

  test('lists the workouts that are already planned on its days', async ({ callTool, log }) => {
    const plans = ['2026-06-12', '2026-06-13'].map((date) => buildPlannedWorkout({ date }));
    await log.addRows('plannedWorkout', plans);

    const result = await callTool('create_plan', { workouts: [buildWorkoutInput([benchStep])] });

    expect(result.alreadyPlannedOnThoseDays).toMatchObject([{ date: '2026-06-12' }]);
  });

  test('saves no workout when another one has an unfilled step', async ({ client, log }) => {
    const unfilledStep = { ...benchStep, sets: [{}] };
    const workouts = [buildWorkoutInput([benchStep]), buildWorkoutInput([unfilledStep])];

    await client.callTool({ name: 'create_plan', arguments: { workouts } });

    expect(await log.readRows('plannedWorkout')).toEqual([]);
  });
});

describe('generate_plan', () => {
  test('saves the planner’s workouts on the named days', async ({ callTool, log }) => {
    await callTool('generate_plan', {
      sessions: [{ type: 'run', count: 1, weekdays: ['saturday'] }],
    });

    expect(await log.readRows('plannedWorkout')).toMatchObject([
      { type: 'run', date: '2026-06-13', createdBy: 'assistant' },
    ]);
  });

  test('returns steps that update_plan accepts unchanged', async ({ callTool }) => {
    const sessions = ['strength', 'run', 'yoga'].map((type) => ({ type, count: 2 }));
    const { plannedWorkouts } = await callTool('generate_plan', { sessions });
    const updates = z
      .array(z.object({ id: z.string(), steps: z.unknown() }))
      .parse(plannedWorkouts);

    expect(await callTool('update_plan', { updates })).toMatchObject({ note: 'Nothing changed.' });
  });
});

describe('update_plan', () => {
  const plan = buildPlannedWorkout({ date: '2026-06-12' });
  const { id } = plan;

  test('reopens a skipped workout that it moves', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [{ ...plan, status: 'skipped' }]);

    await callTool('update_plan', { updates: [{ id, date: 'sunday' }] });

    expect(await log.readRows('plannedWorkout')).toEqual([{ ...plan, date: '2026-06-14' }]);
  });

  test('moves a workout of next week within that week', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [{ ...plan, date: '2026-06-21' }]);

    await callTool('update_plan', { updates: [{ id, date: 'saturday' }] });

    expect(await log.readRows('plannedWorkout')).toMatchObject([{ date: '2026-06-20' }]);
  });

  test('changes the distance of a run’s main part', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [buildIntervalRun({ id })]);
    const adjustments = [{ action: 'setTargets', exercise: 'Running', distance: '800 m' }];

    await callTool('update_plan', { updates: [{ id, adjustments }] });

    const [run] = await log.readRows('plannedWorkout');
    expect(run?.steps.map(({ sets }) => sets[0]?.distanceM)).toEqual([1000, 800, null]);
  });

  test('adds a recovery with each added interval', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [buildIntervalRun({ id })]);
    const adjustments = [{ action: 'setTargets', exercise: 'Running', setCount: 8 }];

    await callTool('update_plan', { updates: [{ id, adjustments }] });

    const [run] = await log.readRows('plannedWorkout');
    expect(run?.steps.map(({ sets }) => sets.length)).toEqual([1, 8, 8]);
  });

  test('replaces the steps', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [plan]);
    const steps = [{ exercise: 'Plank', sets: [{ durationSec: 45 }] }];

    await callTool('update_plan', { updates: [{ id, steps }] });

    expect(await log.readRows('plannedWorkout')).toMatchObject([
      { steps: [{ kind: 'time', exerciseId: 'plank' }] },
    ]);
  });

  test('changes one target and keeps the others', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [plan]);
    const adjustments = [{ action: 'setTargets', exercise: 'Bench press', weight: '85 kg' }];

    await callTool('update_plan', { updates: [{ id, adjustments }] });

    expect(await log.readRows('plannedWorkout')).toMatchObject([
      { steps: [{ sets: [{ reps: 5, weightKg: 85 }] }] },
    ]);
  });

  test('adds a hold of a stated duration', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [plan]);
    const adjustments = [
      { action: 'addExercise', exercise: 'Plank', setCount: 1, durationSec: 75 },
    ];

    await callTool('update_plan', { updates: [{ id, adjustments }] });

    const [updatedPlan] = await log.readRows('plannedWorkout');
    expect(updatedPlan?.steps[1]).toMatchObject({
      exerciseId: 'plank',
      sets: [{ durationSec: 75 }],
    });
  });

  test.for([
    [{ action: 'setDuration' }, 'adjustments.0.durationMin is required'],
    [{ action: 'setTargets', exercise: 'Deadlift' }, 'one of the steps ["Bench press"]'],
    [{ action: 'removeExercise', exercise: 'Bench press' }, 'adjustments leave no exercise'],
  ] as const)(
    'refuses the adjustment %j',
    async ([adjustment, expectedMessage], { callTool, log }) => {
      await log.addRows('plannedWorkout', [plan]);

      await expect(
        callTool('update_plan', { updates: [{ id, adjustments: [adjustment] }] }),
      ).rejects.toThrow(expectedMessage);
    },
  );

  test('refuses to change a workout that is done', async ({ callTool, log }) => {
    await log.addRows('plannedWorkout', [{ ...plan, status: 'done' }]);

    await expect(callTool('update_plan', { updates: [{ id, status: 'skipped' }] })).rejects.toThrow(
      'updates.0.id is of a workout that is done',
    );
  });
});
