import {
  createSleepIntervals,
  type StageDuration,
} from '@workout-meal-log/dev/fakeHealth/sampleRecords';
import { expect, test } from 'vitest';

import { createRecordedNight, type SleepRecording } from './recordedNight';

const BEDTIME = '2026-06-09T23:00+02:00';

function buildRecording(
  start: string,
  stages: StageDuration[],
  sourceName = 'Watch',
): SleepRecording {
  return { sourceName, timeZone: 'Europe/Berlin', intervals: createSleepIntervals(start, stages) };
}

function buildUnstagedRecording(start: string, end: string, timeZone: string): SleepRecording {
  const interval = {
    startMs: Date.parse(start),
    endMs: Date.parse(end),
    stage: 'unstaged',
  } as const;
  return { sourceName: 'Ring', timeZone, intervals: [interval] };
}

test('uses the one source with stages, not the sum of the sources', () => {
  const recordings = [
    buildRecording('2026-06-09T23:10+02:00', [['unstaged', 440]], 'Ring'),
    buildRecording(BEDTIME, [
      ['light', 270],
      ['deep', 80],
      ['awake', 30],
      ['rem', 100],
    ]),
  ];

  expect(createRecordedNight('2026-06-10', recordings)).toMatchObject({
    lightMin: 270,
    deepMin: 80,
    remMin: 100,
    unstagedMin: 0,
    sourceName: 'Watch',
  });
});

test('prefers stages to a longer recording of the same night', () => {
  const recordings = [
    buildRecording(BEDTIME, [['unstaged', 480]], 'Ring'),
    buildRecording(BEDTIME, [['light', 400]]),
  ];

  expect(createRecordedNight('2026-06-10', recordings)?.sourceName).toBe('Watch');
});

test('merges the growing copies that one source writes', () => {
  const recordings = [150, 330, 450].map((durationMin) =>
    buildRecording('2026-06-09T22:30+02:00', [['unstaged', durationMin]]),
  );

  expect(createRecordedNight('2026-06-10', recordings)?.unstagedMin).toBe(450);
});

test('joins both parts of a split night', () => {
  const recordings = [
    buildRecording(BEDTIME, [['unstaged', 210]]),
    buildRecording('2026-06-10T03:15+02:00', [['unstaged', 240]]),
  ];

  expect(createRecordedNight('2026-06-10', recordings)).toMatchObject({
    start: '2026-06-09T21:00:00.000Z',
    end: '2026-06-10T05:15:00.000Z',
    unstagedMin: 450,
  });
});

test('does not count time awake as sleep', () => {
  const recording = buildRecording(BEDTIME, [
    ['light', 240],
    ['awake', 45],
    ['deep', 60],
    ['rem', 90],
  ]);

  expect(createRecordedNight('2026-06-10', [recording])).toMatchObject({
    lightMin: 240,
    deepMin: 60,
    remMin: 90,
    unstagedMin: 0,
    awakeMin: 45,
  });
});

test('keeps sleep without stages, and invents none', () => {
  const recording = buildRecording(BEDTIME, [['unstaged', 420]]);

  expect(createRecordedNight('2026-06-10', [recording])).toMatchObject({
    unstagedMin: 420,
    deepMin: 0,
    lightMin: 0,
    remMin: 0,
  });
});

test('counts stages once when their source also records the whole night as asleep', () => {
  const recordings = [
    buildRecording(BEDTIME, [['unstaged', 480]]),
    buildRecording(BEDTIME, [
      ['deep', 100],
      ['awake', 20],
      ['light', 350],
    ]),
  ];

  expect(createRecordedNight('2026-06-10', recordings)).toMatchObject({
    deepMin: 100,
    lightMin: 350,
    awakeMin: 20,
    unstagedMin: 10,
  });
});

test('measures elapsed time on the night when the clocks go forward', () => {
  const recording = buildUnstagedRecording(
    '2026-03-28T23:00+01:00',
    '2026-03-29T07:00+02:00',
    'Europe/Berlin',
  );

  expect(createRecordedNight('2026-03-29', [recording])).toMatchObject({
    date: '2026-03-29',
    unstagedMin: 420,
  });
});

test('measures elapsed time on the night when the clocks go back', () => {
  const recording = buildUnstagedRecording(
    '2026-10-31T23:00-04:00',
    '2026-11-01T07:00-05:00',
    'America/New_York',
  );

  expect(createRecordedNight('2026-11-01', [recording])).toMatchObject({
    date: '2026-11-01',
    unstagedMin: 540,
  });
});

test('leaves out a nap, even when only the nap has stages', () => {
  const recordings = [
    buildRecording(BEDTIME, [['unstaged', 420]]),
    buildRecording('2026-06-10T14:00+02:00', [['light', 30]]),
  ];

  expect(createRecordedNight('2026-06-10', recordings)).toMatchObject({
    unstagedMin: 420,
    lightMin: 0,
  });
});

test('builds no night from the sleep before midnight', () => {
  const recording = buildRecording(BEDTIME, [
    ['light', 30],
    ['deep', 400],
  ]);

  expect(createRecordedNight('2026-06-09', [recording])).toBeNull();
});

test('builds no night from time awake alone', () => {
  expect(createRecordedNight('2026-06-10', [buildRecording(BEDTIME, [['awake', 120]])])).toBeNull();
});
