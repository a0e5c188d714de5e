import { draftCreate, draftDelete, draftSave, draftUndo } from '@workout-meal-log/domain/changes';
import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { connectHealthPhone, createHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { expect, test, vi } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { applyPullResponse } from '../../../sync/applyServerResponse';

const YESTERDAY = { date: '2026-06-09' };
const MEAL = buildFoodEntry({ ...YESTERDAY, kcal: 500 });
const MEAL_CREATION = draftCreate('foodEntry', MEAL);
const MEAL_EDIT = draftSave('foodEntry', MEAL, { ...MEAL, kcal: 650 });

async function writeMeal() {
  const phone = await connectHealthPhone();
  commitChanges(phone.log, [MEAL_CREATION]);
  await phone.syncStore();
  return phone;
}

test.each([
  MEAL_CREATION,
  draftCreate('workout', buildWorkout(YESTERDAY)),
  draftCreate('bodyMetric', buildBodyMetric(YESTERDAY)),
])('writes back a new $entity', async (draft) => {
  const phone = await connectHealthPhone();
  commitChanges(phone.log, [draft]);

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([draft.after]);
});

test('writes back what the assistant logged', async () => {
  const phone = await connectHealthPhone();
  const change = buildChange(MEAL_CREATION, { actor: 'assistant' });
  applyPullResponse(phone.log, { changes: [{ sequence: 1, change }], lastSequence: 1 });

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([MEAL]);
});

test('replaces the record after an edit', async () => {
  const phone = await writeMeal();
  commitChanges(phone.log, [MEAL_EDIT]);

  await phone.syncStore();

  expect(phone.listWrittenRows()).toMatchObject([{ kcal: 650 }]);
});

test('deletes the record after a deletion', async () => {
  const phone = await writeMeal();
  commitChanges(phone.log, [draftDelete('foodEntry', MEAL)]);

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([]);
});

test('restores the earlier value after an undo', async () => {
  const phone = await writeMeal();
  const edits = commitChanges(phone.log, [MEAL_EDIT]);
  await phone.syncStore();
  commitChanges(phone.log, edits.map(draftUndo));

  await phone.syncStore();

  expect(phone.listWrittenRows()).toMatchObject([{ kcal: 500 }]);
});

test('keeps an edit queued that is made during the write', async () => {
  const phone = await connectHealthPhone();
  vi.spyOn(phone.healthStore, 'writeEntry').mockImplementationOnce(async () => {
    commitChanges(phone.log, [MEAL_EDIT]);
    return ['foodEntry'];
  });
  commitChanges(phone.log, [MEAL_CREATION]);
  await phone.syncStore();

  await phone.syncStore();

  expect(phone.listWrittenRows()).toMatchObject([{ kcal: 650 }]);
});

test('repeats a failed write after a restart', async () => {
  const phone = await connectHealthPhone();
  phone.setStoreState({ isFailing: true });
  commitChanges(phone.log, [MEAL_CREATION]);
  await phone.syncStore();
  phone.setStoreState({ isFailing: false });
  phone.restartApp();

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([MEAL]);
});

async function syncFutureMeal() {
  const phone = await connectHealthPhone();
  commitChanges(phone.log, [MEAL_CREATION]);
  phone.device.setState({ clockOffsetMs: -2 * MS_PER_DAY });
  await phone.syncStore();
  return phone;
}

test('does not write an entry with a future time', async () => {
  const phone = await syncFutureMeal();

  expect(phone.listWrittenRows()).toEqual([]);
});

test('writes a future entry once it is due', async () => {
  const phone = await syncFutureMeal();
  phone.device.setState({ clockOffsetMs: 0 });

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([MEAL]);
});

test.each(['health', 'garmin', 'import', 'watch'] as const)(
  'does not write back a workout from the source %s',
  async (source) => {
    const phone = await connectHealthPhone();
    commitChanges(phone.log, [draftCreate('workout', buildWorkout({ ...YESTERDAY, source }))]);

    await phone.syncStore();

    expect(phone.listWrittenRows()).toEqual([]);
  },
);

test('deletes its copy of a workout once the Apple Watch has saved its own', async () => {
  const phone = await connectHealthPhone();
  const workout = buildWorkout(YESTERDAY);
  commitChanges(phone.log, [draftCreate('workout', workout)]);
  await phone.syncStore();
  commitChanges(phone.log, [draftSave('workout', workout, { ...workout, source: 'watch' })]);

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([]);
});

test('does not write back an imported meal after the user edits it', async () => {
  const phone = await connectHealthPhone();
  commitChanges(phone.log, [MEAL_CREATION], 'import');
  commitChanges(phone.log, [MEAL_EDIT]);

  await phone.syncStore();

  expect(phone.listWrittenRows()).toEqual([]);
});

test('does not write back the history that a new phone pulled', async () => {
  const phone = createHealthPhone();
  const change = buildChange(MEAL_CREATION);
  applyPullResponse(phone.log, { changes: [{ sequence: 1, change }], lastSequence: 1 });

  await phone.connectStore();

  expect(phone.listWrittenRows()).toEqual([]);
});
