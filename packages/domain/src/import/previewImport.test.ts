import { importRows, importSets, previewLines } from '@workout-meal-log/test/support/importPreview';
import { describe, expect, test } from 'vitest';

import type { ImportOptions } from './previewImport';

const SET_HEADER = 'Date,Exercise,Weight (kg),Reps,RPE';

function listIds(lines: string[], options: Partial<ImportOptions> = {}) {
  return previewLines(lines, options).drafts.map(({ entityId }) => entityId);
}

describe('values', () => {
  test.each([
    ['"82,5"', 82.5],
    ['8.250E+01', 82.5],
    ['82.5 kg', 82.5],
    ['100lbs', 45.359237],
    ['８２', 82],
  ])('reads the weight %s', (cell, weightKg) => {
    expect(importSets([SET_HEADER, `2026-02-10,Squat,${cell},5,`])).toMatchObject([{ weightKg }]);
  });

  test.each([
    ['9999,5,', '“9999” under Weight (kg) is too high.'],
    ['-20,5,', '“-20” under Weight (kg) is below zero.'],
    ['heavy,5,', '“heavy” under Weight (kg) is not a number.'],
    ['3 plates,5,', '“3 plates” under Weight (kg) has an unknown unit.'],
    [',5,11', '“11” under RPE is too high.'],
  ])('imports the set %s without its bad value', (cells, cause) => {
    expect(previewLines([SET_HEADER, `2026-02-10,Squat,${cells}`])).toMatchObject({
      drafts: [{ after: { sets: [{ reps: 5, weightKg: null, rpe: null }] } }],
      problems: [{ lineNumber: 2, cause, isRowSkipped: false }],
      incompleteRowCount: 1,
    });
  });

  test.each([
    ['n/a,Squat,80,5,', 'This row has no date.'],
    ['2026-02-10,"Box 24"",0,5,"8"', 'A stray quotation mark mixes up the values from here.'],
    ['2026-02-10,,80,5,', 'This row has no exercise.'],
    ['2026-02-10,Squat,80,many,', '“many” under Reps is not a number.'],
    ['2026-02-10,Squat,82,5,5,8', 'This row has more values than the file has columns.'],
  ])('skips only the row %s', (line, cause) => {
    expect(previewLines([SET_HEADER, '2026-02-10,Squat,80,5,', line])).toMatchObject({
      drafts: [{ after: { sets: [{ weightKg: 80 }] } }],
      problems: [{ lineNumber: 3, cause, isRowSkipped: true }],
    });
  });

  test('reads a separator among whole calories as grouping thousands', () => {
    const lines = ['Date;Distance (km);kcal', '2026-02-10;6,71;513', '2026-02-11;16,2;1,240'];

    expect(importRows('workout', lines)).toMatchObject([{ kcal: 513 }, { kcal: 1240 }]);
  });

  test('skips food whose energy is unreadable', () => {
    const preview = previewLines(['Date,Food,kcal', '2026-02-10,Toast,#REF!']);

    expect(preview).toMatchObject({ drafts: [], unreadableRowCount: 1 });
  });

  test('truncates a title without splitting a surrogate pair', () => {
    const lines = ['Date,Title', `2026-02-10,${'a'.repeat(199)}💪`];

    expect(importRows('workout', lines)).toMatchObject([{ title: 'a'.repeat(199) }]);
  });

  test('removes NUL from a title', () => {
    expect(importRows('workout', ['Date,Title', '2026-02-10,Le\0gs'])).toMatchObject([
      { title: 'Legs' },
    ]);
  });
});

describe('a file with 1,200 unreadable rows', () => {
  const lines = ['Date,Weight (kg)', 'soon,80\n'.repeat(1200)];

  test('lists only the first 1,000 problems', () => {
    expect(previewLines(lines).problems).toHaveLength(1000);
  });

  test('counts every unreadable row', () => {
    expect(previewLines(lines).unreadableRowCount).toBe(1200);
  });
});

describe('ids', () => {
  const header = 'Date,Exercise,Weight,Reps';

  test('are unchanged when a later export has more rows', () => {
    const earlierIds = listIds([header, '2026-02-10 18:00,Squat,80,5']);

    const laterIds = listIds([
      header,
      '2026-02-12 18:00,Squat,85,5',
      '2026-02-10 18:00,Squat,80,5',
    ]);

    expect(laterIds).toEqual([expect.any(String), earlierIds[0]]);
  });

  test.each<[string, string, Partial<ImportOptions>]>([
    ['measurements', '2026-02-20 18:00:41,Squat,85,6', {}],
    ['the date format', '2/20/2026 6:00 PM,Squat,80,5', {}],
    ['the unit', '2026-02-20 18:00:41,Squat,80,5', { answers: { weightUnit: 'lb' } }],
    ['the time zone', '2026-02-20 18:00:41,Squat,80,5', { timeZone: 'Asia/Tokyo' }],
  ])('do not depend on %s', (_, line, options) => {
    const [expectedId] = listIds([header, '2026-02-20 18:00:41,Squat,80,5']);

    expect(listIds([header, line], options)).toEqual([expectedId]);
  });

  test('differ for two equal rows', () => {
    const ids = listIds(['Date,Food,kcal', '2026-02-10,Banana,105', '2026-02-10,Banana,105']);

    expect(new Set(ids).size).toBe(2);
  });
});
