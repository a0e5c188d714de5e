import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { importSets, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

import { BUILT_IN_EXERCISES } from '../../exercises';
import { createSpellingKey } from './exerciseNames';

const HEADER = 'Date,Exercise,Weight (kg),Reps,Seconds,Distance (km)';

function createLines(...names: string[]) {
  return [HEADER, ...names.map((name) => `2026-02-10,${name},20,5,,`)];
}

test.each([
  ['Bench Press (Barbell)', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Incline DB Press', 'incline-dumbbell-press'],
  ['Leg Extension Machine', 'leg-extension'],
  ['PULL-UPS ', 'pull-up'],
  ['Dumbbell Flyes', 'dumbbell-fly'],
  ['Agachamento (Barra)', 'back-squat'],
])('matches %s to the catalog', (name, exerciseId) => {
  expect(importSets(createLines(name))).toMatchObject([{ exerciseId }]);
});

test('gives no two built-in exercises the same spelling', () => {
  const keys = BUILT_IN_EXERCISES.flatMap(({ name, aliases }) => [
    ...new Set([name, ...aliases].map(createSpellingKey)),
  ]);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('suggests a similar exercise without matching it', () => {
  const [unmatched] = previewLines(createLines('Paused Front Squat')).unmatchedExercises;

  expect(unmatched).toMatchObject({ exercise: { name: 'Paused Front Squat' }, setCount: 1 });
  expect(unmatched?.suggestions[0]?.id).toBe('front-squat');
});

test('keeps apart two names of a file that match one exercise', () => {
  const lines = createLines('Triceps Rope Pushdown', 'Triceps Rope Pushdown', 'Triceps Pushdown');

  expect(previewLines(lines).unmatchedExercises).toMatchObject([
    { exercise: { name: 'Triceps Rope Pushdown' } },
  ]);
});

test('keeps apart two names with the same words in another order', () => {
  const lines = createLines('Cable Fly High to Low', 'Cable Fly Low to High');

  expect(previewLines(lines).unmatchedExercises).toHaveLength(2);
});

test('creates one exercise for two spellings of a name', () => {
  const lines = createLines('Zercher Squat', 'zercher squats');

  expect(previewLines(lines).unmatchedExercises).toMatchObject([{ setCount: 2 }]);
});

test('matches a custom exercise of the user', () => {
  const exercise = buildCustomExercise({ name: 'Zercher squat' });

  const sets = importSets(createLines('Zercher Squat'), { customExercises: [exercise] });

  expect(sets).toMatchObject([{ exerciseId: exercise.id }]);
});

test('reuses an imported exercise after it was renamed', () => {
  const lines = createLines('Zercher Squat');
  const customExercises = previewLines(lines).unmatchedExercises.map(({ exercise }) => ({
    ...exercise,
    name: 'Elbow squat',
  }));

  expect(previewLines(lines, { customExercises }).unmatchedExercises).toEqual([]);
});

test.each([
  [
    'Zercher Squat (Barbell),60,5,,',
    { category: 'strength', equipment: 'barbell', loadType: 'external' },
  ],
  ['Bicycle Crunch,,20,,', { category: 'strength', loadType: 'bodyweight', measure: 'reps' }],
  ['Chin Up (Assisted),-20,8,,', { loadType: 'assisted' }],
  ['Reverse Plank,,,45,', { category: 'hold', measure: 'time' }],
  ['Trail Running,,,1800,5', { category: 'run', measure: 'distance' }],
  ['Swimming,,,1800,1', { category: 'other', measure: 'distance' }],
])('describes the new exercise of the row %s', (cells, exercise) => {
  const { unmatchedExercises } = previewLines([HEADER, `2026-02-10,${cells}`]);

  expect(unmatchedExercises).toMatchObject([{ exercise }]);
});
