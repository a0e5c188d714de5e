import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  type Actor,
  type ChangeDraft,
  draftCreate,
  draftDelete,
  draftSave,
} from '@workout-meal-log/domain/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildPlannedWorkout, buildRoutine } from '@workout-meal-log/test/builders/plans';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildWorkout, buildWorkoutSamples } from '@workout-meal-log/test/builders/workouts';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { invariant } from 'es-toolkit';

import { commitChanges } from '../../database/commitChanges';
import { applyRejections } from '../../sync/applyServerResponse';

const soup = buildFoodEntry({ description: 'Soup', kcal: 240 });
const soupCreation = draftCreate('foodEntry', soup);
const soupUpdate = draftSave('foodEntry', soup, { ...soup, kcal: 300 });
const breadCreation = draftCreate('foodEntry', buildFoodEntry({ description: 'Bread' }));

async function renderActivityLog(batches: ChangeDraft[][], actor: Actor = 'user') {
  const app = await renderApp();
  await act(async () => {
    for (const drafts of batches) commitChanges(app.log, drafts, actor);
  });
  await openRoute('ActivityLog');
  return app;
}

test('shows who made a change', async () => {
  await renderActivityLog([[soupCreation]], 'coach');

  expect(screen.getByRole('button', { name: 'Added Soup' })).toHaveTextContent(/Coach/);
});

test('shows the values before and after an edit', async () => {
  await renderActivityLog([[soupCreation], [soupUpdate]]);

  await pressButton('Changed Soup');

  expect(screen.getByText('240 kcal')).toBeOnTheScreen();
  expect(screen.getByText('300 kcal')).toBeOnTheScreen();
});

test('undoes a change', async () => {
  const { log } = await renderActivityLog([[soupCreation], [soupUpdate]]);

  await pressButton('Undo: Changed Soup');

  expect(readAllRows(log, 'foodEntry')).toEqual([soup]);
});

test('undoes a whole batch', async () => {
  const { log } = await renderActivityLog([[soupCreation, breadCreation]]);

  await pressButton('Undo all 2');

  expect(readAllRows(log, 'foodEntry')).toEqual([]);
});

test('undoes one change of a batch', async () => {
  const { log } = await renderActivityLog([[soupCreation, breadCreation]]);
  await pressButton('Show changes');

  await pressButton('Undo: Added Bread');

  expect(readAllRows(log, 'foodEntry')).toEqual([soup]);
});

test('names the entry whose later edit blocks a batch undo', async () => {
  await renderActivityLog([[soupCreation, breadCreation], [soupUpdate]]);

  await pressButton('Undo all 2');

  expect(screen.getByText(/can’t be undone for Soup \(Today\),/)).toBeOnTheScreen();
});

test('undoes the rest of a blocked batch', async () => {
  const { log } = await renderActivityLog([[soupCreation, breadCreation], [soupUpdate]]);
  await pressButton('Undo all 2');

  await pressButton('Undo the rest');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Soup', kcal: 300 }]);
});

test('hides the changes of other actors when filtered', async () => {
  await renderActivityLog([[soupCreation]], 'coach');

  await pressButton('Filter');
  await selectOption('You');

  expect(screen.queryByText('Added Soup')).toBeNull();
});

test('counts the queued changes while offline', async () => {
  const { device } = await renderActivityLog([[soupCreation], [breadCreation]]);

  await setDeviceState(device, { isOnline: false });

  expect(screen.getByText('Offline. 2 changes saved and waiting to sync.')).toBeOnTheScreen();
});

test('restores the values of a rejected change on Retry', async () => {
  const { log } = await renderActivityLog([[soupCreation]]);
  const changeId = readAllChanges(log).at(-1)?.id;
  invariant(changeId, 'Expected a committed change');
  await act(async () => applyRejections(log, [{ changeId, reason: 'invalid' }]));

  await pressButton('Retry');

  expect(readAllRows(log, 'foodEntry')).toEqual([soup]);
});

test('lists a workout that also updates its routine as one action', async () => {
  const routine = buildRoutine();
  const workoutCreation = draftCreate('workout', buildWorkout({ title: 'Legs' }));
  const routineUpdate = draftSave('routine', routine, { ...routine, steps: [] });

  await renderActivityLog([[draftCreate('routine', routine)], [workoutCreation, routineUpdate]]);

  expect(screen.getByRole('button', { name: 'Undo: Added Legs' })).toBeOnTheScreen();
});

test('undoes the move of a night as one action', async () => {
  const night = buildSleepNight({ date: '2026-06-08' });
  const move = [
    draftCreate('sleepNight', buildSleepNight({ date: '2026-06-09' })),
    draftDelete('sleepNight', night),
  ];
  const { log } = await renderActivityLog([[draftCreate('sleepNight', night)], move]);

  await pressButton('Undo: Moved sleep');

  expect(readAllRows(log, 'sleepNight')).toEqual([night]);
});

test('explains an update that is too small to display', async () => {
  await renderActivityLog([
    [soupCreation],
    [draftSave('foodEntry', soup, { ...soup, kcal: 240.1 })],
  ]);

  await pressButton('Changed Soup');

  expect(screen.getByText('Saved again, with no visible difference.')).toBeOnTheScreen();
});

test('names Garmin as the author of its workout', async () => {
  const run = buildWorkout({ source: 'garmin', sourceName: 'Garmin Forerunner 265' });

  await renderActivityLog([[draftCreate('workout', run)]], 'health');

  expect(screen.getByText('Garmin')).toBeOnTheScreen();
});

test('says what a health sync of several kinds has added', async () => {
  const drafts = [
    draftCreate('sleepNight', buildSleepNight()),
    draftCreate('workout', buildWorkout()),
  ];

  await renderActivityLog([drafts], 'health');

  expect(screen.getByRole('button', { name: 'Added 2 entries' })).toHaveTextContent(
    /1 night, 1 workout/,
  );
});

test('counts only the remaining entries of a partly undone batch', async () => {
  const teaCreation = draftCreate('foodEntry', buildFoodEntry({ description: 'Tea' }));
  await renderActivityLog([[soupCreation, breadCreation, teaCreation]]);
  await pressButton('Show changes');

  await pressButton('Undo: Added Bread');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Undo all 2' })).toBeOnTheScreen();
});

test('lists a workout that replaces its recording as one action', async () => {
  const recording = buildWorkout({ source: 'health' });
  const run = buildWorkout({ title: 'Long run' });

  await renderActivityLog([
    [draftCreate('workout', recording)],
    [draftCreate('workout', run), draftDelete('workout', recording)],
  ]);

  expect(screen.getByText('Added Long run')).toBeOnTheScreen();
});

test('lists a recording whose samples moved to another workout as merged', async () => {
  const recording = buildWorkout({ title: 'Berlin Running', source: 'garmin' });
  const mergeDrafts = [
    draftDelete('workout', recording),
    draftCreate('workoutSamples', buildWorkoutSamples()),
  ];

  await renderActivityLog([[draftCreate('workout', recording)], mergeDrafts], 'health');

  expect(screen.getByText('Merged Berlin Running')).toBeOnTheScreen();
});

test('undoes a workout together with the completion of its plan', async () => {
  const plan = buildPlannedWorkout({ title: 'Legs' });
  const { log } = await renderActivityLog([
    [draftCreate('plannedWorkout', plan)],
    [
      draftCreate('workout', buildWorkout({ plannedId: plan.id })),
      draftSave('plannedWorkout', plan, { ...plan, status: 'done' }),
    ],
  ]);
  await pressButton('Added Upper body');

  await pressButton('Undo: Completed Legs');

  expect(readAllRows(log, 'workout')).toEqual([]);
});
