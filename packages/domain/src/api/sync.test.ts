import { expect, test } from 'vitest';

import { type SizedChange, takePage } from './sync';

const workout: SizedChange = { entity: 'workout', sizeBytes: 500 };

test('ends a page before the samples that would take it over 500 kB', () => {
  const samples: SizedChange = { entity: 'workoutSamples', sizeBytes: 200_000 };

  expect(takePage([samples, samples, samples])).toHaveLength(2);
});

test('keeps a workout in the page of the large samples before it', () => {
  const samples: SizedChange = { entity: 'workoutSamples', sizeBytes: 2_000_000 };

  expect(takePage([samples, workout, samples, workout])).toEqual([samples, workout]);
});
