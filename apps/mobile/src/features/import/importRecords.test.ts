import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildHevyCsv } from '@workout-meal-log/test/builders/importFiles';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { importCsv, undoBatch } from '@workout-meal-log/test/support/importLog';
import { createTestLog } from '@workout-meal-log/test/support/testLog';
import { expect, test } from 'vitest';

import { commitChanges } from '../../database/commitChanges';
import type { Log } from '../../database/Log';
import { readExerciseBest, readExerciseRecords, readNewRecords, readRecords } from '../records';

function logBenchPress(log: Log, date: string, weightKg: number): string {
  const workout = buildWorkout({ date, sets: [buildSet({ weightKg })] });
  commitChanges(log, [draftCreate('workout', workout)]);
  return workout.id;
}

test('sets a record with an imported set', async () => {
  const log = createTestLog();
  logBenchPress(log, '2026-06-01', 80);

  await importCsv(log, buildHevyCsv([{ date: '2026-06-05', weightKg: 180 }]));

  expect(readExerciseBest(log.database, 'bench-press').heaviest).toBe(180);
});

test('measures a new record against the best from before an undone import', async () => {
  const log = createTestLog();
  logBenchPress(log, '2026-06-01', 80);
  await undoBatch(log, await importCsv(log, buildHevyCsv([{ date: '2026-06-05', weightKg: 180 }])));

  const workoutId = logBenchPress(log, '2026-06-10', 82.5);

  expect(readNewRecords(log.database, workoutId)).toMatchObject([
    { value: 82.5, previousValue: 80 },
  ]);
});

test('treats an imported 102.06 kg as a tie with 225 lb', async () => {
  const log = createTestLog();
  const workoutId = logBenchPress(log, '2026-06-01', 102.058);

  await importCsv(log, buildHevyCsv([{ date: '2026-06-05', weightKg: 102.06 }]));

  expect(readExerciseRecords(log.database, 'bench-press')).toMatchObject([{ workoutId }]);
});

test('sets no longest record with a workout that was left running', async () => {
  const log = createTestLog();
  const text = [
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,RPE',
    '2026-06-05 18:00:00,Push,48h 40m,Bench Press (Barbell),1,80,5,0,0,',
  ].join('\n');

  await importCsv(log, text);

  expect(readRecords(log.database)).toMatchObject([{ metric: 'heaviest', value: 80 }]);
});
