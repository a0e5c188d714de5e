import { draftCreate, draftDelete } from '@workout-meal-log/domain/changes';
import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildHealthWeighIn, buildHealthWorkout } from '@workout-meal-log/test/builders/health';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { createHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { undoChanges } from '../../../database/undoChanges';
import { redoInSlices } from '../../../database/undoInSlices';

const RUN = buildWorkout({ type: 'run', startedAt: '2026-06-10T05:02:00.000Z', source: 'import' });
const WEIGH_IN = buildBodyMetric({ date: '2026-06-10', weightKg: 80, source: 'import' });
const ENTITIES = ['workout', 'bodyMetric'] as const;

/** Imports a run and a weigh-in, then connects a health store that has both. */
async function importBeforeConnecting() {
  const phone = createHealthPhone();
  const importBatch = { id: phone.log.createId(), fileName: 'history.csv', rowCount: 2 };
  const drafts = [
    draftCreate('importBatch', importBatch),
    draftCreate('workout', RUN),
    draftCreate('bodyMetric', WEIGH_IN),
  ];
  commitChanges(phone.log, drafts, 'import');
  const importChanges = readAllChanges(phone.log);
  phone.saveRecord('workouts', buildHealthWorkout());
  phone.saveRecord('weighIns', buildHealthWeighIn());
  await phone.connectStore();
  return { phone, importChanges };
}

test.for(ENTITIES)('adds a skipped %s after the import is undone', async (entity) => {
  const { phone, importChanges } = await importBeforeConnecting();

  undoChanges(phone.log, importChanges);
  await phone.syncStore();

  expect(readAllRows(phone.log, entity)).toMatchObject([{ source: 'health' }]);
});

test.for(ENTITIES)('keeps one %s when the import is then redone', async (entity) => {
  const { phone, importChanges } = await importBeforeConnecting();
  undoChanges(phone.log, importChanges);
  await phone.syncStore();

  await redoInSlices(phone.log, importChanges);

  expect(readAllRows(phone.log, entity)).toHaveLength(1);
});

test('does not add a skipped workout after the user deletes the imported one', async () => {
  const { phone } = await importBeforeConnecting();
  // The second sync moves the window of recent workouts, which are always read again, past the run.
  phone.device.setState({ clockOffsetMs: 30 * MS_PER_DAY });
  await phone.syncStore();

  commitChanges(phone.log, [draftDelete('workout', RUN)]);
  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([]);
});
