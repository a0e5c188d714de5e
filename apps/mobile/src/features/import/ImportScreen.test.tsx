import { expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { draftSave } from '@workout-meal-log/domain/changes';
import {
  buildHevyCsv,
  buildHevyHistory,
  buildPickedFile,
} from '@workout-meal-log/test/builders/importFiles';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites, readAllRows } from '@workout-meal-log/test/support/testLog';
import { invariant } from 'es-toolkit';

import { commitChanges } from '../../database/commitChanges';
import type { PickedFile } from '../../services/ImportServices';

const THREE_WORKOUTS_CSV = buildHevyCsv(buildHevyHistory(3));
const UNMATCHED_CSV = buildHevyCsv([
  { date: '2026-06-09', exerciseNames: ['Larsen Bench Press (Barbell)', 'Kelso Shrug'] },
]);
const UNITLESS_CSV = 'Date,Weight\n2026-02-10,135';

async function chooseFile(text: string, overrides: Partial<PickedFile> = {}) {
  const pickFile = jest.fn(async (): Promise<PickedFile | null> =>
    buildPickedFile(text, overrides),
  );
  const app = await renderApp({ services: { pickFile } });
  await openRoute('Import');
  await pressButton('Choose a CSV file');
  return { ...app, pickFile };
}

async function completeImport() {
  await startImport();
  await screen.findByRole('heading', { name: /^Imported/ });
}

async function startImport() {
  await screen.findByRole('button', { name: /^Import \d/, busy: false });
  await pressButton(/^Import \d/);
}

test('explains how to export from an app', async () => {
  await renderApp();
  await openRoute('Import');

  await pressButton('Strava');

  expect(screen.getByText(/choose activities\.csv here/)).toBeOnTheScreen();
});

test('previews a recognized export without saving it', async () => {
  const { log } = await chooseFile(THREE_WORKOUTS_CSV);

  expect(await screen.findByText('3 workouts ready')).toBeOnTheScreen();
  expect(screen.getByText('Hevy export')).toBeOnTheScreen();
  expect(screen.getByText('7 Jun – 9 Jun')).toBeOnTheScreen();
  expect(readAllRows(log, 'workout')).toEqual([]);
});

test('refuses a file above 50 MB without reading it', async () => {
  const readText = jest.fn(async () => '');

  await chooseFile('', { sizeBytes: 60_000_000, readText });

  expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 50 MB/);
  expect(readText).not.toHaveBeenCalled();
});

test('releases a file that it refuses', async () => {
  const release = jest.fn();

  await chooseFile('', { release });

  expect(release).toHaveBeenCalledTimes(1);
});

test('says when a file cannot be opened', async () => {
  await chooseFile('', { readText: () => Promise.reject(new Error('Permission denied')) });

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be opened/);
});

test('keeps the preview when the picker is closed without another file', async () => {
  const { pickFile } = await chooseFile(THREE_WORKOUTS_CSV);
  pickFile.mockResolvedValue(null);

  await pressButton('Change file');

  expect(await screen.findByText('3 workouts ready')).toBeOnTheScreen();
});

test('does not import before the unit of the weights is chosen', async () => {
  await chooseFile(UNITLESS_CSV);

  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
});

test('stores weights in the chosen unit', async () => {
  const { log } = await chooseFile(UNITLESS_CSV);

  await selectOption('Pounds');
  await completeImport();

  expect(readAllRows(log, 'bodyMetric')[0]?.weightKg).toBeCloseTo(61.235, 3);
});

test('imports columns that are mapped by hand', async () => {
  const { log } = await chooseFile('Date,Scale reading\n2026-02-10,81.5 kg');

  await pressButton(/^Kind of data/);
  await selectOption(/^Body/);
  await pressButton(/^Scale reading/);
  await selectOption('Weight');
  await completeImport();

  expect(readAllRows(log, 'bodyMetric')).toMatchObject([{ date: '2026-02-10', weightKg: 81.5 }]);
});

test('lists a skipped row with its line and cause', async () => {
  await chooseFile('Date,Weight (kg)\n2026-02-10,80\nlast week,81');

  await pressButton(/will be skipped/);

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText(/last week/)).toBeOnTheScreen();
});

async function importWithOneMatch() {
  const { log } = await chooseFile(UNMATCHED_CSV);
  await pressButton(/not in the library/);

  await pressButton(/^Larsen/);
  await pressButton('Search library');
  await fillField('Search exercises', 'deadlift');
  await pressButton(/^Deadlift/);
  await pressButton('Done');
  await completeImport();
  return log;
}

test('imports the sets of a matched name under the chosen exercise', async () => {
  const log = await importWithOneMatch();

  expect(readAllRows(log, 'workout')[0]?.sets[0]?.exerciseId).toBe('deadlift');
});

test('creates a custom exercise only for a name that stays unmatched', async () => {
  const log = await importWithOneMatch();

  expect(readAllRows(log, 'customExercise')).toMatchObject([{ name: 'Kelso Shrug' }]);
});

test('searches the unmatched names', async () => {
  await chooseFile(UNMATCHED_CSV);
  await pressButton(/not in the library/);

  await fillField('Search these names', 'kelso');

  expect(screen.getByRole('button', { name: /^Kelso/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Larsen/ })).toBeNull();
});

test('returns to the preview with nothing saved after Cancel', async () => {
  const { log } = await chooseFile(buildHevyCsv(buildHevyHistory(600)));
  await startImport();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByText('600 workouts ready')).toBeOnTheScreen();
  expect(readAllRows(log, 'workout')).toEqual([]);
});

test('keeps the preview when the import cannot be saved', async () => {
  const { log } = await chooseFile(THREE_WORKOUTS_CSV);
  disableWrites(log);

  await startImport();

  expect(await screen.findByRole('alert')).toHaveTextContent(/free storage/);
  expect(screen.getByText('3 workouts ready')).toBeOnTheScreen();
});

test('says that a file which was imported before has nothing new', async () => {
  await chooseFile(THREE_WORKOUTS_CSV);
  await completeImport();

  await pressButton(/^Import another file/);

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.getByText('3 entries are already in your log.')).toBeOnTheScreen();
});

test('undoes an import from its result', async () => {
  const { log } = await chooseFile(THREE_WORKOUTS_CSV);
  await completeImport();

  await pressButton('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(readAllRows(log, 'workout')).toEqual([]);
});

test('shows no toast over the result of an undone import', async () => {
  await chooseFile(THREE_WORKOUTS_CSV);
  await completeImport();

  await pressButton('Undo import');

  const batchRow = await screen.findByRole('button', { name: /Undone/ });
  expect(screen.getAllByText('Undone')).toEqual([within(batchRow).getByText('Undone')]);
});

async function importAndRenameWorkout() {
  const { log } = await chooseFile(THREE_WORKOUTS_CSV);
  await completeImport();
  const [workout] = readAllRows(log, 'workout');
  invariant(workout, 'Expected an imported workout');
  await act(async () =>
    commitChanges(log, [draftSave('workout', workout, { ...workout, title: 'Arms' })]),
  );
  return log;
}

test('undoes the rest of an import after one workout was edited', async () => {
  const log = await importAndRenameWorkout();

  await pressButton('Undo import');
  await pressButton('Undo the rest');

  expect(readAllRows(log, 'workout')).toMatchObject([{ title: 'Arms' }]);
});

test('says that an import is partly undone when an edited workout is kept', async () => {
  await importAndRenameWorkout();

  await pressButton('Undo import');
  await pressButton('Undo the rest');

  expect(await screen.findByText('Import partly undone')).toBeOnTheScreen();
});

test('marks the file of a partly undone import', async () => {
  await importAndRenameWorkout();

  await pressButton('Undo import');
  await pressButton('Undo the rest');

  expect(await screen.findByRole('button', { name: /Partly undone/ })).toHaveTextContent(
    /workouts\.csv/,
  );
});

test('lists an import with its file in the activity log', async () => {
  await chooseFile(THREE_WORKOUTS_CSV);
  await completeImport();

  await openRoute('ActivityLog');

  expect(screen.getByRole('button', { name: /^Imported 3 workouts/ })).toHaveTextContent(
    /workouts\.csv/,
  );
});

test('says that a night replaces one from an earlier import', async () => {
  const { pickFile } = await chooseFile('Date,Hours slept\n2026-02-10,6');
  await completeImport();
  pickFile.mockResolvedValue(buildPickedFile('Date,Hours slept\n2026-02-10,8'));

  await pressButton('Import another file');

  expect(await screen.findByText(/^This replaces 1 shorter/)).toBeOnTheScreen();
});
