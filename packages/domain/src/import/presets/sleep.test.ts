import { importRows, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

const FITBIT_HEADER =
  'Start Time,End Time,Minutes Asleep,Minutes Awake,Minutes REM Sleep,Minutes Light Sleep,Minutes Deep Sleep';
const FITBIT_NIGHT = '2026-06-25 11:00PM,2026-06-26 7:00AM,420,60,90,240,90';
const OURA_HEADER =
  'date,Deep Sleep Score,Deep Sleep Duration,Total Sleep Duration,Bedtime Start,Bedtime End';
const WITHINGS_HEADER = 'from,to,light (s),deep (s),rem (s),awake (s)';
const WITHINGS_NIGHT = '2026-06-26T01:00:00-07:00,2026-06-26T09:00:00-07:00,14400,12000,0,2400';

test('dates a night by its wake time', () => {
  const lines = ['Sleep', FITBIT_HEADER, '19-02-2026 11:15 pm,20-02-2026 7:15 am,420,60,90,240,90'];

  expect(importRows('sleepNight', lines)).toMatchObject([
    {
      date: '2026-02-20',
      start: '2026-02-19T23:15:00.000Z',
      end: '2026-02-20T07:15:00.000Z',
      deepMin: 90,
      lightMin: 240,
      remMin: 90,
      unstagedMin: 0,
      awakeMin: 60,
      sourceName: 'Fitbit',
    },
  ]);
});

test('stores a night without stages as unstaged', () => {
  const lines = [FITBIT_HEADER, '2026-06-25 11:00PM,2026-06-26 7:00AM,420,60,N/A,N/A,N/A'];

  expect(importRows('sleepNight', lines)).toMatchObject([{ unstagedMin: 420, deepMin: 0 }]);
});

test('leaves a nap out of the night', () => {
  const nap = '2026-06-26 4:00PM,2026-06-26 5:00PM,55,5,N/A,N/A,N/A';

  expect(previewLines([FITBIT_HEADER, nap, FITBIT_NIGHT])).toMatchObject({
    drafts: [{ after: { lightMin: 240, unstagedMin: 0 } }],
    ignoredRows: [{ reason: 'Naps and repeated recordings', rowCount: 1 }],
  });
});

test('adds up the parts of an interrupted night', () => {
  const nights = importRows('sleepNight', [
    FITBIT_HEADER,
    '2026-06-25 11:00PM,2026-06-26 2:30AM,210,0,N/A,N/A,N/A',
    '2026-06-26 3:15AM,2026-06-26 7:15AM,240,0,N/A,N/A,N/A',
  ]);

  expect(nights).toMatchObject([
    { start: '2026-06-25T23:00:00.000Z', end: '2026-06-26T07:15:00.000Z', unstagedMin: 450 },
  ]);
});

test('adds a sleep that ends before midnight to the night that continues it', () => {
  const preview = previewLines([
    FITBIT_HEADER,
    '2026-06-27 1:00AM,2026-06-27 6:00AM,300,0,N/A,N/A,N/A',
    '2026-06-26 9:30PM,2026-06-26 11:30PM,120,0,N/A,N/A,N/A',
    FITBIT_NIGHT,
  ]);

  expect(preview).toMatchObject({
    drafts: [
      { after: { date: '2026-06-26', unstagedMin: 0 } },
      { after: { date: '2026-06-27', unstagedMin: 420 } },
    ],
    ignoredRows: [],
  });
});

test('keeps the longer of two overlapping Withings recordings', () => {
  const shorterNight = '2026-06-26T02:00:00-07:00,2026-06-26T09:00:00-07:00,12000,12000,0,1200';

  const nights = importRows('sleepNight', [WITHINGS_HEADER, shorterNight, WITHINGS_NIGHT]);

  expect(nights).toMatchObject([{ sourceName: 'Withings', lightMin: 240, deepMin: 200 }]);
});

test('gives the same night from two apps one id', () => {
  const nights = [
    ...importRows('sleepNight', [FITBIT_HEADER, FITBIT_NIGHT]),
    ...importRows('sleepNight', [WITHINGS_HEADER, WITHINGS_NIGHT]),
  ];

  expect(nights).toHaveLength(2);
  expect(nights[0]?.id).toBe(nights[1]?.id);
});

test('ends a Whoop night at its wake onset, in the zone of its cycle', () => {
  const nights = importRows('sleepNight', [
    'Cycle end time,Cycle timezone,Sleep onset,Wake onset,Asleep duration (min),Deep (SWS) duration (min),Nap',
    '2026-04-15 00:30:00,UTC-07:00,2026-04-14 00:10:00,2026-04-14 08:00:00,420,80,false',
  ]);

  expect(nights).toMatchObject([
    { sourceName: 'Whoop', date: '2026-04-14', end: '2026-04-14T15:00:00.000Z', deepMin: 80 },
  ]);
});

test('keeps the date of a night that was slept in a zone with an offset of 0', () => {
  const lines = [
    'Cycle timezone,Sleep onset,Wake onset,Asleep duration (min)',
    'UTCZ,2026-02-09 23:00:00,2026-02-10 06:30:00,420',
  ];

  const nights = importRows('sleepNight', lines, { timeZone: 'America/Los_Angeles' });

  expect(nights).toMatchObject([{ date: '2026-02-10' }]);
});

test('rounds stages so that they add up to the time asleep', () => {
  const nights = importRows('sleepNight', [
    'date,Total Sleep Duration,Deep Sleep Duration,Light Sleep Duration',
    '2026-02-10,24000,6030,17970',
  ]);

  expect(nights).toMatchObject([{ deepMin: 101, lightMin: 299, unstagedMin: 0 }]);
});

test('leaves out a sleep that was deleted in Oura', () => {
  const preview = previewLines([
    'day;total_sleep_duration;type',
    '2026-02-10;24000;long_sleep',
    '2026-02-11;3000;deleted',
  ]);

  expect(preview).toMatchObject({
    drafts: [{ after: { date: '2026-02-10' } }],
    ignoredRows: [{ reason: 'Deleted entries', rowCount: 1 }],
  });
});

test('reads Oura durations in seconds', () => {
  const nights = importRows('sleepNight', [
    OURA_HEADER,
    '2026-02-10,80,4200,28800,2026-02-09T23:00:00.000+01:00,2026-02-10T07:30:00.000+01:00',
  ]);

  expect(nights).toMatchObject([{ sourceName: 'Oura', deepMin: 70, unstagedMin: 410 }]);
});

test('leaves out an Oura day without sleep', () => {
  expect(previewLines([OURA_HEADER, '2026-02-10,None,None,None,None,None'])).toMatchObject({
    drafts: [],
    ignoredRows: [{ reason: 'Days with no sleep recorded', rowCount: 1 }],
  });
});

test('reads only the sleep table of a Fitbit export with several tables', () => {
  const preview = previewLines([
    'Body',
    'Date,Weight,BMI,Fat',
    '2026-06-26,80,24,0',
    '',
    'Sleep',
    FITBIT_HEADER,
    FITBIT_NIGHT,
    '',
    'Foods',
    'Date,Calories In',
    '2026-06-26,300',
  ]);

  expect(preview).toMatchObject({
    drafts: [{ entity: 'sleepNight' }],
    ignoredRows: [{ reason: 'Rows of other tables in the file', rowCount: 6 }],
  });
});

test('does not read the food log below a Fitbit table as sleep', () => {
  const foodLogLines = ['Food Log 20260626', 'Daily Totals', ',Calories,"2,100"'];

  expect(previewLines(['Sleep', FITBIT_HEADER, FITBIT_NIGHT, ...foodLogLines])).toMatchObject({
    problems: [],
    ignoredRows: [{ reason: 'Rows of other tables in the file', rowCount: 3 }],
  });
});

test.each([
  ['with', '80,250,90', { remMin: 80, lightMin: 250, deepMin: 90 }],
  ['without', 'Nicht verfügbar,Nicht verfügbar,Nicht verfügbar', { unstagedMin: 420 }],
])('reads a German Fitbit night %s stages', (_, stageCells, expectedNight) => {
  const preview = previewLines([
    'Startzeit,Endzeit,Minuten geschlafen,Minuten wach,Minuten REM-Schlaf,Minuten leichter Schlaf,Minuten Tiefschlaf',
    `19-02-2026 11:15PM,20-02-2026 7:15AM,420,60,${stageCells}`,
  ]);

  expect(preview).toMatchObject({ problems: [], drafts: [{ after: expectedNight }] });
});

test('measures a night between two clock times across a clock change', () => {
  const lines = ['Date,Bedtime,Wake time', '2026-03-29,23:00,07:00'];

  const nights = importRows('sleepNight', lines, { timeZone: 'Europe/Berlin' });

  expect(nights).toMatchObject([{ start: '2026-03-28T22:00:00.000Z', unstagedMin: 420 }]);
});
