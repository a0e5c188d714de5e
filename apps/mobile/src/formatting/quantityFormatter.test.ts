import { expect, test } from 'vitest';

import { createQuantityFormatter } from './quantityFormatter';

const metric = createQuantityFormatter('en-GB', 'metric');
const imperial = createQuantityFormatter('en-US', 'imperial');

test('displays 90.718474 kg as 200 lb', () => {
  expect(imperial.formatWeight(90.718474)).toBe('200\u00A0lb');
});

test('uses the separators of the locale', () => {
  expect(createQuantityFormatter('de-DE', 'metric').formatWeight(1072.5)).toBe('1.072,5\u00A0kg');
});

test('omits the sign of a value that rounds to zero', () => {
  expect(metric.formatNumber(-0.4, { isSigned: true })).toBe('0');
});

test('carries rounded seconds into the hour', () => {
  expect(metric.formatStopwatch(3599.6)).toBe('1:00:00');
});

test('converts a pace to minutes per mile', () => {
  expect(imperial.formatPace(300)).toBe('8:03\u00A0/mi');
});
