import { importRows, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

function createLines(...dates: string[]) {
  return ['Date,Weight (kg)', ...dates.map((date) => `"${date}",80`)];
}

test.each([
  ['4 févr. 2025', '2025-02-04'],
  ['4 juin 2025', '2025-06-04'],
  ['4 juil. 2025', '2025-07-04'],
  ['4 Out 2025', '2025-10-04'],
  ['4 dic 2025', '2025-12-04'],
  ['4. März 2025', '2025-03-04'],
  ['mar., 10 juin 2025', '2025-06-10'],
  ['12 de ago. de 2026', '2026-08-12'],
  ['4 мая 2025 г.', '2025-05-04'],
  ['4. marraskuuta 2025', '2025-11-04'],
  ['2025年4月3日', '2025-04-03'],
  ['3 4월 2025', '2025-04-03'],
  ['September 3rd, 2025', '2025-09-03'],
  ['3-Sep-25', '2025-09-03'],
  ['8/21/2024', '2024-08-21'],
  ['13.09.23', '2023-09-13'],
  ['2023/9/3', '2023-09-03'],
  ['20230903', '2023-09-03'],
  ['45182', '2023-09-13'],
])('reads the date %s', (text, date) => {
  expect(importRows('bodyMetric', createLines(text))).toMatchObject([{ date }]);
});

test.each([
  ['2025-01-02 12:05 AM', '2025-01-02T00:05:00.000Z'],
  ['2025-01-02 12:05PM', '2025-01-02T12:05:00.000Z'],
  ['Jan 2, 2025, 6:25\u202fPM', '2025-01-02T18:25:00.000Z'],
  ['2 ene 2025, 6:25 p. m.', '2025-01-02T18:25:00.000Z'],
  ['2 jan. 2025, 16.41', '2025-01-02T16:41:00.000Z'],
  ['2025年1月2日 下午6:25', '2025-01-02T18:25:00.000Z'],
  ['2025-01-02T10:00:00.000+05:30', '2025-01-02T04:30:00.000Z'],
  ['45659.75', '2025-01-02T18:00:00.000Z'],
  ['1735812000', '2025-01-02T10:00:00.000Z'],
])('reads the time %s', (text, measuredAt) => {
  expect(importRows('bodyMetric', createLines(text))).toMatchObject([{ measuredAt }]);
});

test.each(['2025-02-30', '2025-01-02 25:00', '4 Xyz 2025', '0001-01-01', 'Total'])(
  'lists %s as unreadable',
  (text) => {
    expect(previewLines(createLines('2025-01-01', text))).toMatchObject({
      unreadableRowCount: 1,
      problems: [
        { lineNumber: 3, cause: `“${text}” under Date is not a date.`, isRowSkipped: true },
      ],
    });
  },
);

test('takes the order of day and month from another row', () => {
  expect(previewLines(createLines('3/4/2025', '3/25/2025'))).toMatchObject({
    questions: [],
    drafts: [{ after: { date: '2025-03-04' } }, { after: { date: '2025-03-25' } }],
  });
});

test('reads midnight in UTC as a date without a time', () => {
  const metrics = importRows('bodyMetric', createLines('2026-02-10T00:00:00Z'), {
    timeZone: 'America/New_York',
  });

  expect(metrics).toMatchObject([{ date: '2026-02-10' }]);
});

test('uses the offset of each side of a clock change', () => {
  const lines = createLines('2026-03-08 01:30', '2026-03-08 03:30');

  expect(importRows('bodyMetric', lines, { timeZone: 'America/New_York' })).toMatchObject([
    { measuredAt: '2026-03-08T06:30:00.000Z' },
    { measuredAt: '2026-03-08T07:30:00.000Z' },
  ]);
});
