import {
  importRows,
  importSets,
  parseLines,
  previewLines,
} from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

import { assignField } from './columnMapping';
import { suggestMapping } from './suggestMapping';

test.each([
  [
    'Date,Activity,Minutes,Dist_km,Shoe',
    'workouts',
    ['date', 'activityType', 'duration', 'distance', null],
  ],
  ['Date,Exercise,Sets,Reps,Weight', 'sets', ['date', 'exercise', 'setCount', 'reps', 'weight']],
  [
    'Date,Workout,Duration,Exercise,Reps',
    'sets',
    ['date', 'title', 'duration', 'exercise', 'reps'],
  ],
  ['Date,Workout,Drill,Reps,kg', 'sets', ['date', 'title', null, 'reps', 'weight']],
  ['Date,Activity,Minutes,Reps', 'workouts', ['date', 'activityType', 'duration', null]],
  [
    'Date,Exercise,Time,Calories,RPE',
    'workouts',
    ['date', 'activityType', 'duration', 'energy', null],
  ],
  ['Datum,Übung,Sätze,Wdh.', 'sets', ['date', 'exercise', 'setCount', 'reps']],
  ['Date,Exercise,Sets x Reps', 'sets', ['date', 'exercise', 'reps']],
  ['Day,Food,kcal,proteinG', 'food', ['date', 'foodName', 'energy', 'protein']],
  ['Date,Body weight,Body fat %', 'body', ['date', 'weight', 'bodyFat']],
  ['Date,Hours slept', 'sleep', ['date', 'asleep']],
])('suggests a mapping for %s', (header, kind, fields) => {
  expect(parseLines([header, '2026-02-10,1'])).toMatchObject({
    formatName: null,
    mapping: { kind, fields },
  });
});

test('suggests a mapping for the kind that the user chose', () => {
  const { columns } = parseLines(['Date,Duration', '2026-02-10,8']);

  expect(suggestMapping(columns, 'sleep').fields).toEqual(['date', 'asleep']);
});

test('moves a field from its previous column', () => {
  const mapping = assignField({ kind: 'body', fields: ['date', 'weight', null] }, 2, 'weight');

  expect(mapping.fields).toEqual(['date', null, 'weight']);
});

test('names what an incomplete mapping lacks', () => {
  expect(previewLines(['When,Weight', '2026-02-10,80'])).toMatchObject({
    mappingError: 'Choose the column that holds the date.',
    drafts: [],
  });
});

test('reads columns that the user mapped, with the units in their headers', () => {
  const workouts = importRows(
    'workout',
    ['When,What,Active mins,How far (mi)', '2026-02-10 18:05,Running,31,1'],
    {
      mapping: { kind: 'workouts', fields: ['date', 'activityType', 'duration', 'distance'] },
    },
  );

  expect(workouts).toMatchObject([
    { type: 'run', title: 'Running', durationSec: 1860, distanceM: 1609.344, sourceName: null },
  ]);
});

test('repeats a row for its number of sets', () => {
  const sets = importSets(['Date,Exercise,Sets,Reps', '2026-02-10,Dip,3,8']);

  expect(sets).toMatchObject([{ reps: 8 }, { reps: 8 }, { reps: 8 }]);
});

test('suggests a column of sports as the type, whatever its header', () => {
  const { mapping } = parseLines(['Day,What,km', '2026-02-10,Run,5']);

  expect(mapping?.fields).toEqual(['date', 'activityType', 'distance']);
});

test('makes a workout of a row that has a duration in place of reps', () => {
  const workouts = importRows('workout', [
    'Date,Exercise,Reps,Minutes',
    '2026-02-10,Dip,8,',
    '2026-02-10,Cycling,,25',
  ]);

  expect(workouts).toMatchObject([{ type: 'strength' }, { type: 'ride', durationSec: 1500 }]);
});
