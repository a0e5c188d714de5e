import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { summarizeHeartRate } from './heartRateSummary';

function buildSamples(offsetsSec: number[], bpm: number) {
  return offsetsSec.map((offsetSec) => ({ offsetSec, bpm }));
}

test('weights the average by time, not by sample count', () => {
  const samples = [...buildSamples(range(900), 120), ...buildSamples(range(900, 1801, 10), 160)];

  expect(summarizeHeartRate(samples).averageBpm).toBe(140);
});

test('takes the maximum from the samples, not from the averaged chart points', () => {
  const samples = [...buildSamples([0], 190), ...buildSamples(range(1, 900), 150)];

  expect(summarizeHeartRate(samples).maxBpm).toBe(190);
});

test('leaves a gap where the sensor lost contact', () => {
  const samples = buildSamples([0, 60, 120, 900, 960], 150);

  const values = summarizeHeartRate(samples).points.map(({ y }) => y);

  expect(values).toEqual([150, 150, 150, null, 150, 150]);
});
