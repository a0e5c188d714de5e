import { expect, test } from 'vitest';

import { createExerciseCatalog } from './exerciseCatalog';
import { listSimilarExercises } from './similarExercises';

const { exercises, getExercise } = createExerciseCatalog([]);

function listSimilarIds(exerciseId: string) {
  return listSimilarExercises(exercises, getExercise(exerciseId)).map(({ id }) => id);
}

test('ranks the same movement before another one, and that before a bodyweight exercise', () => {
  const expectedIds = ['hack-squat', 'leg-press', 'air-squat'];

  expect(listSimilarIds('back-squat').filter((id) => expectedIds.includes(id))).toEqual(
    expectedIds,
  );
});

test('does not list the exercise itself', () => {
  expect(listSimilarIds('back-squat')).not.toContain('back-squat');
});

test('lists nothing for an exercise without muscles', () => {
  expect(listSimilarIds('sled-push')).toEqual([]);
});
