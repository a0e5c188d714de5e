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

test('shows a dash for an unknown pace', () => {
  expect(metric.formatPace(null)).toBe('–\u00A0/km');
});

test('converts a pace to kilometres an hour', () => {
  expect(metric.formatSpeed(120)).toBe('30.0\u00A0km/h');
});

test('converts a pace to miles an hour', () => {
  expect(imperial.formatSpeed(120)).toBe('18.6\u00A0mph');
});

test('keeps a track distance in metres in imperial units', () => {
  expect(imperial.formatDistance(400)).toBe('400\u00A0m');
});

test('keeps half a mile in miles', () => {
  expect(imperial.formatDistance(804.672)).toBe('0.5\u00A0mi');
});

test.for([
  [200, '1\u00A0KB'],
  [18_400, '18\u00A0KB'],
  [2_440_000, '2.4\u00A0MB'],
] as const)('displays %i bytes as %s', ([sizeBytes, expected]) => {
  expect(metric.formatFileSize(sizeBytes)).toBe(expected);
});
