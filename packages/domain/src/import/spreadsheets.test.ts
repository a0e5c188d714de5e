import { importRows, importSets, previewLines } from '@workout-meal-log/test/support/importPreview';
import { describe, expect, test } from 'vitest';

const SET_HEADER = 'Date,Exercise,Sets,Reps,Weight (kg)';
const FOOD_HEADER = 'Date,Food,Calories';

describe('a row without a date', () => {
  test('repeats the date above', () => {
    const entries = importRows('foodEntry', [FOOD_HEADER, '2026-02-10,Toast,200', ',Soup,300']);

    expect(entries).toMatchObject([{ date: '2026-02-10' }, { date: '2026-02-10' }]);
  });

  test('repeats the exercise above', () => {
    const sets = importSets([SET_HEADER, '2026-02-10,Squat,1,5,90', ',,1,8,70']);

    expect(sets).toMatchObject([{ exerciseId: 'back-squat' }, { exerciseId: 'back-squat' }]);
  });

  test('continues the named workout above', () => {
    const workouts = importRows('workout', [
      'Date,Workout,Exercise,Reps',
      '2026-02-10,Legs,Squat,5',
      ',,Lunge,8',
    ]);

    expect(workouts).toMatchObject([{ title: 'Legs', sets: [{ reps: 5 }, { reps: 8 }] }]);
  });

  test('is skipped when it may be an unlabelled total', () => {
    expect(previewLines([FOOD_HEADER, '2026-02-10,Toast,200', ',,200'])).toMatchObject({
      drafts: [{ after: { description: 'Toast' } }],
      problems: [{ lineNumber: 3, cause: 'This row has no date.' }],
    });
  });
});

describe('set shorthand', () => {
  test.each([
    [
      ',2x8,50',
      [
        { reps: 8, weightKg: 50 },
        { reps: 8, weightKg: 50 },
      ],
    ],
    ['2,"9,7",50', [{ reps: 9 }, { reps: 7 }]],
    [',9/7,50/55', [{ weightKg: 50 }, { weightKg: 55 }]],
    [',9/7,"52,5"', [{ weightKg: 52.5 }, { weightKg: 52.5 }]],
    ['2,"12,0",50', [{ reps: 12 }, { reps: 12 }]],
    ['1,40s,', [{ reps: null, durationSec: 40 }]],
    ['1,1:30,', [{ reps: null, durationSec: 90 }]],
    ['1,8 each,', [{ reps: 8 }]],
    ['1,8,BW', [{ weightKg: null }]],
  ])('reads the sets, reps and weight %s', (cells, sets) => {
    expect(previewLines([SET_HEADER, `2026-02-10,Squat,${cells}`])).toMatchObject({
      problems: [],
      questions: [],
      drafts: [{ after: { sets } }],
    });
  });

  test('skips a list of reps whose length differs from the number of sets', () => {
    expect(previewLines([SET_HEADER, '2026-02-10,Lunge,3,8/8,']).problems).toEqual([
      {
        lineNumber: 2,
        cause: '“8/8” under Reps does not fit the number of sets.',
        isRowSkipped: true,
      },
    ]);
  });

  test('does not read weight by reps as a number of sets', () => {
    expect(previewLines([SET_HEADER, '2026-02-10,Squat,,40x8,'])).toMatchObject({
      drafts: [],
      unreadableRowCount: 1,
    });
  });

  test('reports a bad weight once for all sets of its row', () => {
    expect(previewLines([SET_HEADER, '2026-02-10,Squat,,3x8,heavy']).problems).toMatchObject([
      { cause: '“heavy” under Weight (kg) is not a number.' },
    ]);
  });
});

describe('rows without an entry', () => {
  test.each(['Total', 'Daily total:', 'Subtotal'])('leaves out the row named %s', (name) => {
    const lines = [FOOD_HEADER, '2026-02-10,Toast,200', `2026-02-10,${name},200`];

    expect(importRows('foodEntry', lines)).toMatchObject([{ description: 'Toast' }]);
  });

  test('keeps a food named Total in the export of an app', () => {
    const lines = ['Day,Food Name,Amount,Energy (kcal)', '2026-02-10,Total,1 cup,140'];

    expect(importRows('foodEntry', lines)).toMatchObject([{ kcal: 140 }]);
  });

  test.each(['Rest day,', ',', ',0'])(
    'makes no workout of the activity and minutes "%s"',
    (cells) => {
      expect(previewLines(['Date,Activity,Minutes', `2026-02-10,${cells}`])).toMatchObject({
        drafts: [],
        ignoredRows: [{ reason: 'Days with no workout', rowCount: 1 }],
      });
    },
  );

  test('continues a table below a title and a repeated header', () => {
    const lines = ['Date,kg', '2026-02-10,70', 'March', 'Date,kg', '2026-03-10,71'];

    expect(previewLines(lines)).toMatchObject({
      problems: [],
      drafts: [{ after: { weightKg: 70 } }, { after: { weightKg: 71 } }],
    });
  });
});

test.each([
  ['Food,Calories', 'Soup,~350', { kcal: 350 }],
  ['Distance', '8k', { distanceM: 8000 }],
  ['Duration', '1h15', { durationSec: 4500 }],
  ['Weight', '7st 2', { weightKg: expect.closeTo(45.359, 3) as number }],
  ['weightlbs', '100', { weightKg: 45.359237 }],
  ['Bedtime,Wake up', '22.45,6.15', { unstagedMin: 450 }],
])('reads the columns %s with the cells %s', (headers, cells, after) => {
  expect(previewLines([`Date,${headers}`, `2026-02-10,${cells}`])).toMatchObject({
    questions: [],
    drafts: [{ after }],
  });
});

test('reads a comma among four-digit calories as grouping thousands', () => {
  expect(
    previewLines([FOOD_HEADER, '2026-02-10,All,2200', '2026-02-11,All,"1,800"']),
  ).toMatchObject({
    questions: [],
    drafts: [{ after: { kcal: 2200 } }, { after: { kcal: 1800 } }],
  });
});
