import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import { expect, test } from 'vitest';

import { isMealSentence } from './isMealSentence';

const { database } = await buildTemporaryCatalog();

test.each([
  'two eggs and toast',
  '2 eggs',
  'a banana',
  'rice 150g',
  'coffee with milk',
  'I had pizza',
  'salmon quinoa broccoli',
  '2 zorblax and a blorp',
])('takes "%s" as a sentence', (text) => {
  expect(isMealSentence(database, text)).toBe(true);
});

test.each([
  '',
  '2',
  'banana',
  'chicken bre',
  'mac and cheese',
  '2% milk',
  'big mac',
  'whole wheat pasta',
  'zorblax',
])('takes "%s" as a search', (text) => {
  expect(isMealSentence(database, text)).toBe(false);
});
