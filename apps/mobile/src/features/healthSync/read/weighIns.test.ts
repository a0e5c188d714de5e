import { draftSave } from '@workout-meal-log/domain/changes';
import { draftWeighIns } from '@workout-meal-log/test/builders/body';
import { buildHealthWeighIn } from '@workout-meal-log/test/builders/health';
import { connectHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { readAllRows } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';

async function importWeighIns(weighIns = [buildHealthWeighIn()]) {
  const phone = await connectHealthPhone();
  for (const weighIn of weighIns) phone.saveRecord('weighIns', weighIn);
  await phone.syncStore();
  return phone;
}

test('imports a weigh-in on its local date', async () => {
  const phone = await importWeighIns([
    buildHealthWeighIn({ measuredAt: '2026-06-09T22:30:00.000Z' }),
  ]);

  expect(readAllRows(phone.log, 'bodyMetric')).toMatchObject([
    { date: '2026-06-10', weightKg: 80, source: 'health' },
  ]);
});

test('imports one weigh-in when two apps report it', async () => {
  const phone = await importWeighIns([
    buildHealthWeighIn(),
    buildHealthWeighIn({ externalId: 'B' }),
  ]);

  expect(readAllRows(phone.log, 'bodyMetric')).toHaveLength(1);
});

test('skips an impossible weight and imports the rest', async () => {
  const phone = await importWeighIns([
    buildHealthWeighIn({ externalId: 'B', weightKg: 4 }),
    buildHealthWeighIn(),
  ]);

  expect(readAllRows(phone.log, 'bodyMetric')).toMatchObject([{ weightKg: 80 }]);
});

test('skips a weigh-in whose date and value are already logged', async () => {
  const phone = await connectHealthPhone();
  commitChanges(phone.log, draftWeighIns({ '2026-06-10': 80 }));
  phone.saveRecord('weighIns', buildHealthWeighIn());

  await phone.syncStore();

  expect(readAllRows(phone.log, 'bodyMetric')).toMatchObject([{ source: 'app' }]);
});

test('follows an edit in the health store', async () => {
  const phone = await importWeighIns();
  phone.saveRecord('weighIns', buildHealthWeighIn({ weightKg: 81 }));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'bodyMetric')).toMatchObject([{ weightKg: 81 }]);
});

test('follows a deletion in the health store', async () => {
  const phone = await importWeighIns();
  phone.deleteRecord('weighIns', 'A');

  await phone.syncStore();

  expect(readAllRows(phone.log, 'bodyMetric')).toEqual([]);
});

test('keeps the edit of the user when the weigh-in is read again', async () => {
  const phone = await importWeighIns();
  const metrics = readAllRows(phone.log, 'bodyMetric');
  commitChanges(
    phone.log,
    metrics.map((metric) => draftSave('bodyMetric', metric, { ...metric, weightKg: 79 })),
  );

  await phone.readHistoryAgain();

  expect(readAllRows(phone.log, 'bodyMetric')).toMatchObject([{ weightKg: 79 }]);
});
