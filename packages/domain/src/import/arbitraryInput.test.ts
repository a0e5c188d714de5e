import { previewLines } from '@workout-meal-log/test/support/importPreview';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { ROW_SCHEMAS } from '../changes';
import { ImportFileError } from './csv/fileChecks';
import { createImportDrafts } from './importDrafts';
import { FIELDS_BY_KIND, IMPORT_KINDS } from './mapping/fields';
import type { ImportPreview } from './previewImport';

const dateArbitrary = fc.oneof(
  fc
    .date({ min: new Date('1890-01-01'), max: new Date('2110-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString()),
  fc.constantFrom('1901-01-01 00:00 +1400', '2026-03-29 02:30', '2026-03-29', '3/4/25'),
);
const cellArbitrary = fc.oneof(
  dateArbitrary,
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.nat(200).map(String),
  fc.constantFrom(
    '',
    '23:00',
    '1,240',
    '700h',
    '1e999',
    'Run',
    'Weight',
    'lb',
    'constructor',
    '\0',
    '\ud83d',
  ),
);

/** Returns the drafts that the log would refuse: invalid rows and repeated ids. */
function listInvalidDrafts(preview: ImportPreview) {
  const drafts = createImportDrafts(preview, {});
  const ids = drafts.map(({ entityId }) => entityId);
  return drafts.filter(
    ({ entity, entityId, after }, index) =>
      !ROW_SCHEMAS[entity].safeParse(after).success || ids.indexOf(entityId) !== index,
  );
}

test('turns any text into valid rows or a file error', () => {
  const tokenArbitrary = fc.oneof(
    cellArbitrary,
    fc.constantFrom(',', ';', '"', '\n', '\r', 'Date,Weight\n', 'Date,Exercise,Reps\n'),
  );

  fc.assert(
    fc.property(fc.array(tokenArbitrary, { maxLength: 60, size: 'max' }), (tokens) => {
      try {
        expect(listInvalidDrafts(previewLines([tokens.join('')]))).toEqual([]);
      } catch (error) {
        if (!(error instanceof ImportFileError)) throw error;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(IMPORT_KINDS)('turns any cells of a %s file into valid rows', (kind) => {
  const allFields = [...FIELDS_BY_KIND[kind]];
  const rowArbitrary = fc.tuple(
    ...allFields.map((field) => (field === 'date' ? dateArbitrary : cellArbitrary)),
  );

  fc.assert(
    fc.property(
      fc.array(rowArbitrary, { minLength: 1 }),
      fc.subarray(allFields, { maxLength: 5 }),
      (rows, skippedFields) => {
        const fields = allFields.map((field) => (skippedFields.includes(field) ? null : field));
        const options = { mapping: { kind, fields }, timeZone: 'Europe/Berlin' };

        const preview = previewLines([Papa.unparse([allFields, ...rows])], options);

        expect(listInvalidDrafts(preview)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
