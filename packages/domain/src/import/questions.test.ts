import { importRows, importSets, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

import { answerQuestion } from './questions';

const UNITLESS_SET = ['Date,Exercise,Weight,Reps', '2026-02-10,Squat,135,5'];

test('asks for a weight unit that the file does not state', () => {
  expect(previewLines(UNITLESS_SET).questions).toMatchObject([
    { id: 'weightUnit', example: 'Weight: 135', answer: null },
  ]);
});

test('does not ask for the unit of a distance of 0', () => {
  expect(previewLines(['Date,Exercise,Reps,Distance', '2026-02-10,Dip,5,0']).questions).toEqual([]);
});

test('stores 135 as 61.235 kg when the answer is pounds', () => {
  const sets = importSets(UNITLESS_SET, { answers: answerQuestion({}, 'weightUnit', 'lb') });

  expect(sets[0]?.weightKg).toBeCloseTo(61.235, 3);
});

test('keeps listing an answered question', () => {
  const { questions } = previewLines(UNITLESS_SET, { answers: { weightUnit: 'lb' } });

  expect(questions).toMatchObject([{ id: 'weightUnit', answer: 'lb' }]);
});

test('prefers the unit in the file to an answer', () => {
  const lines = ['Date,Exercise,Weight (kg),Reps', '2026-02-10,Squat,100,5'];

  expect(importSets(lines, { answers: { weightUnit: 'lb' } })).toMatchObject([{ weightKg: 100 }]);
});

test.each([
  ['dateOrder', 'monthFirst', ['Date,kg', '3/4/2025,80'], { date: '2025-03-04' }],
  ['dateOrder', 'dayFirst', ['Date,kg', '3/4/2025,80'], { date: '2025-04-03' }],
  ['distanceUnit', 'mi', ['Date,Distance', '2025-03-04,1'], { distanceM: 1609.344 }],
  ['lengthUnit', 'in', ['Date,Waist', '2025-03-04,30'], { waistCm: 76.2 }],
  ['durationUnit', 'h', ['Date,Sleep', '2025-03-04,7.5'], { unstagedMin: 450 }],
  ['clockFormat', 'h:mm', ['Date,Duration', '2025-03-04,1:30'], { durationSec: 5400 }],
  ['decimalSeparator', 'comma', ['Date;Food;kcal', '2025-03-04;Pizza;1.240'], { kcal: 1240 }],
] as const)('asks for %s and applies the answer %s', (id, answer, lines, after) => {
  const preview = previewLines([...lines], { answers: answerQuestion({}, id, answer) });

  expect(preview).toMatchObject({ questions: [{ id, answer }], drafts: [{ after }] });
});

test('reads a two-part duration as minutes when another row has hours', () => {
  const workouts = importRows(
    'workout',
    ['Date,Duration', '2025-03-04,20:30', '2025-03-05,1:10:00'],
    { answers: { clockFormat: 'h:mm' } },
  );

  expect(workouts).toMatchObject([{ durationSec: 1230 }, { durationSec: 4200 }]);
});
