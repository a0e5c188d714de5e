import { importRows, parseLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

import { ImportFileError, MAX_IMPORT_FILE_BYTES } from './csv/fileChecks';
import { parseImportFile } from './parseImportFile';

test.each([
  ['commas', 'Date,Food,Calories\n2026-02-10,"Eggs, fried",182.5'],
  ['semicolons and a decimal comma', 'Date;Food;Calories\n2026-02-10;Eggs, fried;182,5'],
  ['tabs', 'Date\tFood\tCalories\n2026-02-10\tEggs, fried\t182.5'],
  ['a space after each comma', 'Date, Food, Calories\n2026-02-10, "Eggs, fried", 182.5'],
  [
    'CRLF and a byte order mark',
    '\uFEFF"Date",Food,Calories\r\n2026-02-10,"Eggs, fried","182.5"\r\n',
  ],
  ['a space before unquoted cells', 'Date, Food, Calories\n2026-02-10,"Eggs, fried", 182.5'],
  ['CR', 'Date,Food,Calories\r2026-02-10,"Eggs, fried",182.5\r'],
  ['capitals', 'DATE ,FOOD,CALORIES\n2026-02-10,"Eggs, fried",182.5'],
  ['blank rows', '\nDate,Food,Calories\n  \n2026-02-10,"Eggs, fried",182.5\n,,\n'],
  ['titles', 'My food, 2026\nUser,Sam\n\nDate,Food,Calories\n2026-02-10,"Eggs, fried",182.5'],
  ['other columns in another order', 'Calories,Shop,Food,Date\n182.5,A,"Eggs, fried",2026-02-10'],
  ['each line quoted', '"Date,Food,Calories"\n"2026-02-10,""Eggs, fried"",182.5"'],
])('reads a file with %s', (_, text) => {
  expect(importRows('foodEntry', [text])).toMatchObject([
    { date: '2026-02-10', description: 'Eggs, fried', kcal: 182.5 },
  ]);
});

test('describes each column with its first value', () => {
  const { columns } = parseLines(['Date,Shoe,', '2026-02-10,,', '2026-02-11,Blue,']);

  expect(columns).toEqual([
    { header: 'Date', sampleValue: '2026-02-10' },
    { header: 'Shoe', sampleValue: 'Blue' },
    { header: 'Column 3', sampleValue: '' },
  ]);
});

test('keeps the first row of a file without a header', () => {
  const { rows } = parseLines(['2026-02-10;80', '2026-02-11;81']);

  expect(rows).toMatchObject([{ cells: ['2026-02-10', '80'] }, { cells: ['2026-02-11', '81'] }]);
});

test.each(['\n', '\r\n'])(
  'numbers multiline rows across slices with the line ending %j',
  (newline) => {
    const row = `2026-02-10,"First${newline}Second"${newline}`;

    const { rows } = parseLines([`Date,Notes${newline}${row.repeat(20_000)}`]);

    expect(rows).toHaveLength(20_000);
    expect(rows.at(-1)).toMatchObject({
      lineNumber: 40_000,
      cells: ['2026-02-10', `First${newline}Second`],
    });
  },
);

test.each(['\n', '\r\n'])('parses a long file in slices with the line ending %j', (newline) => {
  const text = `Date,Weight${`${newline}"2026-02-10","80"`.repeat(20_000)}`;

  const progressValues = [...parseImportFile(text)];

  expect(progressValues).toHaveLength(4);
  expect(progressValues.at(-1)).toBe(1);
});

test.each([
  [' \n', 'This file is empty.'],
  ['Date,Weight\n', 'no rows'],
  ['Just a sentence', 'it has no columns'],
  ['PK\u0003\u0004data', 'zip or Excel'],
  ['<?xml version="1.0"?>', 'not a CSV file'],
  ['[{"date": 1, "weight": 2}]', 'not a CSV file'],
  ['D\0a\0t\0e\0,\0k\0g\0\n\0', 'CSV UTF-8'],
  ['Date,Notes\n2026-02-10,"Open\n2026-02-11,Next', 'Line 2 opens a quotation mark'],
])('refuses %j', (text, message) => {
  expect(() => parseLines([text])).toThrow(message);
});

test('refuses an oversized file in the first slice', () => {
  const task = parseImportFile('a'.repeat(MAX_IMPORT_FILE_BYTES + 1));

  expect(() => task.next()).toThrow(
    new ImportFileError('This file is larger than 50 MB. Export a shorter period, then try again.'),
  );
});
