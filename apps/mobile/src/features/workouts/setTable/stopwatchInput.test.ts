import { expect, test } from 'vitest';

import { maskStopwatchInput, stopwatchInputSchema } from './stopwatchInput';

test.each([
  ['4', '0:04'],
  ['0:045', '0:45'],
  ['0:130', '1:30'],
  ['10:509', '1:05:09'],
  ['1:3', '0:13'],
  ['0:0', ''],
])('displays the typed text "%s" as "%s"', (typedText, expectedText) => {
  expect(maskStopwatchInput(typedText)).toBe(expectedText);
});

test.each([
  ['0:90', 90],
  ['1:30', 90],
  ['1:05:09', 3909],
  ['', null],
])('converts "%s" to %s seconds', (text, expectedSec) => {
  expect(stopwatchInputSchema.parse(text)).toBe(expectedSec);
});

test('refuses a time above 30 days', () => {
  expect(stopwatchInputSchema.safeParse('721:00:00').success).toBe(false);
});
