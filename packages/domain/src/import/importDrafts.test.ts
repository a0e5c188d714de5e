import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

import { draftDelete } from '../changes';
import { createImportDrafts, summarizeDrafts } from './importDrafts';

const LINES = [
  'Date,Exercise,Reps',
  '2026-02-12,Zercher Squat,5',
  '2026-02-10,Dip,8',
  '2026-02-10,Dip,7',
];

test('counts the entries and their sets', () => {
  const summary = summarizeDrafts(previewLines(LINES).drafts);

  expect(summary).toMatchObject({ countsByEntity: { workout: 2 }, setCount: 3 });
});

test('finds the date range of unsorted entries', () => {
  const { dateRange } = summarizeDrafts(previewLines(LINES).drafts);

  expect(dateRange).toEqual({ firstDate: '2026-02-10', lastDate: '2026-02-12' });
});

test('creates an unmatched exercise before the workout that uses it', () => {
  const drafts = createImportDrafts(previewLines(LINES), {});

  expect(drafts).toMatchObject([
    { entity: 'customExercise', after: { name: 'Zercher Squat' } },
    { entity: 'workout', after: { sets: [{ exerciseId: drafts[0]?.entityId }] } },
    { entity: 'workout' },
  ]);
});

test('uses the exercise that the user matched', () => {
  const preview = previewLines(LINES);
  const unmatchedId = preview.unmatchedExercises[0]?.exercise.id ?? '';

  const drafts = createImportDrafts(preview, { [unmatchedId]: 'front-squat' });

  expect(drafts).toMatchObject([
    { after: { sets: [{ exerciseId: 'front-squat' }] } },
    { entity: 'workout' },
  ]);
});

test('creates no exercise for a workout that was removed from the preview', () => {
  const preview = previewLines(LINES);

  const drafts = createImportDrafts({ ...preview, drafts: preview.drafts.slice(1) }, {});

  expect(drafts).toMatchObject([{ entity: 'workout' }]);
});

test('does not count a replaced food total as an entry', () => {
  const { countsByEntity } = summarizeDrafts([draftDelete('foodEntry', buildFoodEntry())]);

  expect(countsByEntity).toEqual({});
});
