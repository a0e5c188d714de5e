import { importRows, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

const FITBIT_HEADER =
  'Start Time,End Time,Minutes Asleep,Minutes Awake,Minutes REM Sleep,Minutes Light Sleep,Minutes Deep Sleep';
const FITBIT_NIGHT = '2026-06-25 11:00PM,2026-06-26 7:00AM,420,60,90,240,90';
const WITHINGS_HEADER = 'from,to,light (s),deep (s),rem (s),awake (s)';
const WITHINGS_NIGHT = '2026-06-26T01:00:00-07:00,2026-06-26T09:00:00-07:00,14400,12000,0,2400';

test('dates a night by its wake time', () => {
  const lines = ['Sleep', FITBIT_HEADER, '28-11-2021 11:45 pm,29-11-2021 7:45 am,420,60,90,240,90'];

  expect(importRows('sleepNight', lines)).toMatchObject([
    {
      date: '2021-11-29',
      start: '2021-11-28T23:45:00.000Z',
      end: '2021-11-29T07:45:00.000Z',
      deepMin: 90,
      lightMin: 240,
      remMin: 90,
      unstagedMin: 0,
      awakeMin: 60,
      sourceName: 'Fitbit',
    },
  ]);
});

test('invents no stages for a night without them', () => {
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
    '2026-07-22 02:25:47,UTC-07:00,2026-07-21 02:20:00,2026-07-21 10:26:00,402,72,false',
  ]);

  expect(nights).toMatchObject([
    { sourceName: 'Whoop', date: '2026-07-21', end: '2026-07-21T17:26:00.000Z', deepMin: 72 },
  ]);
});

test('reads Oura durations in seconds and leaves out a day without sleep', () => {
  const preview = previewLines([
    'date,Deep Sleep Score,Deep Sleep Duration,Total Sleep Duration,Bedtime Start,Bedtime End',
    '2026-05-27,73,4200,28800,2026-05-27T00:42:29.000-07:00,2026-05-27T10:37:02.000-07:00',
    '2026-05-28,None,None,None,None,None',
  ]);

  expect(preview).toMatchObject({
    drafts: [{ after: { sourceName: 'Oura', deepMin: 70, unstagedMin: 410 } }],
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

test('measures a night between two clock times across a clock change', () => {
  const lines = ['Date,Bedtime,Wake time', '2026-03-29,23:00,07:00'];

  const nights = importRows('sleepNight', lines, { timeZone: 'Europe/Berlin' });

  expect(nights).toMatchObject([{ start: '2026-03-28T22:00:00.000Z', unstagedMin: 420 }]);
});
