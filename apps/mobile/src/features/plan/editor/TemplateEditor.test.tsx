import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { createRestStep, createSets, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { UnitSystem } from '@workout-meal-log/domain/units';
import {
  buildPlannedWorkout,
  buildSetTarget,
  buildStep,
} from '@workout-meal-log/test/builders/plans';
import { selectExercise } from '@workout-meal-log/test/support/screens/exercisePicker';
import {
  fillField,
  pressButton,
  pressSwitch,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import type { Log } from '../../../database/Log';

const ROW_STEP = buildStep({ exerciseId: 'barbell-row' });
const RUN_STEP = buildStep({
  kind: 'distance',
  exerciseId: 'running',
  sets: createSets(1, { distanceM: 400 }),
});

async function renderEditor(overrides: Partial<PlannedWorkout> = {}, units: UnitSystem = 'metric') {
  const plan = buildPlannedWorkout(overrides);
  const { log } = await renderApp({
    profile: { units },
    drafts: [draftCreate('plannedWorkout', plan)],
  });
  await openRoute('EditPlannedWorkout', { plannedId: plan.id });
  return log;
}

async function savePlan(log: Log) {
  await pressButton('Save workout');
  return readAllRows(log, 'plannedWorkout')[0];
}

describe('set targets', () => {
  test('copies a typed weight to the equal sets below it', async () => {
    const sets = [80, 80, 90].map((weightKg) => buildSetTarget({ weightKg }));
    const log = await renderEditor({ steps: [buildStep({ sets })] });
    await pressButton(/Bench press/);

    await fillField('Set 1 weight', '82,5');

    expect(await savePlan(log)).toMatchObject({
      steps: [{ sets: [{ weightKg: 82.5 }, { weightKg: 82.5 }, { weightKg: 90 }] }],
    });
  });

  test('does not change a set that equals a partly typed weight', async () => {
    const sets = [12, 10].map((weightKg) => buildSetTarget({ weightKg }));
    const log = await renderEditor({ steps: [buildStep({ sets })] });
    await pressButton(/Bench press/);

    await fillField('Set 1 weight', '10');
    await fillField('Set 1 weight', '100');

    expect(await savePlan(log)).toMatchObject({
      steps: [{ sets: [{ weightKg: 100 }, { weightKg: 10 }] }],
    });
  });

  test('keeps 80 kg exact when only the reps are edited in pounds', async () => {
    const log = await renderEditor({}, 'imperial');
    await pressButton(/Bench press/);

    await fillField('Set 1 reps', '6');

    expect(await savePlan(log)).toMatchObject({ steps: [{ sets: [{ reps: 6, weightKg: 80 }] }] });
  });

  test('changes a distance step to a time step', async () => {
    const log = await renderEditor({ type: 'run', steps: [RUN_STEP] });
    await pressButton(/Running/);

    await selectOption('Time');

    expect(await savePlan(log)).toMatchObject({
      steps: [{ kind: 'time', sets: [{ durationSec: 600, distanceM: null }] }],
    });
  });

  test('refuses a distance step without a distance', async () => {
    const log = await renderEditor({ type: 'run', steps: [RUN_STEP] });
    await pressButton(/Running/);

    await fillField('Set 1 distance', '');

    expect(await savePlan(log)).toMatchObject({ steps: [RUN_STEP] });
    expect(screen.getByText('Enter a distance for every set')).toBeOnTheScreen();
  });
});

describe('step options', () => {
  test('stores a pace per mile in seconds per kilometre', async () => {
    const log = await renderEditor({ type: 'run', steps: [RUN_STEP] }, 'imperial');
    await pressButton(/Running/);

    await fillField('Target pace', '800');

    expect(await savePlan(log)).toMatchObject({
      steps: [{ paceSecPerKm: expect.closeTo(298.26) }],
    });
  });

  test('stores the target speed of a ride in seconds per kilometre', async () => {
    const log = await renderEditor({
      type: 'ride',
      steps: [{ ...RUN_STEP, exerciseId: 'cycling' }],
    });
    await pressButton(/Cycling/);

    await fillField('Target speed', '30');

    expect(await savePlan(log)).toMatchObject({ steps: [{ paceSecPerKm: 120 }] });
  });

  test('sets the effort', async () => {
    const log = await renderEditor({ type: 'run', steps: [RUN_STEP] });
    await pressButton(/Running/);

    await pressButton('Effort: Not set');
    await selectOption(/Hard/);

    expect(await savePlan(log)).toMatchObject({ steps: [{ effort: 'hard' }] });
  });

  test('lengthens the rest by 15 seconds', async () => {
    const log = await renderEditor();
    await pressButton(/Bench press/);

    await pressButton('Increase rest');

    expect(await savePlan(log)).toMatchObject({ steps: [{ restSec: 105 }] });
  });
});

describe('step list', () => {
  test('moves a step down', async () => {
    const log = await renderEditor({ steps: [buildStep(), ROW_STEP] });
    await pressButton(/Bench press/);

    await pressButton('Move step down');

    expect(await savePlan(log)).toMatchObject({
      steps: [{ exerciseId: 'barbell-row' }, { exerciseId: 'bench-press' }],
    });
  });

  test('links two steps as a superset', async () => {
    const log = await renderEditor({ steps: [buildStep(), ROW_STEP] });
    await pressButton(/Bench press/);

    await pressSwitch('Superset with next step');

    expect(await savePlan(log)).toMatchObject({
      steps: [{ isLinkedToNext: true }, { isLinkedToNext: false }],
    });
  });

  test('adds a round to both steps of an interval', async () => {
    const steps = [{ ...RUN_STEP, isLinkedToNext: true }, createRestStep(90)];
    const log = await renderEditor({ type: 'run', steps });

    await pressButton('Increase rounds');

    const plan = await savePlan(log);
    expect(plan?.steps.map(({ sets }) => sets.length)).toEqual([2, 2]);
  });

  test('makes the workout a run when its first exercise is running', async () => {
    const log = await renderEditor({ steps: [] });
    await pressButton('Add exercise');

    await selectExercise('Running');
    await pressButton(/Add 1.exercise/);

    expect(await savePlan(log)).toMatchObject({ type: 'run', steps: [{ exerciseId: 'running' }] });
  });
});

test('refuses a blank name', async () => {
  const log = await renderEditor();

  await fillField('Name', '  ');

  expect(await savePlan(log)).toMatchObject({ title: 'Upper body' });
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});

test('asks before it discards an added step', async () => {
  await renderEditor();
  await pressButton('Add rest');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
