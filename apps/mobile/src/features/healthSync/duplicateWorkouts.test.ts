import { buildHealthWorkout, HEART_RATE_READING } from '@workout-meal-log/test/builders/health';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { connectHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { readAllRows } from '@workout-meal-log/test/support/testLog';
import { describe, expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import { draftNewWorkout } from '../../database/workoutDrafts';

const RUN = buildWorkout({ type: 'run', startedAt: '2026-06-10T05:02:00.000Z' });

describe.for([
  ['app', 'watch'],
  ['watch', 'app'],
] as const)('a run that the %s saves before the %s', (writers) => {
  async function recordRunTwice() {
    const phone = await connectHealthPhone();
    for (const writer of writers) {
      if (writer === 'app') commitChanges(phone.log, draftNewWorkout(phone.log.database, RUN));
      else phone.saveRecord('workouts', buildHealthWorkout());
      await phone.syncStore();
    }
    return phone;
  }

  test('is logged once', async () => {
    const phone = await recordRunTwice();

    expect(readAllRows(phone.log, 'workout')).toEqual([RUN]);
  });

  test('has no second copy in the health store', async () => {
    const phone = await recordRunTwice();

    await phone.syncStore();

    expect(phone.listWrittenRows()).toEqual([]);
  });

  test('receives a heart rate that arrives later', async () => {
    const phone = await recordRunTwice();
    phone.saveRecord('workouts', buildHealthWorkout({ heartRates: [HEART_RATE_READING] }));

    await phone.syncStore();

    expect(readAllRows(phone.log, 'workoutSamples')).toMatchObject([
      { id: RUN.id, heartRates: [{ bpm: 140 }] },
    ]);
  });
});
