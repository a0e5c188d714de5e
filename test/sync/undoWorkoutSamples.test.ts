import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { undoChanges } from '@workout-meal-log/mobile/src/database/undoChanges';
import { expect } from 'vitest';

import { buildWorkout, buildWorkoutSamples } from '../builders/workouts';
import { test } from '../support/serverTest';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { pushDrafts } from '../support/testUser';

const run = buildWorkout({ type: 'run' });
const samples = buildWorkoutSamples({
  id: run.id,
  route: [],
  heartRates: [{ offsetSec: 0, bpm: 140 }],
});
const RUN_DRAFTS = [draftCreate('workout', run), draftCreate('workoutSamples', samples)];
const noteEdit = draftSave('workout', run, { ...run, notes: 'Windy' });

test('does not offer to undo the samples of a workout whose undo is blocked', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(...RUN_DRAFTS);
  const batch = readAllChanges(phone.log);
  phone.commit(noteEdit);

  expect(undoChanges(phone.log, batch).undoableChanges).toEqual([]);
});

test('keeps the samples when the server rejects the undo of their workout', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(...RUN_DRAFTS);
  await phone.synchronize();
  await pushDrafts(user, [noteEdit]);

  undoChanges(phone.log, readAllChanges(phone.log));
  await phone.synchronize();

  expect(readAllRows(phone.log, 'workoutSamples')).toEqual([samples]);
});
